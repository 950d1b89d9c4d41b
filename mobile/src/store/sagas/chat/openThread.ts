import {
  getLastReadTime,
  getUnreadMessageCount,
  getUnseenVisit,
  OPEN_THREAD_LEASE_MS,
} from '@barsati/domain';
import { all, delay, fork, put, takeEvery, type SagaGenerator } from 'typed-redux-saga';

import type { Backend } from '../../../api/backend';
import type { RootState } from '../../rootReducer';
import { messagesRead, readReceiptSent, visitSeen } from '../../slices/conversations';
import { selectIsForeground } from '../../slices/device';
import {
  conversationReceived,
  latestMessagesReceived,
  selectConversation,
  selectFocusedConversationId,
  selectThread,
} from '../../slices/threads';
import { forwardSubscription } from '../consumeSubscription';
import { attemptRequest, retryUntilAnswered, waitUntilOnline } from '../retryUntilAnswered';
import { runOnChange } from './runOnChange';

const LEASE_RENEWAL_INTERVAL_MS = (2 * OPEN_THREAD_LEASE_MS) / 3;

const selectVisibleConversationId = (state: RootState): string | null =>
  selectIsForeground(state) ? selectFocusedConversationId(state) : null;

/** The id of the newest received message, unless the server already has it as read. */
function selectUnreadMessageId(
  state: RootState,
  conversationId: string,
  userId: string,
): string | null {
  const { conversation, messages } = selectThread(state, conversationId);
  const message = messages?.find(({ senderId }) => senderId !== userId);
  if (!conversation || !message) return null;
  // Instants lack microseconds, so only the count reveals a second message in one millisecond.
  const isUnread =
    message.createdAt > (getLastReadTime(conversation, userId) ?? 0) ||
    getUnreadMessageCount(conversation, userId) > 0;
  return isUnread ? message.id : null;
}

function* watchThread(backend: Backend, conversationId: string): SagaGenerator<void> {
  yield* all([
    forwardSubscription(backend.conversations.watchConversation(conversationId), (conversation) =>
      conversationReceived({ conversationId, conversation }),
    ),
    runOnChange(
      (state) => selectConversation(state, conversationId) !== undefined,
      function* (hasConversation) {
        if (!hasConversation) return;
        yield* forwardSubscription(backend.messages.watchLatestMessages(conversationId), (page) =>
          latestMessagesReceived({ conversationId, page }),
        );
      },
    ),
  ]);
}

function trackReadPosition(userId: string, conversationId: string): SagaGenerator<void> {
  return runOnChange(
    (state) => selectUnreadMessageId(state, conversationId, userId),
    function* (lastReadMessageId) {
      if (lastReadMessageId !== null)
        yield* put(messagesRead({ conversationId, lastReadMessageId, readerId: userId }));
    },
  );
}

function trackUnseenVisit(userId: string, conversationId: string): SagaGenerator<void> {
  return runOnChange(
    (state) => {
      const { conversation } = selectThread(state, conversationId);
      return conversation && getUnseenVisit(conversation, userId);
    },
    function* (visit) {
      if (visit) yield* put(visitSeen({ conversationId, visitId: visit.id, status: visit.status }));
    },
  );
}

/** Runs apart from the thread's sagas, so that leaving the thread does not cancel a receipt. */
function* sendReadReceipts(backend: Backend): SagaGenerator<void> {
  yield* takeEvery(messagesRead, function* ({ payload: { readerId, ...receipt } }) {
    yield* retryUntilAnswered(() => backend.callFunction('markConversationRead', receipt));
    yield* put(readReceiptSent());
  });
  yield* takeEvery(visitSeen, function* ({ payload: receipt }) {
    yield* retryUntilAnswered(() => backend.callFunction('markVisitSeen', receipt));
    yield* put(readReceiptSent());
  });
}

/** A failed write needs no retry: the next renewal repeats it, and an unreleased lease expires. */
function maintainLease(userId: string, { conversations }: Backend): SagaGenerator<void> {
  let hasLease = false;

  return runOnChange(selectVisibleConversationId, function* (conversationId) {
    const writeLease = (): Promise<void> =>
      conversations.setOpenConversation(userId, conversationId);
    if (conversationId === null) {
      if (!hasLease) return;
      hasLease = false;
      yield* attemptRequest(writeLease);
      return;
    }
    while (true) {
      yield* waitUntilOnline();
      hasLease = true;
      yield* fork(attemptRequest, writeLease);
      yield* delay(LEASE_RENEWAL_INTERVAL_MS);
    }
  });
}

export function* watchOpenThread(userId: string, backend: Backend): SagaGenerator<void> {
  yield* all([
    sendReadReceipts(backend),
    runOnChange(selectFocusedConversationId, function* (conversationId) {
      if (conversationId !== null) yield* watchThread(backend, conversationId);
    }),
    runOnChange(selectVisibleConversationId, function* (conversationId) {
      if (conversationId === null) return;
      yield* all([
        trackReadPosition(userId, conversationId),
        trackUnseenVisit(userId, conversationId),
      ]);
    }),
    maintainLease(userId, backend),
  ]);
}
