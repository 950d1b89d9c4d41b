import {
  conversationSchema,
  getConversationPath,
  getMessagesPath,
  getOtherParticipantId,
  getParticipantSuffix,
  messageSchema,
  parseDocument,
  type Conversation,
  type Message,
} from '@barsati/domain';
import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';

import { hasBlockBetween } from '../core/blocks';
import type { ServerContext } from '../core/context';
import { retryOnConflict } from '../core/preconditions';
import { findActiveProfile } from '../core/profiles';
import { buildPushReceipt, getPushReceiptRef } from '../notifications/pushReceipts';
import { sendPush } from '../notifications/sendPush';
import { compareTimestamps, getTimestamp } from './timestamps';
import { computeUnreadFields } from './unreadFields';

interface RecordedMessage {
  conversation: Conversation;
  message: Message;
  isUnread: boolean;
}

/** Follows the order of the thread's query: `createdAt`, then the document id. */
function isAfterLastMessage(message: DocumentSnapshot, conversation: DocumentSnapshot): boolean {
  const lastMessageId: unknown = conversation.get('lastMessage.id');
  // Without a last message, `lastMessageAt` is null or the time of a visit proposal.
  if (typeof lastMessageId !== 'string') return true;
  const order = compareTimestamps(
    getTimestamp(message, 'createdAt'),
    getTimestamp(conversation, 'lastMessageAt'),
  );
  return order === 0 ? message.id > lastMessageId : order > 0;
}

/** Resolves to null when the message is already recorded, or was purged. */
function recordMessage(
  { firestore, getCurrentTime }: ServerContext,
  conversationId: string,
  messageId: string,
): Promise<RecordedMessage | null> {
  const conversationRef = firestore.doc(getConversationPath(conversationId));

  return retryOnConflict(async () => {
    const [conversationSnapshot, messageSnapshot, receipt] = await Promise.all([
      conversationRef.get(),
      firestore.collection(getMessagesPath(conversationId)).doc(messageId).get(),
      getPushReceiptRef(conversationRef, messageId).get(),
    ]);
    if (receipt.exists || !conversationSnapshot.exists || !messageSnapshot.exists) return null;

    const conversation = parseDocument(conversationSchema, conversationSnapshot);
    const message = parseDocument(messageSchema, messageSnapshot);
    const recipientId = getOtherParticipantId(conversation, message.senderId);
    const createdAt = getTimestamp(messageSnapshot, 'createdAt');
    const lastReadAt = getTimestamp(
      conversationSnapshot,
      `lastRead${getParticipantSuffix(conversation, recipientId)}`,
    );

    const fields = await computeUnreadFields(firestore, conversation, recipientId, lastReadAt);
    if (isAfterLastMessage(messageSnapshot, conversationSnapshot)) {
      fields.lastMessage = { id: message.id, senderId: message.senderId, body: message.body };
      fields.lastMessageAt = createdAt;
    }
    await firestore
      .batch()
      .update(conversationRef, fields, { lastUpdateTime: conversationSnapshot.updateTime })
      .create(receipt.ref, buildPushReceipt(getCurrentTime()))
      .commit();
    return { conversation, message, isUnread: compareTimestamps(createdAt, lastReadAt) > 0 };
  });
}

/** A response is a conversation's first message, when it goes to the owner of the post. */
async function isResponse(
  firestore: Firestore,
  conversation: Conversation,
  message: Message,
): Promise<boolean> {
  if (message.senderId !== conversation.participantA) return false;
  const { docs } = await firestore
    .collection(getMessagesPath(conversation.id))
    .orderBy('createdAt')
    .limit(1)
    .get();
  return docs[0]?.id === message.id;
}

async function notifyRecipient(
  context: ServerContext,
  { conversation, message }: RecordedMessage,
): Promise<void> {
  const { firestore } = context;
  const recipientId = getOtherParticipantId(conversation, message.senderId);
  const [sender, isBlocked, isResponseMessage] = await Promise.all([
    findActiveProfile(firestore, message.senderId),
    hasBlockBetween(firestore, message.senderId, recipientId),
    isResponse(firestore, conversation, message),
  ]);
  // A block, suspension or deletion can come between the message and its event.
  if (sender === null || isBlocked) return;

  await sendPush(context, recipientId, {
    title: sender.name,
    body: message.body,
    data: { type: 'message', conversationId: conversation.id },
    toggle: isResponseMessage ? 'notifyResponses' : 'notifyMessages',
  });
}

export async function handleMessageCreated(
  context: ServerContext,
  conversationId: string,
  messageId: string,
): Promise<void> {
  const recordedMessage = await recordMessage(context, conversationId, messageId);
  if (recordedMessage?.isUnread) await notifyRecipient(context, recordedMessage);
}
