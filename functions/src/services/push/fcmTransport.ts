import { ANDROID_CHANNEL_ID, type PushData } from '@barsati/domain';
import { FirebaseMessagingError, type Message, type Messaging } from 'firebase-admin/messaging';

import type { PushService } from '../services';

/** expo-notifications hands `data` to the app unchanged, provided that it has no `body` key. */
function buildFcmMessage(token: string, title: string, body: string, data: PushData): Message {
  return {
    token,
    notification: { title, body },
    data,
    android: { priority: 'high', notification: { channelId: ANDROID_CHANNEL_ID } },
  };
}

export function createFcmTransport(messaging: Messaging): PushService {
  return {
    async send(token, title, body, data) {
      try {
        await messaging.send(buildFcmMessage(token.value, title, body, data));
        return 'sent';
      } catch (error) {
        const code = error instanceof FirebaseMessagingError ? error.code : 'transport error';
        if (code === 'messaging/registration-token-not-registered') return 'token_expired';
        // The SDK's message can quote the request, and this error is logged.
        throw new Error(`FCM send failed: ${code}`);
      }
    },
  };
}
