import { getPhotoUrl, type PhotoSize } from '@barsati/domain';

import type { FirebaseClients } from './clients';
import { RequestError } from './failure';

/** Where to PUT a JPEG, with the signed-in user's credentials. */
export interface UploadTarget {
  url: string;
  headers: Record<string, string>;
}

export interface PhotosApi {
  getUrl: (photoKey: string, size: PhotoSize) => string;
  getUploadTarget: (photoKey: string) => Promise<UploadTarget>;
}

export function createPhotosApi({ auth, functionsUrl }: FirebaseClients): PhotosApi {
  return {
    getUrl: (photoKey, size) => getPhotoUrl(functionsUrl, photoKey, size),
    async getUploadTarget(photoKey) {
      if (auth.currentUser === null)
        throw new RequestError({ reason: 'not_signed_in' }, 'auth.currentUser is null');
      const idToken = await auth.currentUser.getIdToken();
      return {
        url: `${functionsUrl}/uploadPhoto/${photoKey}`,
        headers: { Authorization: `Bearer ${idToken}`, 'Content-Type': 'image/jpeg' },
      };
    },
  };
}
