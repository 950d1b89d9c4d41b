import { Provider } from '@parse/node-apn';
import type { Messaging } from 'firebase-admin/messaging';

import type { PushService } from '../services';
import {
  APNS_KEY_SECRET_NAME,
  createApnsTransport,
  type ApnsProviderFactory,
} from './apnsTransport';
import { createFcmTransport } from './fcmTransport';

export const PUSH_SECRET_NAMES = [APNS_KEY_SECRET_NAME];

/** A code point takes at most 6 bytes of JSON, so a title and a body fit the 4,096-byte payload. */
const MAX_TEXT_CODE_POINTS = 240;

function truncateText(text: string): string {
  const codePoints = Array.from(text);
  if (codePoints.length <= MAX_TEXT_CODE_POINTS) return text;
  return `${codePoints.slice(0, MAX_TEXT_CODE_POINTS - 1).join('')}…`;
}

/** Its errors hold neither the token nor the text, so they are safe to log. */
export function createPushService(
  messaging: Messaging,
  createApnsProvider: ApnsProviderFactory = (options) => new Provider(options),
): PushService {
  const transports = {
    android: createFcmTransport(messaging),
    ios: createApnsTransport(createApnsProvider),
  };
  return {
    send: (token, title, body, data) =>
      transports[token.platform].send(token, truncateText(title), truncateText(body), data),
  };
}
