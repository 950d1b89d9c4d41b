import { DAY_MS, PHOTO_SIZES, photoKeySchema, PURGE_DELAY_DAYS, SECOND_MS } from '@barsati/domain';
import type { Firestore } from 'firebase-admin/firestore';
import type { Request } from 'firebase-functions/https';
import { z } from 'zod';

import type { ServerContext } from '../core/context';
import type { HttpResponse } from '../core/httpFunctions';
import { RefusalError } from '../core/refusal';
import { findActiveListing } from '../listings/findActiveListing';

/** The public page names its photo `cover/{listingId}`, because a real key has the poster's id. */
export const COVER_ALIAS_PREFIX = 'cover/';

/** Cached copies of a deleted account's photos expire by the time of its purge. */
const CACHE_LIFETIME_SECONDS = (PURGE_DELAY_DAYS * DAY_MS) / SECOND_MS;

const photoRequestSchema = z.object({
  photoKey: photoKeySchema,
  size: z.enum(PHOTO_SIZES).default('full'),
});

async function findCoverKey(firestore: Firestore, alias: string): Promise<string | undefined> {
  const listing = await findActiveListing(firestore, alias.slice(COVER_ALIAS_PREFIX.length));
  return listing?.photos[0];
}

/** `GET /{photoKey}?size=`. It needs no sign-in, because link previews load the cover photo. */
export async function getPhoto(
  { firestore, mediaStore }: ServerContext,
  { path, query }: Request,
): Promise<HttpResponse> {
  const { data } = photoRequestSchema.safeParse({ photoKey: path.slice(1), size: query.size });
  if (data === undefined) {
    throw new RefusalError('invalid_input', `Expected /{photoKey}?size=${PHOTO_SIZES.join('|')}`);
  }

  const isAlias = data.photoKey.startsWith(COVER_ALIAS_PREFIX);
  const photoKey = isAlias ? await findCoverKey(firestore, data.photoKey) : data.photoKey;
  const image = photoKey === undefined ? null : await mediaStore.download(photoKey, data.size);
  if (image === null) return { status: 404, headers: { 'Cache-Control': 'no-store' } };
  return {
    status: 200,
    headers: {
      'Content-Type': 'image/jpeg',
      'Cache-Control': isAlias
        ? 'public, max-age=60'
        : `public, max-age=${CACHE_LIFETIME_SECONDS}, immutable`,
    },
    body: image,
  };
}
