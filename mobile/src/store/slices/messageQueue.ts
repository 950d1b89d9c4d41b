import { messageSchema, postSummarySchema, refusalSchema } from '@barsati/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

const threadSubjectSchema = z.object({ otherUserId: z.string(), post: postSummarySchema });
export type ThreadSubject = z.infer<typeof threadSubjectSchema>;

/** Its `createdAt` is the phone's time. The server assigns the final one. */
export const queuedMessageSchema = messageSchema.extend({
  conversationId: z.string(),
  /** Lets Chats list a conversation that the server does not have yet. */
  subject: threadSubjectSchema.optional(),
  /** A message with a reason stays in the queue, unsent, until the user retries or deletes it. */
  failureReason: z.enum([...refusalSchema.shape.reason.options, 'network', 'unknown']).optional(),
});
export type QueuedMessage = z.infer<typeof queuedMessageSchema>;

interface MessageQueueState {
  /** In the order of sending. */
  messages: QueuedMessage[];
  /** The messages that storage does not hold yet, and that therefore must not be sent. */
  unstoredIds: string[];
}

const initialState: MessageQueueState = { messages: [], unstoredIds: [] };

function removeMessage(state: MessageQueueState, { payload }: PayloadAction<QueuedMessage>): void {
  state.messages = state.messages.filter(({ id }) => id !== payload.id);
}

export const messageQueueSlice = createSlice({
  name: 'messageQueue',
  initialState,
  reducers: {
    queueRestored(state, { payload: messages }: PayloadAction<QueuedMessage[]>) {
      state.messages = messages;
    },
    /** Queueing a failed message again moves it to the end. */
    messageQueued(state, action: PayloadAction<QueuedMessage>) {
      removeMessage(state, action);
      state.messages.push({ ...action.payload, failureReason: undefined });
      state.unstoredIds.push(action.payload.id);
    },
    messageStored(state, { payload: message }: PayloadAction<QueuedMessage>) {
      state.unstoredIds = state.unstoredIds.filter((id) => id !== message.id);
    },
    messageFailed(state, { payload }: PayloadAction<Pick<QueuedMessage, 'id' | 'failureReason'>>) {
      const message = state.messages.find(({ id }) => id === payload.id);
      if (message) message.failureReason = payload.failureReason;
    },
    messageSent: removeMessage,
    messageDiscarded: removeMessage,
  },
  selectors: {
    selectQueuedMessages: (state) => state.messages,
    selectUnsentMessageCount: (state) => state.messages.length,
    selectNextMessage(state, conversationId: string) {
      const nextMessage = state.messages.find(
        (message) =>
          message.conversationId === conversationId && message.failureReason === undefined,
      );
      return nextMessage && !state.unstoredIds.includes(nextMessage.id) ? nextMessage : undefined;
    },
  },
});

export const {
  queueRestored,
  messageQueued,
  messageStored,
  messageFailed,
  messageSent,
  messageDiscarded,
} = messageQueueSlice.actions;
export const { selectQueuedMessages, selectUnsentMessageCount, selectNextMessage } =
  messageQueueSlice.selectors;
