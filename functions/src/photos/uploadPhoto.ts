import { photoKeySchema } from '@barsati/domain';
import type { Auth } from 'firebase-admin/auth';
import type { Request } from 'firebase-functions/https';

import type { ServerContext } from '../core/context';
import { getActiveProfile } from '../core/profiles';
import { RefusalError } from '../core/refusal';
import type { HttpResponse } from '../core/httpFunctions';
import { storePhoto } from './storePhoto';
import { isPhotoOwner } from './uploads';

async function authenticateCaller(auth: Auth, request: Request): Promise<string> {
  const idToken = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
  try {
    return (await auth.verifyIdToken(idToken)).uid;
  } catch {
    throw new RefusalError('not_signed_in', 'The Authorization header has no valid ID token');
  }
}

/** `PUT /{photoKey}` with the owner's bearer token and a JPEG body. */
export async function uploadPhoto(context: ServerContext, request: Request): Promise<HttpResponse> {
  const userId = await authenticateCaller(context.auth, request);
  const { data: photoKey } = photoKeySchema.safeParse(request.path.slice(1));
  if (photoKey === undefined) {
    throw new RefusalError('invalid_input', 'The request path must be /{userId}/{uuid}');
  }
  if (!isPhotoOwner(userId, photoKey)) {
    throw new RefusalError('not_allowed', `User ${userId} does not own ${photoKey}`);
  }
  await getActiveProfile(context.firestore, userId);

  // rawBody is undefined for a request with no body.
  await storePhoto(context, userId, photoKey, request.rawBody ?? Buffer.alloc(0));
  return { status: 204 };
}
