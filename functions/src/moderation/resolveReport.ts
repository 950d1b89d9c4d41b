import {
  getPostPath,
  parseDocument,
  reportSchema,
  type CallableInput,
  type ModerationAction,
  type Report,
} from '@barsati/domain';
import {
  Timestamp,
  type DocumentReference,
  type Firestore,
  type Transaction,
} from 'firebase-admin/firestore';

import { cancelReportedPostVisits } from '../chat/cancelVisits';
import type { ServerContext } from '../core/context';
import { findProfile } from '../core/profiles';
import { RefusalError } from '../core/refusal';
import { hidePost } from './postVisibility';
import { getReportRef, queryOpenUserReports, queryTargetReports } from './reports';
import { cancelSuspendedUserVisits, suspendUser } from './suspendUser';

async function getResolvableReport(
  firestore: Firestore,
  transaction: Transaction,
  moderatorId: string,
  { reportId, action }: CallableInput<'resolveReport'>,
): Promise<Report> {
  const snapshot = await transaction.get(getReportRef(firestore, reportId));
  if (!snapshot.exists) throw new RefusalError('report_not_found', `No report has id ${reportId}`);
  const report = parseDocument(reportSchema, snapshot);
  if (report.targetUserId === moderatorId) {
    throw new RefusalError('not_allowed', `Report ${reportId} is about moderator ${moderatorId}`);
  }
  if (report.status !== 'open' && report.action !== action) {
    throw new RefusalError(
      'report_already_resolved',
      `Report ${reportId} was resolved with ${report.action}`,
    );
  }
  return report;
}

/** A suspension hides every post of the user, so it also resolves the reports on those posts. */
async function getAffectedReportRefs(
  firestore: Firestore,
  transaction: Transaction,
  report: Report,
  action: ModerationAction,
): Promise<DocumentReference[]> {
  if (action === 'dismiss') return [getReportRef(firestore, report.id)];
  const { docs } = await transaction.get(
    action === 'hide_post'
      ? queryTargetReports(firestore, report).where('status', '==', 'open')
      : queryOpenUserReports(firestore, report.targetUserId),
  );
  return docs.map(({ ref }) => ref);
}

async function hideReportedPost(
  firestore: Firestore,
  transaction: Transaction,
  { id, targetType, targetId, reason }: Report,
): Promise<void> {
  if (targetType === 'user') {
    throw new RefusalError('report_target_invalid', `The target of report ${id} is not a post`);
  }
  const postRef = firestore.doc(getPostPath({ postType: targetType, postId: targetId }));
  const post = await transaction.get(postRef);
  if (post.exists) hidePost(transaction, postRef, reason);
}

export async function resolveReport(
  context: ServerContext,
  userId: string,
  input: CallableInput<'resolveReport'>,
): Promise<void> {
  const { firestore } = context;
  const { action } = input;
  const moderator = await findProfile(firestore, userId);
  if (!moderator?.isModerator) {
    throw new RefusalError('not_allowed', `User ${userId} is not a moderator`);
  }

  const resolvedReport = await firestore.runTransaction(async (transaction) => {
    const report = await getResolvableReport(firestore, transaction, userId, input);
    if (report.status !== 'open') return report;

    const reportRefs = await getAffectedReportRefs(firestore, transaction, report, action);
    if (action === 'hide_post') await hideReportedPost(firestore, transaction, report);
    if (action === 'suspend_user') await suspendUser(context, transaction, report.targetUserId);
    for (const reportRef of reportRefs) {
      transaction.update(reportRef, {
        status: action === 'dismiss' ? 'dismissed' : 'actioned',
        action,
        resolvedBy: userId,
        resolvedAt: Timestamp.fromMillis(context.getCurrentTime()),
      });
    }
    return report;
  });

  // Also runs for a resolved report, so that a repeated call completes an interrupted one.
  if (action === 'hide_post') await cancelReportedPostVisits(context, resolvedReport);
  if (action === 'suspend_user')
    await cancelSuspendedUserVisits(context, resolvedReport.targetUserId);
}
