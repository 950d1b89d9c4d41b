import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence } from 'firebase/auth';
import { TurboModuleRegistry } from 'react-native';
import { z } from 'zod';

import { createBackend } from '../../mobile/src/api/backend';
import { registerApp } from '../../mobile/src/registerApp';
import { createPhoneServices } from '../../mobile/src/services/phoneServices';
import { createEmulatorClients } from '../emulatorClients';
import { DEV_EMULATORS, DEV_SUPPORT_EMAIL } from '../emulators';
import { createFakePhonePushService } from '../fakes/fakePhonePushService';

// The bundle's URL has Metro's host both in Expo Go and in a build from `expo run`.
const { scriptURL } = z
  .object({ scriptURL: z.url() })
  .parse(TurboModuleRegistry.getEnforcing('SourceCode').getConstants?.());

const clients = createEmulatorClients({
  host: new URL(scriptURL).hostname,
  emulators: DEV_EMULATORS,
  persistence: getReactNativePersistence(AsyncStorage),
});

registerApp({
  ...createPhoneServices(),
  backend: createBackend(clients),
  pushService: createFakePhonePushService(),
  supportEmail: DEV_SUPPORT_EMAIL,
});
