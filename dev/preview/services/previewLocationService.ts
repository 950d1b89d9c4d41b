import type { LocationService } from '../../../mobile/src/services/location/locationService';

const POSITION_TIMEOUT_MS = 10_000;

export function createPreviewLocationService(): LocationService {
  return {
    async isPermissionDenied() {
      const { state } = await navigator.permissions.query({ name: 'geolocation' });
      return state === 'denied';
    },
    requestPosition: () =>
      new Promise((resolve) => {
        navigator.geolocation.getCurrentPosition(
          ({ coords }) => resolve({ coordinates: { lat: coords.latitude, lng: coords.longitude } }),
          // Never `permanently_denied`, because react-native-web has no Linking.openSettings.
          ({ code }) =>
            resolve({
              failure: code === GeolocationPositionError.PERMISSION_DENIED ? 'denied' : 'timed_out',
            }),
          { timeout: POSITION_TIMEOUT_MS },
        );
      }),
  };
}
