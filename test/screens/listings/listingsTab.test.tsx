import { LISTING_CONFIRMATION_AGE_MS, MINUTE_MS, PAGE_SIZE } from '@barsati/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { RefreshControl } from 'react-native';

import { seedUser } from '../../../dev/factories/documents';
import { admin } from '../../support/admin';
import { enterText, pressButton, searchLocality } from '../../support/interactions';
import { setNetworkDown, stallNetwork } from '../../support/network';
import { setUpTestApp } from '../../support/testApp';
import { expectCardTitles } from './expectCardTitles';

const app = setUpTestApp();

async function launchWithStoredListing(title) {
  await app.seedListing({ title });
  const user = await app.launchAsNewUser();
  await app.waitForStoredText(user, 'searchResults', title);
}

describe('results', () => {
  test('a locality search keeps the listings within 5 km, newest first', async () => {
    const { hsrLayout, whitefield } = app.city;
    await app.seedListing({ title: 'Older', publishedAt: Date.now() - MINUTE_MS });
    await app.seedListing({ title: 'Newer', lat: hsrLayout.lat });
    await app.seedListing({ title: 'Distant', lat: whitefield.lat });
    await app.launchAsNewUser();

    await searchLocality('Koramangala');

    await expectCardTitles(['Newer', 'Older']);
  });

  test("the keyboard's search key selects the first locality", async () => {
    await app.launchAsNewUser();
    await pressButton('Search by locality');
    await enterText('Search localities', 'White');

    fireEvent(screen.getByLabelText('Search localities'), 'submitEditing');

    expect(await screen.findByRole('button', { name: 'Search by locality' })).toHaveTextContent(
      /Whitefield/,
    );
  });

  test('a searched locality is offered again under Recent searches', async () => {
    await app.launchAsNewUser();
    await searchLocality('Whitefield');

    await pressButton('Search by locality');

    expect(await screen.findByText('Recent searches')).toBeOnTheScreen();
    expect(
      screen.getAllByRole('button', { name: /^(Whitefield|Koramangala)$/ })[0],
    ).toHaveAccessibleName('Whitefield');
  });

  test('a card shows the rent per person, the extras, the distance and a gender restriction', async () => {
    await app.seedListing({
      rent: 125_000,
      occupancy: 'shared',
      preferredGender: 'female',
      extraCharges: [{ type: 'cook', amount: 2200, frequency: 'monthly' }],
    });
    await app.launchAsNewUser();

    expect(await screen.findByRole('link')).toHaveTextContent(
      /₹1,25,000\/month per person\+ ₹2,200 extras.*Koramangala · 2\.2 km.*Women only/,
    );
  });

  test('the end of the list loads the next page', async () => {
    const titles = Array.from({ length: PAGE_SIZE + 1 }, (_, index) => `Room ${index}`);
    await Promise.all(
      titles.map((title, index) =>
        app.seedListing({ title, publishedAt: Date.now() - index * MINUTE_MS }),
      ),
    );

    await app.launchAsNewUser();

    await screen.findByText(titles.at(-1));
    await expectCardTitles(titles);
  });

  test('a pull shows a new listing', async () => {
    await app.launchAsNewUser();
    await screen.findByText('No places match — widen filters');
    await app.seedListing({ title: 'Just posted' });

    await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

    expect(await screen.findByText('Just posted')).toBeOnTheScreen();
  });

  test('the empty state widens the radius', async () => {
    await app.seedListing({
      title: 'Seven kilometres away',
      lat: app.city.koramangala.lat + 0.065,
    });
    await app.launchAsNewUser();
    await searchLocality('Koramangala');

    await pressButton('Search within 10 km');

    await expectCardTitles(['Seven kilometres away']);
  });
});

test('asks about an overdue listing, and one tap marks it filled', async () => {
  const owner = await seedUser(admin);
  const publishedAt = Date.now() - LISTING_CONFIRMATION_AGE_MS - MINUTE_MS;
  await app.seedListing({ ownerId: owner.id, publishedAt });
  await app.launch(owner);

  await pressButton("No, it's filled");

  expect(await screen.findByText('No places match — widen filters')).toBeOnTheScreen();
});

test('a render error shows Try again, and leaves the tab bar usable', async () => {
  const errorSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
  const findCitySpy = jest.spyOn(app.device.geocoder, 'findCity').mockImplementation(() => {
    throw new Error('findCity failed');
  });
  await app.launch(await seedUser(admin));
  await screen.findByText("We couldn't load this");
  expect(screen.getByRole('tab', { name: 'Me' })).toBeOnTheScreen();

  findCitySpy.mockRestore();
  errorSpy.mockRestore();
  await pressButton('Try again');

  expect(await screen.findByText(/^Hi, /)).toBeOnTheScreen();
});

describe('without a network', () => {
  test('a start shows the stored page under the Offline banner', async () => {
    await launchWithStoredListing('Stored room');
    app.setOffline(true);

    await app.restart();

    expect(await screen.findByText('Stored room')).toBeOnTheScreen();
    expect(screen.getByText('Offline')).toBeOnTheScreen();
  });

  test('a failed refresh shows the Offline banner, although the phone reports a connection', async () => {
    await launchWithStoredListing('Stored room');
    setNetworkDown(true);

    await app.restart();

    expect(await screen.findByText('Offline')).toBeOnTheScreen();
    expect(screen.getByText('Stored room')).toBeOnTheScreen();
  });

  test('a photo that failed to load is requested again after a reconnection', async () => {
    await launchWithStoredListing('Stored room');
    app.setOffline(true);
    fireEvent(screen.UNSAFE_getByType(Image), 'error');
    expect(screen.getByLabelText('Photo unavailable')).toBeOnTheScreen();

    app.setOffline(false);

    expect(screen.queryByLabelText('Photo unavailable')).not.toBeOnTheScreen();
  });

  test('stored cards render before any network reply', async () => {
    await launchWithStoredListing('Stored room');
    await app.kill();
    stallNetwork();

    await app.launch();

    expect(await screen.findByText('Stored room')).toBeOnTheScreen();
  });

  test('a failed search shows an error and not the empty state', async () => {
    await launchWithStoredListing('Stored room');
    setNetworkDown(true);
    await app.restart();

    await pressButton('PG');

    expect(await screen.findByText("We couldn't load this")).toBeOnTheScreen();
  });
});
