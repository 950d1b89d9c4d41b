import { DAY_MS } from '@barsati/domain';

import { seedListing, seedUser } from '../../../dev/factories/documents';
import { seedPhotos } from '../../../dev/factories/photos';
import { admin } from '../../support/admin';
import { seedReport } from '../../support/seedReport';
import { test, type Phone } from '../support/phone';
import { stallRequests } from '../support/requests';

const LOCATION = { city: 'Vellore', locality: 'Katpadi', lat: 12.97, lng: 79.145 };
const SCAM_TEXT =
  'I am posted abroad, so I will send the keys by courier. Pay the token amount before the visit.';
/** The queue is shared and oldest first, so this puts these reports at its head. */
const REPORTED_AT = Date.now() - 12 * DAY_MS;

async function seedReportedListing(posterName: string, overrides: object) {
  const owner = await seedUser(admin, { name: posterName });
  return seedListing(admin, { ownerId: owner.id, status: 'filled', ...overrides });
}

/** Parallel projects share the seeded report, so no scenario may resolve it. */
async function openModeration(phone: Phone) {
  const listing = await seedReportedListing('Rakesh Gupta', {
    id: 'safety-reported-listing',
    title: 'Luxury 2 BHK at half the rent',
    description: SCAM_TEXT,
  });
  const messages = ['Hello', 'Yes, it is free', 'Can I see it tomorrow?', 'पहले ₹5,000 भेजिए'].map(
    (body, index) => ({
      id: String(index),
      senderId: index % 2 === 0 ? 'reporter' : listing.ownerId,
      body,
      createdAt: REPORTED_AT,
    }),
  );
  await seedReport(listing, {
    id: 'screenshot-report',
    createdAt: REPORTED_AT,
    note: 'He wants money before a visit.',
    evidence: { messages },
  });
  await phone.signInAsNewUser({ isModerator: true });
  await phone.openTab('Me');
  await phone.press('Moderation');
  await phone.waitForText('Rakesh Gupta');
  await phone.waitForText('open report');
}

test('Privacy and Delete account', async ({ page, phone }) => {
  await phone.signInAsNewUser();
  await phone.openTab('Me');
  await phone.press('Privacy');
  await phone.saveScreenshot('privacy');
  await phone.scrollToText('GeoNames');
  await phone.saveScreenshot('privacy-scrolled');

  await phone.press('Go back');
  await phone.press('Delete account');
  await phone.saveScreenshot('delete-account');
  await phone.setOffline(true);
  await phone.saveScreenshot('delete-account-offline');
  await phone.setOffline(false);
  await phone.press('Delete my account');
  await phone.saveScreenshot('delete-account-confirmation');

  const failRequests = await stallRequests(page, '**/deleteAccount');
  await phone.press('Delete for good');
  await phone.saveScreenshot('delete-account-busy');
  failRequests();
  await phone.waitForText("We couldn't reach Barsati");
  await phone.saveScreenshot('delete-account-error');
});

test('Suspended', async ({ phone }) => {
  const user = await phone.signInAsNewUser();
  await admin.firestore.doc(`profiles/${user.id}`).update({ suspendedAt: new Date() });
  await phone.waitForText('Your account is suspended');
  await phone.saveScreenshot('suspended');
});

test('a scam warning and Report', async ({ page, phone }) => {
  const owner = await seedUser(admin, { name: 'Kabir Malhotra', city: LOCATION.city });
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

  const failRequests = await stallRequests(page, '**/createReport');
  await phone.press('Send report');
  await phone.saveScreenshot('report-busy');
  failRequests();
  await phone.waitForText("We couldn't reach Barsati");
  await phone.saveScreenshot('report-error');
  await phone.setOffline(true);
  await phone.saveScreenshot('report-offline');
  await phone.setOffline(false);

  await page.unroute('**/createReport');
  await phone.press('Send report');
  await phone.waitForText('Report sent');
  await phone.saveScreenshot('report-success');
});

test('Moderation of a user report', async ({ page, phone }) => {
  await openModeration(phone);
  await phone.saveScreenshot('moderation');
  await phone.setOffline(true);
  await phone.saveScreenshot('moderation-offline');
  await phone.setOffline(false);

  await phone.press('Suspend user');
  await phone.waitForText('Suspend this user?');
  await phone.saveScreenshot('moderation-suspend-confirmation');
  await phone.press('Cancel');
  await phone.getText('Suspend this user?').waitFor({ state: 'hidden' });

  await phone.press('Hide post');
  await phone.saveScreenshot('moderation-confirmation');
  await stallRequests(page, '**/resolveReport');
  await phone.press('Hide post');
  await phone.saveScreenshot('moderation-busy');
});

test('Moderation of an automatic flag', async ({ phone }) => {
  const listing = await seedReportedListing('Sunil Shetty', {
    title: '1 BHK near the metro',
    description: 'Newly painted, with covered parking. 15 days brokerage applies.',
  });
  await seedReport(listing, {
    source: 'automatic',
    reason: 'broker',
    createdAt: REPORTED_AT,
    evidence: { matchedPhrases: ['15 days brokerage applies'] },
  });
  await openModeration(phone);
  await phone.press('Automatic flags', 'radio');
  await phone.waitForText('Sunil Shetty');
  await phone.saveScreenshot('moderation-flags');

  // Each project adds one flag and dismisses the first. A repeated dismissal succeeds.
  await phone.press('Dismiss');
  await phone.waitForText('Report dismissed');
  await phone.saveScreenshot('moderation-success');
});

test('Moderation and an uncached listing with no reply', async ({ page, phone }) => {
  await openModeration(phone);
  await stallRequests(page, '**/Listen/**');
  await phone.press('Automatic flags', 'radio');
  await phone.saveScreenshot('moderation-loading');

  await phone.press('User reports', 'radio');
  await phone.press('View post');
  await phone.saveScreenshot('detail-loading');
  await phone.waitForText("We couldn't load this");
  await phone.saveScreenshot('detail-error');

  await phone.press('Go back');
  await phone.press('Automatic flags', 'radio');
  await phone.waitForText("We couldn't load this");
  await phone.saveScreenshot('moderation-error');
});

test('an empty Moderation queue, and the moderator row', async ({ page, phone }) => {
  await openModeration(phone);
  // Other scenarios share the queue, so this page asks for a source that no report has.
  await page.route('**/Listen/**', (route) =>
    route.continue({ postData: route.request().postData()?.replace('automatic', 'unused') }),
  );
  await phone.press('Automatic flags', 'radio');
  await phone.waitForText('All clear');
  await phone.saveScreenshot('moderation-empty');

  await phone.press('Go back');
  await phone.waitForText('0 of 5');
  await phone.saveScreenshot('me-moderator');
});
