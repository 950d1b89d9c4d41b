import { DAY_MS, MAX_BIO_LENGTH } from '@barsati/domain';

import { seedBlock, seedUser } from '../../../dev/factories/documents';
import { admin } from '../../support/admin';
import { test } from '../support/phone';
import { stallRequests } from '../support/requests';
import { seedChat } from '../support/seedChat';

const LONGEST_NAME = 'Venkatanarasimharajuvaripeta Subramaniam';

test('the public profile and Block', async ({ page, phone }) => {
  const user = await seedUser(admin);
  await seedChat(user, {
    name: 'Kabir Malhotra',
    profile: {
      gender: 'male',
      bio: 'I cook most evenings and keep the kitchen clean.',
      lifestyleTags: ['veg', 'wfh', 'tidy'],
      createdAt: Date.now() - 200 * DAY_MS,
    },
    messages: [['user', 'Are you still looking?']],
  });
  await phone.signIn(user.email);
  await phone.openTab('Chats');
  await phone.press(/^Kabir Malhotra/);
  await phone.press(/view profile$/, 'link');
  await phone.saveScreenshot('public-profile');

  await phone.press('Block');
  await phone.saveScreenshot('block-confirmation');
  await phone.press('Block');
  await phone.waitForText('Blocked Kabir');
  await phone.saveScreenshot('block-success');

  await stallRequests(page, '**/Write/**');
  await phone.press(/^Unblock/);
  await phone.waitForText('Unblock Kabir?');
  await phone.press('Unblock');
  await phone.saveScreenshot('unblock-busy');
  await phone.waitForText("We couldn't reach Barsati");
  await phone.saveScreenshot('unblock-error');
});

test('Blocked users', async ({ phone }) => {
  const user = await phone.signInAsNewUser();
  await phone.openTab('Me');
  await phone.press('Blocked users');
  await phone.saveScreenshot('blocked-empty');

  const blockedUsers = await Promise.all([
    seedUser(admin, {
      name: LONGEST_NAME,
      gender: 'male',
      bio: 'मैं एक डिज़ाइनर हूँ। Quiet on weekdays, and I cook on Sundays. '
        .repeat(5)
        .slice(0, MAX_BIO_LENGTH),
      lifestyleTags: ['veg', 'wfh', 'early_sleeper', 'tidy'],
    }),
    seedUser(admin, { name: 'रोहन वर्मा' }),
    seedUser(admin, { name: '', deletedAt: Date.now() }),
  ]);
  for (const { id } of blockedUsers) await seedBlock(admin, { blockerId: user.id, blockedId: id });
  await phone.waitForText('Deleted user');
  await phone.saveScreenshot('blocked');

  await phone.press('Deleted user');
  await phone.saveScreenshot('public-profile-deleted');
  await phone.press('Back');

  await phone.press(LONGEST_NAME);
  await phone.saveScreenshot('public-profile-longest');
  await phone.setOffline(true);
  await phone.waitForText('This may be out of date');
  await phone.saveScreenshot('public-profile-offline');
  await phone.press('Go back');
  await phone.saveScreenshot('blocked-offline');
});
