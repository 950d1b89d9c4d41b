import { DAY_MS, MAX_SAVED_SEARCHES } from '@barsati/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { seedUser } from '../../../dev/factories/documents';
import { seedSavedSearch } from '../../../dev/factories/saved';
import { admin } from '../../support/admin';
import { openMeRow, pressButton, pressLink } from '../../support/interactions';
import { setUpTestApp } from '../../support/testApp';

const app = setUpTestApp();
const OFFLINE_MESSAGE = "You're offline. Connect to change alerts.";

async function openSavedWithAlert(overrides = {}) {
  const user = await seedUser(admin);
  await seedSavedSearch(admin, { userId: user.id, center: app.city.whitefield, ...overrides });
  await app.launch(user, ['Saved']);
}

test('an alert from the empty state is listed under Saved', async () => {
  await app.launchAsNewUser();

  await pressButton('Alert me to new ones');
  await pressButton('Alert is on. Manage alerts');

  expect(await screen.findByRole('link', { name: 'Bengaluru · Within 25 km' })).toBeOnTheScreen();
});

test('an alert promises no push when the notification permission is denied', async () => {
  app.device.pushService.state.permission = 'denied';
  await app.launchAsNewUser();

  await pressButton('Alert me to new ones');

  expect(await screen.findByText('Search saved, but its notifications are off.')).toBeOnTheScreen();
});

test('a sixth alert is refused with a message', async () => {
  const user = await seedUser(admin);
  for (let index = 0; index < MAX_SAVED_SEARCHES; index++)
    await seedSavedSearch(admin, { userId: user.id, center: app.city.whitefield, index });
  await app.seedListing();
  await app.launch(user);

  await pressButton('Alert me');

  expect(await screen.findByText(/at most 5 alerts/)).toBeOnTheScreen();
});

test("an alert counts other users' new matches until it is opened", async () => {
  const user = await seedUser(admin);
  await app.seedListing({ title: 'New room' });
  await app.seedListing({ title: 'New flat', propertyType: 'flat' });
  await app.seedListing({ publishedAt: Date.now() - 2 * DAY_MS });
  await app.seedListing({ ownerId: user.id });
  await seedSavedSearch(admin, {
    userId: user.id,
    center: app.city.koramangala,
    filters: { propertyTypes: ['room'] },
    lastViewedAt: Date.now() - DAY_MS,
  });
  await app.launch(user);
  await openMeRow('Saved');

  await pressLink('Koramangala · Within 5 km · Room · 1 new');

  expect(await screen.findByText('New room')).toBeOnTheScreen();
  expect(screen.queryByText('New flat')).not.toBeOnTheScreen();
  await pressButton('Alert is on. Manage alerts');
  expect(
    await screen.findByRole('link', { name: 'Koramangala · Within 5 km · Room' }),
  ).toBeOnTheScreen();
});

test('an alert can be removed, and Undo restores it', async () => {
  await openSavedWithAlert();

  await pressButton('Remove the alert for Whitefield');
  await waitFor(() => expect(screen.queryByText('Whitefield')).not.toBeOnTheScreen());
  await pressButton('Undo');

  expect(await screen.findByText('Whitefield')).toBeOnTheScreen();
});

test('a pull recounts the new listings', async () => {
  await app.seedListing();
  await openSavedWithAlert({ center: app.city.koramangala, lastViewedAt: Date.now() - DAY_MS });
  await screen.findByText('1 new');
  await app.seedListing();

  fireEvent(screen.getByText('Search alerts'), 'refresh');

  expect(await screen.findByText('2 new')).toBeOnTheScreen();
});

test('"Alert me" says that it needs a connection', async () => {
  await app.seedListing();
  await app.launchAsNewUser();
  await screen.findByText('Alert me');
  app.setOffline(true);

  await pressButton('Alert me');

  expect(await screen.findByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
});

test('removing an alert says that it needs a connection', async () => {
  await openSavedWithAlert();
  await screen.findByText('Whitefield');
  app.setOffline(true);

  await pressButton('Remove the alert for Whitefield');

  expect(await screen.findByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
});
