import { z } from 'zod';

import { postReferenceSchema } from '../ids';
import { instantSchema, optionalInstantSchema } from '../time/instant';
import { messageSchema } from './message';
import { postSummarySchema } from './postSummary';
import { visitSchema, type Visit } from './visit';

export const conversationSchema = postReferenceSchema.extend({
  id: z.string(),
  /** The initiator. */
  participantA: z.string(),
  /** The owner of the post. */
  participantB: z.string(),
  participantIds: z.array(z.string()),
  post: postSummarySchema,
  /** Null, like `lastMessageAt`, until the first message. */
  lastMessage: messageSchema.omit({ createdAt: true }).nullable(),
  lastMessageAt: optionalInstantSchema,
  /** The `createdAt` of the newest message that participant A has read. */
  lastReadA: optionalInstantSchema,
  lastReadB: optionalInstantSchema,
  unreadCountA: z.number(),
  unreadCountB: z.number(),
  /** The participants whose `getUnreadCount` is above 0, for the query behind the Unread filter. */
  unreadUserIds: z.array(z.string()),
  visit: visitSchema.nullable().default(null),
  createdAt: instantSchema,
});
export type Conversation = z.infer<typeof conversationSchema>;

export function getOtherParticipantId(
  { participantA, participantB }: Conversation,
  userId: string,
): string {
  return userId === participantA ? participantB : participantA;
}

/** The suffix of the fields that belong to `userId`, as in `lastReadA`. */
export function getParticipantSuffix(conversation: Conversation, userId: string): 'A' | 'B' {
  return userId === conversation.participantA ? 'A' : 'B';
}

export function getUnreadMessageCount(conversation: Conversation, userId: string): number {
  return conversation[`unreadCount${getParticipantSuffix(conversation, userId)}`];
}

export function getUnseenVisit({ visit }: Conversation, userId: string): Visit | null {
  return visit?.unseenByUserId === userId ? visit : null;
}

/** The number on a badge, where an unseen visit counts as one message. */
export function getUnreadCount(conversation: Conversation, userId: string): number {
  const visitCount = getUnseenVisit(conversation, userId) === null ? 0 : 1;
  return getUnreadMessageCount(conversation, userId) + visitCount;
}

export function getLastReadTime(conversation: Conversation, userId: string): number | null {
  return conversation[`lastRead${getParticipantSuffix(conversation, userId)}`];
}
