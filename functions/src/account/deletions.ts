import {
  FieldValue,
  type DocumentReference,
  type DocumentSnapshot,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';
import { z } from 'zod';

/** The document also holds `deletedAt`, and exists from the deletion until the purge. */
const deletionSchema = z.object({
  /** Null when the account had neither a contact link nor a contact in Auth. */
  contactHash: z.string().nullable(),
  /** The newest account that was created with the same contact. */
  successorId: z.string().nullable(),
  /** False until every step of `finishDeletion` has succeeded. */
  isFinished: z.boolean(),
});
export type Deletion = z.infer<typeof deletionSchema>;

export function getDeletionRef(firestore: Firestore, userId: string): DocumentReference {
  return firestore.collection('deletions').doc(userId);
}

export function parseDeletion(snapshot: DocumentSnapshot): Deletion | null {
  return snapshot.exists ? deletionSchema.parse(snapshot.data()) : null;
}

/** Holds a suspension while its contact has no account. The next sign-in moves it to the profile. */
export function getSuspendedContactRef(
  firestore: Firestore,
  contactHash: string,
): DocumentReference {
  return firestore.collection('suspendedContacts').doc(contactHash);
}

export function suspendContact(
  firestore: Firestore,
  transaction: Transaction,
  contactHash: string | null,
): void {
  if (contactHash === null) return;
  transaction.set(getSuspendedContactRef(firestore, contactHash), {
    createdAt: FieldValue.serverTimestamp(),
  });
}
