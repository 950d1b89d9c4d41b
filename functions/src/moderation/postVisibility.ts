import type { HiddenReason } from '@barsati/domain';
import {
  FieldValue,
  type DocumentReference,
  type Firestore,
  type QueryDocumentSnapshot,
  type Transaction,
} from 'firebase-admin/firestore';

import { LISTINGS, REQUIREMENTS } from '../posts/postCollections';

/** The user's listings and requirements of every status. */
export async function getUserPosts(
  firestore: Firestore,
  transaction: Transaction,
  userId: string,
): Promise<QueryDocumentSnapshot[]> {
  const results = await Promise.all(
    [LISTINGS, REQUIREMENTS].map(({ path, ownerField }) =>
      transaction.get(firestore.collection(path).where(ownerField, '==', userId)),
    ),
  );
  return results.flatMap(({ docs }) => docs);
}

export function hidePost(
  transaction: Transaction,
  postRef: DocumentReference,
  hiddenReason: HiddenReason,
): void {
  transaction.update(postRef, {
    status: 'hidden',
    hiddenReason,
    updatedAt: FieldValue.serverTimestamp(),
  });
}

/** Leaves the post inactive, so that the limit on active posts applies when its owner reopens it. */
export function unhidePost(transaction: Transaction, postRef: DocumentReference): void {
  transaction.update(postRef, {
    status: postRef.parent.id === LISTINGS.path ? 'filled' : 'closed',
    hiddenReason: null,
    updatedAt: FieldValue.serverTimestamp(),
  });
}

/** Reads and then writes. A post that is already hidden keeps its `hiddenReason`. */
export async function hideUserPosts(
  firestore: Firestore,
  transaction: Transaction,
  userId: string,
  hiddenReason: HiddenReason,
): Promise<void> {
  for (const post of await getUserPosts(firestore, transaction, userId)) {
    if (post.get('status') !== 'hidden') hidePost(transaction, post.ref, hiddenReason);
  }
}
