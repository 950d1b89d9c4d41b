import * as Location from 'expo-location';

import { createDeviceLocationService } from './deviceLocationService';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  PermissionStatus: { DENIED: 'denied' },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
}));

const location = jest.mocked(Location);
const locationService = createDeviceLocationService();
const POSITION = { coords: { latitude: 12.93, longitude: 77.62 } };
const POSITION_RESULT = { coordinates: { lat: 12.93, lng: 77.62 } };

async function requestPositionUntilTimeout() {
  const resultPromise = locationService.requestPosition();
  await jest.runAllTimersAsync();
  return resultPromise;
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
  location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  location.getLastKnownPositionAsync.mockResolvedValue(null);
  location.hasServicesEnabledAsync.mockResolvedValue(true);
});

afterEach(() => jest.useRealTimers());

test.each([
  ['undetermined', false],
  ['granted', false],
  ['denied', true],
])('reads the status %s with no prompt', async (status, expectedResult) => {
  location.getForegroundPermissionsAsync.mockResolvedValue({ status });

  await expect(locationService.isPermissionDenied()).resolves.toBe(expectedResult);
  expect(location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('returns the current position', async () => {
  location.getCurrentPositionAsync.mockResolvedValue(POSITION);

  await expect(locationService.requestPosition()).resolves.toEqual(POSITION_RESULT);
});

test.each([
  ['denied', true],
  ['permanently_denied', false],
])('reports %s when canAskAgain is %s', async (failure, canAskAgain) => {
  location.requestForegroundPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain });

  await expect(locationService.requestPosition()).resolves.toEqual({ failure });
  expect(location.getCurrentPositionAsync).not.toHaveBeenCalled();
});

test('falls back to the last known position after the timeout', async () => {
  location.getLastKnownPositionAsync.mockResolvedValue(POSITION);

  await expect(requestPositionUntilTimeout()).resolves.toEqual(POSITION_RESULT);
});

test('reports timed_out when there is no last known position', async () => {
  await expect(requestPositionUntilTimeout()).resolves.toEqual({ failure: 'timed_out' });
});

test('reports services_disabled when the user leaves location switched off', async () => {
  location.getCurrentPositionAsync.mockRejectedValue(new Error('Unsatisfied device settings'));
  location.hasServicesEnabledAsync.mockResolvedValue(false);

  await expect(locationService.requestPosition()).resolves.toEqual({
    failure: 'services_disabled',
  });
});
