import { browserLocalPersistence } from 'firebase/auth';

import { createBackend } from '../../mobile/src/api/backend';
import { registerApp } from '../../mobile/src/registerApp';
import { createBundledGeocoder } from '../../mobile/src/services/geocoder/bundledGeocoder';
import { createEmulatorClients } from '../emulatorClients';
import { DEV_EMULATORS, DEV_SUPPORT_EMAIL, TEST_EMULATORS } from '../emulators';
import { createPreviewDeviceStatus } from './services/previewDeviceStatus';
import { createPreviewLocationService } from './services/previewLocationService';
import { createPreviewPhotoService } from './services/previewPhotoService';
import { createPreviewPushService } from './services/previewPushService';
import { createPreviewShareService } from './services/previewShareService';
import { previewViews } from './views/previewViews';

const clients = createEmulatorClients({
  host: '127.0.0.1',
  emulators: process.env.EXPO_PUBLIC_EMULATORS === 'test' ? TEST_EMULATORS : DEV_EMULATORS,
  persistence: browserLocalPersistence,
});

registerApp({
  backend: createBackend(clients),
  deviceStatus: createPreviewDeviceStatus(),
  geocoder: createBundledGeocoder(),
  locationService: createPreviewLocationService(),
  photoService: createPreviewPhotoService(),
  pushService: createPreviewPushService(),
  shareService: createPreviewShareService(),
  views: previewViews,
  supportEmail: DEV_SUPPORT_EMAIL,
});
