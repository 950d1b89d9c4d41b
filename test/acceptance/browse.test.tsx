import { screen } from '@testing-library/react-native';

import { enterText, pressButton, pressCheckbox, pressRadio } from '../support/interactions';
import { buildEmailAddress, signInWithCode } from '../support/signIn';
import { setUpTestApp } from '../support/testApp';

const app = setUpTestApp();

test('acceptance 1: a new user signs in, sets up a profile and sees the empty Listings tab', async () => {
  await app.launch();

  await signInWithCode(buildEmailAddress());
  expect(await screen.findByText('Profile Setup')).toBeOnTheScreen();
  await enterText('Name', 'Ananya Rao');
  await pressButton('Where are you looking or renting out?');
  await pressButton('Bengaluru');
  await pressRadio('Student');
  await pressButton('Save');

  expect(await screen.findByText('No places match — widen filters')).toBeOnTheScreen();
});

test('acceptance 4: filtering by Flat, max 15000, Semi and WiFi leaves only the flat', async () => {
  await app.seedListing({
    title: 'The flat',
    propertyType: 'flat',
    rent: 12_000,
    furnishing: 'semi',
    amenities: ['wifi'],
  });
  await app.seedListing({
    title: 'The room',
    propertyType: 'room',
    rent: 8000,
    furnishing: 'unfurnished',
  });
  await app.launchAsNewUser();
  await screen.findByText('The room');

  await pressButton('Filters');
  await pressCheckbox('Flat');
  await enterText('Maximum rent', '15000');
  await pressCheckbox('Semi');
  await pressCheckbox('WiFi');
  await pressButton('Apply');

  await screen.findByText('Up to ₹15,000');
  expect(await screen.findByText('The flat')).toBeOnTheScreen();
  expect(screen.queryByText('The room')).not.toBeOnTheScreen();
});
