import type { DocumentReference, Firestore } from 'firebase-admin/firestore';

/**
 * The record `{ photoKey, ownerId, usedBy, unusedSince }` of a stored photo. `usedBy` holds the
 * paths of the documents that show the photo, and `unusedSince` is null while there are any.
 */
export function getUploadRef(firestore: Firestore, photoKey: string): DocumentReference {
  return firestore.collection('uploads').doc(photoKey.replace('/', '_'));
}
