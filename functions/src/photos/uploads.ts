import { MINUTE_MS, optionalInstantSchema } from '@barsati/domain';
import type { DocumentReference, DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

/** Exceeds every function's timeout, so a removal with an expired lease is no longer running. */
export const REMOVAL_LEASE_MS = 10 * MINUTE_MS;

/** The record is written before its image and deleted after it, so every image has one. */
const uploadSchema = z.object({
  photoKey: z.string(),
  ownerId: z.string(),
  /** The paths of the documents that show the photo. */
  usedBy: z.array(z.string()),
  /** Null while `usedBy` has an entry. */
  unusedSince: optionalInstantSchema,
  /** Only `stored` guarantees that the image exists. */
  status: z.enum(['uploading', 'stored', 'removing']),
  removalStartedAt: optionalInstantSchema,
});
export type Upload = z.infer<typeof uploadSchema>;

export function getUploadRef(firestore: Firestore, photoKey: string): DocumentReference {
  return firestore.collection('uploads').doc(photoKey.replace('/', '_'));
}

export function parseUpload(snapshot: DocumentSnapshot): Upload {
  return uploadSchema.parse(snapshot.data());
}

export function isStored(snapshot: DocumentSnapshot): boolean {
  return snapshot.exists && parseUpload(snapshot).status === 'stored';
}

export function hasRemovalLease(snapshot: DocumentSnapshot, currentTime: number): boolean {
  const removalStartedAt = snapshot.exists ? parseUpload(snapshot).removalStartedAt : null;
  return removalStartedAt !== null && currentTime - removalStartedAt < REMOVAL_LEASE_MS;
}

export function isPhotoOwner(userId: string, photoKey: string): boolean {
  return photoKey.startsWith(`${userId}/`);
}
