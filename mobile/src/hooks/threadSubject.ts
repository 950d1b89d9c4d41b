import {
  getOtherParticipantId,
  summarizeListing,
  type Conversation,
  type PostReference,
} from '@barsati/domain';
import { skipToken } from '@reduxjs/toolkit/query/react';

import type { ThreadSubject } from '../store/slices/messageQueue';
import { useBlockedUserIds } from './blocks';
import { useChatParticipant, type ChatParticipant } from './conversations';
import { useGetListingQuery } from './listings';
import { useOwnProfile } from './session';

/** The other user and the post, from the conversation or, until that exists, from the post itself. */
export function useThreadSubject(
  { postType, postId }: PostReference,
  conversation: Conversation | undefined,
): ThreadSubject | undefined {
  const userId = useOwnProfile().id;
  const requiredPostType = conversation === undefined ? postType : null;
  const listing = useGetListingQuery(
    requiredPostType === 'listing' ? postId : skipToken,
  ).currentData;

  if (conversation)
    return { otherUserId: getOtherParticipantId(conversation, userId), post: conversation.post };
  if (listing) return { otherUserId: listing.ownerId, post: summarizeListing(listing) };
  return undefined;
}

export interface Recipient extends ChatParticipant {
  userId: string;
  /** Blocked by the signed-in user. A block in the other direction shows only when a send fails. */
  isBlocked: boolean;
  isReachable: boolean;
}

export function useRecipient(subject: ThreadSubject | undefined): Recipient | undefined {
  const userId = subject?.otherUserId;
  const participant = useChatParticipant(userId);
  const blockedUserIds = useBlockedUserIds();
  if (userId === undefined) return undefined;
  const isBlocked = blockedUserIds.includes(userId);
  return { ...participant, userId, isBlocked, isReachable: !isBlocked && !participant.isDeleted };
}
