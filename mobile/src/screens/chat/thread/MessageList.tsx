import { useState, type ReactElement, type Ref } from 'react';
import { FlatList, ScrollView, View } from 'react-native';

import { ScamWarning } from '../../../components/safety/ScamWarning';
import { PagingFooter } from '../../../components/states/PagingFooter';
import { IconButton, Skeleton, Tag } from '../../../components/ui';
import { useCurrentTime } from '../../../hooks/clock';
import { useOwnProfile } from '../../../hooks/session';
import type { Thread } from '../../../hooks/thread';
import { formatDay } from '../../../text/chatText';
import { ListenerLoadingState } from '../ListenerLoadingState';
import { FailedMessage } from './FailedMessage';
import { MessageBubble } from './MessageBubble';
import { Openers } from './Openers';
import { buildTimeline, type TimelineItem } from './timeline';
import { VisitCard } from './VisitCard';

/** A new message scrolls into view within this distance of the end, and moves nothing beyond it. */
const AUTOSCROLL_THRESHOLD = 120;

function MessageListSkeleton(): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1, justifyContent: 'flex-end', padding: 16 }}
    >
      <ListenerLoadingState>
        <Skeleton className="h-14 w-2/5 self-end rounded-[20px]" />
        <Skeleton className="h-20 w-3/4 rounded-[20px]" />
        <Skeleton className="h-14 w-3/5 self-end rounded-[20px]" />
      </ListenerLoadingState>
    </ScrollView>
  );
}

function ThreadStart({ thread }: { thread: Thread }): ReactElement {
  if (!thread.isComplete)
    return <PagingFooter paging={thread.paging} label="Show older messages" />;
  return (
    <Tag
      icon="shield-checkmark-outline"
      label="Never pay before you visit"
      tone="warning"
      className="self-center"
    />
  );
}

interface MessageListProps {
  ref: Ref<FlatList<TimelineItem>>;
  thread: Thread;
  canSend: boolean;
  canProposeVisit: boolean;
  onSend: (body: string) => void;
  onPlanVisit: () => void;
  onReport: () => void;
  onScrollToLatest: () => void;
}

export function MessageList({
  ref,
  thread,
  canSend,
  canProposeVisit,
  onSend,
  onPlanVisit,
  onReport,
  onScrollToLatest,
}: MessageListProps): ReactElement {
  const currentTime = useCurrentTime();
  const [isScrolledUp, setIsScrolledUp] = useState(false);
  const items = buildTimeline(thread, useOwnProfile().id);
  if (thread.isLoading && items.length === 0) return <MessageListSkeleton />;

  function renderContent(item: TimelineItem): ReactElement {
    switch (item.type) {
      case 'day':
        return (
          <Tag label={formatDay(item.time, currentTime)} className="mb-0.5 mt-2 self-center" />
        );
      case 'failedMessage':
        return <FailedMessage message={item.message} />;
      case 'visit':
        return (
          <VisitCard
            conversationId={thread.conversationId}
            visit={item.visit}
            currentTime={currentTime}
            canPropose={canProposeVisit}
            onChange={canSend ? onPlanVisit : undefined}
          />
        );
      case 'message':
        return (
          <>
            <MessageBubble body={item.message.body} createdAt={item.time} status={item.status} />
            {item.status === 'received' && (
              <ScamWarning text={item.message.body} onReport={onReport} className="mt-1.5" />
            )}
          </>
        );
    }
  }

  const hasOpeners = items.length === 0 && thread.isInitiator && canSend;
  return (
    <>
      <FlatList
        ref={ref}
        inverted
        data={items}
        renderItem={({ item }) => <View className="py-[3px]">{renderContent(item)}</View>}
        ListHeaderComponent={
          hasOpeners ? <Openers postType={thread.post.postType} onSend={onSend} /> : null
        }
        ListFooterComponent={<ThreadStart thread={thread} />}
        contentContainerStyle={{ paddingHorizontal: 16, paddingVertical: 10 }}
        maintainVisibleContentPosition={{
          minIndexForVisible: 0,
          autoscrollToTopThreshold: AUTOSCROLL_THRESHOLD,
        }}
        initialNumToRender={15}
        keyboardDismissMode="interactive"
        keyboardShouldPersistTaps="handled"
        onScroll={({ nativeEvent }) =>
          setIsScrolledUp(nativeEvent.contentOffset.y > AUTOSCROLL_THRESHOLD)
        }
        onEndReached={thread.paging.handleEndReached}
        onEndReachedThreshold={0.5}
      />
      {isScrolledUp && (
        <IconButton
          icon="chevron-down"
          label="Go to the latest message"
          variant="floating"
          onPress={onScrollToLatest}
          className="absolute bottom-3 right-4"
        />
      )}
    </>
  );
}
