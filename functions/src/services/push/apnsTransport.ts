import type { PushData } from '@barsati/domain';
import { Notification, type Provider, type ProviderOptions } from '@parse/node-apn';

import { getRequiredVariable } from '../configuration';
import type { PushService } from '../services';

export const APNS_KEY_SECRET_NAME = 'APNS_PRIVATE_KEY';
const UNREGISTERED_TOKEN_STATUS = 410;

export type ApnsProviderFactory = (options: ProviderOptions) => Provider;

function readProviderOptions(): ProviderOptions {
  const environment = getRequiredVariable('APNS_ENVIRONMENT');
  if (environment !== 'production' && environment !== 'sandbox') {
    throw new Error(
      `APNS_ENVIRONMENT must be "production" or "sandbox", received "${environment}"`,
    );
  }
  return {
    production: environment === 'production',
    token: {
      // node-apn opens a malformed string as a file path, and quotes it in the resulting error.
      key: Buffer.from(getRequiredVariable(APNS_KEY_SECRET_NAME)),
      keyId: getRequiredVariable('APNS_KEY_ID'),
      teamId: getRequiredVariable('APNS_TEAM_ID'),
    },
  };
}

function buildApnsNotification(title: string, body: string, data: PushData): Notification {
  const notification = new Notification();
  notification.topic = getRequiredVariable('APNS_BUNDLE_ID');
  notification.pushType = 'alert';
  notification.alert = { title, body };
  notification.sound = 'default';
  notification.threadId = 'conversationId' in data ? data.conversationId : data.type;
  // expo-notifications hands only the top-level `body` object to the app.
  notification.payload = { body: data };
  return notification;
}

export function createApnsTransport(createProvider: ApnsProviderFactory): PushService {
  let provider: Provider | undefined;

  return {
    async send(token, title, body, data) {
      const notification = buildApnsNotification(title, body, data);
      // The secret has a value only inside a handler. Later sends reuse the connection.
      provider ??= createProvider(readProviderOptions());
      // `send` resolves also when the push fails.
      const [failure] = (await provider.send(notification, token.value)).failed;
      if (failure === undefined) return 'sent';
      if (failure.status === UNREGISTERED_TOKEN_STATUS) return 'token_expired';
      // `failure` holds the device token, and this error is logged.
      const reason = failure.response?.reason ?? 'transport error';
      throw new Error(`APNs send failed: ${reason} (status ${failure.status ?? 'none'})`);
    },
  };
}
