import {
  documentIdSchema,
  getListingPath,
  listingSchema,
  parseDocument,
  type Listing,
} from '@barsati/domain';
import type { Firestore } from 'firebase-admin/firestore';
import type { Request } from 'firebase-functions/https';

import type { ServerContext } from '../../core/context';
import type { HttpResponse } from '../../core/httpFunctions';
import { renderListingPage, renderUnavailablePage } from './renderPage';

const PAGE_HEADERS = {
  'Content-Type': 'text/html; charset=utf-8',
  'Cache-Control': 'public, max-age=60',
  'Content-Security-Policy': "default-src 'none'; img-src 'self' data:; style-src 'unsafe-inline'",
};

async function findActiveListing(firestore: Firestore, listingId: string): Promise<Listing | null> {
  if (!documentIdSchema.safeParse(listingId).success) return null;
  const snapshot = await firestore.doc(getListingPath(listingId)).get();
  return snapshot.get('status') === 'active' ? parseDocument(listingSchema, snapshot) : null;
}

/** `GET /{listingId}`. Every listing that is not active gets the same page as an unknown id. */
export async function getListingPage(
  { firestore, mediaStore }: ServerContext,
  { path }: Request,
): Promise<HttpResponse> {
  const listing = await findActiveListing(firestore, path.slice(1));
  if (listing === null)
    return { status: 404, headers: PAGE_HEADERS, body: renderUnavailablePage() };
  return { status: 200, headers: PAGE_HEADERS, body: renderListingPage(listing, mediaStore) };
}
