import { callableInputSchemas, FUNCTIONS_REGION } from '@barsati/domain';
import { deleteApp, getApp } from 'firebase-admin/app';

const FUNCTIONS_BY_SECRET = {
  HMAC_SECRET: ['deleteAccount', 'requestCode', 'verifyCode'],
  SMTP_URL: ['requestCode'],
  SMS_GATEWAY_URL: ['requestCode'],
  APNS_PRIVATE_KEY: [
    'cancelVisitsOnBlock',
    'deleteAccount',
    'deleteListing',
    'handleMessageCreated',
    'processDeletions',
    'proposeVisit',
    'requestListingConfirmations',
    'resolveReport',
    'sendSearchAlerts',
    'sendVisitReminders',
    'setVisitStatus',
    'verifyCode',
  ],
};

let functions;

beforeAll(() => {
  const variables = Object.entries(process.env).filter(([name]) => !(name in FUNCTIONS_BY_SECRET));
  jest.replaceProperty(process, 'env', Object.fromEntries(variables));
  functions = jest.requireActual('../../functions/src');
});

afterAll(async () => {
  await deleteApp(getApp());
  jest.restoreAllMocks();
});

test('loads with no secrets set and exports every callable', () => {
  expect(Object.keys(functions)).toEqual(expect.arrayContaining(Object.keys(callableInputSchemas)));
});

test('deploys every function to the region that the app calls', () => {
  const regions = Object.values(functions).flatMap(({ __endpoint }) => __endpoint.region);

  expect(new Set(regions)).toEqual(new Set([FUNCTIONS_REGION]));
});

test('gives every function an instance limit and more than the default memory', () => {
  for (const { __endpoint } of Object.values(functions)) {
    expect(__endpoint.maxInstances).toEqual(expect.any(Number));
    expect(__endpoint.availableMemoryMb).toBeGreaterThan(256);
  }
});

test('binds each secret to exactly the functions that use it', () => {
  const functionsBySecret = {};
  for (const name of Object.keys(functions).sort()) {
    // The CLI reads the endpoint as JSON, in which an empty option is null.
    const endpoint = JSON.parse(JSON.stringify(functions[name].__endpoint));
    for (const { key } of endpoint.secretEnvironmentVariables ?? []) {
      functionsBySecret[key] = [...(functionsBySecret[key] ?? []), name];
    }
  }

  expect(functionsBySecret).toEqual(FUNCTIONS_BY_SECRET);
});

test('names a missing secret when a handler reads it', async () => {
  const request = { data: { contact: 'seeker@example.com', code: '123456' } };

  await expect(functions.verifyCode.run(request)).rejects.toThrow('HMAC_SECRET is not set');
});
