import {
  getConversationPath,
  getOtherParticipantId,
  getPostPath,
  isAllowedVisitTime,
  MAX_VISIT_LEAD_DAYS,
  type CallableInput,
  type Visit,
} from '@barsati/domain';
import { Timestamp } from 'firebase-admin/firestore';

import type { ServerContext } from '../core/context';
import { RefusalError } from '../core/refusal';
import { buildPushReceipt, getPushReceiptRef } from '../notifications/pushReceipts';
import { sendPush } from '../notifications/sendPush';
import { authorizeSender, parseOwnConversation } from './conversations';
import { listUnreadUserIds } from './unreadFields';
import { parseVisiblePost } from './visiblePost';
import { buildVisitPush } from './visitPush';

/** Replaces the conversation's visit, whatever its status. */
export async function proposeVisit(
  context: ServerContext,
  userId: string,
  { conversationId, visitId, startsAt }: CallableInput<'proposeVisit'>,
): Promise<void> {
  const { firestore } = context;
  const conversationRef = firestore.doc(getConversationPath(conversationId));
  const receiptRef = getPushReceiptRef(conversationRef, `visit_${visitId}`);
  const proposedAt = context.getCurrentTime();

  const notification = await firestore.runTransaction(async (transaction) => {
    const conversation = parseOwnConversation(await transaction.get(conversationRef), userId);
    if (conversation.visit?.id === visitId) {
      if (conversation.visit.startsAt === startsAt) return null;
      throw new RefusalError('visit_changed', `Visit ${visitId} exists with another startsAt`);
    }
    // The receipt outlives the proposal, so a late retry cannot overwrite a counter-proposal.
    if ((await transaction.get(receiptRef)).exists) return null;
    if (!isAllowedVisitTime(startsAt, proposedAt)) {
      throw new RefusalError(
        'visit_time_invalid',
        `startsAt must be within the next ${MAX_VISIT_LEAD_DAYS} days, received ${startsAt}`,
      );
    }
    const recipientId = getOtherParticipantId(conversation, userId);
    const sender = await authorizeSender(firestore, transaction, userId, recipientId);
    // The post itself is read, because a trigger updates `conversation.post` only later.
    const post = await transaction.get(firestore.doc(getPostPath(conversation)));
    if (parseVisiblePost(conversation.postType, post) === null) {
      throw new RefusalError('post_not_found', `${post.ref.path} is hidden or deleted`);
    }

    const visit: Visit = {
      id: visitId,
      proposerId: userId,
      proposedAt,
      startsAt,
      status: 'proposed',
      statusChangedAt: null,
      unseenByUserId: recipientId,
    };
    transaction.set(receiptRef, buildPushReceipt(proposedAt));
    transaction.update(conversationRef, {
      visit,
      unreadUserIds: listUnreadUserIds(conversation, recipientId),
      // Chats lists only the conversations that have a `lastMessageAt`.
      ...(conversation.lastMessage === null && { lastMessageAt: Timestamp.fromMillis(proposedAt) }),
    });
    return { recipientId, push: buildVisitPush(conversationId, sender.name, visit) };
  });
  if (notification !== null) await sendPush(context, notification.recipientId, notification.push);
}
