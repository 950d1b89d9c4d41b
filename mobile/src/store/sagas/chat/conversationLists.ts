import { getUnreadCount } from '@barsati/domain';
import { all, put, race, take, takeLatest, type SagaGenerator } from 'typed-redux-saga';

import type { Backend } from '../../../api/backend';
import { CONVERSATION_FILTERS, type ConversationFilter } from '../../../api/conversations';
import {
  conversationsReceived,
  readReceiptSent,
  selectConversationList,
  selectRequestedCount,
  totalUnreadCountReceived,
} from '../../slices/conversations';
import { forwardSubscription } from '../consumeSubscription';
import { retryUntilAnswered } from '../retryUntilAnswered';
import { runOnChange } from './runOnChange';

/** A page raises the listener's limit. With cursors, a reordered conversation could repeat or vanish. */
function watchList(
  userId: string,
  backend: Backend,
  filter: ConversationFilter,
): SagaGenerator<void> {
  return runOnChange(
    (state) => selectRequestedCount(state, filter),
    function* (maxCount) {
      if (maxCount === 0) return;
      yield* forwardSubscription(
        backend.conversations.watchConversations(userId, filter, maxCount),
        (conversations) => conversationsReceived({ filter, list: { conversations, maxCount } }),
      );
    },
  );
}

/** Reading a conversation beyond the list's limit changes no list, so each receipt recounts. */
function* countUnreadOnServer(userId: string, backend: Backend): SagaGenerator<void> {
  function* recount(): SagaGenerator<void> {
    const outcome = yield* retryUntilAnswered(() =>
      backend.conversations.fetchTotalUnreadCount(userId),
    );
    if ('result' in outcome) yield* put(totalUnreadCountReceived(outcome.result));
  }

  yield* takeLatest(readReceiptSent, recount);
  yield* race([recount(), take(readReceiptSent)]);
}

function watchTotalUnreadCount(userId: string, backend: Backend): SagaGenerator<void> {
  return runOnChange(
    (state) => selectConversationList(state, 'unread'),
    function* (list) {
      if (list === undefined) return;
      if (list.conversations.length === list.maxCount)
        return yield* countUnreadOnServer(userId, backend);
      const totalCount = list.conversations.reduce(
        (sum, conversation) => sum + getUnreadCount(conversation, userId),
        0,
      );
      yield* put(totalUnreadCountReceived(totalCount));
    },
  );
}

export function* watchConversationLists(userId: string, backend: Backend): SagaGenerator<void> {
  yield* all([
    watchTotalUnreadCount(userId, backend),
    ...CONVERSATION_FILTERS.map((filter) => watchList(userId, backend, filter)),
  ]);
}
