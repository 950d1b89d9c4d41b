import { getEmulatorFunctionsUrl, TEST_EMULATORS } from '../../dev/emulators';

test('the dev functions close each connection, so that the emulator cannot misroute a request', async () => {
  const functionsUrl = getEmulatorFunctionsUrl('127.0.0.1', TEST_EMULATORS);

  const response = await fetch(`${functionsUrl}/getListingPage/missing`);
  await response.text();

  expect(response.headers.get('connection')).toBe('close');
});
