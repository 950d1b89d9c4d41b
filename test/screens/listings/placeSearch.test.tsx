import { screen } from '@testing-library/react-native';

import { enterText, pressButton } from '../../support/interactions';
import { setUpTestApp } from '../../support/testApp';

const app = setUpTestApp();

test.each([
  ['कोरमंगला', 'Use English letters'],
  ['zzzzqq', "We don't know that place"],
])('a locality search for "%s" shows "%s"', async (query, expectedTitle) => {
  await app.launchAsNewUser();
  await pressButton('Search by locality');

  await enterText('Search localities', query);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('a city search in Tamil asks for English letters', async () => {
  await app.launchAsNewUserAt(['EditProfile']);
  await pressButton('Where are you looking or renting out?');

  await enterText('Search cities', 'சென்னை');

  expect(await screen.findByText('Use English letters')).toBeOnTheScreen();
});
