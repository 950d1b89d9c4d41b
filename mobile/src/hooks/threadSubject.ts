import {
  getOtherParticipantId,
  summarizeListing,
  summarizeRequirement,
  type Conversation,
  type PostReference,
} from '@barsati/domain';
import { skipToken } from '@reduxjs/toolkit/query/react';

import { selectListedRequirement, useGetRequirementQuery } from '../store/endpoints/requirements';
import type { ThreadSubject } from '../store/slices/messageQueue';
import { useBlockedUserIds } from './blocks';
import { useChatParticipant, type ChatParticipant } from './conversations';
import { useCachedListing, useGetListingQuery } from './listings';
import { useOwnProfile } from './session';
import { useAppSelector } from './store';

/** Falls back to the copy that the post's own screen showed, which is all there is offline. */
function usePostSubject(post: PostReference | null): ThreadSubject | undefined {
  const listingId = post?.postType === 'listing' ? post.postId : null;
  const requirementId = post?.postType === 'requirement' ? post.postId : null;
  const cachedListing = useCachedListing(listingId);
  const cachedRequirement = useAppSelector((state) =>
    requirementId === null ? undefined : selectListedRequirement(state, requirementId),
  );
  const listing = useGetListingQuery(listingId ?? skipToken).currentData ?? cachedListing;
  const requirement =
    useGetRequirementQuery(requirementId ?? skipToken).currentData ?? cachedRequirement;

  if (listing) return { otherUserId: listing.ownerId, post: summarizeListing(listing) };
  return (
    requirement && { otherUserId: requirement.userId, post: summarizeRequirement(requirement) }
  );
}

/** The other user and the post, from the conversation or, until that exists, from the post itself. */
export function useThreadSubject(
  post: PostReference,
  conversation: Conversation | undefined,
): ThreadSubject | undefined {
  const userId = useOwnProfile().id;
  const postSubject = usePostSubject(conversation === undefined ? post : null);
  if (conversation === undefined) return postSubject;
  return { otherUserId: getOtherParticipantId(conversation, userId), post: conversation.post };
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
