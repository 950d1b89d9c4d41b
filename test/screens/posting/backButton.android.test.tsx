import { act, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

import { pressButton } from '../../support/interactions';
import { setUpTestApp } from '../../support/testApp';
import { completeBasicsStep, waitForStep } from '../../support/wizard';

const app = setUpTestApp();

const pressBackButton = () => act(() => DeviceEventEmitter.emit('hardwareBackPress'));

test('the back button closes the pin picker, and then goes back one step', async () => {
  await app.launchAsNewUser();
  await pressButton('Post a listing');
  await completeBasicsStep({ propertyType: 'PG' });
  await pressButton('Drop a pin on the map');

  pressBackButton();
  await waitForStep(2);
  pressBackButton();

  expect(await screen.findByRole('radio', { name: 'PG' })).toBeChecked();
});

test('the back button closes a sheet and keeps the step under it', async () => {
  await app.launchAsNewUser();
  await pressButton('Post a listing');
  await completeBasicsStep();
  await pressButton('Search for the address');
  await screen.findByLabelText('Search localities');

  pressBackButton();

  expect(await waitForStep(2)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Search localities')).not.toBeOnTheScreen();
});
