import {
  getListingLocationPath,
  getListingPath,
  splitListingInput,
  type CallableInput,
} from '@barsati/domain';
import { Timestamp } from 'firebase-admin/firestore';

import type { ServerContext } from '../core/context';
import { consumeDailyQuota } from '../core/dailyLimits';
import { preparePhotoClaims, writePhotoClaims } from '../photos/photoClaims';
import { authorizeActivation, recordActivation } from '../posts/activation';
import { LISTINGS } from '../posts/postCollections';
import { buildNewPostFields } from '../posts/postFields';
import { assertAllowedDate, findOwnedPost } from '../posts/postGuards';
import { assertListingIdAvailable } from './tombstones';

export async function publishListing(
  context: ServerContext,
  userId: string,
  { listingId, listing }: CallableInput<'publishListing'>,
): Promise<void> {
  const { firestore } = context;
  const currentTime = context.getCurrentTime();
  const listingRef = firestore.doc(getListingPath(listingId));
  const { publicFields, privateLocation } = splitListingInput(listing);

  await firestore.runTransaction(async (transaction) => {
    const storedListing = await findOwnedPost(transaction, LISTINGS, listingRef, userId);
    if (storedListing !== null) return;

    assertAllowedDate(listing.availableFrom, currentTime);
    await assertListingIdAvailable(firestore, transaction, listingId, userId);
    await authorizeActivation(context, transaction, LISTINGS, userId);
    const claims = await preparePhotoClaims(context, transaction, {
      userId,
      documentPath: listingRef.path,
      previousKeys: [],
      nextKeys: listing.photos,
    });
    await consumeDailyQuota(context, transaction, userId, 'posts');

    recordActivation(context, transaction, userId);
    writePhotoClaims(context, transaction, claims);
    transaction.set(firestore.doc(getListingLocationPath(listingId)), privateLocation);
    transaction.create(listingRef, {
      ...publicFields,
      ...buildNewPostFields(currentTime),
      ownerId: userId,
      confirmedAt: Timestamp.fromMillis(currentTime),
    });
  });
}
