import { getRequirementPath, type CallableInput } from '@barsati/domain';
import { Timestamp } from 'firebase-admin/firestore';

import type { ServerContext } from '../core/context';
import { REQUIREMENTS } from '../posts/postCollections';
import { assertAllowedDate, getEditablePost } from '../posts/postGuards';
import { buildLocalityFields } from './requirementFields';

export async function updateRequirement(
  { firestore, getCurrentTime }: ServerContext,
  userId: string,
  { requirementId, requirement }: CallableInput<'updateRequirement'>,
): Promise<void> {
  const currentTime = getCurrentTime();
  const requirementRef = firestore.doc(getRequirementPath(requirementId));

  await firestore.runTransaction(async (transaction) => {
    const storedRequirement = await getEditablePost(
      transaction,
      REQUIREMENTS,
      requirementRef,
      userId,
    );
    assertAllowedDate(requirement.moveInDate, currentTime, storedRequirement.moveInDate);

    transaction.update(requirementRef, {
      ...requirement,
      ...buildLocalityFields(requirement.localities),
      updatedAt: Timestamp.fromMillis(currentTime),
    });
  });
}
