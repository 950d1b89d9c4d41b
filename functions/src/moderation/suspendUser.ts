import { getProfilePath } from '@barsati/domain';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';

import { getDeletionRef, parseDeletion, suspendContact } from '../account/deletions';
import { cancelUserVisits } from '../chat/cancelVisits';
import type { ServerContext } from '../core/context';
import { findProfile } from '../core/profiles';
import { hideUserPosts } from './postVisibility';

/**
 * Reads and then writes. When `userId` is deleted, the suspension goes to the newer account with
 * the same contact or, if there is none, to the contact.
 */
export async function suspendUser(
  { firestore, getCurrentTime }: ServerContext,
  transaction: Transaction,
  userId: string,
): Promise<void> {
  const deletion = parseDeletion(await transaction.get(getDeletionRef(firestore, userId)));
  const accountId = deletion?.successorId ?? userId;
  const profile = await findProfile(firestore, accountId, transaction);

  if (profile === null || profile.deletedAt !== null) {
    suspendContact(firestore, transaction, deletion?.contactHash ?? null);
  } else if (profile.suspendedAt === null) {
    await hideUserPosts(firestore, transaction, accountId, 'account_suspended');
    transaction.update(firestore.doc(getProfilePath(accountId)), {
      suspendedAt: Timestamp.fromMillis(getCurrentTime()),
    });
  }
}

/** Follows the commit of `suspendUser`. Does nothing when the suspension has been lifted since. */
export async function cancelSuspendedUserVisits(
  context: ServerContext,
  userId: string,
): Promise<void> {
  const deletion = parseDeletion(await getDeletionRef(context.firestore, userId).get());
  const profile = await findProfile(context.firestore, deletion?.successorId ?? userId);
  if (profile?.suspendedAt) await cancelUserVisits(context, profile.id);
}
