import { getSettingsPath } from '@barsati/domain';
import { randomUUID } from 'node:crypto';

import { seedUser } from '../../../dev/factories/documents';

/** The value of the user's push token is the user's id. */
export function seedPushUser(server, { settings = {}, ...overrides } = {}) {
  const id = randomUUID();
  const pushToken = { platform: 'android', value: id };
  return seedUser(server, { id, settings: { pushToken, ...settings }, ...overrides });
}

export function getPushes(server, user) {
  return server.pushService.sentPushes.filter(({ token }) => token.value === user.id);
}

export function updateSettings(server, user, fields) {
  return server.firestore.doc(getSettingsPath(user.id)).update(fields);
}
