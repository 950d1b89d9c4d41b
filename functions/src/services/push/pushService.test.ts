import { FirebaseMessagingError, MessagingClientErrorCode } from 'firebase-admin/messaging';

import { createPushService } from './pushService';

const MAX_PAYLOAD_BYTES = 4096;
const APNS_VARIABLES = {
  APNS_PRIVATE_KEY: 'test-private-key',
  APNS_KEY_ID: 'KEY1234567',
  APNS_TEAM_ID: 'TEAM123456',
  APNS_BUNDLE_ID: 'com.example.barsati',
  APNS_ENVIRONMENT: 'sandbox',
};
const data = { type: 'message', conversationId: 'listing_a_b' };

let messaging, provider, createProvider, pushService;

beforeEach(() => {
  jest.replaceProperty(process, 'env', { ...process.env, ...APNS_VARIABLES });
  messaging = { send: jest.fn().mockResolvedValue('message-id') };
  provider = { send: jest.fn().mockResolvedValue({ sent: [{ device: 'a1b2c3' }], failed: [] }) };
  createProvider = jest.fn(() => provider);
  pushService = createPushService(messaging, createProvider);
});

afterEach(() => jest.restoreAllMocks());

function sendPush(platform, title = 'Ananya Rao', body = 'Is it <b>available</b>?') {
  return pushService.send({ platform, value: 'a1b2c3' }, title, body, data);
}

const getFcmMessage = () => messaging.send.mock.lastCall[0];
const getApnsNotification = () => provider.send.mock.lastCall[0];

describe('Android', () => {
  test('sends string data with no body key on the default channel', async () => {
    expect(await sendPush('android')).toBe('sent');

    expect(getFcmMessage()).toEqual({
      token: 'a1b2c3',
      notification: { title: 'Ananya Rao', body: 'Is it <b>available</b>?' },
      data: { type: 'message', conversationId: 'listing_a_b' },
      android: { priority: 'high', notification: { channelId: 'default' } },
    });
    expect(createProvider).not.toHaveBeenCalled();
  });

  test('reports an unregistered token as expired', async () => {
    messaging.send.mockRejectedValue(
      new FirebaseMessagingError(MessagingClientErrorCode.REGISTRATION_TOKEN_NOT_REGISTERED),
    );

    expect(await sendPush('android')).toBe('token_expired');
  });

  test('rejects on another failure without quoting the token', async () => {
    messaging.send.mockRejectedValue(
      new FirebaseMessagingError(MessagingClientErrorCode.INVALID_ARGUMENT, 'Bad token a1b2c3'),
    );

    await expect(sendPush('android')).rejects.toThrow(
      /^FCM send failed: messaging\/invalid-argument$/,
    );
  });
});

describe('iOS', () => {
  function setFailure(failure) {
    provider.send.mockResolvedValue({ sent: [], failed: [{ device: 'a1b2c3', ...failure }] });
  }

  test('sends an alert with the data in a top-level body object', async () => {
    expect(await sendPush('ios')).toBe('sent');

    expect(provider.send).toHaveBeenCalledWith(expect.anything(), 'a1b2c3');
    expect(JSON.parse(getApnsNotification().compile())).toEqual({
      aps: {
        alert: { title: 'Ananya Rao', body: 'Is it <b>available</b>?' },
        sound: 'default',
        'thread-id': 'listing_a_b',
      },
      body: data,
    });
    expect(getApnsNotification().headers()).toEqual({
      'apns-priority': 10,
      'apns-push-type': 'alert',
      'apns-topic': 'com.example.barsati',
    });
  });

  test.each([
    ['production', true],
    ['sandbox', false],
  ])('creates one provider for %s', async (environment, isProduction) => {
    process.env.APNS_ENVIRONMENT = environment;

    await Promise.all([sendPush('ios'), sendPush('ios')]);

    const token = {
      key: Buffer.from('test-private-key'),
      keyId: 'KEY1234567',
      teamId: 'TEAM123456',
    };
    expect(createProvider.mock.calls).toEqual([[{ production: isProduction, token }]]);
  });

  test('reports status 410 as an expired token', async () => {
    setFailure({ status: 410, response: { reason: 'Unregistered' } });

    expect(await sendPush('ios')).toBe('token_expired');
  });

  test.each([
    ['BadDeviceToken (status 400)', { status: 400, response: { reason: 'BadDeviceToken' } }],
    ['transport error (status none)', { error: new Error('Timeout on /3/device/a1b2c3') }],
  ])('rejects when the provider resolves with %s', async (expectedReason, failure) => {
    setFailure(failure);

    await expect(sendPush('ios')).rejects.toEqual(new Error(`APNs send failed: ${expectedReason}`));
  });

  test.each(Object.keys(APNS_VARIABLES))('names %s when it is not set', async (name) => {
    Object.assign(process.env, { [name]: '' });

    await expect(sendPush('ios')).rejects.toThrow(name);
  });

  test('rejects an unknown APNS_ENVIRONMENT', async () => {
    process.env.APNS_ENVIRONMENT = 'prod';

    await expect(sendPush('ios')).rejects.toThrow('APNS_ENVIRONMENT must be');
  });
});

test.each([
  ['Devanagari characters', 'क'],
  ['emoji', '🏠'],
  ['control characters', '\u0001'],
])('truncates 1,000 %s to fit both payloads', async (_, character) => {
  const text = character.repeat(1000);

  await Promise.all([sendPush('android', text, text), sendPush('ios', text, text)]);

  expect(getFcmMessage().notification.body).toMatch(new RegExp(`^${character}+…$`, 'u'));
  expect(Buffer.byteLength(JSON.stringify(getFcmMessage()))).toBeLessThan(MAX_PAYLOAD_BYTES);
  expect(Buffer.byteLength(getApnsNotification().compile())).toBeLessThan(MAX_PAYLOAD_BYTES);
});
