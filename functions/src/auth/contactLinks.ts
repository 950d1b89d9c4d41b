import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';

import { findProfile } from '../core/profiles';

const contactLinkSchema = z.object({ userId: z.string() }).optional();

/** Names a contact's account. The Auth user cannot, because its client can change or delete it. */
export function getContactLinkRef(firestore: Firestore, contactHash: string): DocumentReference {
  return firestore.collection('contactLinks').doc(contactHash);
}

export async function findLinkedUserId(
  firestore: Firestore,
  contactHash: string,
): Promise<string | null> {
  const link = await getContactLinkRef(firestore, contactHash).get();
  return contactLinkSchema.parse(link.data())?.userId ?? null;
}

export async function findLinkedContactHash(
  firestore: Firestore,
  transaction: Transaction,
  userId: string,
): Promise<string | null> {
  const { docs } = await transaction.get(
    firestore.collection('contactLinks').where('userId', '==', userId),
  );
  return docs[0]?.id ?? null;
}

/** Resolves to false when the account is missing or deleted, or either side already has a link. */
export function linkContact(
  firestore: Firestore,
  userId: string,
  contactHash: string,
): Promise<boolean> {
  return firestore.runTransaction(async (transaction) => {
    const link = await transaction.get(getContactLinkRef(firestore, contactHash));
    if (link.exists) return false;
    const profile = await findProfile(firestore, userId, transaction);
    if (profile === null || profile.deletedAt !== null) return false;
    if ((await findLinkedContactHash(firestore, transaction, userId)) !== null) return false;

    transaction.create(link.ref, { userId });
    return true;
  });
}
