import { DAY_MS, LISTING_CONFIRMATION_AGE_MS, MAX_ACTIVE_LISTINGS } from '@barsati/domain';
import { screen, waitFor } from '@testing-library/react-native';

import { seedUser } from '../../../dev/factories/documents';
import { admin } from '../../support/admin';
import { enterText, pressButton, pressRadio } from '../../support/interactions';
import { setUpTestApp } from '../../support/testApp';
import {
  addPhotos,
  advanceToStep,
  launchPublishableDraft,
  publishDraft,
} from '../../support/wizard';

const PAST_DATE = '2020-01-15';

const app = setUpTestApp();

async function openMyListings(...listingOverrides: object[]) {
  const owner = await seedUser(admin);
  const [listing] = await Promise.all(
    listingOverrides.map((overrides) => app.seedListing({ ownerId: owner.id, ...overrides })),
  );
  const backend = await app.launch(owner, ['MyListings']);
  return { listing, backend };
}

async function advanceToLastStep() {
  for (const stepNumber of [2, 3, 4]) await advanceToStep(stepNumber);
}

async function startPgDraft() {
  await pressButton('Post a listing');
  await pressRadio('PG');
  await pressButton('Close');
}

async function chooseMenuAction(name: string) {
  await pressButton(/^More actions/);
  await pressButton(name);
}

test('Mark filled can be undone', async () => {
  await openMyListings({});

  await pressButton('Mark filled');
  await screen.findByText('Filled');
  await pressButton('Undo');

  expect(await screen.findByText('Active')).toBeOnTheScreen();
});

test('one tap reopens an expired listing', async () => {
  await openMyListings({ status: 'expired' });

  await pressButton('Reopen');

  expect(await screen.findByText('Active')).toBeOnTheScreen();
});

test('Reopen at the limit says why it failed', async () => {
  await openMyListings({ status: 'filled' }, ...Array(MAX_ACTIVE_LISTINGS).fill({}));

  await pressButton('Reopen');

  expect(await screen.findByText(/at most 5 active listings/)).toBeOnTheScreen();
});

test('a hidden listing says why, and can only be deleted', async () => {
  await openMyListings({ status: 'hidden', hiddenReason: 'broker' });

  expect(await screen.findByText('This post is hidden')).toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: /^(Edit|Reopen|More actions)/ }),
  ).not.toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Delete' })).toBeEnabled();
});

test('one tap answers "Still available?" without moving the listing up', async () => {
  const publishedAt = Date.now() - LISTING_CONFIRMATION_AGE_MS - DAY_MS;
  const { listing, backend } = await openMyListings({ publishedAt });

  await pressButton('Yes, still available');

  await waitFor(() => expect(screen.queryByText('Still available?')).not.toBeOnTheScreen());
  expect(await backend.listings.fetchListing(listing.id)).toMatchObject({
    status: 'active',
    publishedAt,
  });
});

test('Delete asks, and then leaves the empty state', async () => {
  await openMyListings({});

  await chooseMenuAction('Delete');
  await pressButton('Delete listing');

  expect(await screen.findByText('Post your first listing')).toBeOnTheScreen();
});

test('Edit saves a listing whose date has passed, and leaves the draft alone', async () => {
  await openMyListings({ availableFrom: PAST_DATE });
  await startPgDraft();

  await pressButton('Edit');
  await advanceToLastStep();
  await enterText('Title', 'Freshly painted room');
  await addPhotos(app, ['living-1']);
  await pressButton('Save changes');

  expect(await screen.findByText('Freshly painted room')).toBeOnTheScreen();
  await pressButton('Continue draft');
  expect(await screen.findByRole('radio', { name: 'PG' })).toBeChecked();
});

test('Edit saves a listing that was just published', async () => {
  await launchPublishableDraft(app);
  await publishDraft();

  await pressButton('Edit');
  await advanceToLastStep();
  await enterText('Title', 'Freshly painted room');
  await pressButton('Save changes');

  expect(await screen.findByText('Freshly painted room')).toBeOnTheScreen();
});

test('closing Edit asks only when something has changed', async () => {
  await openMyListings({});
  await pressButton('Edit');
  await advanceToLastStep();
  await pressButton('Close');

  await pressButton('Edit');
  await pressRadio('Flat');
  await advanceToStep(2);
  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('Duplicate asks before it replaces the draft, and publishes a second listing', async () => {
  const { listing, backend } = await openMyListings({
    availableFrom: PAST_DATE,
    address: '7, Lake Road',
  });
  await startPgDraft();

  await chooseMenuAction('Duplicate');
  await pressButton('Replace draft');
  await advanceToLastStep();
  await publishDraft();

  await screen.findByText('2 of 5 active');
  const [copy] = await backend.listings.fetchOwnListings(listing.ownerId);
  expect(copy).toMatchObject({ propertyType: 'room', photos: listing.photos });
  expect(await backend.listings.fetchListingLocation(copy.id)).toMatchObject({
    address: '7, Lake Road',
  });
});

test('a duplicate of a deleted listing says which photo to replace', async () => {
  const { listing, backend } = await openMyListings({});
  await chooseMenuAction('Duplicate');
  await advanceToLastStep();
  await backend.callFunction('deleteListing', { listingId: listing.id });

  await pressButton('Publish');

  expect(await screen.findByLabelText('Photo 1, cover: Replace this photo')).toBeOnTheScreen();
  await pressButton('Remove photo 1');
  await addPhotos(app, ['bedroom-1']);
  await publishDraft();
});
