import type { LocationService } from '../../mobile/src/services/location/locationService';

/** By default the user has not been asked, and denies the prompt. */
export function createFakeLocationService(): jest.Mocked<LocationService> {
  return {
    isPermissionDenied: jest.fn(async () => false),
    requestPosition: jest.fn(async () => ({ failure: 'denied' })),
  };
}
