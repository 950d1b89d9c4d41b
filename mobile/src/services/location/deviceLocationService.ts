import { HOUR_MS, SECOND_MS } from '@barsati/domain';
import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  hasServicesEnabledAsync,
  PermissionStatus,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import { applyTimeout } from '../../api/timeout';
import type { LocationService, PositionResult } from './locationService';

const POSITION_TIMEOUT_MS = 10 * SECOND_MS;
const MAX_POSITION_AGE_MS = HOUR_MS;

async function isPermissionDenied(): Promise<boolean> {
  const { status } = await getForegroundPermissionsAsync();
  return status === PermissionStatus.DENIED;
}

async function requestPosition(): Promise<PositionResult> {
  const { granted, canAskAgain } = await requestForegroundPermissionsAsync();
  if (!granted) return { failure: canAskAgain ? 'denied' : 'permanently_denied' };

  // getCurrentPositionAsync has no timeout option, and can stay pending indoors.
  const position = await applyTimeout(
    getCurrentPositionAsync({ accuracy: Accuracy.Balanced }),
    POSITION_TIMEOUT_MS,
  ).catch(() => getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS }));

  if (position === null)
    return { failure: (await hasServicesEnabledAsync()) ? 'timed_out' : 'services_disabled' };
  return { coordinates: { lat: position.coords.latitude, lng: position.coords.longitude } };
}

export function createDeviceLocationService(): LocationService {
  return { isPermissionDenied, requestPosition };
}
