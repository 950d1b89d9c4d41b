import type { CallableInput } from '@barsati/domain';

import type { ServerContext } from '../core/context';
import { consumeDailyQuota } from '../core/dailyLimits';
import { collectEvidence } from './reportEvidence';
import { openReport, queryTargetReports } from './reports';

/** While the reporter has an open report on the target, a repeat succeeds and opens no other. */
export async function createReport(
  context: ServerContext,
  userId: string,
  input: CallableInput<'createReport'>,
): Promise<void> {
  const { firestore } = context;
  const { targetUserId, evidence } = await collectEvidence(firestore, userId, input);
  const ownOpenReports = queryTargetReports(firestore, input)
    .where('reporterId', '==', userId)
    .where('status', '==', 'open');

  await firestore.runTransaction(async (transaction) => {
    const [existingReport] = (await transaction.get(ownOpenReports)).docs;
    if (existingReport === undefined) {
      await consumeDailyQuota(context, transaction, userId, 'reports');
      openReport(context, transaction, {
        ...input,
        source: 'user',
        reporterId: userId,
        targetUserId,
        evidence,
      });
    } else if (input.conversationId !== null && existingReport.get('conversationId') === null) {
      // The report sheet of a thread tells the reporter that its messages are included.
      transaction.update(existingReport.ref, {
        conversationId: input.conversationId,
        'evidence.messages': evidence.messages,
      });
    }
  });
}
