import {
  getMessagesPath,
  getOtherParticipantId,
  getParticipantSuffix,
  type Conversation,
} from '@barsati/domain';
import {
  FieldValue,
  type DocumentData,
  type Firestore,
  type Timestamp,
} from 'firebase-admin/firestore';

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
  return {
    [`unreadCount${getParticipantSuffix(conversation, readerId)}`]: unreadCount,
    unreadUserIds:
      unreadCount > 0 ? FieldValue.arrayUnion(readerId) : FieldValue.arrayRemove(readerId),
  };
}
