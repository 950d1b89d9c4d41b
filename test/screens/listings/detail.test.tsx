import { DAY_MS, getListingPath, HOUR_MS } from '@barsati/domain';
import { screen } from '@testing-library/react-native';

import { seedBlock, seedUser } from '../../../dev/factories/documents';
import { buildPhotoKey } from '../../../dev/factories/values';
import { RequestError } from '../../../mobile/src/api/failure';
import { admin } from '../../support/admin';
import { pressButton, pressLink } from '../../support/interactions';
import { setUpTestApp } from '../../support/testApp';

const app = setUpTestApp();
const TITLE = 'Rooftop room';

async function launchWithListing(overrides = {}) {
  const listing = await app.seedListing({ title: TITLE, ...overrides });
  const user = await app.launchAsNewUser();
  await screen.findByText(TITLE);
  return { listing, user };
}

const pressCard = () => pressLink(new RegExp(`^${TITLE}`));

async function openListing(overrides = {}) {
  const listing = await app.seedListing({ title: TITLE, ...overrides });
  const user = await app.launchAsNewUserAt([
    { name: 'ListingDetail', params: { listingId: listing.id } },
  ]);
  await screen.findByText("What you'll pay");
  return { listing, user };
}

test('totals the monthly and the move-in cost', async () => {
  await openListing({
    rent: 14_500,
    deposit: 30_000,
    extraCharges: [
      { type: 'cook', amount: 2200, frequency: 'monthly' },
      { type: 'painting', amount: 5000, frequency: 'one_time' },
    ],
  });

  expect(screen.getByText('₹16,700')).toBeOnTheScreen();
  expect(screen.getByText('₹51,700')).toBeOnTheScreen();
  expect(screen.getByText('No brokerage')).toBeOnTheScreen();
});

test('claims nothing about brokerage or extras that the listing does not support', async () => {
  await openListing({ description: '15 days brokerage applies.', extraCharges: null });

  expect(screen.queryByText('No brokerage')).not.toBeOnTheScreen();
  expect(screen.queryByText('No extra charges')).not.toBeOnTheScreen();
});

test("shows the poster's role, contact type, join date and last confirmation", async () => {
  const poster = await seedUser(admin, { contactType: 'phone', createdAt: Date.UTC(2025, 2, 15) });

  await openListing({
    ownerId: poster.id,
    posterRole: 'resident',
    confirmedAt: Date.now() - 3 * HOUR_MS,
  });

  expect(await screen.findByText('Lives here · Phone confirmed')).toBeOnTheScreen();
  expect(screen.getByText('Joined Mar 2025')).toBeOnTheScreen();
  expect(screen.getByText('The poster marked it available 3 hours ago')).toBeOnTheScreen();
});

test('compares the rent with comparable listings other than itself', async () => {
  const rents = [8000, 9000, 10_000, 11_000, 12_000, 13_000, 14_000, 15_000];
  await Promise.all(rents.map((rent) => app.seedListing({ rent })));
  await app.seedListing({ rent: 3000, occupancy: 'shared' });

  await openListing({ rent: 10_500 });

  expect(await screen.findByText('₹1,000 below the median')).toBeOnTheScreen();
  expect(screen.getByText(/8 similar places within 3 km/)).toBeOnTheScreen();
});

test('steps through the photos in the viewer', async () => {
  await openListing({ photos: [buildPhotoKey('poster'), buildPhotoKey('poster')] });

  await pressButton('Open photo 1 of 2');
  await pressButton('Next photo');

  expect(await screen.findByLabelText('Photo 2 of 2')).toBeOnTheScreen();
});

test('opens from the stored search pages after a start with no network', async () => {
  const { user } = await launchWithListing();
  await app.waitForStoredText(user, 'searchResults', TITLE);
  app.setOffline(true);
  await app.restart();

  await pressCard();

  expect(screen.getByText("What you'll pay")).toBeOnTheScreen();
  expect(screen.getByText('These details may have changed.')).toBeOnTheScreen();
});

test.each([
  ['filled', 'This place is taken. The poster marked it filled.'],
  ['hidden', 'This place is no longer available'],
])('offers no chat on a listing that became %s after the search', async (status, expectedText) => {
  const { listing } = await launchWithListing();
  await admin.firestore.doc(getListingPath(listing.id)).update({ status });

  await pressCard();

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Chat' })).not.toBeOnTheScreen();
});

test('replaces the listing when the viewer blocks its poster', async () => {
  const { listing, user } = await openListing();

  await seedBlock(admin, { blockerId: user.id, blockedId: listing.ownerId });

  expect(await screen.findByText('You blocked this person')).toBeOnTheScreen();
});

test('does not reveal that the poster blocked the viewer', async () => {
  const { listing, user } = await openListing();

  await seedBlock(admin, { blockerId: listing.ownerId, blockedId: user.id });

  expect(await screen.findByText('This place is no longer available')).toBeOnTheScreen();
});

test("replaces Chat with the owner's controls on the viewer's own listing", async () => {
  const owner = await seedUser(admin);
  await app.seedListing({ title: TITLE, ownerId: owner.id, confirmedAt: Date.now() - 15 * DAY_MS });
  await app.launch(owner);

  await pressCard();

  expect(await screen.findByRole('button', { name: 'Edit' })).toBeOnTheScreen();
  expect(screen.getByText(/Still available\?/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Chat' })).not.toBeOnTheScreen();
});

test("disables the owner's Edit offline, and says why", async () => {
  const owner = await seedUser(admin);
  await app.seedListing({ title: TITLE, ownerId: owner.id });
  await app.launch(owner);
  await pressCard();

  app.setOffline(true);

  expect(await screen.findByRole('button', { name: 'Edit' })).toBeDisabled();
  expect(screen.getByText(/Connect to make changes/)).toBeOnTheScreen();
});

test("shares a message that links to the listing's page", async () => {
  const { listing } = await openListing();

  await pressButton('Share');
  await pressButton('Share details and link');

  await screen.findByText("What you'll pay");
  expect(app.device.shareService.shareText).toHaveBeenCalledWith(
    expect.stringContaining(`/getListingPage/${listing.id}`),
  );
});

test('shares the cover photo on a retry after a failed download', async () => {
  const { sharePhoto } = app.device.shareService;
  sharePhoto.mockRejectedValueOnce(new RequestError({ reason: 'network' }, 'Download failed'));
  const { listing } = await openListing();

  await pressButton('Share');
  await pressButton('Share cover photo');
  await screen.findByText(/We couldn't reach Barsati/);
  await pressButton('Share cover photo');

  await screen.findByText("What you'll pay");
  expect(sharePhoto).toHaveBeenNthCalledWith(2, expect.stringContaining(listing.photos[0]));
});
