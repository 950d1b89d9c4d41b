import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { OfflineBanner } from '../../components/states/OfflineBanner';
import { PagingFooter } from '../../components/states/PagingFooter';
import { Card, Screen, SingleChoiceChips, TabHeader, useListPadding } from '../../components/ui';
import { useCurrentTime } from '../../hooks/clock';
import {
  CONVERSATION_FILTERS,
  useConversations,
  type ConversationFilter,
} from '../../hooks/conversations';
import { useQueuedMessages } from '../../hooks/messageQueue';
import { useOwnProfile } from '../../hooks/session';
import { buildOptions } from '../../text/labels';
import { buildChatItems, type ChatItem } from './chatItems';
import { ChatRow, ChatRowSkeleton } from './ChatRow';
import { ListenerLoadingState } from './ListenerLoadingState';
import { NoChats } from './NoChats';

const FILTER_OPTIONS = buildOptions(CONVERSATION_FILTERS, {
  all: { label: 'All' },
  unread: { label: 'Unread' },
  ownPosts: { label: 'My posts' },
});

export function ChatsScreen(): ReactElement {
  const [filter, setFilter] = useState<ConversationFilter>('all');
  const { conversations, paging } = useConversations(filter);
  const queuedMessages = useQueuedMessages();
  const userId = useOwnProfile().id;
  const currentTime = useCurrentTime();
  const listPadding = useListPadding();

  const listRef = useRef<FlashListRef<ChatItem>>(null);
  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToTop(), [filter]);

  const items = buildChatItems(
    { conversations: conversations ?? [], queuedMessages, userId, currentTime },
    filter,
  );

  const emptyList = conversations ? (
    <NoChats filter={filter} onShowAll={() => setFilter('all')} />
  ) : (
    <ListenerLoadingState>
      <Card padding="rows">
        <ChatRowSkeleton />
        <ChatRowSkeleton />
        <ChatRowSkeleton />
      </Card>
    </ListenerLoadingState>
  );

  return (
    <Screen header={<TabHeader title="Chats" />}>
      <View className="gap-3 px-4 pb-3 pt-1">
        <SingleChoiceChips
          label="Filter chats"
          isLabelHidden
          options={FILTER_OPTIONS}
          value={filter}
          onChange={setFilter}
        />
        {conversations && <OfflineBanner message="Showing your saved chats." />}
      </View>
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={(item) => item.conversationId}
        renderItem={({ item, index }) => (
          <ChatRow
            item={item}
            currentTime={currentTime}
            isFirst={index === 0}
            isLast={index === items.length - 1}
          />
        )}
        ListEmptyComponent={emptyList}
        ListFooterComponent={<PagingFooter paging={paging} label="Show older chats" />}
        contentContainerStyle={listPadding}
        // A chat with a new message moves to the top, where it must come into view.
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={paging.handleEndReached}
      />
    </Screen>
  );
}
