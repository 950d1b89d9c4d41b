import type { z } from 'zod';

import type { PostReference } from '../ids';

/** The part of a document snapshot that the client SDK and the Admin SDK share. */
interface DocumentSnapshot {
  id: string;
  data(): object | undefined;
}

export function parseDocument<Document>(
  schema: z.ZodType<Document>,
  snapshot: DocumentSnapshot,
): Document {
  return schema.parse({ ...snapshot.data(), id: snapshot.id });
}

export const getProfilePath = (userId: string): string => `profiles/${userId}`;

export const getSettingsPath = (userId: string): string => `profiles/${userId}/private/settings`;

export const getListingPath = (listingId: string): string => `listings/${listingId}`;

export const getListingLocationPath = (listingId: string): string =>
  `listings/${listingId}/private/location`;

export const getRequirementPath = (requirementId: string): string =>
  `requirements/${requirementId}`;

export const getPostPath = ({ postType, postId }: PostReference): string =>
  postType === 'listing' ? getListingPath(postId) : getRequirementPath(postId);

export const getConversationPath = (conversationId: string): string =>
  `conversations/${conversationId}`;

export const getMessagesPath = (conversationId: string): string =>
  `conversations/${conversationId}/messages`;

export const getBlockPath = (blockerId: string, blockedId: string): string =>
  `blocks/${blockerId}_${blockedId}`;

export const getSavedListingPath = (userId: string, listingId: string): string =>
  `savedListings/${userId}_${listingId}`;

export const getSavedSearchPath = (userId: string, index: number): string =>
  `savedSearches/${userId}_${index}`;
