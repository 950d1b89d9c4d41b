import { DEFAULT_SETTINGS, getProfilePath, getSettingsPath, type Contact } from '@barsati/domain';
import { Timestamp } from 'firebase-admin/firestore';

import { getSuspendedContactRef } from '../account/deletions';
import { EMPTY_PERSONAL_FIELDS } from '../account/personalFields';
import type { ServerContext } from '../core/context';
import { hashContact } from './hashes';

/** Creates a missing profile. It inherits the suspension of a deleted account with this contact. */
export async function ensureProfile(
  context: ServerContext,
  userId: string,
  contact: Contact,
): Promise<void> {
  const { firestore } = context;
  const contactHash = hashContact(context, contact.value);
  await firestore.runTransaction(async (transaction) => {
    const profile = await transaction.get(firestore.doc(getProfilePath(userId)));
    if (profile.exists) return;
    const suspension = await transaction.get(getSuspendedContactRef(firestore, contactHash));
    const deletions = await transaction.get(
      firestore.collection('deletions').where('contactHash', '==', contactHash),
    );

    const createdAt = Timestamp.fromMillis(context.getCurrentTime());
    transaction.create(profile.ref, {
      ...EMPTY_PERSONAL_FIELDS,
      contactType: contact.type,
      isModerator: false,
      createdAt,
      suspendedAt: suspension.exists ? createdAt : null,
      deletedAt: null,
    });
    transaction.set(firestore.doc(getSettingsPath(userId)), DEFAULT_SETTINGS);
    transaction.delete(suspension.ref);
    for (const { ref } of deletions.docs) transaction.update(ref, { successorId: userId });
  });
}
