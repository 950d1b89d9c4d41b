import { FUNCTIONS_REGION } from '@barsati/domain';

import devConfig from '../firebase.dev.json';
import testConfig from '../firebase.test.json';

export const DEV_PROJECT_ID = 'demo-barsati';
export const DEV_SUPPORT_EMAIL = 'support@example.com';
export const DEV_HMAC_SECRET = 'dev-hmac-secret';

export type EmulatorPorts = Record<'auth' | 'firestore' | 'functions', { port: number }>;

export const DEV_EMULATORS: EmulatorPorts = devConfig.emulators;
export const TEST_EMULATORS: EmulatorPorts = testConfig.emulators;

export function getEmulatorFunctionsUrl(host: string, emulators: EmulatorPorts): string {
  return `http://${host}:${emulators.functions.port}/${DEV_PROJECT_ID}/${FUNCTIONS_REGION}`;
}
