import {
  DAY_MS,
  getListingPath,
  LISTING_CONFIRMATION_AGE_MS,
  LISTING_EXPIRY_AGE_MS,
  listingSchema,
} from '@barsati/domain';

import { toListingData } from '../../../dev/factories/documentData';
import { seedListing, seedUser } from '../../../dev/factories/documents';
import { QUERY_PAGE_SIZE } from '../../../functions/src/core/pagination';
import {
  expireListings,
  requestListingConfirmations,
} from '../../../functions/src/listings/staleListings';
import { countDocuments, readParsedDocument } from '../../support/readDocuments';
import { setUpTestServer } from '../../support/testServer';
import { runAfterNextQuery } from '../support/runAfterNextQuery';

const CONFIRMED_AT = Date.now();
const REQUEST_TIME = CONFIRMED_AT + LISTING_CONFIRMATION_AGE_MS;
const EXPIRY_TIME = CONFIRMED_AT + LISTING_EXPIRY_AGE_MS;
const PUSH_TOKEN = { platform: 'android', value: 'owner-token' };

const server = setUpTestServer();
let owner;
let listing;

beforeEach(async () => {
  owner = await seedUser(server, {
    settings: { pushToken: PUSH_TOKEN, notifyMessages: false, notifyResponses: false },
  });
  listing = await seedListing(server, { ownerId: owner.id, confirmedAt: CONFIRMED_AT });
});

function confirmListing(currentTime) {
  server.setCurrentTime(currentTime);
  return server.callAs(owner, 'confirmListing', { listingId: listing.id });
}

async function readStatus() {
  return (await readParsedDocument(server, listingSchema, getListingPath(listing.id))).status;
}

describe('requestListingConfirmations', () => {
  test('asks the owner at 14 days, whatever the toggles are', async () => {
    await requestListingConfirmations(server, REQUEST_TIME - 1);
    expect(server.pushService.sentPushes).toEqual([]);

    await requestListingConfirmations(server, REQUEST_TIME);

    expect(server.pushService.sentPushes).toEqual([
      {
        token: PUSH_TOKEN,
        title: 'Still available?',
        body: expect.stringContaining(listing.title),
        data: { type: 'listing_confirmation', listingId: listing.id },
      },
    ]);
  });

  test('asks once when run twice', async () => {
    await requestListingConfirmations(server, REQUEST_TIME);
    await requestListingConfirmations(server, REQUEST_TIME + DAY_MS);

    expect(server.pushService.sentPushes).toHaveLength(1);
  });

  test('asks once when two runs overlap', async () => {
    runAfterNextQuery(() => requestListingConfirmations(server, REQUEST_TIME));

    await requestListingConfirmations(server, REQUEST_TIME);

    expect(server.pushService.sentPushes).toHaveLength(1);
  });

  test('asks again 14 days after a confirmation', async () => {
    await requestListingConfirmations(server, REQUEST_TIME);
    await confirmListing(REQUEST_TIME);

    await requestListingConfirmations(server, REQUEST_TIME + LISTING_CONFIRMATION_AGE_MS);

    expect(server.pushService.sentPushes).toHaveLength(2);
  });
});

describe('expireListings', () => {
  test('expires a listing at 21 days', async () => {
    await expireListings(server, EXPIRY_TIME - 1);
    expect(await readStatus()).toBe('active');

    await expireListings(server, EXPIRY_TIME);
    expect(await readStatus()).toBe('expired');
  });

  test('changes nothing in a second run', async () => {
    await expireListings(server, EXPIRY_TIME);
    await expireListings(server, EXPIRY_TIME + DAY_MS);

    expect(await readParsedDocument(server, listingSchema, getListingPath(listing.id))).toEqual({
      ...listing,
      status: 'expired',
      updatedAt: EXPIRY_TIME,
    });
  });

  test('keeps a listing that is confirmed after the job has read it', async () => {
    runAfterNextQuery(() => confirmListing(EXPIRY_TIME));

    await expireListings(server, EXPIRY_TIME);

    expect(await readStatus()).toBe('active');
  });

  test('skips a listing that is deleted after the job has read it', async () => {
    runAfterNextQuery(() => server.callAs(owner, 'deleteListing', { listingId: listing.id }));

    await expireListings(server, EXPIRY_TIME);

    expect(await countDocuments(server.firestore.collection('listings'))).toBe(0);
  });

  test('expires more than one page of listings', async () => {
    const listings = server.firestore.collection('listings');
    const batch = server.firestore.batch();
    for (let index = 0; index < QUERY_PAGE_SIZE; index++)
      batch.set(listings.doc(), toListingData(listing));
    await batch.commit();

    await expireListings(server, EXPIRY_TIME);

    expect(await countDocuments(listings.where('status', '==', 'expired'))).toBe(
      QUERY_PAGE_SIZE + 1,
    );
  });
});

test.each(['filled', 'hidden'])('both jobs ignore a %s listing', async (status) => {
  await server.firestore.doc(getListingPath(listing.id)).update({ status });

  await requestListingConfirmations(server, REQUEST_TIME);
  await expireListings(server, EXPIRY_TIME);

  expect(server.pushService.sentPushes).toEqual([]);
  expect(await readStatus()).toBe(status);
});
