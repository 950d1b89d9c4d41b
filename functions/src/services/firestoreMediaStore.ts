import { getPhotoUrl, PHOTO_SIZES, type PhotoSize } from '@barsati/domain';
import { GrpcStatus, type DocumentReference, type Firestore } from 'firebase-admin/firestore';
import { z } from 'zod';

import type { MediaStore } from './services';

const imageSchema = z.object({ bytes: z.instanceof(Buffer) });
const alreadyExistsErrorSchema = z.object({ code: z.literal(GrpcStatus.ALREADY_EXISTS) });

/** Keeps each size in its own document, because a document holds at most 1 MiB. */
export function createFirestoreMediaStore(
  firestore: Firestore,
  getFunctionsUrl: () => string,
): MediaStore {
  const getImageRef = (key: string, size: PhotoSize): DocumentReference =>
    firestore.collection('images').doc(`${key.replace('/', '_')}_${size}`);

  return {
    async upload(images, key) {
      const batch = firestore.batch();
      for (const size of PHOTO_SIZES) batch.create(getImageRef(key, size), { bytes: images[size] });
      try {
        await batch.commit();
      } catch (error) {
        if (!alreadyExistsErrorSchema.safeParse(error).success) throw error;
      }
    },
    getUrl: (key, size) => getPhotoUrl(getFunctionsUrl(), key, size),
    async download(key, size) {
      const snapshot = await getImageRef(key, size).get();
      return snapshot.exists ? imageSchema.parse(snapshot.data()).bytes : null;
    },
    async remove(key) {
      const batch = firestore.batch();
      for (const size of PHOTO_SIZES) batch.delete(getImageRef(key, size));
      await batch.commit();
    },
  };
}
