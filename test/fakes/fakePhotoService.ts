import { readFile } from 'node:fs/promises';

import type { PhotoService, PhotoSource } from '../../mobile/src/services/photos/photoService';

const getSamplePath = (sampleName: string) => `dev/seed/photos/${sampleName}.jpg`;

/** Picks sample pictures, keeps local files in memory, and uploads them over HTTP. */
export function createFakePhotoService() {
  const filesByPhotoKey = new Map<string, Buffer<ArrayBuffer>>();
  const deniedSources = new Set<PhotoSource>();
  let selectedSampleNames: string[] = [];
  let pendingSampleNames: string[] = [];

  const service: PhotoService = {
    pickPhotos: async (source) =>
      deniedSources.has(source) ? 'denied' : selectedSampleNames.map(getSamplePath),
    getPendingPhotos: async () => pendingSampleNames.splice(0).map(getSamplePath),
    async importPhoto(sourceUri, photoKey) {
      filesByPhotoKey.set(photoKey, await readFile(sourceUri));
    },
    getLocalUri: (photoKey) => (filesByPhotoKey.has(photoKey) ? `file:///${photoKey}.jpg` : null),
    listLocalKeys: (userId) => [...filesByPhotoKey.keys()].filter((key) => key.startsWith(userId)),
    removeLocalFile: (photoKey) => filesByPhotoKey.delete(photoKey),
    async uploadFile(photoKey, { url, headers, onProgress }) {
      onProgress(0.5);
      const body = filesByPhotoKey.get(photoKey);
      const response = await fetch(url, { method: 'PUT', headers, body });
      return { status: response.status, body: await response.text() };
    },
  };

  return {
    ...service,
    /** Sets what each later pick returns, such as "bedroom-1". */
    selectSamples(sampleNames: string[]) {
      selectedSampleNames = sampleNames;
    },
    setPendingSamples(sampleNames: string[]) {
      pendingSampleNames = [...sampleNames];
    },
    denySource: (source: PhotoSource) => deniedSources.add(source),
  };
}
