import { EMPTY_LISTING_FILTERS, PAGE_SIZE } from '@barsati/domain';

import { seedListing, seedUser } from '../../dev/factories/documents';
import { listingEndpoints } from '../../mobile/src/store/endpoints/listings';
import { setUpTestServer } from '../support/testServer';
import { startHeadlessPhone } from './headlessPhone';

const { getListing, searchListings } = listingEndpoints;

let phone;

// Registered first, so that the clients stop before setUpTestServer clears their project.
afterEach(() => phone.kill());
const server = setUpTestServer();

beforeEach(async () => {
  phone = await startHeadlessPhone(server, await seedUser(server));
});

test('a read that is in flight on a return to the foreground is repeated', async () => {
  const listing = await seedListing(server);
  const selectQuery = getListing.select(listing.id);
  phone.setForeground(false);
  const { fetchListing } = phone.getBackend().listings;
  jest.spyOn(phone.getBackend().listings, 'fetchListing').mockImplementationOnce((listingId) => {
    const listingPromise = fetchListing(listingId);
    phone.setForeground(true);
    return listingPromise;
  });

  phone.dispatch(getListing.initiate(listing.id));

  await phone.waitForState((state) => selectQuery(state).isSuccess);
  expect(selectQuery(phone.getState()).data.id).toBe(listing.id);
});

test('a return to the foreground refreshes every loaded page', async () => {
  const [{ locality: name, city, lat, lng }] = await Promise.all(
    Array.from({ length: PAGE_SIZE + 1 }, () => seedListing(server)),
  );
  const search = { center: { name, city, lat, lng }, radiusKm: 5, filters: EMPTY_LISTING_FILTERS };
  const argument = { search, excludedUserIds: [] };
  const selectListings = (state) =>
    searchListings
      .select(argument)(state)
      .data.pages.flatMap(({ items }) => items);
  await phone.dispatch(searchListings.initiate(argument));
  await phone.dispatch(searchListings.initiate(argument, { direction: 'forward' }));
  const newListing = await seedListing(server, { publishedAt: Date.now() });

  phone.setForeground(false);
  phone.setForeground(true);

  await phone.waitForState((state) => selectListings(state)[0].id === newListing.id);
  expect(selectListings(phone.getState())).toHaveLength(PAGE_SIZE + 2);
});
