import {
  conversationSchema,
  getParticipantSuffix,
  PAGE_SIZE,
  profileSchema,
  type CallablePayload,
} from '@barsati/domain';
import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { ConversationFilter } from '../../api/conversations';

const conversationListSchema = z.object({
  conversations: conversationSchema.array(),
  /** The limit of the query that returned `conversations`. */
  maxCount: z.number(),
});
type ConversationList = z.infer<typeof conversationListSchema>;

const participantSchema = profileSchema
  .pick({ id: true, name: true, photoKey: true })
  .extend({ isDeleted: z.boolean() });
export type Participant = z.infer<typeof participantSchema>;

export const storedConversationsSchema = z.object({
  list: conversationListSchema.optional(),
  participants: participantSchema.array(),
  totalUnreadCount: z.number(),
});
export type StoredConversations = z.infer<typeof storedConversationsSchema>;

type ReadPosition = CallablePayload<'markConversationRead'> & { readerId: string };

interface ConversationsState {
  lists: Partial<Record<ConversationFilter, ConversationList>>;
  /** The limit of each filter's listener. At 0 the filter has no listener. */
  requestedCounts: Record<ConversationFilter, number>;
  /** A conversation holds no name, so these label the chats until the profiles load. */
  participantsById: Record<string, Participant>;
  totalUnreadCount: number;
}

const initialState: ConversationsState = {
  lists: {},
  requestedCounts: { all: PAGE_SIZE, unread: PAGE_SIZE, ownPosts: 0 },
  participantsById: {},
  totalUnreadCount: 0,
};

export const conversationsSlice = createSlice({
  name: 'conversations',
  initialState,
  reducers: {
    conversationsRestored(state, { payload }: PayloadAction<StoredConversations>) {
      state.lists.all = payload.list;
      state.totalUnreadCount = payload.totalUnreadCount;
      for (const participant of payload.participants)
        state.participantsById[participant.id] = participant;
    },
    conversationFilterSelected(state, { payload: filter }: PayloadAction<ConversationFilter>) {
      state.requestedCounts[filter] ||= PAGE_SIZE;
    },
    conversationPageRequested(state, { payload: filter }: PayloadAction<ConversationFilter>) {
      state.requestedCounts[filter] = (state.lists[filter]?.maxCount ?? 0) + PAGE_SIZE;
    },
    conversationsReceived(
      state,
      { payload }: PayloadAction<{ filter: ConversationFilter; list: ConversationList }>,
    ) {
      state.lists[payload.filter] = payload.list;
    },
    /** Clears the badge ahead of the server, which an offline phone cannot reach. */
    messagesRead(
      state,
      { payload: { conversationId, lastReadMessageId, readerId } }: PayloadAction<ReadPosition>,
    ) {
      for (const list of Object.values(state.lists)) {
        const conversation = list?.conversations.find(({ id }) => id === conversationId);
        if (conversation?.lastMessage?.id === lastReadMessageId)
          conversation[`unreadCount${getParticipantSuffix(conversation, readerId)}`] = 0;
      }
    },
    /** As `messagesRead`, for the visit. */
    visitSeen(state, { payload }: PayloadAction<CallablePayload<'markVisitSeen'>>) {
      for (const list of Object.values(state.lists)) {
        const visit = list?.conversations.find(({ id }) => id === payload.conversationId)?.visit;
        if (visit?.id === payload.visitId && visit.status === payload.status)
          visit.unseenByUserId = null;
      }
    },
    participantReceived(state, { payload: participant }: PayloadAction<Participant>) {
      state.participantsById[participant.id] = participant;
    },
    totalUnreadCountReceived(state, { payload: totalUnreadCount }: PayloadAction<number>) {
      state.totalUnreadCount = totalUnreadCount;
    },
  },
  selectors: {
    selectConversationList: (state, filter: ConversationFilter) => state.lists[filter],
    selectRequestedCount: (state, filter: ConversationFilter) => state.requestedCounts[filter],
    selectListedConversation: (state, conversationId: string) =>
      Object.values(state.lists)
        .flatMap((list) => list?.conversations ?? [])
        .find(({ id }) => id === conversationId),
    selectParticipantsById: (state) => state.participantsById,
    selectTotalUnreadCount: (state) => state.totalUnreadCount,
  },
});

export const readReceiptSent = createAction('conversations/readReceiptSent');
export const {
  conversationsRestored,
  conversationFilterSelected,
  conversationPageRequested,
  conversationsReceived,
  messagesRead,
  participantReceived,
  totalUnreadCountReceived,
  visitSeen,
} = conversationsSlice.actions;
export const {
  selectConversationList,
  selectRequestedCount,
  selectListedConversation,
  selectParticipantsById,
  selectTotalUnreadCount,
} = conversationsSlice.selectors;
