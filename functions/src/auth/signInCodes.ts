import { CODE_LENGTH, CODE_LIFETIME_MS, instantSchema, MAX_CODE_ATTEMPTS } from '@barsati/domain';
import { Timestamp, type DocumentReference, type Firestore } from 'firebase-admin/firestore';
import { randomInt, timingSafeEqual } from 'node:crypto';
import { z } from 'zod';

import type { ServerContext } from '../core/context';
import { RefusalError } from '../core/refusal';
import { hashCode } from './hashes';
import { retryOnConflict } from '../core/preconditions';

const storedCodeSchema = z
  .object({ codeHash: z.string(), attemptCount: z.number(), expiresAt: instantSchema })
  .optional();

function getCodeRef(firestore: Firestore, contactHash: string): DocumentReference {
  return firestore.collection('signInCodes').doc(contactHash);
}

function buildWrongCodeError(attemptCount: number): RefusalError {
  const remainingAttemptCount = MAX_CODE_ATTEMPTS - attemptCount;
  const message = `${attemptCount} of ${MAX_CODE_ATTEMPTS} attempts failed`;
  return remainingAttemptCount > 0
    ? new RefusalError('code_wrong', message, { remainingAttemptCount })
    : new RefusalError('code_invalidated', message);
}

export function generateCode(): string {
  return String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
}

/** Replaces the contact's previous code. */
export async function storeCode(
  context: ServerContext,
  contactHash: string,
  code: string,
): Promise<void> {
  await getCodeRef(context.firestore, contactHash).set({
    codeHash: hashCode(context, contactHash, code),
    attemptCount: 0,
    expiresAt: Timestamp.fromMillis(context.getCurrentTime() + CODE_LIFETIME_MS),
  });
}

/**
 * Deletes the stored code when `code` matches it, and refuses otherwise. The caller learns the
 * result of a comparison only after its conditional write succeeds, so every attempt is counted.
 */
export async function consumeCode(
  context: ServerContext,
  contactHash: string,
  code: string,
): Promise<void> {
  const receivedHash = Buffer.from(hashCode(context, contactHash, code));
  await retryOnConflict(async () => {
    const snapshot = await getCodeRef(context.firestore, contactHash).get();
    const storedCode = storedCodeSchema.parse(snapshot.data());
    if (storedCode === undefined || storedCode.expiresAt <= context.getCurrentTime()) {
      throw new RefusalError('code_expired', 'The contact has no unexpired code');
    }
    const { codeHash, attemptCount } = storedCode;
    if (attemptCount >= MAX_CODE_ATTEMPTS) throw buildWrongCodeError(attemptCount);

    const precondition = { lastUpdateTime: snapshot.updateTime };
    if (!timingSafeEqual(receivedHash, Buffer.from(codeHash))) {
      await snapshot.ref.update({ attemptCount: attemptCount + 1 }, precondition);
      throw buildWrongCodeError(attemptCount + 1);
    }
    await snapshot.ref.delete(precondition);
  });
}
