import { DAY_MS, MAX_DESCRIPTION_LENGTH, MAX_TITLE_LENGTH } from '@barsati/domain';

import { seedListing, seedUser } from '../../../dev/factories/documents';
import { seedPhotos } from '../../../dev/factories/photos';
import { buildStableId } from '../../../dev/factories/values';
import { admin } from '../../support/admin';
import { test } from '../support/phone';
import { stallRequests } from '../support/requests';
import {
  advanceToStep,
  chooseBasics,
  choosePhotos,
  fillWizard,
  publishDraft,
  searchAddress,
  waitForPhotoCount,
} from '../support/wizard';

const CITY = 'Guwahati';
const LOCATION = { city: CITY, locality: 'Beltola', lat: 26.12, lng: 91.8 };
const LONGEST_TITLE =
  'बालकनी वाला हवादार कमरा, near the market and the bus stop, for two quiet working women'.slice(
    0,
    MAX_TITLE_LENGTH,
  );
const LONGEST_DESCRIPTION = 'East-facing room with a wardrobe and a desk. शांत इलाका। '
  .repeat(40)
  .slice(0, MAX_DESCRIPTION_LENGTH);

/** The ids are fixed, so that each run replaces the listings of the previous one. */
async function seedOwnListings(ownerId: string, listings: object[]) {
  const sampleNames = ['bedroom-2', 'twin-1', 'living-2', 'bedroom-3', 'study-1'];
  const photoKeys = await seedPhotos(admin, ownerId, sampleNames);
  const { project, title } = test.info();
  for (const [index, overrides] of listings.entries()) {
    await seedListing(admin, {
      ...LOCATION,
      id: buildStableId(`${project.name}/${title}/${index}`),
      ownerId,
      photos: [photoKeys[index]],
      createdAt: Date.now() - index * DAY_MS,
      ...overrides,
    });
  }
}

test('closing the wizard during a photo import', async ({ page, phone }) => {
  await phone.signInAsNewUser();
  await fillWizard(phone);
  await page.evaluate(() => (globalThis.createImageBitmap = () => new Promise(() => {})));
  await choosePhotos(phone, ['living-1']);
  await page.getByRole('button', { name: 'Publish', disabled: true }).waitFor();
  await phone.press('Close');
  await phone.waitForText('still being added');
  await phone.saveScreenshot('post-close-during-import');
});

test('steps 3 and 4 of a typical listing', async ({ page, phone }) => {
  await phone.signInAsNewUser();
  await fillWizard(phone, { rent: '14,500' });
  await phone.enterText('Description (optional)', 'East-facing room with its own bathroom.');
  await phone.waitForText('Draft saved');
  await phone.scrollToText('Show the place');
  await phone.saveScreenshot('post-4');
  // Granting an empty list denies every permission.
  await page.context().grantPermissions([]);
  await phone.press('Camera');
  await phone.scrollToText('Camera access is off');
  await phone.saveScreenshot('post-4-denied');

  await phone.press('Back');
  await phone.enterText('Deposit', '30,000');
  await phone.waitForText('Draft saved');
  await phone.waitForText('Rents nearby');
  await phone.saveScreenshot('post-3');

  await phone.press('Close');
  await phone.openTab('Me');
  await phone.press('Sign out');
  await phone.saveScreenshot('me-sign-out');
});

test('the wizard', async ({ page, phone }) => {
  await phone.signInAsNewUser({ city: CITY });
  await phone.press('Post a listing');
  await phone.press('Next');
  await phone.saveScreenshot('post-1-invalid');
  await chooseBasics(phone);
  await phone.waitForText('Draft saved');
  await phone.scrollToText('What are you offering?');
  await phone.saveScreenshot('post-1');
  await phone.press('Shared', 'radio');
  await phone.press('More details (optional)');
  await phone.press('3 BHK', 'radio');
  await phone.scrollToText('Attached');
  await phone.saveScreenshot('post-1-optional');

  await advanceToStep(phone, 2);
  await phone.saveScreenshot('post-2-empty');
  await searchAddress(phone, LOCATION.locality);
  await phone.saveScreenshot('post-2-pin');
  await phone.press('Confirm pin');
  await phone.saveScreenshot('post-2');

  await advanceToStep(phone, 3);
  await phone.enterText('Rent per month per person', '200');
  await phone.waitForText('Rent must be at least 500');
  await phone.saveScreenshot('post-3-invalid');
  await phone.enterText('Rent per month per person', '10,00,000');
  await phone.press('Maintenance', 'checkbox');
  await phone.enterText('Maintenance amount', '1500');
  await phone.press('Painting', 'checkbox');
  await phone.enterText('Painting amount', '5000');
  await phone.saveScreenshot('post-3-charges');
  await phone.press('More details (optional)');
  await phone.press('No lock-in', 'radio');
  await phone.saveScreenshot('post-3-optional');

  await advanceToStep(phone, 4);
  await phone.press('Publish');
  await phone.saveScreenshot('post-4-invalid');
  await choosePhotos(phone, ['bedroom-1', 'living-1', 'kitchen-1', 'study-2']);
  await waitForPhotoCount(phone, 4);
  await phone.enterText('Title', LONGEST_TITLE);
  await phone.enterText('Description (optional)', LONGEST_DESCRIPTION);
  await phone.scrollToText('Description (optional)');
  await phone.saveScreenshot('post-4-longest-text');
  await phone.press('Photo 3');
  await phone.saveScreenshot('post-4-photo-menu');
  await phone.press('Move earlier');
  await phone.setOffline(true);
  await phone.saveScreenshot('post-4-offline');
  await phone.setOffline(false);

  const failUploads = await stallRequests(page, '**/uploadPhoto/**');
  await phone.press('Publish');
  await phone.saveScreenshot('post-4-uploading');
  failUploads();
  await phone.waitForText("We couldn't reach Barsati");
  await phone.saveScreenshot('post-4-upload-failed');
  await page.unroute('**/uploadPhoto/**');

  await page.reload();
  await phone.openTab('Me');
  await phone.press('My Listings');
  await phone.waitForText('0 of 5 active');
  await phone.saveScreenshot('my-listings-draft');
  await phone.press('Continue draft');
  await phone.waitForText('Start over');
  await phone.saveScreenshot('post-restored-draft');
  await phone.press('Start over');
  await phone.saveScreenshot('post-discard-draft');
  await phone.press('Keep draft');
  await publishDraft(phone);
  await phone.waitForText('1 of 5 active');
  await phone.saveScreenshot('my-listings-published');

  await phone.press(/^More actions/);
  await phone.saveScreenshot('my-listings-menu');
  await phone.press('Delete');
  await phone.saveScreenshot('my-listings-delete');
  await phone.press('Delete listing');
  await phone.waitForText('Post your first listing');
  await phone.getText('Listing deleted').waitFor({ state: 'hidden' });
  await phone.saveScreenshot('my-listings-empty');
});

test('My Listings in each status', async ({ phone }) => {
  const owner = await seedUser(admin, { city: CITY });
  await seedOwnListings(owner.id, [
    { confirmedAt: Date.now() - 15 * DAY_MS },
    { title: 'Twin-sharing PG with meals', status: 'expired', occupancy: 'shared', rent: 6500 },
    { title: '2 BHK near the market', status: 'filled', rent: 22_000 },
    { title: 'Large room', status: 'hidden', hiddenReason: 'broker' },
  ]);
  await phone.signIn(owner.email);
  await phone.waitForText('Still available?');
  await phone.saveScreenshot('listings-availability-prompt');

  await phone.openTab('Me');
  await phone.press('My Listings');
  await phone.saveScreenshot('my-listings');
  await phone.press('Edit');
  await phone.press('Flat', 'radio');
  await phone.saveScreenshot('edit-listing');
  await phone.press('Close');
  await phone.saveScreenshot('edit-listing-discard');
  await phone.press('Discard changes');
  await phone.setOffline(true);
  await phone.saveScreenshot('my-listings-offline');
  await phone.setOffline(false);
  await phone.scrollToText('2 BHK near the market');
  await phone.scrollToText('This post is hidden');
  await phone.saveScreenshot('my-listings-hidden');
  await phone.press('Mark filled');
  await phone.waitForText('0 of 5 active');
  await phone.saveScreenshot('my-listings-filled');
});

test('saving an edited listing', async ({ page, phone }) => {
  const owner = await seedUser(admin, { city: CITY });
  await seedOwnListings(owner.id, [{}]);
  await phone.signIn(owner.email);
  await phone.openTab('Me');
  await phone.press('My Listings');
  await phone.press('Edit');
  for (const stepNumber of [2, 3, 4]) await advanceToStep(phone, stepNumber);
  await phone.saveScreenshot('edit-listing-4');

  await phone.enterText('Title', 'Bright room near the market');
  await phone.setOffline(true);
  await phone.waitForText('Connect to save your changes');
  await phone.saveScreenshot('edit-listing-offline');
  await phone.setOffline(false);

  const failRequests = await stallRequests(page, '**/updateListing');
  await phone.press('Save changes');
  await phone.saveScreenshot('edit-listing-busy');
  failRequests();
  await phone.waitForText("We couldn't reach Barsati");
  await phone.saveScreenshot('edit-listing-failed');
  await page.unroute('**/updateListing');

  await phone.press('Save changes');
  await phone.waitForText('Changes saved');
  await phone.saveScreenshot('edit-listing-success');
});

test('a render error in the wizard', async ({ page, phone }) => {
  await phone.signInAsNewUser({ city: CITY });
  // The wizard creates the id of its draft during its first render.
  await page.evaluate(() => Object.assign(crypto, { randomUUID: undefined }));
  await phone.press('Post a listing');
  await phone.waitForText('Something went wrong in the app.');
  await phone.saveScreenshot('render-error');
});

test('the listing limit', async ({ phone }) => {
  const owner = await seedUser(admin, { city: CITY });
  await seedOwnListings(owner.id, [{}, {}, {}, {}, {}]);
  await phone.signIn(owner.email);
  await phone.press('Post a listing');
  await phone.waitForText('at most 5 active listings');
  await phone.saveScreenshot('post-limit');
});

test('Edit and My Listings on a bad connection', async ({ page, phone }) => {
  const owner = await seedUser(admin, { city: CITY });
  await seedOwnListings(owner.id, [{}]);
  await phone.signIn(owner.email);
  await phone.openTab('Me');
  await phone.press('My Listings');
  await phone.waitForText('1 of 5 active');

  await stallRequests(page, '**/Listen/**');
  await phone.press('Edit');
  await phone.saveScreenshot('edit-listing-loading');
  await phone.waitForText("We couldn't load this");
  await phone.saveScreenshot('edit-listing-error');

  await page.reload();
  await phone.openTab('Me');
  await phone.press('My Listings');
  await phone.saveScreenshot('my-listings-loading');
  await page.getByRole('button', { name: 'Try again' }).waitFor();
  await phone.saveScreenshot('my-listings-error');
});
