import type { Profile } from '@barsati/domain';
import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';

import type { ServerContext } from '../core/context';
import { buildCounterIncrement } from '../core/dailyLimits';
import { getActiveProfile } from '../core/profiles';
import { RefusalError } from '../core/refusal';
import type { PostCollection } from './postCollections';

/** Every activation by `userId` reads and writes this document, so they commit one at a time. */
function getLockRef(firestore: Firestore, userId: string): DocumentReference {
  return firestore.doc(`rateLimits/activations_${userId}`);
}

/**
 * Checks that `userId` may have one more active post, and returns the profile. Once `transaction`
 * also calls `recordActivation`, the check holds against a concurrent publish, suspension or deletion.
 */
export async function authorizeActivation<Post>(
  { firestore }: ServerContext,
  transaction: Transaction,
  { path, ownerField, maxActiveCount, limitReason }: PostCollection<Post>,
  userId: string,
): Promise<Profile> {
  const [profile] = await Promise.all([
    getActiveProfile(firestore, userId, transaction),
    transaction.get(getLockRef(firestore, userId)),
  ]);
  // Outside the transaction, because a query's range lock can delay other users' posts.
  const aggregate = await firestore
    .collection(path)
    .where(ownerField, '==', userId)
    .where('status', '==', 'active')
    .count()
    .get();
  const activeCount = aggregate.data().count;
  if (activeCount >= maxActiveCount) {
    throw new RefusalError(limitReason, `User ${userId} has ${activeCount} active ${path}`);
  }
  return profile;
}

/** A separate step, because a transaction's writes must follow all of its reads. */
export function recordActivation(
  { firestore, getCurrentTime }: ServerContext,
  transaction: Transaction,
  userId: string,
): void {
  transaction.set(getLockRef(firestore, userId), buildCounterIncrement(getCurrentTime()), {
    merge: true,
  });
}
