import { MAX_MAP_LISTINGS, MAX_MAP_SPAN_DEGREES } from '@barsati/domain';
import { act, screen, waitFor } from '@testing-library/react-native';

import { seedBlock, seedListing, seedUser } from '../../../dev/factories/documents';
import { admin } from '../../support/admin';
import { connectToServerAs } from '../../support/clients';
import { pressButton, pressCheckbox, pressLink } from '../../support/interactions';
import { setUpTestApp } from '../../support/testApp';
import { setUpTestServer } from '../../support/testServer';
import {
  dragMap,
  findPin,
  mockMapCamera,
  openMap,
  pressMap,
  pressPin,
  queryPin,
} from './mapControls';

const app = setUpTestApp();

beforeAll(() => {
  mockMapCamera();
});

const seedListingAt = ({ lat, lng }, title: string) => app.seedListing({ lat, lng, title });
const waitForReply = () =>
  waitFor(() => expect(screen.queryByText('Finding places')).not.toBeOnTheScreen());

/** Resolves after the first reply. `fetchSpy` records the map's later requests. */
async function launchMap(user?: { id: string }) {
  // On another tab, so that the spy precedes the map's first request.
  const { listings } = await app.launch(user ?? (await seedUser(admin)), ['Chats']);
  const { fetchListingPage } = listings;
  const fetchSpy = jest.spyOn(listings, 'fetchListingPage');
  await openMap();
  await waitFor(() => expect(fetchSpy).toHaveBeenCalled());
  await fetchSpy.mock.results[0].value;
  await waitForReply();
  fetchSpy.mockClear();

  /** Returns a function that delivers the reply. */
  function deferNextReply() {
    let deliverReply;
    fetchSpy.mockImplementationOnce(
      (request) =>
        new Promise((resolve) => {
          deliverReply = async () => resolve(await fetchListingPage(request));
        }),
    );
    return () => act(() => deliverReply());
  }
  return { fetchSpy, deferNextReply };
}

test('a rent pin shows a preview card that opens Listing Detail', async () => {
  await app.seedListing({ title: 'The room', rent: 14_500 });
  await launchMap();
  expect(await screen.findByText('₹14.5k')).toBeOnTheScreen();

  await pressPin('₹14,500, The room');
  await pressLink(/^The room.*Koramangala · 2.2 km/);

  expect(await screen.findByText("What you'll pay")).toBeOnTheScreen();
});

test('a press on the map closes the preview card', async () => {
  await app.seedListing({ title: 'The room' });
  await launchMap();
  await pressPin(/The room/);
  await screen.findByText('The room');

  pressMap(app.city.center);

  expect(screen.queryByText('The room')).not.toBeOnTheScreen();
});

test('the preview card is still open after a return from Listing Detail', async () => {
  await app.seedListing({ title: 'The room' });
  await launchMap();
  await pressPin(/The room/);
  await pressLink(/^The room/);

  await pressButton('Go back');

  expect(await screen.findByRole('link', { name: /^The room/ })).toBeOnTheScreen();
});

test('a press on a cluster zooms in until its listings have their own pins', async () => {
  const { lat, lng } = app.city.koramangala;
  await seedListingAt({ lat, lng }, 'West room');
  await seedListingAt({ lat, lng: lng + 0.0025 }, 'East room');
  await launchMap();

  await pressPin('2 places');

  expect(await findPin(/West room/)).toBeOnTheScreen();
  expect(await findPin(/East room/)).toBeOnTheScreen();
});

test('each listing at one point has a preview card', async () => {
  await Promise.all(['Room 1', 'Room 2', 'Room 3'].map((title) => app.seedListing({ title })));
  await launchMap();

  await pressPin('3 places');

  expect(await screen.findByText('3 places here')).toBeOnTheScreen();
  await waitFor(() => expect(screen.getAllByRole('link', { name: /^Room \d/ }).length).toBe(3));
});

test('the filters apply, and the empty state clears them', async () => {
  await app.seedListing({ title: 'The room', amenities: [] });
  await launchMap();

  await pressButton('Filters');
  await pressCheckbox('WiFi');
  await pressButton('Apply');
  expect(await screen.findByText('No places match — widen filters')).toBeOnTheScreen();
  expect(queryPin(/The room/)).not.toBeOnTheScreen();

  await pressButton('Clear filters');
  expect(await findPin(/The room/)).toBeOnTheScreen();
});

test("a blocked user's listing has no pin", async () => {
  const user = await seedUser(admin);
  const { ownerId } = await app.seedListing({ title: 'The room' });
  await launchMap(user);
  await findPin(/The room/);

  await seedBlock(admin, { blockerId: user.id, blockedId: ownerId });

  await screen.findByText('Nothing is listed in this area yet.');
  expect(queryPin(/The room/)).not.toBeOnTheScreen();
});

test('the pins stay until the reply for the next viewport replaces them', async () => {
  await app.seedListing({ title: 'The room' });
  const { deferNextReply } = await launchMap();
  const deliverReply = deferNextReply();

  dragMap(app.city.whitefield);
  await screen.findByText('Finding places');
  expect(queryPin(/The room/)).toBeOnTheScreen();

  await deliverReply();
  await waitForReply();
  expect(queryPin(/The room/)).not.toBeOnTheScreen();
});

test('a late reply never replaces a newer one', async () => {
  await seedListingAt(app.city.koramangala, 'Earlier viewport');
  await seedListingAt(app.city.whitefield, 'Later viewport');
  const { deferNextReply } = await launchMap();
  const deliverLateReply = deferNextReply();
  dragMap(app.city.koramangala);
  await screen.findByText('Finding places');
  dragMap(app.city.whitefield);
  await waitForReply();

  await deliverLateReply();
  await pressPin(/Later viewport/);

  expect(await screen.findByText('Later viewport')).toBeOnTheScreen();
  expect(queryPin(/Earlier viewport/)).not.toBeOnTheScreen();
});

test('near-equal regions cause one query', async () => {
  const { lat, lng } = app.city.koramangala;
  const { fetchSpy } = await launchMap();

  // Reports past the debounce of the map view, which would merge these regions by itself.
  for (const offset of [0, 0.00001, -0.0002]) {
    const { onRegionChange } = screen.UNSAFE_getByType(app.device.views.MapView).props;
    await act(async () =>
      onRegionChange({ lat: lat + offset, lng, latSpan: 0.02, lngSpan: 0.02 + offset }),
    );
  }

  await waitForReply();
  expect(fetchSpy).toHaveBeenCalledTimes(1);
});

test('a burst of moves queries only the last region', async () => {
  const { fetchSpy } = await launchMap();

  dragMap(app.city.koramangala);
  dragMap(app.city.whitefield);

  await waitFor(() => expect(fetchSpy).toHaveBeenCalledTimes(1));
  expect(fetchSpy.mock.calls[0][0].bounds.minLat).toBeGreaterThan(app.city.center.lat);
});

describe('a viewport with more than MAX_MAP_LISTINGS', () => {
  // The listings are in this project, where no trigger fires.
  const server = setUpTestServer();

  test('shows the newest ones, and asks to zoom in for more', async () => {
    const { lat, lng } = app.city.koramangala;
    await Promise.all(
      Array.from({ length: MAX_MAP_LISTINGS + 1 }, () => seedListing(server, { lat, lng })),
    );
    const { listings } = connectToServerAs(server, await seedUser(server));
    const { fetchSpy } = await launchMap();
    fetchSpy.mockImplementation(listings.fetchListingPage);

    dragMap({ lat, lng });

    expect(await screen.findByText('Newest 60 places. Zoom in for more.')).toBeOnTheScreen();
    expect(queryPin('60 places')).toBeOnTheScreen();
  });
});

test('asks to zoom in, with no query, over MAX_MAP_SPAN_DEGREES', async () => {
  await app.seedListing({ title: 'The room' });
  const { fetchSpy } = await launchMap();

  dragMap(app.city.center, MAX_MAP_SPAN_DEGREES + 0.1);
  expect(await screen.findByText('Zoom in to see places')).toBeOnTheScreen();
  expect(fetchSpy).not.toHaveBeenCalled();

  await pressButton('Zoom in');
  expect(await findPin(/The room/)).toBeOnTheScreen();
});

test('an empty viewport offers a wider area', async () => {
  await app.seedListing({ title: 'The room' });
  await launchMap();
  dragMap(app.city.center, 0.03);

  await pressButton('Search a wider area');

  expect(await findPin(/The room/)).toBeOnTheScreen();
});

test('a failed request keeps the pins and can be retried', async () => {
  await app.seedListing({ title: 'The room' });
  const { fetchSpy } = await launchMap();
  fetchSpy.mockRejectedValueOnce({ code: 'unavailable' });

  dragMap(app.city.whitefield);
  expect(await screen.findByText(/couldn't reach Barsati/)).toBeOnTheScreen();
  expect(queryPin(/The room/)).toBeOnTheScreen();

  await pressButton('Try again');
  expect(await screen.findByText('Nothing is listed in this area yet.')).toBeOnTheScreen();
});

test('offline, the stored listings have pins under the Offline banner', async () => {
  await app.seedListing({ title: 'The room' });
  await app.launchAsNewUser();
  await screen.findByText('The room');
  app.setOffline(true);

  await openMap();

  expect(await findPin(/The room/)).toBeOnTheScreen();
  expect(screen.getByText('Showing places loaded earlier.')).toBeOnTheScreen();
});
