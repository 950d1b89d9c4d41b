import { UNUSED_UPLOAD_LIFETIME_MS } from '@barsati/domain';
import { Timestamp, type DocumentSnapshot } from 'firebase-admin/firestore';

import type { ServerContext } from '../core/context';
import { readPages } from '../core/pagination';
import { updateIfUnchanged } from '../core/preconditions';
import { getUploadRef, hasRemovalLease, parseUpload } from './uploads';

async function removeUploadIfUnused(
  { mediaStore, getCurrentTime }: ServerContext,
  snapshot: DocumentSnapshot,
): Promise<void> {
  const { photoKey, usedBy } = parseUpload(snapshot);
  if (usedBy.length > 0 || hasRemovalLease(snapshot, getCurrentTime())) return;

  // A concurrent claim either fails this precondition or is refused with photo_missing.
  const isLeaseAcquired = await updateIfUnchanged(snapshot, {
    status: 'removing',
    removalStartedAt: Timestamp.fromMillis(getCurrentTime()),
  });
  if (!isLeaseAcquired) return;

  await mediaStore.remove(photoKey);
  await snapshot.ref.delete();
}

export async function removePhotoIfUnused(context: ServerContext, photoKey: string): Promise<void> {
  const snapshot = await getUploadRef(context.firestore, photoKey).get();
  if (snapshot.exists) await removeUploadIfUnused(context, snapshot);
}

/** Also collects interrupted uploads and removals, whose records keep their `unusedSince`. */
export async function removeUnusedUploads(
  context: ServerContext,
  currentTime: number,
): Promise<void> {
  const query = context.firestore
    .collection('uploads')
    .where('unusedSince', '<=', Timestamp.fromMillis(currentTime - UNUSED_UPLOAD_LIFETIME_MS));
  for await (const page of readPages(query)) {
    await Promise.all(page.map((snapshot) => removeUploadIfUnused(context, snapshot)));
  }
}

/** Removes every photo of a deleted account, used or not. A repeat finishes an interrupted call. */
export async function removeUserPhotos(
  { firestore, mediaStore }: ServerContext,
  userId: string,
): Promise<void> {
  const query = firestore.collection('uploads').where('ownerId', '==', userId);
  for await (const page of readPages(query)) {
    await Promise.all(
      page.map(async (snapshot) => {
        const { photoKey, status } = parseUpload(snapshot);
        await mediaStore.remove(photoKey);
        // A running upload can still store its image, so removeUnusedUploads needs that record.
        if (status !== 'uploading') await snapshot.ref.delete();
      }),
    );
  }
}
