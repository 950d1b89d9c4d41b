import { Timestamp, type Transaction } from 'firebase-admin/firestore';

import type { ServerContext } from '../core/context';
import { RefusalError } from '../core/refusal';
import { getUploadRef, isPhotoOwner, isStored, parseUpload, type Upload } from './uploads';

interface PhotoChange {
  userId: string;
  /** The listing or profile that shows the photos. */
  documentPath: string;
  previousKeys: string[];
  nextKeys: string[];
}

type PhotoClaim = Pick<Upload, 'photoKey' | 'usedBy'>;

/**
 * The read phase of a photo change: refuses an added key that `userId` has not uploaded, and
 * returns the new `usedBy` of each added or removed key, for `writePhotoClaims`.
 */
export async function preparePhotoClaims(
  { firestore }: ServerContext,
  transaction: Transaction,
  { userId, documentPath, previousKeys, nextKeys }: PhotoChange,
): Promise<PhotoClaim[]> {
  const addedKeys = nextKeys.filter((key) => !previousKeys.includes(key));
  const removedKeys = previousKeys.filter((key) => !nextKeys.includes(key));
  if (!addedKeys.every((key) => isPhotoOwner(userId, key))) {
    throw new RefusalError('not_allowed', `Every photo key must start with ${userId}/`);
  }

  const uploadRefs = [...addedKeys, ...removedKeys].map((key) => getUploadRef(firestore, key));
  if (uploadRefs.length === 0) return [];
  const uploads = (await transaction.getAll(...uploadRefs)).filter(isStored).map(parseUpload);

  const missingKeys = addedKeys.filter((key) => !uploads.some(({ photoKey }) => photoKey === key));
  if (missingKeys.length > 0) {
    throw new RefusalError('photo_missing', `No image is stored for ${missingKeys.join(', ')}`, {
      photoKeys: missingKeys,
    });
  }

  return uploads.map(({ photoKey, usedBy }) => ({
    photoKey,
    usedBy: addedKeys.includes(photoKey)
      ? [...usedBy, documentPath]
      : usedBy.filter((path) => path !== documentPath),
  }));
}

export function writePhotoClaims(
  { firestore, getCurrentTime }: ServerContext,
  transaction: Transaction,
  claims: PhotoClaim[],
): void {
  for (const { photoKey, usedBy } of claims) {
    transaction.update(getUploadRef(firestore, photoKey), {
      usedBy,
      unusedSince: usedBy.length === 0 ? Timestamp.fromMillis(getCurrentTime()) : null,
    });
  }
}
