import { getRequirementPath, type CallableInput } from '@barsati/domain';

import type { ServerContext } from '../core/context';
import { RefusalError } from '../core/refusal';
import { authorizeActivation, recordActivation } from '../posts/activation';
import { REQUIREMENTS } from '../posts/postCollections';
import { buildStatusFields } from '../posts/postFields';
import { getEditablePost } from '../posts/postGuards';
import { getOverdueCutoffDate } from './closeOverdueRequirements';

export async function setRequirementStatus(
  context: ServerContext,
  userId: string,
  { requirementId, status }: CallableInput<'setRequirementStatus'>,
): Promise<void> {
  const currentTime = context.getCurrentTime();
  const requirementRef = context.firestore.doc(getRequirementPath(requirementId));

  await context.firestore.runTransaction(async (transaction) => {
    const requirement = await getEditablePost(transaction, REQUIREMENTS, requirementRef, userId);
    if (requirement.status === status) return;
    if (status === 'active') {
      if (requirement.moveInDate <= getOverdueCutoffDate(currentTime)) {
        throw new RefusalError('date_in_past', `moveInDate ${requirement.moveInDate} is overdue`);
      }
      await authorizeActivation(context, transaction, REQUIREMENTS, userId);
      recordActivation(context, transaction, userId);
    }

    transaction.update(requirementRef, buildStatusFields(requirement, status, currentTime));
  });
}
