import { randomUUID } from 'node:crypto';

import { readSentCode } from '../../support/sentRecords';
import { test } from '../support/phone';
import { stallRequests } from '../support/requests';
import { choosePhotos } from '../support/wizard';

const buildEmailAddress = () => `ananya.${randomUUID().slice(0, 6)}@example.com`;

test('sign-in and Profile Setup', async ({ page, phone }) => {
  const emailAddress = buildEmailAddress();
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
  await phone.enterText('Search cities', 'சென்னை');
  await phone.saveScreenshot('profile-city-non-latin');
});

test('sign-in on a bad connection', async ({ page, phone }) => {
  const emailAddress = buildEmailAddress();
  await page.goto('/');
  await phone.enterText('Phone number or email', emailAddress);
  await phone.setOffline(true);
  await phone.saveScreenshot('welcome-offline');
  await phone.setOffline(false);

  const failCodeRequests = await stallRequests(page, '**/requestCode');
  await phone.press('Send code');
  await phone.saveScreenshot('welcome-busy');
  failCodeRequests();
  await phone.waitForText("We couldn't reach Barsati");
  await phone.saveScreenshot('welcome-error');
  await page.unroute('**/requestCode');

  await phone.requestCode(emailAddress);
  await phone.setOffline(true);
  await phone.waitForText('Connect to check the code');
  await phone.saveScreenshot('code-entry-offline');
  await phone.setOffline(false);

  const failVerifications = await stallRequests(page, '**/verifyCode');
  await phone.enterText('6-digit code', readSentCode(emailAddress));
  await phone.saveScreenshot('code-entry-busy');
  failVerifications();
  await phone.waitForText("We couldn't reach Barsati");
  await phone.saveScreenshot('code-entry-error');
  await page.unroute('**/verifyCode');

  await stallRequests(page, '**/Listen/**');
  await phone.press('Verify');
  await phone.waitForText('Signing you in');
  await phone.saveScreenshot('signing-in');
});

test('Me and Edit Profile', async ({ page, phone }) => {
  await phone.signInAsNewUser({ lifestyleTags: ['veg', 'early_sleeper', 'non_smoker'] });
  await phone.openTab('Me');
  await phone.waitForText('0 of 5');
  await phone.saveScreenshot('me');

  await phone.getText('My Listings').hover();
  await page.mouse.wheel(0, 60);
  await phone.saveScreenshot('me-partly-scrolled');
  await phone.scrollToText('Delete account');
  await phone.saveScreenshot('me-scrolled');

  await phone.press('Edit Profile');
  await phone.saveScreenshot('profile-edit');
  await phone.enterText(
    'Bio (optional)',
    'मैं एक डिज़ाइनर हूँ। Quiet on weekdays, and I cook on Sundays.',
  );
  await phone.setOffline(true);
  await phone.saveScreenshot('profile-edit-offline');

  await phone.press('Go back');
  await phone.saveScreenshot('profile-edit-discard');

  await phone.press('Keep editing');
  await phone.setOffline(false);
  await phone.press('Save');
  await phone.waitForText('Profile saved');
  await phone.saveScreenshot('profile-edit-success');
});

test('the profile photo, and a failed save of the profile', async ({ page, phone }) => {
  await phone.signInAsNewUser();
  await phone.openTab('Me');
  await phone.press('Edit Profile');
  // Granting an empty list denies every permission.
  await page.context().grantPermissions([]);
  await phone.press('Add photo');
  await phone.press('Take a photo');
  await phone.waitForText('Camera access is off');
  await phone.saveScreenshot('profile-photo-denied');

  await phone.press('Add photo');
  await choosePhotos(phone, ['study-3'], 'Choose from gallery');
  await phone.waitForText('Photo saved');
  await phone.press('Change photo');
  await phone.saveScreenshot('profile-photo');
  await phone.press('Close');

  await stallRequests(page, '**/Write/**');
  await phone.press('Save');
  await phone.saveScreenshot('profile-edit-busy');
  await phone.waitForText("We couldn't reach Barsati");
  await phone.saveScreenshot('profile-edit-error');
});
