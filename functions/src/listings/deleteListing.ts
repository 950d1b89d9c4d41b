import { getListingLocationPath, getListingPath, type CallableInput } from '@barsati/domain';

import { cancelDeletedListingVisits } from '../chat/cancelVisits';
import type { ServerContext } from '../core/context';
import { preparePhotoClaims, writePhotoClaims } from '../photos/photoClaims';
import { removePhotoIfUnused } from '../photos/removePhotos';
import { LISTINGS } from '../posts/postCollections';
import { findOwnedPost } from '../posts/postGuards';
import { getTombstoneRef } from './tombstones';

export async function deleteListing(
  context: ServerContext,
  userId: string,
  { listingId }: CallableInput<'deleteListing'>,
): Promise<void> {
  const { firestore } = context;
  const listingRef = firestore.doc(getListingPath(listingId));

  const releasedKeys = await firestore.runTransaction(async (transaction) => {
    const listing = await findOwnedPost(transaction, LISTINGS, listingRef, userId);
    if (listing === null) return [];
    const claims = await preparePhotoClaims(context, transaction, {
      userId,
      documentPath: listingRef.path,
      previousKeys: listing.photos,
      nextKeys: [],
    });

    writePhotoClaims(context, transaction, claims);
    transaction.delete(firestore.doc(getListingLocationPath(listingId)));
    transaction.delete(listingRef);
    // Publishing under the id of a hidden listing would restore it to its links, saves and chats.
    const ownerId = listing.status === 'hidden' ? null : userId;
    transaction.set(getTombstoneRef(firestore, listingId), { ownerId });
    return listing.photos;
  });

  // Also runs for a missing listing, so that a repeated call completes an interrupted one.
  await cancelDeletedListingVisits(context, userId, listingId);
  // After an interruption here, removeUnusedUploads collects the released photos.
  await Promise.all(releasedKeys.map((photoKey) => removePhotoIfUnused(context, photoKey)));
}
