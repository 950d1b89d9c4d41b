import {
  conversationSchema,
  getMessagesPath,
  getOtherParticipantId,
  getProfilePath,
  messageSchema,
  parseDocument,
  type PostSummary,
} from '@barsati/domain';
import type {
  DocumentData,
  DocumentReference,
  DocumentSnapshot,
  Firestore,
} from 'firebase-admin/firestore';

import { getTimestamp } from '../chat/timestamps';
import { readPages } from '../core/pagination';
import { deleteDocuments } from './deleteDocuments';

const PURGED_POST_SUMMARY: PostSummary = {
  title: 'Deleted post',
  subtitle: '',
  photoKey: null,
  status: 'removed',
};

function buildLastMessageFields(message: DocumentSnapshot | undefined): DocumentData {
  if (message === undefined) return { lastMessage: null, lastMessageAt: null };
  const { createdAt, ...lastMessage } = parseDocument(messageSchema, message);
  return { lastMessage, lastMessageAt: getTimestamp(message, 'createdAt') };
}

async function purgeConversation(
  firestore: Firestore,
  userId: string,
  conversationRef: DocumentReference,
): Promise<void> {
  const messages = firestore.collection(getMessagesPath(conversationRef.id));
  await deleteDocuments(messages.where('senderId', '==', userId));

  await firestore.runTransaction(async (transaction) => {
    const conversation = parseDocument(conversationSchema, await transaction.get(conversationRef));
    const otherUserId = getOtherParticipantId(conversation, userId);
    const otherProfile = await transaction.get(firestore.doc(getProfilePath(otherUserId)));
    if (!otherProfile.exists) {
      transaction.delete(conversationRef);
      return;
    }
    const { docs } = await transaction.get(messages.orderBy('createdAt', 'desc').limit(1));
    transaction.update(conversationRef, {
      ...buildLastMessageFields(docs[0]),
      ...(conversation.participantB === userId && { post: PURGED_POST_SUMMARY }),
      // The remaining participant sent every remaining message.
      unreadCountA: 0,
      unreadCountB: 0,
      unreadUserIds: [],
      visit: null,
    });
  });
}

/** A conversation stays, with the other participant's messages, until that account is purged too. */
export async function purgeConversations(firestore: Firestore, userId: string): Promise<void> {
  const query = firestore
    .collection('conversations')
    .where('participantIds', 'array-contains', userId)
    .select();
  for await (const page of readPages(query)) {
    for (const { ref } of page) await purgeConversation(firestore, userId, ref);
  }
}
