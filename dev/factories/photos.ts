import type { PhotoSize } from '@barsati/domain';
import { readFile } from 'node:fs/promises';

import { encodePhoto } from '../../functions/src/photos/encodePhoto';
import { DEV_EMULATORS, getEmulatorFunctionsUrl } from '../emulators';
import { createDiskMediaStore } from '../fakes/diskMediaStore';
import { seedUpload, type AdminClients } from './documents';
import { buildStableId } from './values';

// Both paths are relative to the repository root, where npm runs every script.
const MEDIA_DIRECTORY = 'dev/.data/media';
const SAMPLE_DIRECTORY = 'dev/seed/photos';

const mediaStore = createDiskMediaStore(
  MEDIA_DIRECTORY,
  getEmulatorFunctionsUrl('127.0.0.1', DEV_EMULATORS),
);
const imagesBySampleName = new Map<string, Promise<Record<PhotoSize, Buffer>>>();

function encodeSample(sampleName: string): Promise<Record<PhotoSize, Buffer>> {
  const images =
    imagesBySampleName.get(sampleName) ??
    readFile(`${SAMPLE_DIRECTORY}/${sampleName}.jpg`).then(encodePhoto);
  imagesBySampleName.set(sampleName, images);
  return images;
}

/** Stores sample pictures, such as "bedroom-1", for the Functions emulator, and returns their keys. */
export function seedPhotos(
  admin: AdminClients,
  ownerId: string,
  sampleNames: string[],
): Promise<string[]> {
  return Promise.all(
    sampleNames.map(async (sampleName, index) => {
      // A stable key, so that each run of the seed reuses the files of the last one.
      const photoKey = `${ownerId}/${buildStableId(`${sampleName} ${index}`)}`;
      await seedUpload(admin, ownerId, photoKey);
      await mediaStore.upload(await encodeSample(sampleName), photoKey);
      return photoKey;
    }),
  );
}
