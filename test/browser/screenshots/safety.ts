import { HOUR_MS, MAX_BIO_LENGTH } from '@barsati/domain';

import { seedBlock, seedListing, seedUser } from '../../../dev/factories/documents';
import { seedPhotos } from '../../../dev/factories/photos';
import { admin } from '../../support/admin';
import { seedReport } from '../../support/seedReport';
import { test } from '../support/phone';

const LOCATION = { city: 'Vellore', locality: 'Katpadi', lat: 12.97, lng: 79.145 };
const LONGEST_NAME = 'Venkatanarasimharajuvaripeta Subramaniam';
const SCAM_TEXT =
  'I am posted abroad, so I will send the keys by courier. Pay the token amount before the visit.';

test('Notification settings, Privacy and Delete account', async ({ phone }) => {
  await phone.signInAsNewUser();
  await phone.openTab('Me');
  await phone.press('Notification settings');
  await phone.waitForText('Notifications are off');
  await phone.saveScreenshot('notifications-off');

  await phone.press('Turn on notifications');
  await phone.setOffline(true);
  await phone.saveScreenshot('notifications-offline');
  await phone.setOffline(false);

  await phone.press('Go back');
  await phone.press('Privacy');
  await phone.saveScreenshot('privacy');
  await phone.scrollToText('GeoNames');
  await phone.saveScreenshot('privacy-scrolled');

  await phone.press('Go back');
  await phone.press('Delete account');
  await phone.saveScreenshot('delete-account');
  await phone.press('Delete my account');
  await phone.saveScreenshot('delete-account-confirmation');

  await phone.page.route('**/deleteAccount', (route) => route.abort());
  await phone.press('Delete for good');
  await phone.waitForText("We couldn't reach Barsati");
  await phone.saveScreenshot('delete-account-error');
});

test('Suspended', async ({ phone }) => {
  const user = await phone.signInAsNewUser();
  await admin.firestore.doc(`profiles/${user.id}`).update({ suspendedAt: new Date() });
  await phone.waitForText('Your account is suspended');
  await phone.saveScreenshot('suspended');
});

test('Blocked users and the public profile', async ({ phone }) => {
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
});

test('a scam warning, Report and Block', async ({ phone }) => {
  const owner = await seedUser(admin, {
    name: 'Kabir Malhotra',
    gender: 'male',
    city: LOCATION.city,
    bio: 'I cook most evenings and keep the kitchen clean.',
    lifestyleTags: ['veg', 'wfh'],
  });
  await seedListing(admin, {
    ...LOCATION,
    id: 'safety-screenshot-listing',
    ownerId: owner.id,
    title: 'Furnished 2 BHK near VIT',
    description: SCAM_TEXT,
    photos: await seedPhotos(admin, owner.id, ['living-1']),
  });
  await phone.signInAsNewUser({ city: LOCATION.city });
  await phone.getText('Furnished 2 BHK near VIT').click();
  await phone.scrollToText('Stay safe');
  await phone.saveScreenshot('scam-warning');

  await phone.press('Report this');
  await phone.press('Send report');
  await phone.saveScreenshot('report-invalid');
  await phone.press('Fake or a scam', 'radio');
  await phone.enterText('Note (optional)', 'He wants ₹5,000 before I can see the flat.');
  await phone.saveScreenshot('report');
  await phone.press('Close');

  await phone.press(/^Posted by/, 'link');
  await phone.saveScreenshot('public-profile');
  await phone.press('Block');
  await phone.saveScreenshot('block-confirmation');
  await phone.press('Block');
  await phone.waitForText('Blocked Kabir');
  await phone.saveScreenshot('block-success');
});

test('Moderation', async ({ phone }) => {
  const owner = await seedUser(admin, { name: 'Rakesh Gupta' });
  const listing = await seedListing(admin, {
    ownerId: owner.id,
    status: 'filled',
    title: 'Luxury 2 BHK at half the rent',
    description: SCAM_TEXT,
  });
  // The queue is shared and oldest first.
  const createdAt = Date.now() - 240 * HOUR_MS;
  const messages = ['Hello', 'Yes, it is free', 'Can I see it tomorrow?', 'पहले ₹5,000 भेजिए'].map(
    (body, index) => ({
      id: String(index),
      senderId: index % 2 === 0 ? 'reporter' : owner.id,
      body,
      createdAt,
    }),
  );
  await seedReport(listing, {
    id: 'screenshot-report',
    createdAt,
    note: 'He wants money before a visit.',
    evidence: { messages },
  });
  await seedReport(listing, {
    id: 'screenshot-flag',
    source: 'automatic',
    reason: 'broker',
    createdAt,
    evidence: {
      text: 'Near the metro. 15 days brokerage applies.',
      matchedPhrases: ['15 days brokerage applies'],
    },
  });
  await phone.signInAsNewUser({ isModerator: true });
  await phone.openTab('Me');
  await phone.press('Moderation');
  await phone.waitForText('2 open reports');
  await phone.saveScreenshot('moderation');

  await phone.press('Automatic flags', 'radio');
  await phone.waitForText('Mentions brokerage');
  await phone.saveScreenshot('moderation-flags');

  await phone.press('Hide post');
  await phone.saveScreenshot('moderation-confirmation');
  await phone.press('Hide post');
  await phone.waitForText('Post hidden');
  await phone.saveScreenshot('moderation-success');

  await phone.setOffline(true);
  await phone.press('User reports', 'radio');
  await phone.saveScreenshot('moderation-offline');
});
