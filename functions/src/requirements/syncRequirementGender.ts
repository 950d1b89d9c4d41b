import { getProfilePath, parseDocument, profileSchema } from '@barsati/domain';
import type { DocumentSnapshot } from 'firebase-admin/firestore';
import type { Change } from 'firebase-functions/firestore';

import type { ServerContext } from '../core/context';
import { readPages } from '../core/pagination';
import { REQUIREMENTS } from '../posts/postCollections';

/** Copies a changed profile `gender` to every requirement of that user. */
export async function syncRequirementGender(
  { firestore }: ServerContext,
  { before, after }: Change<DocumentSnapshot>,
): Promise<void> {
  if (before.get('gender') === after.get('gender')) return;

  const userId = after.id;
  const query = firestore.collection(REQUIREMENTS.path).where('userId', '==', userId).select();
  for await (const page of readPages(query)) {
    await firestore.runTransaction(async (transaction) => {
      // Events can arrive out of order, so the value comes from the profile and not from `after`.
      const profile = await transaction.get(firestore.doc(getProfilePath(userId)));
      const gender = profile.exists ? parseDocument(profileSchema, profile).gender : null;
      for (const requirement of page) transaction.update(requirement.ref, { gender });
    });
  }
}
