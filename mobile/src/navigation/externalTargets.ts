import { APP_URL_PREFIX, documentIdSchema, type PushData } from '@barsati/domain';

import type { RootStackParamList } from './routes';

/** A screen that a link or a push can open. */
export type ExternalTarget =
  | { name: 'ChatThread'; params: RootStackParamList['ChatThread'] }
  | { name: 'ListingDetail'; params: RootStackParamList['ListingDetail'] };

const LISTING_URL_PATTERN = new RegExp(`^${APP_URL_PREFIX}listings/([^/?#]+)/?(?:[?#].*)?$`);

export function getPushTarget(data: PushData): ExternalTarget {
  return 'conversationId' in data
    ? { name: 'ChatThread', params: { conversationId: data.conversationId } }
    : { name: 'ListingDetail', params: { listingId: data.listingId } };
}

/** Null unless `url` is `barsati://listings/{id}` with a valid id. */
export function parseLinkTarget(url: string): ExternalTarget | null {
  const listingId = documentIdSchema.safeParse(LISTING_URL_PATTERN.exec(url)?.[1]).data;
  return listingId === undefined ? null : { name: 'ListingDetail', params: { listingId } };
}
