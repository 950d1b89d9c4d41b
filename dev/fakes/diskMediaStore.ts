import { getPhotoUrl, PHOTO_SIZES, type PhotoSize } from '@barsati/domain';
import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { readFile, rm } from 'node:fs/promises';
import { join } from 'node:path';

import type { MediaStore } from '../../functions/src/services/services';

export function createDiskMediaStore(rootDirectory: string, functionsUrl: string): MediaStore {
  const getImagePath = (key: string, size: PhotoSize): string =>
    join(rootDirectory, key, `${size}.jpg`);

  return {
    // Synchronous, so that concurrent uploads of one key cannot interleave.
    upload(images, key) {
      if (!existsSync(join(rootDirectory, key))) {
        mkdirSync(join(rootDirectory, key), { recursive: true });
        for (const size of PHOTO_SIZES) writeFileSync(getImagePath(key, size), images[size]);
      }
      return Promise.resolve();
    },
    getUrl: (key, size) => getPhotoUrl(functionsUrl, key, size),
    async download(key, size) {
      const imagePath = getImagePath(key, size);
      return existsSync(imagePath) ? readFile(imagePath) : null;
    },
    remove: (key) => rm(join(rootDirectory, key), { recursive: true, force: true }),
  };
}
