import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { UserAvatar } from '../../../components/people/UserAvatar';
import { IconButton, PressableArea, ScreenHeader, Skeleton, Text } from '../../../components/ui';
import type { Thread } from '../../../hooks/thread';
import type { Recipient } from '../../../hooks/threadSubject';
import { PostSummaryCard } from './PostSummaryCard';

function RecipientLink({ recipient }: { recipient: Recipient }): ReactElement {
  const navigation = useNavigation();
  const { userId, profile, displayName, isDeleted } = recipient;
  return (
    <PressableArea
      role="link"
      label={`${displayName ?? 'User'}, view profile`}
      isDisabled={isDeleted}
      onPress={() => navigation.navigate('PublicProfile', { userId })}
      className="flex-row items-center gap-2.5"
    >
      <UserAvatar profile={profile} size={40} />
      {displayName === undefined ? (
        <Skeleton className="h-4 w-24 rounded-full" />
      ) : (
        <Text variant="heading" numberOfLines={1} className="flex-1">
          {displayName}
        </Text>
      )}
    </PressableArea>
  );
}

interface ThreadHeaderProps {
  thread: Thread;
  recipient: Recipient | undefined;
  onOpenMenu: () => void;
}

/** Hides the post while the keyboard is open, when a small phone has no height for it. */
export function ThreadHeader({ thread, recipient, onOpenMenu }: ThreadHeaderProps): ReactElement {
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  if (recipient === undefined || thread.subject === undefined) return <ScreenHeader title="Chat" />;
  return (
    <>
      <ScreenHeader
        right={<IconButton icon="ellipsis-horizontal" label="Chat menu" onPress={onOpenMenu} />}
      >
        <RecipientLink recipient={recipient} />
      </ScreenHeader>
      {!isKeyboardVisible && (
        <View className="px-4 pb-3 pt-1">
          <PostSummaryCard post={thread.post} summary={thread.subject.post} />
        </View>
      )}
    </>
  );
}
