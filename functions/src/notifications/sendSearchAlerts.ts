import {
  computeGeohash3,
  getListingPath,
  getSavedSearchPath,
  matchesListingSearch,
  MAX_SAVED_SEARCHES,
  savedSearchSchema,
  SEARCH_ALERT_INTERVAL_MS,
  summarizeListing,
  type Listing,
  type SavedSearch,
} from '@barsati/domain';
import {
  Timestamp,
  type DocumentSnapshot,
  type Firestore,
  type Query,
} from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { hasBlockBetween } from '../core/blocks';
import type { ServerContext } from '../core/context';
import { readPages } from '../core/pagination';
import { findActiveListing } from '../listings/findActiveListing';
import { buildPushReceipt, getPushReceiptRef } from './pushReceipts';
import { findRecipientToken, sendPush, type Push } from './sendPush';

/** The saved searches whose bounding box contains `listing`. */
function buildAreaQuery(firestore: Firestore, listing: Listing): Query {
  return firestore
    .collection('savedSearches')
    .where('geohash3Cells', 'array-contains', computeGeohash3(listing))
    .where('maxLat', '>=', listing.lat)
    .where('maxLng', '>=', listing.lng)
    .where('minLat', '<=', listing.lat)
    .where('minLng', '<=', listing.lng);
}

/** Phones write these documents, so a malformed one is skipped instead of failing the trigger. */
function parseSavedSearches(snapshots: DocumentSnapshot[]): SavedSearch[] {
  return snapshots.flatMap((snapshot) => {
    if (!snapshot.exists) return [];
    const result = savedSearchSchema.safeParse({ ...snapshot.data(), id: snapshot.id });
    if (result.success) return [result.data];
    logger.warn('Skipped a malformed saved search', { savedSearchId: snapshot.id });
    return [];
  });
}

function selectDueSearches(
  snapshots: DocumentSnapshot[],
  listing: Listing,
  currentTime: number,
): SavedSearch[] {
  return parseSavedSearches(snapshots).filter(
    (search) =>
      search.userId !== listing.ownerId &&
      currentTime - (search.lastNotifiedAt ?? 0) >= SEARCH_ALERT_INTERVAL_MS &&
      matchesListingSearch(listing, search, currentTime),
  );
}

/** True for at most one call per user and listing. Starts the interval of each due search. */
function claimAlert(
  { firestore, getCurrentTime }: ServerContext,
  userId: string,
  listing: Listing,
): Promise<boolean> {
  const receiptRef = getPushReceiptRef(firestore.doc(getListingPath(listing.id)), userId);
  const searchRefs = Array.from({ length: MAX_SAVED_SEARCHES }, (_, index) =>
    firestore.doc(getSavedSearchPath(userId, index)),
  );
  return firestore.runTransaction(async (transaction) => {
    const [receipt, ...searchSnapshots] = await transaction.getAll(receiptRef, ...searchRefs);
    if (receipt?.exists) return false;
    const currentTime = getCurrentTime();
    const dueSearches = selectDueSearches(searchSnapshots, listing, currentTime);
    if (dueSearches.length === 0) return false;

    transaction.set(receiptRef, buildPushReceipt(currentTime));
    for (const search of dueSearches) {
      transaction.update(firestore.collection('savedSearches').doc(search.id), {
        lastNotifiedAt: Timestamp.fromMillis(currentTime),
      });
    }
    return true;
  });
}

async function alertUser(context: ServerContext, userId: string, listing: Listing): Promise<void> {
  const { title, subtitle } = summarizeListing(listing);
  const push: Push = {
    title: 'A new place matches your search',
    body: `${title} · ${subtitle}`,
    data: { type: 'search_alert', listingId: listing.id },
    toggle: 'notifySearchAlerts',
  };
  // These checks precede the claim, so that an alert that is not sent starts no interval.
  if ((await findRecipientToken(context, userId, push)) === null) return;
  if (await hasBlockBetween(context.firestore, userId, listing.ownerId)) return;
  if (await claimAlert(context, userId, listing)) await sendPush(context, userId, push);
}

export async function sendSearchAlerts(context: ServerContext, listingId: string): Promise<void> {
  // The listing can be filled, hidden or deleted by the time that its event arrives.
  const listing = await findActiveListing(context.firestore, listingId);
  if (listing === null) return;

  for await (const page of readPages(buildAreaQuery(context.firestore, listing))) {
    const dueSearches = selectDueSearches(page, listing, context.getCurrentTime());
    const userIds = new Set(dueSearches.map((search) => search.userId));
    await Promise.all([...userIds].map((userId) => alertUser(context, userId, listing)));
  }
}
