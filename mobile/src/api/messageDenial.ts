import {
  blockSchema,
  conversationSchema,
  getBlockPath,
  getConversationPath,
  getOtherParticipantId,
  getProfilePath,
  profileSchema,
  type Profile,
} from '@barsati/domain';
import { doc, type Firestore } from 'firebase/firestore';

import type { FailureReason } from './failure';
import { fetchDocument } from './reads';

function getInactivityReason(profile: Profile | null): FailureReason | null {
  if (profile === null || profile.deletedAt !== null) return 'account_deleted';
  return profile.suspendedAt === null ? null : 'account_suspended';
}

/** The rules give no reason for denying a message, so this reads the documents that they check. */
export async function fetchDenialReason(
  firestore: Firestore,
  conversationId: string,
  senderId: string,
): Promise<FailureReason> {
  const conversation = await fetchDocument(
    doc(firestore, getConversationPath(conversationId)),
    conversationSchema,
  );
  if (conversation === null) return 'conversation_not_found';

  const recipientId = getOtherParticipantId(conversation, senderId);
  const [sender, recipient, ...blocks] = await Promise.all([
    fetchDocument(doc(firestore, getProfilePath(senderId)), profileSchema),
    fetchDocument(doc(firestore, getProfilePath(recipientId)), profileSchema),
    fetchDocument(doc(firestore, getBlockPath(senderId, recipientId)), blockSchema),
    fetchDocument(doc(firestore, getBlockPath(recipientId, senderId)), blockSchema),
  ]);
  const isRecipientUnavailable =
    getInactivityReason(recipient) !== null || blocks.some((block) => block !== null);
  return (
    getInactivityReason(sender) ?? (isRecipientUnavailable ? 'recipient_unavailable' : 'unknown')
  );
}
