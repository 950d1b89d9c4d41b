import { createDeviceStatus } from './deviceStatus';
import { createBundledGeocoder } from './geocoder/bundledGeocoder';
import { createDeviceLocationService } from './location/deviceLocationService';
import { createDevicePhotoService } from './photos/devicePhotoService';
import type { Services } from './services';
import { createDeviceShareService } from './share/deviceShareService';
import { deviceViews } from './views/deviceViews';

/** The services that are the same in every entry point that runs on a phone. */
export function createPhoneServices(): Omit<Services, 'backend' | 'pushService' | 'supportEmail'> {
  return {
    deviceStatus: createDeviceStatus(),
    geocoder: createBundledGeocoder(),
    locationService: createDeviceLocationService(),
    photoService: createDevicePhotoService(),
    shareService: createDeviceShareService(),
    views: deviceViews,
  };
}
