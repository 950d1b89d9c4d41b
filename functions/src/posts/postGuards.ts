import { isAllowedDate, parseDocument, type Listing, type Requirement } from '@barsati/domain';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';

import { RefusalError } from '../core/refusal';
import type { PostCollection } from './postCollections';

/** Resolves to null when the post does not exist, and refuses another user's post. */
export async function findOwnedPost<Post>(
  transaction: Transaction,
  { schema, ownerField }: PostCollection<Post>,
  postRef: DocumentReference,
  userId: string,
): Promise<Post | null> {
  const snapshot = await transaction.get(postRef);
  if (!snapshot.exists) return null;
  if (snapshot.get(ownerField) !== userId) {
    throw new RefusalError('not_allowed', `User ${userId} does not own ${postRef.path}`);
  }
  return parseDocument(schema, snapshot);
}

export async function getEditablePost<Post extends Listing | Requirement>(
  transaction: Transaction,
  collection: PostCollection<Post>,
  postRef: DocumentReference,
  userId: string,
): Promise<Post> {
  const post = await findOwnedPost(transaction, collection, postRef, userId);
  if (post === null) throw new RefusalError('post_not_found', `${postRef.path} does not exist`);
  if (post.status === 'hidden') throw new RefusalError('post_hidden', `${postRef.path} is hidden`);
  return post;
}

export function assertAllowedDate(date: string, currentTime: number, storedDate?: string): void {
  if (!isAllowedDate(date, currentTime, storedDate)) {
    throw new RefusalError('date_in_past', `date must be today or later, received ${date}`);
  }
}
