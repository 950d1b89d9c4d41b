import { PAGE_SIZE } from '@barsati/domain';
import { createSelector } from '@reduxjs/toolkit';
import { z } from 'zod';

import { MESSAGE_PAGE_SIZE } from '../../../api/messages';
import type { RootState } from '../../rootReducer';
import {
  conversationsRestored,
  selectConversationList,
  selectParticipantsById,
  selectTotalUnreadCount,
  storedConversationsSchema,
  type StoredConversations,
} from '../../slices/conversations';
import {
  queuedMessageSchema,
  queueRestored,
  selectQueuedMessages,
  type QueuedMessage,
} from '../../slices/messageQueue';
import {
  composerTextsRestored,
  selectComposerTextsById,
  selectThreadsById,
  storedThreadSchema,
  threadsRestored,
  type StoredThread,
} from '../../slices/threads';
import type { StoredState } from '../storedState';

const STORED_THREAD_COUNT = 10;

export const storedQueue: StoredState<QueuedMessage[]> = {
  key: 'messageQueue',
  schema: queuedMessageSchema.array(),
  selectValue: selectQueuedMessages,
  createRestoreAction: queueRestored,
};

export const storedConversations: StoredState<StoredConversations> = {
  key: 'conversations',
  schema: storedConversationsSchema,
  selectValue: createSelector(
    [
      (state: RootState) => selectConversationList(state, 'all'),
      selectParticipantsById,
      selectTotalUnreadCount,
    ],
    (list, participantsById, totalUnreadCount) => {
      const conversations = list?.conversations.slice(0, PAGE_SIZE) ?? [];
      const userIds = new Set(conversations.flatMap(({ participantIds }) => participantIds));
      return {
        list: list && { conversations, maxCount: PAGE_SIZE },
        participants: Object.values(participantsById).filter(({ id }) => userIds.has(id)),
        totalUnreadCount,
      };
    },
  ),
  createRestoreAction: conversationsRestored,
};

const getActivityTime = ({ conversation }: StoredThread): number =>
  conversation.lastMessageAt ?? conversation.createdAt;

export const storedThreads: StoredState<StoredThread[]> = {
  key: 'threads',
  schema: storedThreadSchema.array(),
  selectValue: createSelector([selectThreadsById], (threadsById) =>
    Object.values(threadsById)
      .flatMap(({ conversation, messages }) =>
        conversation && messages
          ? { conversation, messages: messages.slice(0, MESSAGE_PAGE_SIZE) }
          : [],
      )
      .sort((first, second) => getActivityTime(second) - getActivityTime(first))
      .slice(0, STORED_THREAD_COUNT),
  ),
  createRestoreAction: threadsRestored,
};

export const storedComposerTexts: StoredState<Record<string, string>> = {
  key: 'composerTexts',
  schema: z.record(z.string(), z.string()),
  selectValue: selectComposerTextsById,
  createRestoreAction: composerTextsRestored,
};
