import {
  LISTING_CONFIRMATION_AGE_MS,
  LISTING_EXPIRY_AGE_MS,
  listingSchema,
  optionalInstantSchema,
  parseDocument,
} from '@barsati/domain';
import {
  Timestamp,
  type DocumentSnapshot,
  type Firestore,
  type Query,
} from 'firebase-admin/firestore';

import type { ServerContext } from '../core/context';
import { readPages } from '../core/pagination';
import { updateIfUnchanged } from '../core/preconditions';
import { sendPush } from '../notifications/sendPush';
import { expirePosts } from '../posts/expirePosts';
import { LISTINGS } from '../posts/postCollections';

function buildUnconfirmedQuery(firestore: Firestore, cutoffTime: number): Query {
  return firestore
    .collection(LISTINGS.path)
    .where('status', '==', 'active')
    .where('confirmedAt', '<=', Timestamp.fromMillis(cutoffTime));
}

async function requestConfirmation(
  context: ServerContext,
  snapshot: DocumentSnapshot,
  currentTime: number,
): Promise<void> {
  const listing = parseDocument(listingSchema, snapshot);
  const requestedAt = optionalInstantSchema.parse(snapshot.get('confirmationRequestedAt'));
  if (requestedAt !== null && requestedAt > listing.confirmedAt) return;

  // Recording the request before the push keeps it to at most one per confirmedAt.
  const isRecorded = await updateIfUnchanged(snapshot, {
    confirmationRequestedAt: Timestamp.fromMillis(currentTime),
  });
  if (!isRecorded) return;

  await sendPush(context, listing.ownerId, {
    title: 'Still available?',
    body: `Confirm “${listing.title}” to keep it in search.`,
    data: { type: 'listing_confirmation', listingId: listing.id },
  });
}

export async function requestListingConfirmations(
  context: ServerContext,
  currentTime: number,
): Promise<void> {
  const query = buildUnconfirmedQuery(context.firestore, currentTime - LISTING_CONFIRMATION_AGE_MS);
  for await (const page of readPages(query)) {
    await Promise.all(page.map((snapshot) => requestConfirmation(context, snapshot, currentTime)));
  }
}

export async function expireListings(
  { firestore }: ServerContext,
  currentTime: number,
): Promise<void> {
  const query = buildUnconfirmedQuery(firestore, currentTime - LISTING_EXPIRY_AGE_MS);
  await expirePosts(query, 'expired', currentTime);
}
