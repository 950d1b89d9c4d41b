import { parseDocument, reportSchema, type CallableInput } from '@barsati/domain';

import type { ServerContext } from '../core/context';
import { consumeDailyQuota } from '../core/dailyLimits';
import { mergeReport } from './mergeReport';
import { collectEvidence } from './reportEvidence';
import { openReport, queryTargetReports } from './reports';

/** While the reporter has an open report on the target, a repeat is merged into it. */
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
    } else {
      const report = parseDocument(reportSchema, existingReport);
      transaction.update(existingReport.ref, mergeReport(report, input, evidence));
    }
  });
}
