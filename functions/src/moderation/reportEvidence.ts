import {
  getConversationPath,
  getMessagesPath,
  getOtherParticipantId,
  getPostPath,
  listingSchema,
  messageSchema,
  parseDocument,
  REPORTED_MESSAGE_COUNT,
  requirementSchema,
  summarizeRequirement,
  type CallableInput,
  type Conversation,
  type Message,
  type Report,
  type ReportTarget,
} from '@barsati/domain';
import type { Firestore } from 'firebase-admin/firestore';

import { parseOwnConversation } from '../chat/conversations';
import { findProfile } from '../core/profiles';
import { RefusalError } from '../core/refusal';

interface TargetContent {
  targetUserId: string;
  title: string;
  text: string;
}

async function getReportedConversation(
  firestore: Firestore,
  reporterId: string,
  conversationId: string,
  { targetType, targetId }: ReportTarget,
): Promise<Conversation> {
  const snapshot = await firestore.doc(getConversationPath(conversationId)).get();
  const conversation = parseOwnConversation(snapshot, reporterId);
  const isInConversation =
    targetType === 'user'
      ? targetId === getOtherParticipantId(conversation, reporterId)
      : targetType === conversation.postType && targetId === conversation.postId;
  if (!isInConversation) {
    throw new RefusalError(
      'report_target_invalid',
      `${targetType} ${targetId} is neither the post nor the other participant of ${conversationId}`,
    );
  }
  return conversation;
}

async function findTargetContent(
  firestore: Firestore,
  { targetType, targetId }: ReportTarget,
  conversation: Conversation | null,
): Promise<TargetContent | null> {
  if (targetType === 'user') {
    const profile = await findProfile(firestore, targetId);
    return profile && { targetUserId: targetId, title: profile.name, text: profile.bio };
  }
  const post = await firestore.doc(getPostPath({ postType: targetType, postId: targetId })).get();
  if (!post.exists) {
    // A thread outlives its post, so a deleted post can still be reported from there.
    if (conversation === null) return null;
    const { title, subtitle } = conversation.post;
    return { targetUserId: conversation.participantB, title, text: subtitle };
  }
  if (targetType === 'listing') {
    const { ownerId, title, description } = parseDocument(listingSchema, post);
    return { targetUserId: ownerId, title, text: description };
  }
  const requirement = parseDocument(requirementSchema, post);
  const { title } = summarizeRequirement(requirement);
  return { targetUserId: requirement.userId, title, text: requirement.note };
}

async function getLatestMessages(firestore: Firestore, conversationId: string): Promise<Message[]> {
  const { docs } = await firestore
    .collection(getMessagesPath(conversationId))
    .orderBy('createdAt', 'desc')
    .limit(REPORTED_MESSAGE_COUNT)
    .get();
  return docs.map((message) => parseDocument(messageSchema, message)).reverse();
}

/** Refuses a target that does not exist, belongs to the reporter or is outside the conversation. */
export async function collectEvidence(
  firestore: Firestore,
  reporterId: string,
  input: CallableInput<'createReport'>,
): Promise<Pick<Report, 'targetUserId' | 'evidence'>> {
  const { targetType, targetId, conversationId } = input;
  const conversation =
    conversationId === null
      ? null
      : await getReportedConversation(firestore, reporterId, conversationId, input);
  const content = await findTargetContent(firestore, input, conversation);
  if (content === null || content.targetUserId === reporterId) {
    throw new RefusalError(
      'report_target_invalid',
      `${targetType} ${targetId} does not exist or belongs to the reporter`,
    );
  }
  const { targetUserId, title, text } = content;
  const messages = conversation === null ? [] : await getLatestMessages(firestore, conversation.id);
  return { targetUserId, evidence: { title, text, matchedPhrases: [], messages } };
}
