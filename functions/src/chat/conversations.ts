import {
  conversationSchema,
  parseDocument,
  type Conversation,
  type Profile,
} from '@barsati/domain';
import type { DocumentSnapshot, Firestore, Transaction } from 'firebase-admin/firestore';

import { hasBlockBetween } from '../core/blocks';
import { findActiveProfile, getActiveProfile } from '../core/profiles';
import { RefusalError } from '../core/refusal';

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
  const sender = await getActiveProfile(firestore, senderId, transaction);
  const [recipient, isBlocked] = await Promise.all([
    findActiveProfile(firestore, recipientId, transaction),
    hasBlockBetween(firestore, senderId, recipientId, transaction),
  ]);
  if (recipient === null || isBlocked) {
    throw new RefusalError(
      'recipient_unavailable',
      `User ${senderId} cannot contact user ${recipientId}`,
    );
  }
  return sender;
}
