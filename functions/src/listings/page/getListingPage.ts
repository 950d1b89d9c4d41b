import type { Request } from 'firebase-functions/https';

import type { ServerContext } from '../../core/context';
import type { HttpResponse } from '../../core/httpFunctions';
import { findActiveListing } from '../findActiveListing';
import { renderListingPage, renderUnavailablePage } from './renderPage';

const PAGE_HEADERS = {
  'Content-Type': 'text/html; charset=utf-8',
  'Cache-Control': 'public, max-age=60',
  'Content-Security-Policy': "default-src 'none'; img-src 'self' data:; style-src 'unsafe-inline'",
};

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
