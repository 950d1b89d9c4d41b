import {
  conversationSchema,
  messageSchema,
  type Conversation,
  type Message,
} from '@barsati/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { MESSAGE_PAGE_SIZE, type MessageCursor, type MessagePage } from '../../api/messages';
import { chatEndpoints } from '../endpoints/chat';
import type { RootState } from '../rootReducer';
import { selectListedConversation } from './conversations';
import { messageSent } from './messageQueue';

export const storedThreadSchema = z.object({
  conversation: conversationSchema,
  messages: messageSchema.array(),
});
export type StoredThread = z.infer<typeof storedThreadSchema>;

interface Thread {
  /** Undefined until it loads, and null when the server has none for this user. */
  conversation?: Conversation | null;
  /** Consecutive messages, newest first. Undefined until they load. */
  messages?: Message[];
  /** Null at the start of the conversation, and undefined while `messages` come from storage. */
  olderCursor?: MessageCursor | null;
  /** Sent messages that the listener has not delivered yet, oldest first. */
  acknowledgedMessages: Message[];
}

interface ThreadsState {
  threadsById: Record<string, Thread>;
  composerTextsById: Record<string, string>;
  focusedConversationId: string | null;
}

type ThreadAction<Fields> = PayloadAction<{ conversationId: string } & Fields>;

const UNLOADED_THREAD: Thread = { acknowledgedMessages: [] };
const initialState: ThreadsState = {
  threadsById: {},
  composerTextsById: {},
  focusedConversationId: null,
};

function ensureThread(state: ThreadsState, conversationId: string): Thread {
  return (state.threadsById[conversationId] ??= { acknowledgedMessages: [] });
}

/** Keeps the older messages only when `page` overlaps them. Otherwise they would follow a gap. */
function mergeLatestPage(thread: Thread, page: MessagePage): void {
  const heldMessages = thread.olderCursor === undefined ? [] : (thread.messages ?? []);
  const overlapIndex = heldMessages.findIndex(({ id }) => id === page.items.at(-1)?.id);
  if (overlapIndex === -1 || page.nextCursor === null) {
    thread.messages = page.items;
    thread.olderCursor = page.nextCursor;
  } else {
    thread.messages = [...page.items, ...heldMessages.slice(overlapIndex + 1)];
  }
  thread.acknowledgedMessages = thread.acknowledgedMessages.filter(({ id }) =>
    page.pendingMessageIds.includes(id),
  );
}

export const threadsSlice = createSlice({
  name: 'threads',
  initialState,
  reducers: {
    threadsRestored(state, { payload: storedThreads }: PayloadAction<StoredThread[]>) {
      for (const storedThread of storedThreads)
        Object.assign(ensureThread(state, storedThread.conversation.id), storedThread);
    },
    threadFocused(state, { payload: conversationId }: PayloadAction<string>) {
      state.focusedConversationId = conversationId;
    },
    threadBlurred(state, { payload: conversationId }: PayloadAction<string>) {
      if (state.focusedConversationId === conversationId) state.focusedConversationId = null;
    },
    conversationReceived(state, { payload }: ThreadAction<{ conversation: Conversation | null }>) {
      const thread = ensureThread(state, payload.conversationId);
      thread.conversation = payload.conversation;
      if (payload.conversation !== null) return;
      thread.messages = [];
      thread.olderCursor = null;
    },
    latestMessagesReceived(state, { payload }: ThreadAction<{ page: MessagePage }>) {
      mergeLatestPage(ensureThread(state, payload.conversationId), payload.page);
    },
    composerTextsRestored(state, { payload }: PayloadAction<Record<string, string>>) {
      state.composerTextsById = payload;
    },
    composerTextChanged(state, { payload }: ThreadAction<{ text: string }>) {
      if (payload.text === '') delete state.composerTextsById[payload.conversationId];
      else state.composerTextsById[payload.conversationId] = payload.text;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(messageSent, (state, { payload: message }) => {
        const thread = ensureThread(state, message.conversationId);
        const isDelivered = thread.messages?.some(({ id }) => id === message.id);
        if (!isDelivered) thread.acknowledgedMessages.push(message);
      })
      .addMatcher(chatEndpoints.fetchOlderMessages.matchFulfilled, (state, { payload, meta }) => {
        const { conversationId, cursor } = meta.arg.originalArgs;
        const thread = ensureThread(state, conversationId);
        // The listener can replace the messages while the request is in flight.
        if (thread.olderCursor?.id !== cursor.id) return;
        thread.messages?.push(...payload.items);
        thread.olderCursor = payload.nextCursor;
      }),
  selectors: {
    selectThread: (state, conversationId: string) =>
      state.threadsById[conversationId] ?? UNLOADED_THREAD,
    selectThreadsById: (state) => state.threadsById,
    selectComposerTextsById: (state) => state.composerTextsById,
    selectFocusedConversationId: (state) => state.focusedConversationId,
  },
});

export const {
  threadsRestored,
  threadFocused,
  threadBlurred,
  conversationReceived,
  latestMessagesReceived,
  composerTextsRestored,
  composerTextChanged,
} = threadsSlice.actions;
export const {
  selectThread,
  selectThreadsById,
  selectComposerTextsById,
  selectFocusedConversationId,
} = threadsSlice.selectors;

/** True when no message precedes the held ones. Storage keeps up to one page, and no cursor. */
export function isThreadComplete({ messages, olderCursor }: Thread): boolean {
  if (olderCursor !== undefined) return olderCursor === null;
  return messages !== undefined && messages.length < MESSAGE_PAGE_SIZE;
}

/** Prefers the copy in Chats, because the thread's copy is updated only while the thread is open. */
export function selectConversation(
  state: RootState,
  conversationId: string,
): Conversation | undefined {
  return (
    selectListedConversation(state, conversationId) ??
    selectThread(state, conversationId).conversation ??
    undefined
  );
}
