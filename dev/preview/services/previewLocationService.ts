import type { LocationService } from '../../../mobile/src/services/location/locationService';

const POSITION_TIMEOUT_MS = 10_000;

/**
 * With `?locationPermission=blocked` in the URL, a denial is permanent. Its Settings action does
 * not work, because react-native-web has no Linking.openSettings.
 */
export function createPreviewLocationService(): LocationService {
  const isBlocked = new URLSearchParams(location.search).get('locationPermission') === 'blocked';
  const denial = isBlocked ? 'permanently_denied' : 'denied';
  return {
    async isPermissionDenied() {
      const { state } = await navigator.permissions.query({ name: 'geolocation' });
      return state === 'denied';
    },
    requestPosition: () =>
      new Promise((resolve) => {
        navigator.geolocation.getCurrentPosition(
          ({ coords }) => resolve({ coordinates: { lat: coords.latitude, lng: coords.longitude } }),
          ({ code }) =>
            resolve({
              failure: code === GeolocationPositionError.PERMISSION_DENIED ? denial : 'timed_out',
            }),
          { timeout: POSITION_TIMEOUT_MS },
        );
      }),
  };
}
