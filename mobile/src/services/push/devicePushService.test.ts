import * as Notifications from 'expo-notifications';

import { createDevicePushService } from './devicePushService';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  addPushTokenListener: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifications = jest.mocked(Notifications);
const pushService = createDevicePushService();
const MESSAGE_DATA = { type: 'message', conversationId: 'listing_a_b' };

const buildNotification = (data) => ({ request: { content: { data } } });

beforeEach(() => jest.resetAllMocks());

test('shows the prompt only after the channel exists', async () => {
  notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });

  const permissionPromise = pushService.requestPermission();

  expect(notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
    'default',
    expect.anything(),
  );
  expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  await expect(permissionPromise).resolves.toBe('granted');
});

test.each(['android', 'ios'])(
  'registers an %s token after the channel, with no prompt',
  async (platform) => {
    notifications.getDevicePushTokenAsync.mockResolvedValue({ type: platform, data: 'abc:123' });

    const tokenPromise = pushService.register();

    expect(notifications.setNotificationChannelAsync).toHaveBeenCalled();
    expect(notifications.getDevicePushTokenAsync).not.toHaveBeenCalled();
    await expect(tokenPromise).resolves.toEqual({ platform, value: 'abc:123' });
    expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  },
);

test.each([
  [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
  [{ status: 'undetermined', granted: false, canAskAgain: true }, 'requestable'],
  [{ status: 'denied', granted: false, canAskAgain: true }, 'requestable'],
  [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
])('reads %j as %s', async (response, expectedPermission) => {
  notifications.getPermissionsAsync.mockResolvedValue(response);

  await expect(pushService.getPermission()).resolves.toBe(expectedPermission);
});

test('emits a repeated token once', () => {
  const onChange = jest.fn();
  pushService.watchToken(onChange);
  const [emitToken] = notifications.addPushTokenListener.mock.lastCall;

  for (const data of ['first', 'first', 'second']) emitToken({ type: 'ios', data });

  expect(onChange.mock.calls.map(([token]) => token.value)).toEqual(['first', 'second']);
});

test('consumes the tap that started the app, without the extras that Android adds', () => {
  notifications.getLastNotificationResponse.mockReturnValue({
    notification: buildNotification({ ...MESSAGE_DATA, 'google.message_id': '1' }),
  });
  const onTap = jest.fn();

  pushService.watchTaps(onTap);

  expect(onTap.mock.calls).toEqual([[MESSAGE_DATA]]);
  expect(notifications.clearLastNotificationResponse).toHaveBeenCalled();
});

test.each([null, { type: 'unknown' }, { type: 'message', conversationId: 'a/b' }])(
  'ignores a tap with data %j',
  (data) => {
    const onTap = jest.fn();
    pushService.watchTaps(onTap);
    const [emitResponse] = notifications.addNotificationResponseReceivedListener.mock.lastCall;

    emitResponse({ notification: buildNotification(data) });

    expect(onTap).not.toHaveBeenCalled();
  },
);

test.each([true, false])(
  'sets the banner and its sound to the filter result %s',
  async (isShown) => {
    pushService.setForegroundFilter(() => isShown);
    const [handler] = notifications.setNotificationHandler.mock.lastCall;

    const behavior = await handler.handleNotification(buildNotification(MESSAGE_DATA));

    expect(behavior).toMatchObject({ shouldShowBanner: isShown, shouldPlaySound: isShown });
  },
);
