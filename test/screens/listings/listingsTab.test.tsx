import { DAY_MS, getCalendarDate, MINUTE_MS, PAGE_SIZE } from '@barsati/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import {
  enterText,
  pressButton,
  pressCheckbox,
  pressRadio,
  searchLocality,
} from '../../support/interactions';
import { setNetworkDown, stallNetwork } from '../../support/network';
import { setUpTestApp } from '../../support/testApp';

const app = setUpTestApp();

async function expectCardTitles(expectedTitles) {
  const getTitles = () =>
    screen.getAllByRole('link').map((card) => card.props.accessibilityLabel.split(',')[0]);
  await waitFor(() => expect(getTitles()).toEqual(expectedTitles));
}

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

describe('filters', () => {
  async function openFilters() {
    await app.launchAsNewUser();
    await pressButton('Filters');
  }

  test('the extras switch counts monthly charges in the budget', async () => {
    await app.seedListing({ title: 'All inclusive', rent: 10_000 });
    await app.seedListing({
      title: 'With extras',
      rent: 9000,
      extraCharges: [{ type: 'food', amount: 3000, frequency: 'monthly' }],
    });
    await openFilters();

    await enterText('Maximum rent', '10k');
    fireEvent(screen.getByRole('switch', { name: 'Count monthly extras' }), 'valueChange', true);
    await pressButton('Apply');

    await expectCardTitles(['All inclusive']);
  });

  test('the women-only switch leaves out listings that are open to anyone', async () => {
    await app.seedListing({ title: 'For women', preferredGender: 'female' });
    await app.seedListing({ title: 'For anyone' });
    await openFilters();

    await pressRadio('Women');
    fireEvent(screen.getByRole('switch', { name: 'Women only' }), 'valueChange', true);
    await pressButton('Apply');

    await expectCardTitles(['For women']);
  });

  test('the available-by date leaves out later listings', async () => {
    await app.seedListing({
      title: 'Soon',
      availableFrom: getCalendarDate(Date.now() + 2 * DAY_MS),
    });
    await app.seedListing({
      title: 'Later',
      availableFrom: getCalendarDate(Date.now() + 30 * DAY_MS),
    });
    await openFilters();

    await pressButton('Available by');
    fireEvent(
      await screen.findByLabelText('Date picker'),
      'valueChange',
      {},
      new Date(Date.now() + 5 * DAY_MS),
    );
    await pressButton('Done');
    await pressButton('Apply');

    await expectCardTitles(['Soon']);
  });

  test('a radius that the user set survives a change of locality', async () => {
    await openFilters();
    fireEvent(await screen.findByLabelText('Distance'), 'valueChange', 12);
    await pressButton('Apply');

    await searchLocality('Koramangala');

    expect(await screen.findByRole('button', { name: 'Search by locality' })).toHaveTextContent(
      /Koramangala· 12 km/,
    );
  });

  test('a minimum above the maximum is explained', async () => {
    await openFilters();

    await enterText('Minimum rent', '20000');
    await enterText('Maximum rent', '10000');
    await pressButton('Apply');

    expect(await screen.findByText('Maximum must be at least the minimum')).toBeOnTheScreen();
  });

  test('lowering the minimum clears the error of the maximum', async () => {
    await openFilters();
    await enterText('Minimum rent', '20000');
    await enterText('Maximum rent', '10000');
    await pressButton('Apply');
    await screen.findByRole('alert');

    await enterText('Minimum rent', '5000');

    await waitFor(() => expect(screen.queryByRole('alert')).not.toBeOnTheScreen());
  });

  test('Reset clears the applied filters', async () => {
    await app.seedListing({ title: 'A room' });
    await openFilters();
    await pressCheckbox('Flat');
    await pressButton('Apply');
    await screen.findByText('No places match — widen filters');

    await pressButton('Filters');
    await pressButton('Reset');
    await pressButton('Close');

    await expectCardTitles(['A room']);
  });

  test('closing the sheet drops choices that were not applied', async () => {
    await openFilters();
    await pressCheckbox('Flat');

    await pressButton('Close');
    await pressButton('Filters');

    expect(await screen.findByRole('checkbox', { name: 'Flat' })).not.toBeChecked();
  });
});

describe('without a network', () => {
  test('a start shows the stored page under the Offline banner', async () => {
    await launchWithStoredListing('Stored room');
    app.setOffline(true);

    await app.restart();

    expect(await screen.findByText('Stored room')).toBeOnTheScreen();
    expect(screen.getByText('Offline')).toBeOnTheScreen();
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
