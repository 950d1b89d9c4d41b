import {
  CODE_RESEND_INTERVAL_MS,
  DAY_MS,
  HOUR_MS,
  MAX_DAILY_CODES_PER_CONTACT,
  MAX_HOURLY_CODES_PER_CONTACT,
  MAX_HOURLY_CODES_PER_IP_ADDRESS,
  SECOND_MS,
} from '@barsati/domain';
import {
  FieldValue,
  Timestamp,
  type DocumentReference,
  type Firestore,
} from 'firebase-admin/firestore';
import { z } from 'zod';

import { RefusalError } from '../core/refusal';
import { retryOnConflict } from '../core/preconditions';

const SLIDING_WINDOWS = {
  contact: [
    { durationMs: CODE_RESEND_INTERVAL_MS, maxCount: 1 },
    { durationMs: HOUR_MS, maxCount: MAX_HOURLY_CODES_PER_CONTACT },
    { durationMs: DAY_MS, maxCount: MAX_DAILY_CODES_PER_CONTACT },
  ],
  ipAddress: [{ durationMs: HOUR_MS, maxCount: MAX_HOURLY_CODES_PER_IP_ADDRESS }],
};

export interface RateLimitKey {
  scope: keyof typeof SLIDING_WINDOWS;
  hash: string;
}

const requestTimesSchema = z.array(z.number()).default([]);

function getRateLimitRef(firestore: Firestore, { scope, hash }: RateLimitKey): DocumentReference {
  return firestore.doc(`rateLimits/codes_${scope}_${hash}`);
}

/** `requestTimes` is in ascending order. */
function assertBelowLimits({ scope }: RateLimitKey, requestTimes: number[], time: number): void {
  const delaysMs = SLIDING_WINDOWS[scope].map(({ durationMs, maxCount }) => {
    const limitingTime = requestTimes.at(-maxCount);
    return limitingTime === undefined ? 0 : limitingTime + durationMs - time;
  });
  const retryAfterSeconds = Math.ceil(Math.max(...delaysMs) / SECOND_MS);
  if (retryAfterSeconds > 0) {
    throw new RefusalError(
      'code_rate_limited',
      `The ${scope} limit allows the next code in ${retryAfterSeconds} s`,
      { retryAfterSeconds },
    );
  }
}

export async function consumeCodeQuota(
  firestore: Firestore,
  key: RateLimitKey,
  requestTime: number,
): Promise<void> {
  const retentionMs = Math.max(...SLIDING_WINDOWS[key.scope].map(({ durationMs }) => durationMs));
  await retryOnConflict(async () => {
    const snapshot = await getRateLimitRef(firestore, key).get();
    const recentTimes = requestTimesSchema
      .parse(snapshot.get('requestTimes'))
      .filter((time) => time > requestTime - retentionMs)
      .sort((first, second) => first - second);
    assertBelowLimits(key, recentTimes, requestTime);

    const fields = {
      requestTimes: [...recentTimes, requestTime],
      expiresAt: Timestamp.fromMillis(requestTime + retentionMs),
    };
    if (snapshot.exists) await snapshot.ref.update(fields, { lastUpdateTime: snapshot.updateTime });
    else await snapshot.ref.create(fields);
  });
}

export async function releaseCodeQuota(
  firestore: Firestore,
  key: RateLimitKey,
  requestTime: number,
): Promise<void> {
  await getRateLimitRef(firestore, key).update({
    requestTimes: FieldValue.arrayRemove(requestTime),
  });
}
