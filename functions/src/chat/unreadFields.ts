import {
  getMessagesPath,
  getOtherParticipantId,
  getParticipantSuffix,
  getUnreadMessageCount,
  getUnseenVisit,
  type Conversation,
} from '@barsati/domain';
import {
  FieldValue,
  type DocumentData,
  type Firestore,
  type Timestamp,
} from 'firebase-admin/firestore';

/** The value of `unreadUserIds` once `visit.unseenByUserId` is set to `unseenByUserId`. */
export function listUnreadUserIds(
  conversation: Conversation,
  unseenByUserId: string | null,
): string[] {
  return conversation.participantIds.filter(
    (userId) => userId === unseenByUserId || getUnreadMessageCount(conversation, userId) > 0,
  );
}

/**
 * Recounts the messages that `readerId` received after `lastReadAt`. The caller's precondition on
 * the conversation orders the recounts, and a message that arrives later causes its own.
 */
export async function computeUnreadFields(
  firestore: Firestore,
  conversation: Conversation,
  readerId: string,
  lastReadAt: Timestamp,
): Promise<DocumentData> {
  const aggregate = await firestore
    .collection(getMessagesPath(conversation.id))
    .where('senderId', '==', getOtherParticipantId(conversation, readerId))
    .where('createdAt', '>', lastReadAt)
    .count()
    .get();
  const unreadCount = aggregate.data().count;
  const isUnread = unreadCount > 0 || getUnseenVisit(conversation, readerId) !== null;
  return {
    [`unreadCount${getParticipantSuffix(conversation, readerId)}`]: unreadCount,
    unreadUserIds: isUnread ? FieldValue.arrayUnion(readerId) : FieldValue.arrayRemove(readerId),
  };
}
