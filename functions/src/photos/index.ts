import { defineCallable } from '../core/callables';
import type { FunctionExports, ServerContext } from '../core/context';
import { defineHttpFunction } from '../core/httpFunctions';
import { defineScheduledJob } from '../core/triggers';
import { getPhoto } from './getPhoto';
import { removeUnusedUploads } from './removePhotos';
import { setProfilePhoto } from './setProfilePhoto';
import { uploadPhoto } from './uploadPhoto';

export function createPhotoFunctions(context: ServerContext): FunctionExports {
  return {
    // Each request holds three decoded copies of its photo.
    uploadPhoto: defineHttpFunction(context, ['PUT'], uploadPhoto, {
      memory: '1GiB',
      concurrency: 8,
    }),
    // Each request holds several copies of up to MAX_PHOTO_BYTES.
    getPhoto: defineHttpFunction(context, ['GET', 'HEAD'], getPhoto, { memory: '1GiB' }),
    setProfilePhoto: defineCallable(context, 'setProfilePhoto', setProfilePhoto),
    removeUnusedUploads: defineScheduledJob(context, 'every 60 minutes', removeUnusedUploads),
  };
}
