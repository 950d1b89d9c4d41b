import type { LocationService } from '../../../mobile/src/services/location/locationService';

export function createPreviewLocationService(): LocationService {
  return {};
}
