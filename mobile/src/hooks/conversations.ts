import type { Conversation } from '@barsati/domain';
import { useEffect, useMemo } from 'react';

import type { ConversationFilter } from '../api/conversations';
import {
  conversationFilterSelected,
  conversationPageRequested,
  participantReceived,
  selectConversationList,
  selectParticipantsById,
  selectRequestedCount,
  selectTotalUnreadCount,
  type Participant,
} from '../store/slices/conversations';
import type { Paging } from './paging';
import { DELETED_USER_NAME, usePublicProfile } from './profiles';
import { useAppDispatch, useAppSelector } from './store';

export { CONVERSATION_FILTERS, type ConversationFilter } from '../api/conversations';

export function useTotalUnreadCount(): number {
  return useAppSelector(selectTotalUnreadCount);
}

interface Conversations {
  /** Undefined until they arrive from storage or from the server. */
  conversations: Conversation[] | undefined;
  paging: Paging;
}

export function useConversations(filter: ConversationFilter): Conversations {
  const dispatch = useAppDispatch();
  const list = useAppSelector((state) => selectConversationList(state, filter));
  const requestedCount = useAppSelector((state) => selectRequestedCount(state, filter));

  useEffect(() => {
    dispatch(conversationFilterSelected(filter));
  }, [dispatch, filter]);

  const hasNextPage = list !== undefined && list.conversations.length === list.maxCount;
  function fetchNextPage(): void {
    if (hasNextPage) dispatch(conversationPageRequested(filter));
  }

  return {
    conversations: list?.conversations,
    paging: {
      hasNextPage,
      isFetchingNextPage: hasNextPage && requestedCount > list.maxCount,
      fetchNextPage,
      handleEndReached: fetchNextPage,
    },
  };
}

export interface ChatParticipant {
  /** Undefined until it arrives from storage or from the server. */
  profile: Participant | undefined;
  displayName: string | undefined;
  isDeleted: boolean;
}

/** As `usePublicProfile`, and falls back to the stored name and photo. */
export function useChatParticipant(userId: string | undefined): ChatParticipant {
  const dispatch = useAppDispatch();
  const { profile, displayName, isDeleted } = usePublicProfile(userId);
  const storedParticipant = useAppSelector((state) =>
    userId === undefined ? undefined : selectParticipantsById(state)[userId],
  );
  const loadedParticipant = useMemo(() => {
    if (userId === undefined || (profile === undefined && !isDeleted)) return undefined;
    return {
      id: userId,
      name: profile?.name ?? '',
      photoKey: profile?.photoKey ?? null,
      isDeleted,
    };
  }, [userId, profile, isDeleted]);

  useEffect(() => {
    if (loadedParticipant) dispatch(participantReceived(loadedParticipant));
  }, [dispatch, loadedParticipant]);

  const participant = loadedParticipant ?? storedParticipant;
  if (participant === undefined) return { profile: undefined, displayName, isDeleted };
  return {
    profile: participant,
    displayName: participant.isDeleted ? DELETED_USER_NAME : participant.name,
    isDeleted: participant.isDeleted,
  };
}
