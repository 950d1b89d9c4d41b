import {
  getAllowedVisitResponses,
  getConversationPath,
  getOtherParticipantId,
  type CallableInput,
} from '@barsati/domain';

import type { ServerContext } from '../core/context';
import { RefusalError } from '../core/refusal';
import { sendPush } from '../notifications/sendPush';
import { authorizeSender, parseOwnConversation } from './conversations';
import { listUnreadUserIds } from './unreadFields';
import { buildVisitPush } from './visitPush';

export async function setVisitStatus(
  context: ServerContext,
  userId: string,
  { conversationId, visitId, status }: CallableInput<'setVisitStatus'>,
): Promise<void> {
  const { firestore } = context;
  const conversationRef = firestore.doc(getConversationPath(conversationId));

  const notification = await firestore.runTransaction(async (transaction) => {
    const conversation = parseOwnConversation(await transaction.get(conversationRef), userId);
    const { visit } = conversation;
    if (visit?.id !== visitId) {
      throw new RefusalError('visit_changed', `Visit ${visitId} is not the current proposal`);
    }
    if (visit.proposerId === userId && status !== 'cancelled') {
      throw new RefusalError('not_allowed', `The proposer cannot set status "${status}"`);
    }
    if (visit.status === status) return null;
    if (!getAllowedVisitResponses(visit, userId, context.getCurrentTime()).includes(status)) {
      throw new RefusalError(
        'visit_changed',
        `Visit ${visitId} (status "${visit.status}", startsAt ${visit.startsAt}) cannot become "${status}"`,
      );
    }
    const recipientId = getOtherParticipantId(conversation, userId);
    const sender = await authorizeSender(firestore, transaction, userId, recipientId);

    transaction.update(conversationRef, {
      'visit.status': status,
      'visit.statusChangedAt': context.getCurrentTime(),
      'visit.unseenByUserId': recipientId,
      unreadUserIds: listUnreadUserIds(conversation, recipientId),
    });
    return { recipientId, push: buildVisitPush(conversationId, sender.name, { ...visit, status }) };
  });
  if (notification !== null) await sendPush(context, notification.recipientId, notification.push);
}
