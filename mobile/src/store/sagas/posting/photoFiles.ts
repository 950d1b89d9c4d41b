import { channel } from 'redux-saga';
import { call, put, takeEvery, type SagaGenerator } from 'typed-redux-saga';

import { RequestError } from '../../../api/failure';
import { uploadPhotos, type PhotoUpload } from '../../../services/photos/uploadPhotos';
import type { Services } from '../../../services/services';
import { uploadChanged } from '../../slices/draft';
import { runAndLogError } from '../runAndLogError';

/** Skips a key with no local file, which an edit or a duplicate took from a published listing. */
export function* uploadLocalPhotos(services: Services, photoKeys: string[]): SagaGenerator<void> {
  const localKeys = photoKeys.filter((key) => services.photoService.getLocalUri(key) !== null);
  const uploadChannel = channel<PhotoUpload>();
  yield* takeEvery(uploadChannel, (upload) => put(uploadChanged(upload)));
  try {
    yield* call(() => uploadPhotos(services, localKeys, (upload) => uploadChannel.put(upload)));
  } finally {
    uploadChannel.close();
  }
}

export function* retryUpload(services: Services, photoKey: string): SagaGenerator<void> {
  try {
    yield* uploadLocalPhotos(services, [photoKey]);
  } catch (error) {
    // The state of the upload already holds a request's failure.
    if (!(error instanceof RequestError)) console.error(`Upload of ${photoKey} failed`, error);
  }
}

export function* removeLocalPhotos(
  { photoService }: Services,
  photoKeys: string[],
): SagaGenerator<void> {
  yield* runAndLogError('Removing local photos', () => {
    for (const photoKey of photoKeys) photoService.removeLocalFile(photoKey);
  });
}
