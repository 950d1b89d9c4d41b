import type { Backend } from '../api/backend';
import type { DeviceStatus } from './deviceStatus';
import type { Geocoder } from './geocoder/geocoder';
import type { LocationService } from './location/locationService';
import type { PhotoService } from './photos/photoService';
import type { PushService } from './push/pushService';
import type { ShareService } from './share/shareService';
import type { NativeViews } from './views/nativeViews';

/** Everything outside the app. Each entry point builds one and passes it to `registerApp`. */
export interface Services {
  backend: Backend;
  deviceStatus: DeviceStatus;
  geocoder: Geocoder;
  locationService: LocationService;
  photoService: PhotoService;
  pushService: PushService;
  shareService: ShareService;
  views: NativeViews;
  /** The address to which users write about a hidden post, a suspension or their data. */
  supportEmail: string;
}
