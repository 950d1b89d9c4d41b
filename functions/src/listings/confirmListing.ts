import { getListingPath, type CallableInput } from '@barsati/domain';
import { Timestamp } from 'firebase-admin/firestore';

import type { ServerContext } from '../core/context';
import { RefusalError } from '../core/refusal';
import { LISTINGS } from '../posts/postCollections';
import { getEditablePost } from '../posts/postGuards';

export async function confirmListing(
  { firestore, getCurrentTime }: ServerContext,
  userId: string,
  { listingId }: CallableInput<'confirmListing'>,
): Promise<void> {
  const listingRef = firestore.doc(getListingPath(listingId));

  await firestore.runTransaction(async (transaction) => {
    const { status } = await getEditablePost(transaction, LISTINGS, listingRef, userId);
    if (status !== 'active') {
      throw new RefusalError('post_not_active', `${listingRef.path} has status ${status}`);
    }
    transaction.update(listingRef, { confirmedAt: Timestamp.fromMillis(getCurrentTime()) });
  });
}
