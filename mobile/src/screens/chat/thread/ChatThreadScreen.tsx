import { getVisitChangeTime } from '@barsati/domain';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import type { FlatList } from 'react-native';

import { OfflineBanner } from '../../../components/states/OfflineBanner';
import { Banner, Button, EmptyState, Screen, ScreenHeader } from '../../../components/ui';
import { useSendMessage } from '../../../hooks/messageQueue';
import { useThread } from '../../../hooks/thread';
import { useRecipient } from '../../../hooks/threadSubject';
import type { ScreenProps } from '../../../navigation/routes';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { ThreadHeader } from './ThreadHeader';
import { ThreadSheets, type ThreadSheetName } from './ThreadSheets';
import type { TimelineItem } from './timeline';
import { VisitSheet } from './VisitSheet';

const LATEST_POSITION = { offset: 0, animated: false };

function UnavailableThread(): ReactElement {
  const navigation = useNavigation();
  return (
    <Screen header={<ScreenHeader title="Chat" />} isScrollable>
      <EmptyState illustration="chats" title="This chat is no longer available">
        <Button
          label="See your chats"
          onPress={() => navigation.navigate('Home', { screen: 'Chats' }, { pop: true })}
        />
      </EmptyState>
    </Screen>
  );
}

export function ChatThreadScreen({ route }: ScreenProps<'ChatThread'>): ReactElement {
  const { conversationId } = route.params;
  const thread = useThread(conversationId);
  const recipient = useRecipient(thread.subject);
  const queueMessage = useSendMessage(conversationId, thread.subject);
  const [openSheetName, setOpenSheetName] = useState<ThreadSheetName | null>(null);
  const listRef = useRef<FlatList<TimelineItem>>(null);
  const visit = thread.conversation?.visit;
  const visitChangeTime = visit ? getVisitChangeTime(visit) : null;

  // A change moves the visit's card to the end, and an open thread marks it as seen.
  useEffect(() => {
    if (visitChangeTime !== null) listRef.current?.scrollToOffset(LATEST_POSITION);
  }, [visitChangeTime]);

  if (thread.isUnavailable) return <UnavailableThread />;

  const canProposeVisit = thread.subject?.post.status !== 'removed';
  const openVisitSheet = (): void => setOpenSheetName('visit');

  function scrollToLatest(): void {
    listRef.current?.scrollToOffset(LATEST_POSITION);
  }

  function sendMessage(body: string): void {
    queueMessage(body);
    scrollToLatest();
  }

  function renderFooter(): ReactElement {
    if (recipient?.isDeleted)
      return (
        <Banner
          tone="neutral"
          icon="lock-closed-outline"
          message="This account was deleted, so you can't reply."
        />
      );
    if (recipient?.isBlocked) {
      const action = { label: 'Unblock', onPress: () => setOpenSheetName('block') };
      return (
        <Banner
          tone="neutral"
          icon="hand-left-outline"
          message="You blocked this user."
          action={action}
        />
      );
    }
    return (
      <Composer
        conversationId={conversationId}
        onSend={sendMessage}
        onPlanVisit={canProposeVisit ? openVisitSheet : undefined}
      />
    );
  }

  return (
    <Screen
      background="surface"
      header={
        <ThreadHeader
          thread={thread}
          recipient={recipient}
          onOpenMenu={() => setOpenSheetName('menu')}
        />
      }
      footer={renderFooter()}
      className="border-t border-border bg-background"
    >
      <OfflineBanner message="Messages send when you reconnect." className="mx-4 my-2" />
      <MessageList
        ref={listRef}
        thread={thread}
        canSend={recipient?.isReachable ?? true}
        canProposeVisit={canProposeVisit}
        onSend={sendMessage}
        onPlanVisit={openVisitSheet}
        onReport={() => setOpenSheetName('report')}
        onScrollToLatest={scrollToLatest}
      />
      <VisitSheet
        isOpen={openSheetName === 'visit'}
        onClose={() => setOpenSheetName(null)}
        thread={thread}
        canPropose={canProposeVisit}
      />
      {recipient && (
        <ThreadSheets
          thread={thread}
          recipient={recipient}
          openSheetName={openSheetName}
          onChangeSheet={setOpenSheetName}
          onSend={sendMessage}
        />
      )}
    </Screen>
  );
}
