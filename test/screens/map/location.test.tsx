import { snapToGrid } from '@barsati/domain';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { openTab, pressButton, searchLocality } from '../../support/interactions';
import { setUpTestApp } from '../../support/testApp';
import { getMapProps, mockMapCamera, openMap } from './mapControls';

const app = setUpTestApp();

const waitForMapCenter = ({ lat, lng }) =>
  waitFor(() =>
    // DeviceMapView keeps `initialRegion` at the last region that the map reported.
    expect(getMapProps().initialRegion).toMatchObject({ latitude: lat, longitude: lng }),
  );

async function requestLocation(result) {
  app.device.locationService.requestPosition.mockResolvedValueOnce(result);
  await pressButton('Use my location');
}

beforeEach(async () => {
  mockMapCamera();
  await app.launchAsNewUserAt(['Map']);
  await openMap();
});

test('opening the tab shows no prompt and no banner', async () => {
  const { isPermissionDenied, requestPosition } = app.device.locationService;

  await waitFor(() => expect(isPermissionDenied).toHaveBeenCalled());

  expect(requestPosition).not.toHaveBeenCalled();
  expect(screen.queryByText('Set location')).not.toBeOnTheScreen();
});

test("a position's grid point becomes the shared centre, named after the nearest locality", async () => {
  const coordinates = { lat: app.city.whitefield.lat + 0.004, lng: app.city.whitefield.lng };

  await requestLocation({ coordinates });

  await waitForMapCenter(snapToGrid(coordinates));
  await openTab('Listings');
  expect(await screen.findByText('Whitefield')).toBeOnTheScreen();
});

test('the map follows a locality that is chosen on another tab', async () => {
  await openTab('Listings');
  await searchLocality('Whitefield');

  await openTab('Map');

  await waitForMapCenter(app.city.whitefield);
});

test('after a denial, "Set location" moves the map to a chosen locality', async () => {
  await requestLocation({ failure: 'denied' });
  expect(await screen.findByText('Showing Bengaluru')).toBeOnTheScreen();

  await pressButton('Set location');
  await pressButton('HSR Layout');

  await waitForMapCenter(app.city.hsrLayout);
  await screen.findByRole('button', { name: 'Use my location' });
  expect(screen.queryByText('Set location')).not.toBeOnTheScreen();
});

test('a permanent denial links to the system settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await requestLocation({ failure: 'permanently_denied' });

  await pressButton('Settings');

  expect(openSettings).toHaveBeenCalled();
  expect(screen.getByText('Set location')).toBeOnTheScreen();
});

test('a timeout can be retried', async () => {
  const { lat, lng } = app.city.whitefield;
  await requestLocation({ failure: 'timed_out' });
  await screen.findByText("We couldn't find your location.");
  app.device.locationService.requestPosition.mockResolvedValue({ coordinates: { lat, lng } });

  await pressButton('Try again');

  await waitForMapCenter(snapToGrid({ lat, lng }));
});

test('a position outside India gets a message and leaves the centre unchanged', async () => {
  await requestLocation({ coordinates: { lat: 51.5, lng: -0.12 } });

  expect(await screen.findByText(/outside India/)).toBeOnTheScreen();
  expect(screen.getByText('Showing Bengaluru')).toBeOnTheScreen();
});

test('a late position does not replace a locality that was chosen meanwhile', async () => {
  const { lat, lng } = app.city.whitefield;
  let resolvePosition;
  await requestLocation(new Promise((resolve) => (resolvePosition = resolve)));
  await screen.findByRole('button', { name: 'Use my location', busy: true });
  await searchLocality('HSR Layout');

  await act(async () => resolvePosition({ coordinates: { lat, lng } }));

  await screen.findByRole('button', { name: 'Use my location', busy: false });
  expect(screen.getByText('HSR Layout')).toBeOnTheScreen();
});
