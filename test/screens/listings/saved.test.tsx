import { DAY_MS, getSavedListingPath, PAGE_SIZE } from '@barsati/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { seedUser } from '../../../dev/factories/documents';
import { seedSavedListings } from '../../../dev/factories/saved';
import { RequestError } from '../../../mobile/src/api/failure';
import * as savedListingHooks from '../../../mobile/src/hooks/savedListings';
import * as listingText from '../../../mobile/src/text/listingText';
import { admin } from '../../support/admin';
import { connectAs } from '../../support/clients';
import { openMeRow, pressButton } from '../../support/interactions';
import { setUpTestApp } from '../../support/testApp';

const app = setUpTestApp();

async function openSaved(listingIds: string[], routes = ['Saved']) {
  const user = await seedUser(admin);
  await seedSavedListings(admin, user.id, listingIds);
  await app.launch(user, routes);
  return user;
}

async function isSavedOnServer(user: { id: string }, listing: { id: string }) {
  return (await admin.firestore.doc(getSavedListingPath(user.id, listing.id)).get()).exists;
}

test('a save reaches the server and appears under Saved', async () => {
  const listing = await app.seedListing();
  const user = await app.launchAsNewUser();

  await pressButton('Save listing');

  await openMeRow('Saved');
  expect(await screen.findByText(listing.title)).toBeOnTheScreen();
  await waitFor(async () => expect(await isSavedOnServer(user, listing)).toBe(true));
});

test('saving one listing renders at most one card', async () => {
  // Each render of a card describes its listing, and each render of its heart reads the save.
  const describeListing = jest.spyOn(listingText, 'describeListing');
  const useIsListingSaved = jest.spyOn(savedListingHooks, 'useIsListingSaved');
  await app.seedListing({ publishedAt: Date.now() - DAY_MS });
  const newestListing = await app.seedListing();
  const user = await app.launchAsNewUser();
  await waitFor(() => expect(screen.getAllByLabelText('Save listing').length).toBe(2));
  describeListing.mockClear();
  useIsListingSaved.mockClear();

  fireEvent.press(screen.getAllByRole('button', { name: 'Save listing' })[0]);
  await waitFor(async () => expect(await isSavedOnServer(user, newestListing)).toBe(true));
  await app.waitForStoredText(user, 'savedListingIds', newestListing.id);

  const renderedIds = new Set([
    ...describeListing.mock.calls.map(([listing]) => listing.id),
    ...useIsListingSaved.mock.calls.map(([listingId]) => listingId),
  ]);
  expect([...renderedIds]).toEqual([newestListing.id]);
  describeListing.mockRestore();
  useIsListingSaved.mockRestore();
});

test('a save shows before the reply, and is rolled back with a message when it fails', async () => {
  await app.seedListing();
  const backend = await app.launch(await seedUser(admin));
  let rejectRequest: (error: Error) => void;
  jest
    .spyOn(backend.savedListings, 'setListingSaved')
    .mockReturnValue(new Promise((_resolve, reject) => (rejectRequest = reject)));

  await pressButton('Save listing');
  await screen.findByRole('button', { name: 'Remove from Saved' });
  rejectRequest(new RequestError({ reason: 'network' }, 'Timeout'));

  expect(await screen.findByText(/^Not saved\. We couldn't reach/)).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Save listing' })).toBeOnTheScreen();
});

test('a save that timed out but reached the server shows as saved', async () => {
  await app.seedListing();
  const { savedListings } = await app.launch(await seedUser(admin));
  const { setListingSaved } = savedListings;
  jest.spyOn(savedListings, 'setListingSaved').mockImplementation(async (...parameters) => {
    await setListingSaved(...parameters);
    throw new RequestError({ reason: 'network' }, 'Timeout');
  });

  await pressButton('Save listing');
  await screen.findByText(/^Not saved/);

  expect(await screen.findByRole('button', { name: 'Remove from Saved' })).toBeOnTheScreen();
});

test('a start with no network shows the stored saves, and refuses a change', async () => {
  const listing = await app.seedListing();
  const user = await openSaved([listing.id], ['Listings', 'Saved']);
  await screen.findByText(listing.title);
  await app.waitForStoredText(user, 'savedListingIds', listing.id);
  await app.waitForStoredText(user, 'searchResults', listing.id);
  app.setOffline(true);
  await app.restart();

  await openMeRow('Saved');
  await pressButton('Remove from Saved');

  expect(screen.getByText("Not removed. You're offline.")).toBeOnTheScreen();
  expect(screen.getByText(listing.title)).toBeOnTheScreen();
});

test('filled, hidden and deleted listings are marked', async () => {
  const filledListing = await app.seedListing({ status: 'filled' });
  const hiddenListing = await app.seedListing({ status: 'hidden' });

  await openSaved([filledListing.id, hiddenListing.id, randomUUID()]);

  expect(await screen.findByText('Filled')).toBeOnTheScreen();
  expect(await screen.findAllByText('No longer available')).toHaveLength(2);
});

test('a deleted listing can be removed, and Undo restores it', async () => {
  await openSaved([randomUUID()]);

  await pressButton('Remove unavailable listing');
  expect(await screen.findByText('No saved places yet')).toBeOnTheScreen();
  await pressButton('Undo');

  expect(await screen.findByText('No longer available')).toBeOnTheScreen();
});

test('listings load one page at a time', async () => {
  const { fetchSavedListingPage } = (await connectAs(await seedUser(admin))).savedListings;
  const listingIds = Array.from({ length: PAGE_SIZE + 1 }, () => randomUUID());

  const firstPage = await fetchSavedListingPage(listingIds, 0);
  const secondPage = await fetchSavedListingPage(listingIds, firstPage.nextCursor);

  expect(firstPage.items).toHaveLength(PAGE_SIZE);
  expect(secondPage).toEqual({
    items: [{ listingId: listingIds[PAGE_SIZE], listing: null }],
    nextCursor: null,
  });
});

test.each([
  ['save', true, 3],
  ['removal', false, 1],
])(
  'a %s on another phone shows after a return to the foreground',
  async (_name, isSaved, expectedCount) => {
    const savedIds = [randomUUID(), randomUUID()];
    const user = await openSaved(savedIds);
    await screen.findAllByText('No longer available');
    const otherPhone = await connectAs(user);
    app.setForeground(false);
    await otherPhone.savedListings.setListingSaved(user.id, {
      listingId: isSaved ? randomUUID() : savedIds[1],
      isSaved,
    });

    app.setForeground(true);

    await waitFor(() =>
      expect(screen.queryAllByText('No longer available').length).toBe(expectedCount),
    );
  },
);

test('opening Saved shows a save that another phone made after the start', async () => {
  const user = await openSaved([randomUUID()], ['Me', 'Saved']);
  await screen.findByText('No longer available');
  await pressButton('Go back');
  await seedSavedListings(admin, user.id, [randomUUID()]);

  await pressButton('Saved');

  await waitFor(() => expect(screen.queryAllByText('No longer available').length).toBe(2));
});
