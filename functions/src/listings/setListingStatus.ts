import { getListingPath, type CallableInput } from '@barsati/domain';
import { Timestamp } from 'firebase-admin/firestore';

import type { ServerContext } from '../core/context';
import { authorizeActivation, recordActivation } from '../posts/activation';
import { LISTINGS } from '../posts/postCollections';
import { buildStatusFields } from '../posts/postFields';
import { getEditablePost } from '../posts/postGuards';

export async function setListingStatus(
  context: ServerContext,
  userId: string,
  { listingId, status }: CallableInput<'setListingStatus'>,
): Promise<void> {
  const currentTime = context.getCurrentTime();
  const listingRef = context.firestore.doc(getListingPath(listingId));

  await context.firestore.runTransaction(async (transaction) => {
    const listing = await getEditablePost(transaction, LISTINGS, listingRef, userId);
    if (listing.status === status) return;
    const isReopening = status === 'active';
    if (isReopening) {
      await authorizeActivation(context, transaction, LISTINGS, userId);
      recordActivation(context, transaction, userId);
    }

    transaction.update(listingRef, {
      ...buildStatusFields(listing, status, currentTime),
      ...(isReopening && { confirmedAt: Timestamp.fromMillis(currentTime) }),
    });
  });
}
