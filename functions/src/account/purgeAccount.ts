import { getListingLocationPath, getProfilePath, getSettingsPath } from '@barsati/domain';
import type { Firestore } from 'firebase-admin/firestore';

import type { ServerContext } from '../core/context';
import { readPages } from '../core/pagination';
import { getTombstoneRef } from '../listings/tombstones';
import { queryOpenUserReports } from '../moderation/reports';
import { deleteDocuments } from './deleteDocuments';
import { getDeletionRef } from './deletions';
import { finishDeletion } from './finishDeletion';
import { purgeConversations } from './purgeConversations';
import { purgeReports } from './purgeReports';

/** The documents that are deleted whole, with the field that holds the user's id. */
const USER_DOCUMENTS = [
  { collectionPath: 'requirements', userField: 'userId' },
  { collectionPath: 'savedListings', userField: 'userId' },
  { collectionPath: 'savedSearches', userField: 'userId' },
  { collectionPath: 'blocks', userField: 'blockerId' },
  { collectionPath: 'blocks', userField: 'blockedId' },
];

async function purgeListings(firestore: Firestore, userId: string): Promise<void> {
  const query = firestore.collection('listings').where('ownerId', '==', userId).select();
  for await (const page of readPages(query)) {
    const batch = firestore.batch();
    for (const { id, ref } of page) {
      batch
        .delete(ref)
        .delete(firestore.doc(getListingLocationPath(id)))
        .set(getTombstoneRef(firestore, id), { ownerId: null });
    }
    await batch.commit();
  }
}

/** Every step is idempotent, and the deletion record goes last, so the next run resumes a purge. */
export async function purgeAccount(context: ServerContext, userId: string): Promise<void> {
  const { firestore } = context;
  // Also removes what a call that was running during the deletion wrote after it.
  await finishDeletion(context, userId);
  await purgeListings(firestore, userId);
  for (const { collectionPath, userField } of USER_DOCUMENTS) {
    await deleteDocuments(firestore.collection(collectionPath).where(userField, '==', userId));
  }
  await purgeConversations(firestore, userId);
  await purgeReports(firestore, userId);

  const openReports = await queryOpenUserReports(firestore, userId).limit(1).get();
  const batch = firestore
    .batch()
    .delete(firestore.doc(getSettingsPath(userId)))
    .delete(firestore.doc(getProfilePath(userId)));
  // An open report can still end in a suspension, which needs the record's contactHash.
  if (openReports.empty) batch.delete(getDeletionRef(firestore, userId));
  await batch.commit();
}
