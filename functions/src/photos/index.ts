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
    // The default of 80 concurrent requests in 256 MiB cannot hold decoded photos.
    uploadPhoto: defineHttpFunction(context, ['PUT'], uploadPhoto, {
      memory: '1GiB',
      concurrency: 8,
    }),
    getPhoto: defineHttpFunction(context, ['GET', 'HEAD'], getPhoto),
    setProfilePhoto: defineCallable(context, 'setProfilePhoto', setProfilePhoto),
    removeUnusedUploads: defineScheduledJob(context, 'every 60 minutes', removeUnusedUploads),
  };
}
