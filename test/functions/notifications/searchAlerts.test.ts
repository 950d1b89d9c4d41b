import { SEARCH_ALERT_INTERVAL_MS } from '@barsati/domain';
import * as logger from 'firebase-functions/logger';

import { seedBlock, seedListing } from '../../../dev/factories/documents';
import { seedSavedSearch } from '../../../dev/factories/saved';
import { QUERY_PAGE_SIZE } from '../../../functions/src/core/pagination';
import { setUpTestServer } from '../../support/testServer';
import { getPushes, seedPushUser, updateSettings } from '../support/pushes';

const KORAMANGALA = { name: 'Koramangala', city: 'Bengaluru', lat: 12.935, lng: 77.625 };

const server = setUpTestServer();
let seeker;

beforeEach(async () => {
  seeker = await seedPushUser(server);
});

const saveSearch = (overrides = {}) =>
  seedSavedSearch(server, { userId: seeker.id, center: KORAMANGALA, ...overrides });
const runTrigger = ({ id }) => server.functions.sendSearchAlerts.run({ params: { listingId: id } });
const getAlertedListingIds = () => getPushes(server, seeker).map(({ data }) => data.listingId);

async function publishListing(overrides = {}) {
  const listing = await seedListing(server, overrides);
  await runTrigger(listing);
  return listing;
}

test('pushes a matching listing', async () => {
  await saveSearch({ filters: { maxRent: 12_000 } });

  const listing = await publishListing({ rent: 12_000, title: 'Corner room' });

  expect(getPushes(server, seeker)).toMatchObject([
    {
      title: 'A new place matches your search',
      body: expect.stringMatching(/^Corner room · ₹12,000 .* Koramangala$/),
      data: { type: 'search_alert', listingId: listing.id },
    },
  ]);
});

test.each([
  ['fails a filter', () => ({ rent: 12_001 })],
  ['is inside the bounding box but outside the radius', () => ({ lat: 12.975, lng: 77.665 })],
  ['is no longer active', () => ({ status: 'filled' })],
  ['the user owns', () => ({ ownerId: seeker.id })],
])('sends nothing for a listing that %s', async (_, buildOverrides) => {
  await saveSearch({ filters: { maxRent: 12_000 } });

  await publishListing(buildOverrides());

  expect(getAlertedListingIds()).toEqual([]);
});

test('sends nothing across a block in either direction', async () => {
  await saveSearch();
  await seedBlock(server, { blockerId: seeker.id, blockedId: 'blocked-owner' });
  await seedBlock(server, { blockerId: 'blocking-owner', blockedId: seeker.id });

  await publishListing({ ownerId: 'blocked-owner' });
  await publishListing({ ownerId: 'blocking-owner' });

  expect(getAlertedListingIds()).toEqual([]);
});

test('with the toggle off, sends nothing and starts no interval', async () => {
  await saveSearch();
  await updateSettings(server, seeker, { notifySearchAlerts: false });
  await publishListing();
  await updateSettings(server, seeker, { notifySearchAlerts: true });

  const secondListing = await publishListing();

  expect(getAlertedListingIds()).toEqual([secondListing.id]);
});

test('overlapping searches get one push per listing and one per hour', async () => {
  await Promise.all([saveSearch(), saveSearch({ index: 1, radiusKm: 10 })]);
  const startTime = Date.now();
  const listingIds = [];

  for (const elapsedMs of [0, SEARCH_ALERT_INTERVAL_MS - 1, SEARCH_ALERT_INTERVAL_MS]) {
    server.setCurrentTime(startTime + elapsedMs);
    listingIds.push((await publishListing()).id);
  }

  expect(getAlertedListingIds()).toEqual([listingIds[0], listingIds[2]]);
});

test('keeps a separate interval for each search', async () => {
  await saveSearch({ filters: { propertyTypes: ['room'] } });
  await saveSearch({ index: 1, filters: { propertyTypes: ['pg'] } });

  const roomListing = await publishListing({ propertyType: 'room' });
  const pgListing = await publishListing({ propertyType: 'pg' });

  expect(getAlertedListingIds()).toEqual([roomListing.id, pgListing.id]);
});

test('an event that is repeated after the interval sends nothing', async () => {
  await saveSearch();
  const listing = await publishListing();
  server.setCurrentTime(Date.now() + 2 * SEARCH_ALERT_INTERVAL_MS);

  await runTrigger(listing);

  expect(getAlertedListingIds()).toEqual([listing.id]);
});

test('logs and skips a malformed saved search', async () => {
  await saveSearch({ filters: { amenities: 'wifi' } });
  await saveSearch({ index: 1 });

  const listing = await publishListing();

  expect(getAlertedListingIds()).toEqual([listing.id]);
  expect(logger.warn).toHaveBeenCalledWith(expect.any(String), { savedSearchId: `${seeker.id}_0` });
});

test('does not read a saved search elsewhere in the same geohash cell', async () => {
  // Reading this malformed document would log a warning.
  await saveSearch({ center: { ...KORAMANGALA, lat: 13.1 }, filters: { amenities: 'wifi' } });

  await publishListing();

  expect(logger.warn).not.toHaveBeenCalled();
});

test('reaches a saved search on the second page', async () => {
  await Promise.all(
    Array.from({ length: QUERY_PAGE_SIZE }, (_, index) =>
      saveSearch({ userId: `user-${index}`, radiusKm: 1, filters: { maxRent: 500 } }),
    ),
  );
  // The query sorts by maxLat, so the largest radius comes last.
  await saveSearch({ radiusKm: 25 });

  const listing = await publishListing();

  expect(getAlertedListingIds()).toEqual([listing.id]);
});
