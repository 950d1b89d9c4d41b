import { Timestamp } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';

import type { ServerContext } from '../core/context';
import {
  assertWithinDailyLimit,
  buildCounterIncrement,
  getCounterValue,
  getDailyCounterRef,
} from '../core/dailyLimits';
import { encodePhoto } from './encodePhoto';
import { getUploadRef, hasRemovalLease, isStored, type Upload } from './uploads';

/** Uses no transaction, which would serialise a user's parallel uploads on the counter. */
async function consumeUploadQuota(context: ServerContext, userId: string): Promise<void> {
  const counterRef = getDailyCounterRef(context, userId, 'uploads');
  await counterRef.set(buildCounterIncrement(context.getCurrentTime()), { merge: true });
  assertWithinDailyLimit('uploads', getCounterValue(await counterRef.get()));
}

async function recordUpload(
  { firestore, getCurrentTime }: ServerContext,
  upload: Pick<Upload, 'photoKey' | 'ownerId' | 'status'>,
): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(getUploadRef(firestore, upload.photoKey));
    // A concurrent upload of the key has finished, and its record can already hold claims.
    if (isStored(snapshot)) return;
    if (hasRemovalLease(snapshot, getCurrentTime())) {
      throw new HttpsError('unavailable', `Removal of ${upload.photoKey} is in progress`);
    }
    transaction.set(snapshot.ref, {
      ...upload,
      usedBy: [],
      unusedSince: Timestamp.fromMillis(getCurrentTime()),
    });
  });
}

/** When `photoKey` is already stored, the call succeeds and changes nothing. */
export async function storePhoto(
  context: ServerContext,
  ownerId: string,
  photoKey: string,
  jpeg: Buffer,
): Promise<void> {
  if (isStored(await getUploadRef(context.firestore, photoKey).get())) return;

  await consumeUploadQuota(context, ownerId);
  const images = await encodePhoto(jpeg);
  await recordUpload(context, { photoKey, ownerId, status: 'uploading' });
  await context.mediaStore.upload(images, photoKey);
  await recordUpload(context, { photoKey, ownerId, status: 'stored' });
}
