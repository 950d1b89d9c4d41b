import { refusalSchema, SECOND_MS } from '@barsati/domain';

import { RequestError, toFailure, type Failure } from '../../api/failure';
import type { PhotosApi } from '../../api/photos';
import type { PhotoService, UploadResponse } from './photoService';

const MAX_CONCURRENT_UPLOADS = 5;
const RETRY_DELAYS_MS = [300, 900, 2000];
/** Measured from the last progress event, so that a slow upload is not aborted. */
const STALL_TIMEOUT_MS = 30 * SECOND_MS;

export type PhotoUpload = { photoKey: string } & (
  | { status: 'uploading'; progress: number }
  | { status: 'uploaded' }
  | { status: 'failed'; failure: Failure }
);

interface UploadServices {
  backend: { photos: Pick<PhotosApi, 'getUploadTarget'> };
  photoService: Pick<PhotoService, 'uploadFile'>;
}

type UploadListener = (upload: PhotoUpload) => void;

function getResponseFailure({ status, body }: UploadResponse): Failure | null {
  if (status === 204) return null;
  try {
    return refusalSchema.parse(JSON.parse(body));
  } catch {
    // Any other body comes from a server error, a proxy or a captive portal.
    return { reason: 'network' };
  }
}

async function attemptUpload(
  { backend, photoService }: UploadServices,
  photoKey: string,
  onChange: UploadListener,
): Promise<Failure | null> {
  const abortController = new AbortController();
  let stallTimer: ReturnType<typeof setTimeout> | undefined;

  function reportProgress(progress: number): void {
    clearTimeout(stallTimer);
    stallTimer = setTimeout(() => abortController.abort(), STALL_TIMEOUT_MS);
    onChange({ photoKey, status: 'uploading', progress });
  }

  try {
    reportProgress(0);
    const target = await backend.photos.getUploadTarget(photoKey);
    const request = { ...target, signal: abortController.signal, onProgress: reportProgress };
    return getResponseFailure(await photoService.uploadFile(photoKey, request));
  } catch (error) {
    const failure = toFailure(error);
    // The native upload errors have no code in common.
    return failure.reason === 'unknown' ? { reason: 'network' } : failure;
  } finally {
    clearTimeout(stallTimer);
  }
}

async function uploadWithRetries(
  services: UploadServices,
  photoKey: string,
  onChange: UploadListener,
): Promise<Failure | null> {
  for (const delayMs of RETRY_DELAYS_MS) {
    const failure = await attemptUpload(services, photoKey, onChange);
    if (failure?.reason !== 'network') return failure;
    await new Promise((resolve) => setTimeout(resolve, delayMs));
  }
  return attemptUpload(services, photoKey, onChange);
}

/**
 * Uploads the local files of `photoKeys`, `concurrency` at a time. One failure does not stop the
 * others: the promise rejects with the first failure after every upload has ended.
 */
export async function uploadPhotos(
  services: UploadServices,
  photoKeys: string[],
  onChange: UploadListener,
  concurrency: number = MAX_CONCURRENT_UPLOADS,
): Promise<void> {
  const queue = [...photoKeys];
  const errors: RequestError[] = [];

  async function drainQueue(): Promise<void> {
    for (let photoKey = queue.shift(); photoKey !== undefined; photoKey = queue.shift()) {
      const failure = await uploadWithRetries(services, photoKey, onChange);
      if (failure === null) {
        onChange({ photoKey, status: 'uploaded' });
      } else {
        onChange({ photoKey, status: 'failed', failure });
        errors.push(new RequestError(failure, `Upload of ${photoKey} failed: ${failure.reason}`));
      }
    }
  }

  for (const photoKey of photoKeys) onChange({ photoKey, status: 'uploading', progress: 0 });
  await Promise.all(Array.from({ length: concurrency }, drainQueue));
  const [firstError] = errors;
  if (firstError !== undefined) throw firstError;
}
