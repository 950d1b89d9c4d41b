import {
  DAY_MS,
  getListingLocationPath,
  getListingPath,
  LISTING_REPUBLISH_AGE_MS,
  listingSchema,
} from '@barsati/domain';

import { seedListing, seedUser } from '../../../dev/factories/documents';
import { buildListing, buildListingInput } from '../../../dev/factories/values';
import { removeUnusedUploads } from '../../../functions/src/photos/removePhotos';
import { countDocuments, readParsedDocument } from '../../support/readDocuments';
import { setUpTestServer } from '../../support/testServer';
import { hasImage, storeTestPhoto } from '../support/photos';
import { expectRefusal } from '../support/refusals';

const CURRENT_TIME = Date.now();
const PUBLISHED_AT = CURRENT_TIME - DAY_MS;

const server = setUpTestServer();
let owner;

beforeEach(async () => {
  server.setCurrentTime(CURRENT_TIME);
  owner = await seedUser(server);
});

function seedOwnListing(overrides = {}) {
  return seedListing(server, { ownerId: owner.id, publishedAt: PUBLISHED_AT, ...overrides });
}

function readListing({ id }) {
  return readParsedDocument(server, listingSchema, getListingPath(id));
}

function updateListing({ id, photos }, changes = {}) {
  const listing = buildListingInput({ photos, ...changes });
  return server.callAs(owner, 'updateListing', { listingId: id, listing });
}

function setStatus({ id }, status) {
  return server.callAs(owner, 'setListingStatus', { listingId: id, status });
}

function confirmListing({ id }) {
  return server.callAs(owner, 'confirmListing', { listingId: id });
}

function deleteListing({ id }) {
  return server.callAs(owner, 'deleteListing', { listingId: id });
}

describe.each([
  ['updateListing', updateListing],
  ['setListingStatus', (listing) => setStatus(listing, 'active')],
  ['confirmListing', confirmListing],
])('the guards of %s', (_name, callFunction) => {
  test.each([
    ["another user's listing", 'not_allowed', () => seedListing(server)],
    ['a hidden listing', 'post_hidden', () => seedOwnListing({ status: 'hidden' })],
    ['an unknown listing', 'post_not_found', () => buildListing()],
  ])('refuse %s with %s', async (_description, reason, createListing) => {
    await expectRefusal(callFunction(await createListing()), reason);
  });
});

describe('updateListing', () => {
  test('changes the fields and keeps the status and the search position', async () => {
    const listing = await seedOwnListing({ status: 'filled' });

    await updateListing(listing, { rent: 9000 });

    expect(await readListing(listing)).toEqual({ ...listing, rent: 9000, updatedAt: CURRENT_TIME });
  });

  test('moves the public and the private location', async () => {
    const listing = await seedOwnListing();
    const location = { address: '3, FC Road', lat: 18.52043, lng: 73.85674 };

    await updateListing(listing, location);

    expect(await readListing(listing)).toMatchObject({ lat: 18.52, lng: 73.8575 });
    expect((await server.firestore.doc(getListingLocationPath(listing.id)).get()).data()).toEqual(
      location,
    );
  });

  test('accepts a past availableFrom only while it is unchanged', async () => {
    const listing = await seedOwnListing({ availableFrom: '2020-01-01' });

    await expect(updateListing(listing, { availableFrom: '2020-01-01' })).resolves.toBeUndefined();
    await expectRefusal(updateListing(listing, { availableFrom: '2020-01-02' }), 'date_in_past');
  });

  test('claims added photos and releases removed ones', async () => {
    const keptKey = await storeTestPhoto(server, owner);
    const removedKey = await storeTestPhoto(server, owner);
    const addedKey = await storeTestPhoto(server, owner);
    const listing = await seedOwnListing({ photos: [keptKey, removedKey] });

    await updateListing(listing, { photos: [addedKey, keptKey] });
    await removeUnusedUploads(server, CURRENT_TIME + DAY_MS);

    expect(await hasImage(server, keptKey)).toBe(true);
    expect(await hasImage(server, addedKey)).toBe(true);
    expect(await hasImage(server, removedKey)).toBe(false);
  });
});

describe('setListingStatus', () => {
  test('marks a listing filled, also when repeated', async () => {
    const listing = await seedOwnListing();

    await setStatus(listing, 'filled');
    await setStatus(listing, 'filled');

    expect(await readListing(listing)).toEqual({
      ...listing,
      status: 'filled',
      updatedAt: CURRENT_TIME,
    });
  });

  test('keeps the search position of a listing reopened before 14 days', async () => {
    const publishedAt = CURRENT_TIME - LISTING_REPUBLISH_AGE_MS + 1;
    const listing = await seedOwnListing({ status: 'filled', publishedAt });

    await setStatus(listing, 'active');

    expect(await readListing(listing)).toMatchObject({
      status: 'active',
      confirmedAt: CURRENT_TIME,
      publishedAt,
    });
  });

  test('republishes a listing reopened at 14 days', async () => {
    const publishedAt = CURRENT_TIME - LISTING_REPUBLISH_AGE_MS;
    const listing = await seedOwnListing({ status: 'expired', publishedAt });

    await setStatus(listing, 'active');

    expect(await readListing(listing)).toMatchObject({
      status: 'active',
      publishedAt: CURRENT_TIME,
    });
  });
});

describe('confirmListing', () => {
  test('changes only confirmedAt', async () => {
    const listing = await seedOwnListing({ publishedAt: CURRENT_TIME - 15 * DAY_MS });

    await confirmListing(listing);

    expect(await readListing(listing)).toEqual({ ...listing, confirmedAt: CURRENT_TIME });
  });

  test('refuses an expired listing', async () => {
    const listing = await seedOwnListing({ status: 'expired' });

    await expectRefusal(confirmListing(listing), 'post_not_active');
  });
});

describe('deleteListing', () => {
  test.each(['active', 'hidden'])(
    'removes a listing that is %s, with its address and photos',
    async (status) => {
      const photoKey = await storeTestPhoto(server, owner);
      const listing = await seedOwnListing({ status, photos: [photoKey] });

      await deleteListing(listing);

      // listDocuments also returns a missing document that has a subcollection.
      expect(await server.firestore.collection('listings').listDocuments()).toHaveLength(0);
      expect(await countDocuments(server.firestore.collection('uploads'))).toBe(0);
      expect(await hasImage(server, photoKey)).toBe(false);
    },
  );

  test('keeps a photo until the last listing that uses it is deleted', async () => {
    const photoKey = await storeTestPhoto(server, owner);
    const original = await seedOwnListing({ photos: [photoKey] });
    const duplicate = buildListing();
    await server.callAs(owner, 'publishListing', {
      listingId: duplicate.id,
      listing: buildListingInput({ photos: [photoKey] }),
    });

    await deleteListing(original);
    expect(await hasImage(server, photoKey)).toBe(true);

    await deleteListing(duplicate);
    expect(await hasImage(server, photoKey)).toBe(false);
  });

  test('accepts a repeat', async () => {
    const listing = await seedOwnListing();
    await deleteListing(listing);

    await expect(deleteListing(listing)).resolves.toBeUndefined();
  });

  test("refuses another user's listing", async () => {
    await expectRefusal(deleteListing(await seedListing(server)), 'not_allowed');
  });
});
