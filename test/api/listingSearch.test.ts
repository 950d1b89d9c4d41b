import {
  AMENITIES,
  EMPTY_LISTING_FILTERS,
  FURNISHINGS,
  getListingPath,
  matchesListingSearch,
  MAX_RADIUS_KM,
  MIN_RADIUS_KM,
  PROPERTY_TYPES,
  snapToGrid,
} from '@barsati/domain';
import fc from 'fast-check';
import { Timestamp } from 'firebase-admin/firestore';

import { toListingData } from '../../dev/factories/documentData';
import { seedUser } from '../../dev/factories/documents';
import { buildListing, buildStableId } from '../../dev/factories/values';
import { closeAllBackends, connectToServerAs } from '../support/clients';
import { setUpTestServer } from '../support/testServer';

const SEED = 20_270_108;
/** A corner of four geohash cells. */
const CELL_CORNER = { lat: 21.09375, lng: 75.9375 };
const BLOCKED_USER_ID = 'blocked-user';

const offsetArbitrary = fc
  .noBias(fc.integer({ min: -120, max: 120 }))
  .map((offset) => offset / 1000);
const pointArbitrary = fc
  .tuple(offsetArbitrary, offsetArbitrary)
  .map(([latOffset, lngOffset]) =>
    snapToGrid({ lat: CELL_CORNER.lat + latOffset, lng: CELL_CORNER.lng + lngOffset }),
  );

const listingArbitrary = fc.record({
  point: pointArbitrary,
  ownerId: fc.constantFrom('owner-a', 'owner-b', 'owner-c', BLOCKED_USER_ID),
  status: fc.constantFrom('active', 'active', 'active', 'active', 'filled', 'hidden'),
  propertyType: fc.constantFrom(...PROPERTY_TYPES),
  furnishing: fc.constantFrom(...FURNISHINGS),
  amenities: fc.subarray([...AMENITIES]),
  rent: fc.integer({ min: 4, max: 30 }).map((thousands) => thousands * 1000),
  extraCharges: fc.constantFrom(null, [{ type: 'food', amount: 3000, frequency: 'monthly' }]),
  // A narrow range, so that many listings share an instant.
  publishedAt: fc.integer({ min: 1, max: 60 }),
});

const searchArbitrary = fc.record({
  center: pointArbitrary,
  radiusKm: fc.noBias(fc.integer({ min: MIN_RADIUS_KM, max: MAX_RADIUS_KM })),
  filters: fc
    .record(
      {
        propertyTypes: fc.subarray([...PROPERTY_TYPES]),
        furnishings: fc.subarray([...FURNISHINGS]),
        amenities: fc.subarray([...AMENITIES], { maxLength: 1 }),
        minRent: fc.constant(8000),
        maxRent: fc.constant(20_000),
        includesExtras: fc.constant(true),
      },
      { requiredKeys: [] },
    )
    .map((filters) => ({ ...EMPTY_LISTING_FILTERS, ...filters })),
});

const server = setUpTestServer();
let backend;

beforeEach(async () => {
  backend = connectToServerAs(server, await seedUser(server));
});

afterEach(closeAllBackends);

async function writeListings(listings, getExtraData = () => ({})) {
  const batch = server.firestore.batch();
  listings.forEach((listing, index) =>
    batch.set(server.firestore.doc(getListingPath(listing.id)), {
      ...toListingData(listing),
      ...getExtraData(index),
    }),
  );
  await batch.commit();
}

async function fetchAllPages(search, excludedUserIds) {
  const listings = [];
  let cursor = null;
  do {
    const page = await backend.listings.searchListings(search, excludedUserIds, cursor);
    listings.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return listings;
}

const getIds = (listings) => listings.map((listing) => listing.id);

test('paged search equals brute force: the same listings, newest first, each once', async () => {
  const listings = fc
    .sample(fc.noBias(listingArbitrary), { seed: SEED, numRuns: 300 })
    .map(({ point, ...fields }, index) =>
      buildListing({ id: buildStableId(`search ${index}`), ...point, ...fields }),
    );
  await writeListings(listings);

  const property = fc.asyncProperty(searchArbitrary, async (search) => {
    const expectedListings = listings
      .filter(
        (listing) =>
          listing.ownerId !== BLOCKED_USER_ID && matchesListingSearch(listing, search, Date.now()),
      )
      .sort((first, second) => second.publishedAt - first.publishedAt);

    const actualListings = await fetchAllPages(search, [BLOCKED_USER_ID]);

    expect(getIds(actualListings).sort()).toEqual(getIds(expectedListings).sort());
    expect(actualListings.map((listing) => listing.publishedAt)).toEqual(
      expectedListings.map((listing) => listing.publishedAt),
    );
  });
  const widestSearch = {
    center: CELL_CORNER,
    radiusKm: MAX_RADIUS_KM,
    filters: EMPTY_LISTING_FILTERS,
  };
  await fc.assert(property, { seed: SEED, numRuns: 10, examples: [[widestSearch]] });
});

test('listings that are 1 µs apart each appear once across pages', async () => {
  const listings = Array.from({ length: 45 }, () => buildListing(CELL_CORNER));
  await writeListings(listings, (index) => ({
    publishedAt: new Timestamp(1, (100 - index) * 1000),
  }));

  const actualListings = await fetchAllPages(
    { center: CELL_CORNER, radiusKm: 1, filters: EMPTY_LISTING_FILTERS },
    [],
  );

  expect(getIds(actualListings)).toEqual(getIds(listings));
});
