import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';

import { RefusalError } from '../core/refusal';

/**
 * The record `{ ownerId }` of a deleted listing. Chats, saves and shared links keep its id, and the
 * client chooses ids, so without the record another user could publish under that id. With a
 * null `ownerId`, nobody can.
 */
export function getTombstoneRef(firestore: Firestore, listingId: string): DocumentReference {
  return firestore.collection('deletedListings').doc(listingId);
}

export async function assertListingIdAvailable(
  firestore: Firestore,
  transaction: Transaction,
  listingId: string,
  userId: string,
): Promise<void> {
  const tombstone = await transaction.get(getTombstoneRef(firestore, listingId));
  if (tombstone.exists && tombstone.get('ownerId') !== userId) {
    throw new RefusalError('not_allowed', `listingId ${listingId} belongs to a deleted listing`);
  }
}
