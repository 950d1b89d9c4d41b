import { DAILY_LIMITS, DAY_MS, getCalendarDate } from '@barsati/domain';
import {
  FieldValue,
  Timestamp,
  type DocumentData,
  type DocumentReference,
  type DocumentSnapshot,
  type Transaction,
} from 'firebase-admin/firestore';

import type { ServerContext } from './context';
import { RefusalError } from './refusal';

type LimitedAction = keyof typeof DAILY_LIMITS;

const COUNTER_LIFETIME_MS = 2 * DAY_MS;

/** Each calendar date has its own counter, so the limit does not depend on TTL deletion. */
export function getDailyCounterRef(
  { firestore, getCurrentTime }: ServerContext,
  userId: string,
  action: LimitedAction,
): DocumentReference {
  return firestore.doc(`rateLimits/${action}_${userId}_${getCalendarDate(getCurrentTime())}`);
}

export function getCounterValue(counter: DocumentSnapshot): number {
  return Number(counter.get('count') ?? 0);
}

export function buildCounterIncrement(currentTime: number): DocumentData {
  return {
    count: FieldValue.increment(1),
    expiresAt: Timestamp.fromMillis(currentTime + COUNTER_LIFETIME_MS),
  };
}

export function assertWithinDailyLimit(action: LimitedAction, actionCount: number): void {
  if (actionCount > DAILY_LIMITS[action]) {
    throw new RefusalError(
      'daily_limit_reached',
      `The daily limit of ${DAILY_LIMITS[action]} ${action} is reached`,
    );
  }
}

/** Reads and then writes, so it goes after the transaction's other reads and before its writes. */
export async function consumeDailyQuota(
  context: ServerContext,
  transaction: Transaction,
  userId: string,
  action: LimitedAction,
): Promise<void> {
  const counter = await transaction.get(getDailyCounterRef(context, userId, action));
  assertWithinDailyLimit(action, getCounterValue(counter) + 1);
  transaction.set(counter.ref, buildCounterIncrement(context.getCurrentTime()), { merge: true });
}
