import sharp from 'sharp';

import { buildPhotoKey } from '../../../dev/factories/values';
import { storePhoto } from '../../../functions/src/photos/storePhoto';

export function createJpeg({ width = 40, height = 30, background = 'teal' } = {}) {
  return sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();
}

/** Stores placeholder bytes, with no upload record. */
export async function storeImages({ mediaStore }, photoKeys: string[]): Promise<void> {
  const image = Buffer.from('image');
  for (const photoKey of photoKeys) {
    await mediaStore.upload({ full: image, card: image, thumbnail: image }, photoKey);
  }
}

/** Stores an image with its upload record, and returns its key. */
export async function storeTestPhoto(server, owner, photoKey = buildPhotoKey(owner.id)) {
  await storePhoto(server, owner.id, photoKey, await createJpeg());
  return photoKey;
}

export async function hasImage(server, photoKey) {
  return (await server.mediaStore.download(photoKey, 'full')) !== null;
}
