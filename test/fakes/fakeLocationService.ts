import type { LocationService } from '../../mobile/src/services/location/locationService';

export function createFakeLocationService(): LocationService {
  return {};
}
