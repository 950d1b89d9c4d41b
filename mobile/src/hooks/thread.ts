import {
  parseConversationId,
  type Conversation,
  type Message,
  type PostReference,
} from '@barsati/domain';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import type { MessageCursor } from '../api/messages';
import { useFetchOlderMessagesMutation } from '../store/endpoints/chat';
import {
  isThreadComplete,
  selectConversation,
  selectThread,
  threadBlurred,
  threadFocused,
} from '../store/slices/threads';
import { useIsOffline } from './device';
import { useQueuedMessages, type QueuedMessage, type ThreadSubject } from './messageQueue';
import type { Paging } from './paging';
import { useOwnProfile } from './session';
import { useAppDispatch, useAppSelector } from './store';
import { useThreadSubject } from './threadSubject';

export interface Thread {
  conversationId: string;
  post: PostReference;
  /** Undefined while it loads, and until the first message or visit creates it. */
  conversation: Conversation | undefined;
  subject: ThreadSubject | undefined;
  /** Newest first. */
  messages: Message[];
  /** Sent, and not yet among `messages`. Oldest first, like `queuedMessages`. */
  acknowledgedMessages: Message[];
  queuedMessages: QueuedMessage[];
  isInitiator: boolean;
  isLoading: boolean;
  /** The conversation does not exist, and this user cannot start it. */
  isUnavailable: boolean;
  /** True when no message precedes `messages`. */
  isComplete: boolean;
  paging: Paging;
}

function useOlderMessages(conversationId: string, cursor?: MessageCursor | null): Paging {
  const isOffline = useIsOffline();
  const [fetchOlderMessages, { isLoading, isError }] = useFetchOlderMessagesMutation();

  function fetchNextPage(): void {
    if (cursor && !isLoading) void fetchOlderMessages({ conversationId, cursor });
  }

  return {
    hasNextPage: Boolean(cursor),
    isFetchingNextPage: isLoading,
    fetchNextPage,
    handleEndReached() {
      if (!isError && !isOffline) fetchNextPage();
    },
  };
}

/** While the screen is focused, the store listens to the thread, marks it read and holds its lease. */
export function useThread(conversationId: string): Thread {
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const { post, initiatorId } = parseConversationId(conversationId);
  const isInitiator = useOwnProfile().id === initiatorId;
  const thread = useAppSelector((state) => selectThread(state, conversationId));
  const conversation = useAppSelector((state) => selectConversation(state, conversationId));
  const queuedMessages = useQueuedMessages().filter(
    (message) => message.conversationId === conversationId,
  );

  useFocusEffect(
    useCallback(() => {
      dispatch(threadFocused(conversationId));
      return () => dispatch(threadBlurred(conversationId));
    }, [dispatch, conversationId]),
  );

  const isAssumedNew = isOffline && isInitiator && conversation === undefined;
  return {
    conversationId,
    post,
    conversation,
    subject: useThreadSubject(post, conversation) ?? queuedMessages[0]?.subject,
    messages: thread.messages ?? [],
    acknowledgedMessages: thread.acknowledgedMessages,
    queuedMessages,
    isInitiator,
    isLoading: thread.messages === undefined && !isAssumedNew,
    isUnavailable: thread.conversation === null && !isInitiator,
    isComplete: isThreadComplete(thread) || isAssumedNew,
    paging: useOlderMessages(conversationId, thread.olderCursor),
  };
}
