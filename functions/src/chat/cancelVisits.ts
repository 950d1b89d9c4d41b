import {
  conversationSchema,
  getAllowedVisitResponses,
  getOtherParticipantId,
  getPostPath,
  parseDocument,
  type Block,
  type Conversation,
  type Report,
  type Visit,
} from '@barsati/domain';
import type { DocumentReference } from 'firebase-admin/firestore';

import type { ServerContext } from '../core/context';
import { readPages } from '../core/pagination';
import { sendPush, type Push } from '../notifications/sendPush';
import { listUnreadUserIds } from './unreadFields';
import { parseVisiblePost } from './visiblePost';
import { formatVisitTime } from './visitPush';

type VisitPredicate = (visit: Visit, conversation: Conversation) => boolean;
type PushAudience = 'otherParticipant' | 'bothParticipants';

async function cancelVisit(
  context: ServerContext,
  userId: string,
  conversationRef: DocumentReference,
  shouldCancel: VisitPredicate,
  audience: PushAudience,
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
      'visit.statusChangedAt': context.getCurrentTime(),
      'visit.unseenByUserId': otherUserId,
      unreadUserIds: listUnreadUserIds(conversation, otherUserId),
    });
    return { visit, otherUserId };
  });
  if (cancellation === null) return;

  // The other participant would otherwise still attend. The text does not disclose the cause.
  const push: Push = {
    title: 'Visit cancelled',
    body: `Your visit on ${formatVisitTime(cancellation.visit)} is no longer going ahead`,
    data: { type: 'visit', conversationId: conversationRef.id },
    toggle: 'notifyMessages',
  };
  await sendPush(context, cancellation.otherUserId, push);
  if (audience === 'bothParticipants') await sendPush(context, userId, push);
}

async function cancelUpcomingVisits(
  context: ServerContext,
  userId: string,
  shouldCancel: VisitPredicate,
  audience: PushAudience = 'otherParticipant',
): Promise<void> {
  const upcomingVisitQuery = context.firestore
    .collection('conversations')
    .where('participantIds', 'array-contains', userId)
    .where('visit.startsAt', '>', context.getCurrentTime());
  for await (const page of readPages(upcomingVisitQuery)) {
    await Promise.all(
      page.map(({ ref }) => cancelVisit(context, userId, ref, shouldCancel, audience)),
    );
  }
}

/** For a suspension or a deletion. The calling function binds `context.secretNames.push`. */
export function cancelUserVisits(context: ServerContext, userId: string): Promise<void> {
  return cancelUpcomingVisits(context, userId, () => true);
}

/** Follows the commit of `deleteListing`, which binds `context.secretNames.push`. */
export function cancelDeletedListingVisits(
  context: ServerContext,
  ownerId: string,
  listingId: string,
): Promise<void> {
  return cancelUpcomingVisits(
    context,
    ownerId,
    (_visit, { postType, postId, participantB }) =>
      postType === 'listing' && postId === listingId && participantB === ownerId,
  );
}

/** Follows the commit of `hide_post`. Does nothing when the post has been restored since. */
export async function cancelReportedPostVisits(
  context: ServerContext,
  { targetType, targetId, targetUserId }: Report,
): Promise<void> {
  if (targetType === 'user') return;
  const postRef = context.firestore.doc(getPostPath({ postType: targetType, postId: targetId }));
  if (parseVisiblePost(targetType, await postRef.get()) !== null) return;
  await cancelUpcomingVisits(
    context,
    targetUserId,
    (_visit, { postType, postId }) => postType === targetType && postId === targetId,
    'bothParticipants',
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
