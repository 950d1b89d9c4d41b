import { getDeployedFunctionsUrl } from '@barsati/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { initializeApp } from 'firebase/app';
import { getReactNativePersistence } from 'firebase/auth';

import { createBackend } from './src/api/backend';
import { createFirebaseClients } from './src/api/clients';
import { readConfiguration } from './src/configuration';
import { registerApp } from './src/registerApp';
import { createPhoneServices } from './src/services/phoneServices';
import { createDevicePushService } from './src/services/push/devicePushService';

const { apiKey, projectId, supportEmail } = readConfiguration();
const clients = createFirebaseClients(
  initializeApp({ apiKey, projectId }),
  getReactNativePersistence(AsyncStorage),
  getDeployedFunctionsUrl(projectId),
);

registerApp({
  ...createPhoneServices(),
  backend: createBackend(clients),
  pushService: createDevicePushService(),
  supportEmail,
});
