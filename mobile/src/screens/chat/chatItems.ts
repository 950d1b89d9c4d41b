import { getOtherParticipantId, getUnreadCount, type Conversation } from '@barsati/domain';

import type { QueuedMessage, ThreadSubject } from '../../hooks/messageQueue';
import { describeVisitStatus } from '../../text/chatText';

interface LastActivity {
  preview: string;
  activityTime: number;
  hasFailed: boolean;
}

export interface ChatItem extends ThreadSubject, LastActivity {
  conversationId: string;
  unreadCount: number;
}

function indexLastMessages(queuedMessages: QueuedMessage[]): Map<string, QueuedMessage> {
  return new Map(queuedMessages.map((message) => [message.conversationId, message]));
}

function describeQueuedMessage({ body, createdAt, failureReason }: QueuedMessage): LastActivity {
  const hasFailed = failureReason !== undefined;
  const preview = `${hasFailed ? 'Not sent' : 'Sending'}: ${body}`;
  return { preview, activityTime: createdAt, hasFailed };
}

function getPreview({ lastMessage, lastMessageAt, visit }: Conversation, userId: string): string {
  if (visit !== null && visit.proposedAt >= (lastMessageAt ?? 0))
    return describeVisitStatus(visit.status);
  if (lastMessage === null) return '';
  return lastMessage.senderId === userId ? `You: ${lastMessage.body}` : lastMessage.body;
}

/** A queued message takes the position of its conversation's last message. */
export function buildChatItems(
  conversations: Conversation[],
  queuedMessages: QueuedMessage[],
  userId: string,
): ChatItem[] {
  const lastQueuedMessages = indexLastMessages(queuedMessages);
  return conversations.map((conversation) => {
    const queuedMessage = lastQueuedMessages.get(conversation.id);
    return {
      conversationId: conversation.id,
      otherUserId: getOtherParticipantId(conversation, userId),
      post: conversation.post,
      unreadCount: getUnreadCount(conversation, userId),
      preview: getPreview(conversation, userId),
      activityTime: conversation.lastMessageAt ?? conversation.createdAt,
      hasFailed: false,
      ...(queuedMessage && describeQueuedMessage(queuedMessage)),
    };
  });
}

/** The chats that only the queue knows, newest first. Without them a refused message is unreachable. */
export function buildUnlistedChatItems(
  conversations: Conversation[],
  queuedMessages: QueuedMessage[],
): ChatItem[] {
  const lastQueuedMessages = indexLastMessages(queuedMessages);
  for (const { id } of conversations) lastQueuedMessages.delete(id);
  return Array.from(lastQueuedMessages.values())
    .reverse()
    .flatMap((message) => {
      const { conversationId, subject } = message;
      if (subject === undefined) return [];
      return { ...subject, ...describeQueuedMessage(message), conversationId, unreadCount: 0 };
    });
}
