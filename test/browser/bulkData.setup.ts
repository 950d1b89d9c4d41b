import { expect, test } from '@playwright/test';

import { getEmulatorFunctionsUrl, TEST_EMULATORS } from '../../dev/emulators';
import { seedMapListings } from './support/mapListings';

test('seeds the map and waits for its triggers', async () => {
  await seedMapListings();

  // The Functions emulator has one queue, in which these triggers would delay a scenario's sign-in.
  const response = await fetch(
    `${getEmulatorFunctionsUrl('127.0.0.1', TEST_EMULATORS)}/getListingPage/missing`,
  );

  expect(response.status).toBe(404);
});
