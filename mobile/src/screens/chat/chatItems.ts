import {
  getAllowedVisitResponses,
  getOtherParticipantId,
  getUnreadCount,
  getUnseenVisit,
  getVisitChangeTime,
  type Conversation,
} from '@barsati/domain';

import type { ConversationFilter } from '../../hooks/conversations';
import type { QueuedMessage, ThreadSubject } from '../../hooks/messageQueue';
import { describeVisitStatus } from '../../text/chatText';

interface LastActivity {
  preview: string;
  previewStyle: 'regular' | 'emphasized' | 'failed';
  activityTime: number;
}

export interface ChatItem extends ThreadSubject, LastActivity {
  conversationId: string;
  unreadCount: number;
}

interface ChatItemsSource {
  conversations: Conversation[];
  queuedMessages: QueuedMessage[];
  userId: string;
  currentTime: number;
}

function indexLastMessages(queuedMessages: QueuedMessage[]): Map<string, QueuedMessage> {
  return new Map(queuedMessages.map((message) => [message.conversationId, message]));
}

function describeQueuedMessage({ body, createdAt, failureReason }: QueuedMessage): LastActivity {
  return failureReason === undefined
    ? { preview: `Sending: ${body}`, previewStyle: 'regular', activityTime: createdAt }
    : { preview: `Not sent: ${body}`, previewStyle: 'failed', activityTime: createdAt };
}

/** An unseen visit, or else the later of the last message and the visit's last change. */
function describeConversation(
  conversation: Conversation,
  userId: string,
  currentTime: number,
): LastActivity {
  const { lastMessage, visit } = conversation;
  const lastMessageAt = conversation.lastMessageAt ?? conversation.createdAt;
  const isVisitUnseen = getUnseenVisit(conversation, userId) !== null;
  // A proposal stays emphasized after it is seen, until it is answered.
  const canAcceptVisit =
    visit !== null && getAllowedVisitResponses(visit, userId, currentTime).includes('accepted');
  const previewStyle =
    canAcceptVisit || getUnreadCount(conversation, userId) > 0 ? 'emphasized' : 'regular';

  if (visit !== null && (isVisitUnseen || getVisitChangeTime(visit) >= lastMessageAt))
    return {
      preview: describeVisitStatus(visit.status),
      previewStyle,
      activityTime: Math.max(getVisitChangeTime(visit), lastMessageAt),
    };
  const prefix = lastMessage?.senderId === userId ? 'You: ' : '';
  return { preview: prefix + (lastMessage?.body ?? ''), previewStyle, activityTime: lastMessageAt };
}

/** A conversation with queued messages shows the last of them. */
function buildListedItems({
  conversations,
  queuedMessages,
  userId,
  currentTime,
}: ChatItemsSource): ChatItem[] {
  const lastQueuedMessages = indexLastMessages(queuedMessages);
  return conversations.map((conversation) => {
    const queuedMessage = lastQueuedMessages.get(conversation.id);
    const lastActivity = queuedMessage
      ? describeQueuedMessage(queuedMessage)
      : describeConversation(conversation, userId, currentTime);
    return {
      conversationId: conversation.id,
      otherUserId: getOtherParticipantId(conversation, userId),
      post: conversation.post,
      unreadCount: getUnreadCount(conversation, userId),
      ...lastActivity,
    };
  });
}

/** The chats that exist only in the queue. Without them a refused message is unreachable. */
function buildUnlistedItems({ conversations, queuedMessages }: ChatItemsSource): ChatItem[] {
  const lastQueuedMessages = indexLastMessages(queuedMessages);
  for (const { id } of conversations) lastQueuedMessages.delete(id);
  return Array.from(lastQueuedMessages.values()).flatMap((message) => {
    const { conversationId, subject } = message;
    if (subject === undefined) return [];
    return { ...subject, ...describeQueuedMessage(message), conversationId, unreadCount: 0 };
  });
}

/** The rows of Chats, the most recent activity first. */
export function buildChatItems(source: ChatItemsSource, filter: ConversationFilter): ChatItem[] {
  const unlistedItems = filter === 'all' ? buildUnlistedItems(source) : [];
  return [...unlistedItems, ...buildListedItems(source)].sort(
    (first, second) => second.activityTime - first.activityTime,
  );
}
