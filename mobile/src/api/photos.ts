import { getPhotoUrl, type PhotoSize } from '@barsati/domain';

import type { FirebaseClients } from './clients';

export interface PhotosApi {
  getUrl: (photoKey: string, size: PhotoSize) => string;
}

export function createPhotosApi({ functionsUrl }: FirebaseClients): PhotosApi {
  return {
    getUrl: (photoKey, size) => getPhotoUrl(functionsUrl, photoKey, size),
  };
}
