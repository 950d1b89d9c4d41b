import { getRequirementPath, type CallableInput } from '@barsati/domain';

import type { ServerContext } from '../core/context';
import { consumeDailyQuota } from '../core/dailyLimits';
import { authorizeActivation, recordActivation } from '../posts/activation';
import { REQUIREMENTS } from '../posts/postCollections';
import { buildNewPostFields } from '../posts/postFields';
import { assertAllowedDate, findOwnedPost } from '../posts/postGuards';
import { buildLocalityFields } from './requirementFields';

export async function publishRequirement(
  context: ServerContext,
  userId: string,
  { requirementId, requirement }: CallableInput<'publishRequirement'>,
): Promise<void> {
  const currentTime = context.getCurrentTime();
  const requirementRef = context.firestore.doc(getRequirementPath(requirementId));

  await context.firestore.runTransaction(async (transaction) => {
    const storedRequirement = await findOwnedPost(
      transaction,
      REQUIREMENTS,
      requirementRef,
      userId,
    );
    if (storedRequirement !== null) return;

    assertAllowedDate(requirement.moveInDate, currentTime);
    const profile = await authorizeActivation(context, transaction, REQUIREMENTS, userId);
    await consumeDailyQuota(context, transaction, userId, 'posts');

    recordActivation(context, transaction, userId);
    transaction.create(requirementRef, {
      ...requirement,
      ...buildLocalityFields(requirement.localities),
      ...buildNewPostFields(currentTime),
      userId,
      gender: profile.gender,
    });
  });
}
