import {
  DAILY_LIMITS,
  getInstant,
  getListingLocationPath,
  getListingPath,
  listingSchema,
  MAX_ACTIVE_LISTINGS,
} from '@barsati/domain';
import { randomUUID } from 'node:crypto';

import { seedListing, seedUpload, seedUser } from '../../../dev/factories/documents';
import { buildListingInput, buildPhotoKey } from '../../../dev/factories/values';
import { getDailyCounterRef } from '../../../functions/src/core/dailyLimits';
import { publishListing } from '../../../functions/src/listings/publishListing';
import { readParsedDocument } from '../../support/readDocuments';
import { setUpTestServer } from '../../support/testServer';
import { expectRefusal } from '../support/refusals';

const server = setUpTestServer();
let owner;

beforeEach(async () => {
  owner = await seedUser(server);
});

async function preparePayload(overrides = {}, user = owner) {
  const photos = [await seedUpload(server, user.id)];
  return { listingId: randomUUID(), listing: buildListingInput({ photos, ...overrides }) };
}

function callPublish(payload, user = owner) {
  return server.callAs(user, 'publishListing', payload);
}

function seedListings(listingCount, status = 'active') {
  return Promise.all(
    Array.from({ length: listingCount }, () => seedListing(server, { ownerId: owner.id, status })),
  );
}

test('stores an active listing of the caller', async () => {
  const currentTime = Date.now();
  server.setCurrentTime(currentTime);
  const payload = await preparePayload({ title: 'छत वाला कमरा' });

  await callPublish(payload);

  expect(
    await readParsedDocument(server, listingSchema, getListingPath(payload.listingId)),
  ).toMatchObject({
    ownerId: owner.id,
    status: 'active',
    title: 'छत वाला कमरा',
    photos: payload.listing.photos,
    publishedAt: currentTime,
    confirmedAt: currentTime,
  });
});

test('keeps the address and the exact pin out of the public document', async () => {
  const location = { address: '7, Temple Road', lat: 12.93571, lng: 77.62413 };
  const payload = await preparePayload(location);

  await callPublish(payload);

  const [listing, privateLocation] = await server.firestore.getAll(
    server.firestore.doc(getListingPath(payload.listingId)),
    server.firestore.doc(getListingLocationPath(payload.listingId)),
  );
  expect(listing.data()).toMatchObject({ lat: 12.935, lng: 77.625, geohash3: 'tdr' });
  expect(listing.data()).not.toHaveProperty('address');
  expect(privateLocation.data()).toEqual(location);
});

test('refuses a sixth active listing', async () => {
  await seedListings(MAX_ACTIVE_LISTINGS);

  await expectRefusal(callPublish(await preparePayload()), 'listing_limit_reached');
});

test("counts only the caller's active listings towards the limit", async () => {
  await Promise.all([
    seedListings(MAX_ACTIVE_LISTINGS - 1),
    seedListings(1, 'filled'),
    seedListing(server),
  ]);

  await expect(callPublish(await preparePayload())).resolves.toBeUndefined();
});

test('accepts a repeat of the publish that reached the limit', async () => {
  await seedListings(MAX_ACTIVE_LISTINGS - 1);
  const payload = await preparePayload();
  await callPublish(payload);

  await expect(callPublish(payload)).resolves.toBeUndefined();
});

test('accepts posts up to the daily limit', async () => {
  await getDailyCounterRef(server, owner.id, 'posts').set({ count: DAILY_LIMITS.posts - 1 });
  await callPublish(await preparePayload());

  await expectRefusal(callPublish(await preparePayload()), 'daily_limit_reached');
});

test("refuses the id of another user's listing", async () => {
  const { id: listingId } = await seedListing(server);

  await expectRefusal(callPublish({ ...(await preparePayload()), listingId }), 'not_allowed');
});

test('reserves the id of a deleted listing for its owner', async () => {
  const otherUser = await seedUser(server);
  const { id: listingId } = await seedListing(server, { ownerId: owner.id });
  await server.callAs(owner, 'deleteListing', { listingId });
  const otherPayload = { ...(await preparePayload({}, otherUser)), listingId };

  await expectRefusal(callPublish(otherPayload, otherUser), 'not_allowed');
  await expect(callPublish({ ...(await preparePayload()), listingId })).resolves.toBeUndefined();
});

test('refuses the id of a listing that was deleted while hidden', async () => {
  const { id: listingId } = await seedListing(server, { ownerId: owner.id, status: 'hidden' });
  await server.callAs(owner, 'deleteListing', { listingId });

  await expectRefusal(callPublish({ ...(await preparePayload()), listingId }), 'not_allowed');
});

test('refuses a photo that another user uploaded', async () => {
  const payload = await preparePayload({ photos: [await seedUpload(server, 'other-user')] });

  await expectRefusal(callPublish(payload), 'not_allowed');
});

test('names the photos that must be uploaded again', async () => {
  const missingKey = buildPhotoKey(owner.id);
  const payload = await preparePayload({
    photos: [await seedUpload(server, owner.id), missingKey],
  });

  await expectRefusal(callPublish(payload), 'photo_missing', { photoKeys: [missingKey] });
});

test("compares availableFrom with today's date in India", async () => {
  server.setCurrentTime(getInstant('2027-02-01', '00:30'));

  await expectRefusal(
    callPublish(await preparePayload({ availableFrom: '2027-01-31' })),
    'date_in_past',
  );
  await expect(
    callPublish(await preparePayload({ availableFrom: '2027-02-01' })),
  ).resolves.toBeUndefined();
});

test("refuses an account that is suspended after the callable's own check", async () => {
  const suspendedUser = await seedUser(server, { suspendedAt: Date.now() });
  const payload = await preparePayload({}, suspendedUser);

  await expectRefusal(publishListing(server, suspendedUser.id, payload), 'account_suspended');
});
