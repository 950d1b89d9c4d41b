import {
  getSettingsPath,
  OPEN_THREAD_LEASE_MS,
  parseDocument,
  settingsSchema,
  type NotificationToggle,
  type PushData,
  type PushToken,
  type Settings,
} from '@barsati/domain';
import * as logger from 'firebase-functions/logger';

import type { ServerContext } from '../core/context';
import { findActiveProfile } from '../core/profiles';
import { removePushToken } from './pushTokens';

export interface Push {
  title: string;
  body: string;
  data: PushData;
  /** Without a toggle, neither the user's settings nor an open thread suppress the push. */
  toggle?: NotificationToggle;
}

function isThreadOpen(settings: Settings, conversationId: string, currentTime: number): boolean {
  return (
    settings.openConversationId === conversationId &&
    settings.openConversationRenewedAt !== null &&
    currentTime - settings.openConversationRenewedAt < OPEN_THREAD_LEASE_MS
  );
}

function isSuppressed({ toggle, data }: Push, settings: Settings, currentTime: number): boolean {
  if (toggle === undefined) return false;
  if (!settings[toggle]) return true;
  return 'conversationId' in data && isThreadOpen(settings, data.conversationId, currentTime);
}

/** The token to send `push` to, or null when `userId` must not or cannot receive it. */
export async function findRecipientToken(
  { firestore, getCurrentTime }: ServerContext,
  userId: string,
  push: Push,
): Promise<PushToken | null> {
  const [profile, settingsSnapshot] = await Promise.all([
    findActiveProfile(firestore, userId),
    firestore.doc(getSettingsPath(userId)).get(),
  ]);
  if (profile === null) return null;
  const settings = parseDocument(settingsSchema, settingsSnapshot);
  return isSuppressed(push, settings, getCurrentTime()) ? null : settings.pushToken;
}

/** Logs a failure and never rejects. The calling function binds `context.secretNames.push`. */
export async function sendPush(context: ServerContext, userId: string, push: Push): Promise<void> {
  try {
    const token = await findRecipientToken(context, userId, push);
    if (token === null) return;
    const outcome = await context.pushService.send(token, push.title, push.body, push.data);
    if (outcome === 'token_expired') await removePushToken(context, token);
  } catch (error) {
    logger.error('Push delivery failed', { userId, ...push.data, reason: String(error) });
  }
}
