import {
  ANDROID_CHANNEL_ID,
  pushDataSchema,
  pushTokenSchema,
  type PushData,
  type PushToken,
} from '@barsati/domain';
import * as Notifications from 'expo-notifications';

import type { PushPermission, PushService } from './pushService';

/** Android 13 shows no permission prompt until a channel exists. On iOS this has no effect. */
async function createChannel(): Promise<void> {
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: 'Messages and alerts',
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Ignores `status`, which is "denied" on Android 13 even before the first prompt. */
function toPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'denied';
}

function parseToken(token: Notifications.DevicePushToken): PushToken {
  return pushTokenSchema.parse({ platform: token.type, value: String(token.data) });
}

function parsePushData(notification: Notifications.Notification): PushData | undefined {
  return pushDataSchema.safeParse(notification.request.content.data).data;
}

export function createDevicePushService(): PushService {
  return {
    getPermission: async () => toPermission(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      await createChannel();
      return toPermission(await Notifications.requestPermissionsAsync());
    },

    async register() {
      // Android 12 and earlier grant the permission without requestPermission().
      await createChannel();
      return parseToken(await Notifications.getDevicePushTokenAsync());
    },

    watchToken(onChange) {
      // The native event also follows each register(), so forwarding repeats would cause a loop.
      let lastValue: string | undefined;
      const subscription = Notifications.addPushTokenListener((deviceToken) => {
        const token = parseToken(deviceToken);
        if (token.value === lastValue) return;
        lastValue = token.value;
        onChange(token);
      });
      return () => subscription.remove();
    },

    watchTaps(onTap) {
      function consumeResponse({ notification }: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        const data = parsePushData(notification);
        if (data !== undefined) onTap(data);
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(consumeResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) consumeResponse(launchResponse);
      return () => subscription.remove();
    },

    setForegroundFilter(shouldShowBanner) {
      Notifications.setNotificationHandler({
        handleNotification(notification) {
          const data = parsePushData(notification);
          const isShown = data !== undefined && shouldShowBanner(data);
          return Promise.resolve({
            shouldShowBanner: isShown,
            shouldShowList: isShown,
            // Android shows no banner for a silent notification.
            shouldPlaySound: isShown,
            shouldSetBadge: false,
          });
        },
      });
      return () => Notifications.setNotificationHandler(null);
    },

    dismissNotifications: Notifications.dismissAllNotificationsAsync,
  };
}
