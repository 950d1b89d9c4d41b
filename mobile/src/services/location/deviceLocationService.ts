import type { LocationService } from './locationService';

export function createDeviceLocationService(): LocationService {
  return {};
}
