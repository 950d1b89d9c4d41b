import {
  computeUploadDimensions,
  encodeWithinByteLimit,
} from '../../../mobile/src/services/photos/compression';
import type {
  PhotoService,
  UploadRequest,
  UploadResponse,
} from '../../../mobile/src/services/photos/photoService';

function chooseFiles(maxCount: number): Promise<string[]> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.multiple = maxCount > 1;
    input.onchange = () =>
      resolve(Array.from(input.files ?? [], (file) => URL.createObjectURL(file)));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

async function compressPhoto(sourceUri: string): Promise<Blob> {
  const bitmap = await createImageBitmap(await (await fetch(sourceUri)).blob());
  const { width, height } = computeUploadDimensions(bitmap);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, width, height);
  return encodeWithinByteLimit((quality) => canvas.convertToBlob({ type: 'image/jpeg', quality }));
}

/** Uses XMLHttpRequest, because fetch reports no upload progress. */
function uploadBlob(
  blob: Blob | undefined,
  { url, headers, signal, onProgress }: UploadRequest,
): Promise<UploadResponse> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('PUT', url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
    request.onloadend = () => {
      if (request.status === 0) reject(new Error(`PUT ${url} received no response`));
      else resolve({ status: request.status, body: request.responseText });
    };
    signal.addEventListener('abort', () => request.abort());
    request.send(blob);
  });
}

/** Keeps local files in the browser's Cache Storage, so that a draft's photos outlast a reload. */
export function createPreviewPhotoService(): PhotoService {
  const cachePromise = caches.open('photos');
  const objectUrlsByPhotoKey = new Map<string, string>();

  async function readBlob(photoKey: string): Promise<Blob | undefined> {
    const cache = await cachePromise;
    return (await cache.match(`/${photoKey}`))?.blob();
  }

  async function createObjectUrl(photoKey: string): Promise<void> {
    const blob = await readBlob(photoKey);
    if (blob) objectUrlsByPhotoKey.set(photoKey, URL.createObjectURL(blob));
  }

  void cachePromise.then(async (cache) => {
    for (const { url } of await cache.keys()) await createObjectUrl(new URL(url).pathname.slice(1));
  });

  return {
    async pickPhotos(source, maxCount) {
      const { state } = await navigator.permissions.query({ name: 'camera' });
      return source === 'camera' && state === 'denied' ? 'denied' : chooseFiles(maxCount);
    },
    getPendingPhotos: () => Promise.resolve([]),
    async importPhoto(sourceUri, photoKey) {
      const cache = await cachePromise;
      await cache.put(`/${photoKey}`, new Response(await compressPhoto(sourceUri)));
      await createObjectUrl(photoKey);
    },
    getLocalUri: (photoKey) => objectUrlsByPhotoKey.get(photoKey) ?? null,
    listLocalKeys: (userId) =>
      [...objectUrlsByPhotoKey.keys()].filter((photoKey) => photoKey.startsWith(`${userId}/`)),
    removeLocalFile(photoKey) {
      objectUrlsByPhotoKey.delete(photoKey);
      void cachePromise.then((cache) => cache.delete(`/${photoKey}`));
    },
    uploadFile: async (photoKey, request) => uploadBlob(await readBlob(photoKey), request),
  };
}
