import {
  conversationSchema,
  getBlockPath,
  getProfilePath,
  parseDocument,
  type Conversation,
  type Profile,
} from '@barsati/domain';
import type { DocumentSnapshot, Firestore, Transaction } from 'firebase-admin/firestore';

import { parseActiveProfile } from '../core/profiles';
import { RefusalError } from '../core/refusal';
import { findActiveProfile } from '../notifications/activeProfile';

/** An outsider gets the refusal of a missing conversation, because its id can be derived. */
export function parseOwnConversation(snapshot: DocumentSnapshot, userId: string): Conversation {
  const conversation = snapshot.exists ? parseDocument(conversationSchema, snapshot) : null;
  if (conversation === null || !conversation.participantIds.includes(userId)) {
    throw new RefusalError(
      'conversation_not_found',
      `User ${userId} has no conversation ${snapshot.id}`,
    );
  }
  return conversation;
}

/**
 * Returns the sender's profile. Reading in `transaction` orders its commit before a concurrent
 * block, suspension or deletion, whose clean-up therefore sees what it wrote.
 */
export async function authorizeSender(
  firestore: Firestore,
  transaction: Transaction,
  senderId: string,
  recipientId: string,
): Promise<Profile> {
  const [senderSnapshot, recipientSnapshot, blocks] = await Promise.all([
    transaction.get(firestore.doc(getProfilePath(senderId))),
    transaction.get(firestore.doc(getProfilePath(recipientId))),
    transaction.getAll(
      firestore.doc(getBlockPath(senderId, recipientId)),
      firestore.doc(getBlockPath(recipientId, senderId)),
    ),
  ]);
  const sender = parseActiveProfile(senderSnapshot);
  if (findActiveProfile(recipientSnapshot) === null || blocks.some((block) => block.exists)) {
    throw new RefusalError(
      'recipient_unavailable',
      `User ${senderId} cannot contact user ${recipientId}`,
    );
  }
  return sender;
}
