import { DEFAULT_SETTINGS, getProfilePath, getSettingsPath } from '@barsati/domain';
import { Timestamp } from 'firebase-admin/firestore';

import { findContactValue } from '../auth/authUsers';
import { findLinkedContactHash, getContactLinkRef } from '../auth/contactLinks';
import { hashContact } from '../auth/hashes';
import type { ServerContext } from '../core/context';
import { getDeletionRef, suspendContact, type Deletion } from './deletions';
import { finishDeletion } from './finishDeletion';
import { EMPTY_PERSONAL_FIELDS } from './personalFields';

/** One commit blocks the account's writes and records the work that `finishDeletion` must do. */
async function startDeletion(context: ServerContext, userId: string): Promise<void> {
  const { auth, firestore } = context;
  // An account from release 1.0.0 can lack a contact link.
  const contactValue = await findContactValue(auth, userId);
  const authContactHash = contactValue === null ? null : hashContact(context, contactValue);

  await firestore.runTransaction(async (transaction) => {
    const profile = await transaction.get(firestore.doc(getProfilePath(userId)));
    if (!profile.exists || profile.get('deletedAt') !== null) return;
    const linkedHash = await findLinkedContactHash(firestore, transaction, userId);
    const contactHash = linkedHash ?? authContactHash;

    const deletedAt = Timestamp.fromMillis(context.getCurrentTime());
    const deletion: Deletion = { contactHash, successorId: null, isFinished: false };
    transaction.set(getDeletionRef(firestore, userId), { ...deletion, deletedAt });
    transaction.update(profile.ref, { ...EMPTY_PERSONAL_FIELDS, isModerator: false, deletedAt });
    transaction.set(firestore.doc(getSettingsPath(userId)), DEFAULT_SETTINGS);
    if (linkedHash !== null) transaction.delete(getContactLinkRef(firestore, linkedHash));
    if (profile.get('suspendedAt') !== null) suspendContact(firestore, transaction, contactHash);
  });
}

/** Accepts a suspended account, and an account that is already deleted or purged. */
export async function deleteAccount(context: ServerContext, userId: string): Promise<void> {
  await startDeletion(context, userId);
  const deletion = await getDeletionRef(context.firestore, userId).get();
  if (deletion.get('isFinished') === false) await finishDeletion(context, userId);
}
