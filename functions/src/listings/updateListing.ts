import {
  getListingLocationPath,
  getListingPath,
  splitListingInput,
  type CallableInput,
} from '@barsati/domain';
import { Timestamp } from 'firebase-admin/firestore';

import type { ServerContext } from '../core/context';
import { preparePhotoClaims, writePhotoClaims } from '../photos/photoClaims';
import { LISTINGS } from '../posts/postCollections';
import { assertAllowedDate, getEditablePost } from '../posts/postGuards';

export async function updateListing(
  context: ServerContext,
  userId: string,
  { listingId, listing }: CallableInput<'updateListing'>,
): Promise<void> {
  const { firestore } = context;
  const currentTime = context.getCurrentTime();
  const listingRef = firestore.doc(getListingPath(listingId));
  const { publicFields, privateLocation } = splitListingInput(listing);

  await firestore.runTransaction(async (transaction) => {
    const storedListing = await getEditablePost(transaction, LISTINGS, listingRef, userId);
    assertAllowedDate(listing.availableFrom, currentTime, storedListing.availableFrom);
    const claims = await preparePhotoClaims(context, transaction, {
      userId,
      documentPath: listingRef.path,
      previousKeys: storedListing.photos,
      nextKeys: listing.photos,
    });

    writePhotoClaims(context, transaction, claims);
    transaction.set(firestore.doc(getListingLocationPath(listingId)), privateLocation);
    transaction.update(listingRef, {
      ...publicFields,
      updatedAt: Timestamp.fromMillis(currentTime),
    });
  });
}
