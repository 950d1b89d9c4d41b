import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { getReactNativePersistence } from 'firebase/auth';

import { createBackend } from '../../mobile/src/api/backend';
import { registerApp } from '../../mobile/src/registerApp';
import { createPhoneServices } from '../../mobile/src/services/phoneServices';
import { createEmulatorClients } from '../emulatorClients';
import { DEV_EMULATORS, DEV_SUPPORT_EMAIL } from '../emulators';
import { createFakePhonePushService } from '../fakes/fakePhonePushService';

const metroAddress = Constants.expoConfig?.hostUri;
if (metroAddress === undefined)
  throw new Error('expoConfig.hostUri is undefined: the dev entry must be served by Metro');

const clients = createEmulatorClients({
  host: metroAddress.replace(/:\d+$/, ''),
  emulators: DEV_EMULATORS,
  persistence: getReactNativePersistence(AsyncStorage),
});

registerApp({
  ...createPhoneServices(),
  backend: createBackend(clients),
  pushService: createFakePhonePushService(),
  supportEmail: DEV_SUPPORT_EMAIL,
});
