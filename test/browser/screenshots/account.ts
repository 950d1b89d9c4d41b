import { randomUUID } from 'node:crypto';

import { readSentCode } from '../../support/sentRecords';
import { test } from '../support/phone';

test('sign-in and Profile Setup', async ({ page, phone }) => {
  const emailAddress = `ananya.${randomUUID().slice(0, 6)}@example.com`;
  await page.goto('/');
  await phone.waitForText('Sign in or sign up');
  await phone.saveScreenshot('welcome');

  await phone.enterText('Phone number or email', '98765');
  await phone.press('Send code');
  await phone.saveScreenshot('welcome-invalid');

  await phone.requestCode(emailAddress);
  await phone.enterText('6-digit code', '481');
  await phone.saveScreenshot('code-entry');

  const code = readSentCode(emailAddress);
  await phone.enterText('6-digit code', code === '000000' ? '111111' : '000000');
  await phone.waitForText('tries left');
  await phone.saveScreenshot('code-entry-wrong');

  await phone.enterText('6-digit code', code);
  await phone.waitForText('Profile Setup');
  await phone.saveScreenshot('profile-setup');

  await phone.press('Save');
  await phone.saveScreenshot('profile-setup-invalid');

  await phone.press('Where are you looking or renting out?');
  await phone.saveScreenshot('profile-city');
});

test('Me and Edit Profile', async ({ phone }) => {
  await phone.signInAsNewUser({ lifestyleTags: ['veg', 'early_sleeper', 'non_smoker'] });
  await phone.openTab('Me');
  await phone.waitForText('0 of 5');
  await phone.saveScreenshot('me');

  await phone.scrollToText('Delete account');
  await phone.saveScreenshot('me-scrolled');

  await phone.press('Edit Profile');
  await phone.enterText(
    'Bio (optional)',
    'मैं एक डिज़ाइनर हूँ। Quiet on weekdays, and I cook on Sundays.',
  );
  await phone.setOffline(true);
  await phone.saveScreenshot('profile-edit-offline');

  await phone.press('Go back');
  await phone.saveScreenshot('profile-edit-discard');
});
