import { parseConversationId } from '@barsati/domain';
import { all, call, put, select, takeEvery, type SagaGenerator } from 'typed-redux-saga';

import type { Backend } from '../../../api/backend';
import {
  messageDiscarded,
  messageFailed,
  messageQueued,
  messageSent,
  messageStored,
  selectNextMessage,
  selectQueuedMessages,
  type QueuedMessage,
} from '../../slices/messageQueue';
import { selectConversation } from '../../slices/threads';
import { saveValue } from '../../storage';
import { runAndLogError } from '../runAndLogError';
import { retryUntilAnswered } from '../retryUntilAnswered';
import { storedQueue } from './storedChat';

function* saveQueue(userId: string): SagaGenerator<void> {
  yield* call(saveValue, userId, storedQueue.key, yield* select(storedQueue.selectValue));
}

function* storeMessage(message: QueuedMessage): SagaGenerator<void> {
  try {
    yield* saveQueue(message.senderId);
    yield* put(messageStored(message));
  } catch (error) {
    console.error(`Could not store queued message ${message.id}`, error);
    yield* put(messageFailed({ id: message.id, failureReason: 'unknown' }));
  }
}

function* deliverMessage(backend: Backend, message: QueuedMessage): SagaGenerator<void> {
  const { id, conversationId, senderId } = message;
  const { post, initiatorId } = parseConversationId(conversationId);
  const conversation = yield* select(selectConversation, conversationId);
  const mayBeFirstMessage = conversation === undefined && senderId === initiatorId;

  const outcome = yield* retryUntilAnswered(async () => {
    if (mayBeFirstMessage) await backend.callFunction('startConversation', post);
    await backend.messages.sendMessage(conversationId, message);
  });
  if ('result' in outcome) yield* put(messageSent(message));
  else yield* put(messageFailed({ id, failureReason: outcome.failure.reason }));
}

/** Sends each conversation's messages one at a time, and different conversations concurrently. */
export function* runMessageQueue(userId: string, backend: Backend): SagaGenerator<void> {
  const drainingConversationIds = new Set<string>();

  function* drainConversation(conversationId: string): SagaGenerator<void> {
    if (drainingConversationIds.has(conversationId)) return;
    drainingConversationIds.add(conversationId);
    while (true) {
      const message = yield* select(selectNextMessage, conversationId);
      if (message === undefined) break;
      yield* deliverMessage(backend, message);
    }
    drainingConversationIds.delete(conversationId);
  }

  yield* takeEvery(messageQueued, ({ payload }) => storeMessage(payload));
  yield* takeEvery(messageStored, ({ payload }) => drainConversation(payload.conversationId));
  yield* takeEvery([messageSent, messageFailed, messageDiscarded], () =>
    runAndLogError('Storing the message queue', () => saveQueue(userId)),
  );
  const restoredMessages = yield* select(selectQueuedMessages);
  yield* all(restoredMessages.map(({ conversationId }) => drainConversation(conversationId)));
}
