import {
  conversationSchema,
  getAllowedVisitResponses,
  getOtherParticipantId,
  parseDocument,
  type Block,
  type Conversation,
  type Report,
  type Visit,
} from '@barsati/domain';
import type { DocumentReference } from 'firebase-admin/firestore';

import type { ServerContext } from '../core/context';
import { readPages } from '../core/pagination';
import { sendPush } from '../notifications/sendPush';
import { listUnreadUserIds } from './unreadFields';
import { formatVisitTime } from './visitPush';

type VisitPredicate = (visit: Visit, conversation: Conversation) => boolean;

async function cancelVisit(
  context: ServerContext,
  userId: string,
  conversationRef: DocumentReference,
  shouldCancel: VisitPredicate,
): Promise<void> {
  const cancellation = await context.firestore.runTransaction(async (transaction) => {
    const conversation = parseDocument(conversationSchema, await transaction.get(conversationRef));
    const { visit } = conversation;
    const otherUserId = getOtherParticipantId(conversation, userId);
    if (visit === null || !shouldCancel(visit, conversation)) return null;
    const allowedResponses = getAllowedVisitResponses(visit, userId, context.getCurrentTime());
    if (!allowedResponses.includes('cancelled')) return null;

    transaction.update(conversationRef, {
      'visit.status': 'cancelled',
      'visit.unseenByUserId': otherUserId,
      unreadUserIds: listUnreadUserIds(conversation, otherUserId),
    });
    return { visit, otherUserId };
  });
  if (cancellation === null) return;

  // The other participant would otherwise still attend. The text does not disclose the cause.
  await sendPush(context, cancellation.otherUserId, {
    title: 'Visit cancelled',
    body: `Your visit on ${formatVisitTime(cancellation.visit)} is no longer going ahead`,
    data: { type: 'visit', conversationId: conversationRef.id },
    toggle: 'notifyMessages',
  });
}

async function cancelUpcomingVisits(
  context: ServerContext,
  userId: string,
  shouldCancel: VisitPredicate,
): Promise<void> {
  const upcomingVisitQuery = context.firestore
    .collection('conversations')
    .where('participantIds', 'array-contains', userId)
    .where('visit.startsAt', '>', context.getCurrentTime());
  for await (const page of readPages(upcomingVisitQuery)) {
    await Promise.all(page.map(({ ref }) => cancelVisit(context, userId, ref, shouldCancel)));
  }
}

/** For a suspension or a deletion. The calling function binds `context.secretNames.push`. */
export function cancelUserVisits(context: ServerContext, userId: string): Promise<void> {
  return cancelUpcomingVisits(context, userId, () => true);
}

/** For a post that a moderator has hidden, whose visitors would otherwise still get a reminder. */
export function cancelReportedPostVisits(
  context: ServerContext,
  { targetType, targetId, targetUserId }: Report,
): Promise<void> {
  return cancelUpcomingVisits(
    context,
    targetUserId,
    (_visit, { postType, postId }) => postType === targetType && postId === targetId,
  );
}

/** A visit proposed after `blockedAt` follows an unblock, so a late event leaves it unchanged. */
export function cancelVisitsOnBlock(
  context: ServerContext,
  { blockerId, blockedId }: Block,
  blockedAt: number,
): Promise<void> {
  return cancelUpcomingVisits(
    context,
    blockerId,
    (visit, { participantIds }) =>
      participantIds.includes(blockedId) && visit.proposedAt <= blockedAt,
  );
}
