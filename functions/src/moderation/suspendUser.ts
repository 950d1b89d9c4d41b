import { getProfilePath } from '@barsati/domain';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';

import { deletionSchema, getDeletionRef, suspendContact } from '../account/deletions';
import type { ServerContext } from '../core/context';
import { hideUserPosts } from './postVisibility';

/**
 * Reads and then writes. When `userId` is deleted, the suspension goes to the newer account with
 * the same contact or, if there is none, to the contact. Returns the id of the affected account.
 */
export async function suspendUser(
  { firestore, getCurrentTime }: ServerContext,
  transaction: Transaction,
  userId: string,
): Promise<string> {
  const deletionSnapshot = await transaction.get(getDeletionRef(firestore, userId));
  const deletion = deletionSchema.optional().parse(deletionSnapshot.data());
  const accountId = deletion?.successorId ?? userId;
  const profile = await transaction.get(firestore.doc(getProfilePath(accountId)));

  if (!profile.exists || profile.get('deletedAt') !== null) {
    suspendContact(firestore, transaction, deletion?.contactHash ?? null);
  } else if (profile.get('suspendedAt') === null) {
    await hideUserPosts(firestore, transaction, accountId, 'account_suspended');
    transaction.update(profile.ref, { suspendedAt: Timestamp.fromMillis(getCurrentTime()) });
  }
  return accountId;
}
