import { screen } from '@testing-library/react-native';

import { findPin, getMapProps, openMap } from '../screens/map/mapControls';
import { setUpTestApp } from '../support/testApp';

const app = setUpTestApp();

test('acceptance 5: with location denied, Map centres on the profile city and shows "Set location"', async () => {
  const { lat, lng } = app.city.center;
  app.device.locationService.isPermissionDenied.mockResolvedValue(true);
  await app.seedListing({ title: 'The room' });
  await app.launchAsNewUser({ city: 'Bengaluru' });

  await openMap();

  expect(await screen.findByRole('button', { name: 'Set location' })).toBeOnTheScreen();
  expect(screen.getByText('Showing Bengaluru')).toBeOnTheScreen();
  expect(getMapProps().initialRegion).toMatchObject({ latitude: lat, longitude: lng });
  expect(await findPin(/The room/)).toBeOnTheScreen();
});
