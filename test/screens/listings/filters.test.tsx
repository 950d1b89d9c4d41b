import { DAY_MS, getCalendarDate } from '@barsati/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  enterText,
  pressButton,
  pressCheckbox,
  pressRadio,
  searchLocality,
} from '../../support/interactions';
import { setUpTestApp } from '../../support/testApp';
import { expectCardTitles } from './expectCardTitles';

const app = setUpTestApp();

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
