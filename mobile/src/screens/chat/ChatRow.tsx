import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { UserAvatar } from '../../components/people/UserAvatar';
import { StoredPhoto } from '../../components/StoredPhoto';
import { CountBadge, PressableArea, Skeleton, Text } from '../../components/ui';
import { useChatParticipant, type ChatParticipant } from '../../hooks/conversations';
import { formatActivityTime, POST_SUMMARY_STATUS_LABELS } from '../../text/chatText';
import { joinDetails } from '../../text/formats';
import type { ChatItem } from './chatItems';

interface ChatPictureProps {
  photoKey: string | null;
  profile: ChatParticipant['profile'];
}

function ChatPicture({ photoKey, profile }: ChatPictureProps): ReactElement {
  if (photoKey === null) return <UserAvatar profile={profile} size={58} className="mr-1" />;
  return (
    <View aria-hidden className="mr-1">
      <StoredPhoto
        photoKey={photoKey}
        size="thumbnail"
        className="h-[58px] w-[58px] rounded-button"
      />
      <View className="absolute -bottom-1.5 -right-2 rounded-full bg-surface p-0.5">
        <UserAvatar profile={profile} size={28} />
      </View>
    </View>
  );
}

const PREVIEW_TEXT_PROPS = {
  regular: { variant: 'body', color: 'muted' },
  emphasized: { variant: 'label', color: 'foreground' },
  failed: { variant: 'body', color: 'danger' },
} as const;

interface ChatRowProps {
  item: ChatItem;
  currentTime: number;
  isFirst: boolean;
  isLast: boolean;
}

/** Consecutive rows form one card. */
export function ChatRow({ item, currentTime, isFirst, isLast }: ChatRowProps): ReactElement {
  const { conversationId, post, preview, unreadCount } = item;
  const navigation = useNavigation();
  const { profile, displayName } = useChatParticipant(item.otherUserId);
  const postLine = joinDetails([POST_SUMMARY_STATUS_LABELS[post.status], post.title]);
  const time = formatActivityTime(item.activityTime, currentTime);
  const unreadLabel = unreadCount > 0 && `${unreadCount} unread`;

  return (
    <View
      className={`bg-surface px-4 ${isFirst ? 'rounded-t-card' : ''} ${isLast ? 'mb-3 rounded-b-card' : ''}`}
    >
      <PressableArea
        role="button"
        label={[displayName, postLine, preview, time, unreadLabel].filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('ChatThread', { conversationId })}
        className={`flex-row items-center gap-3 border-border py-3.5 ${isLast ? '' : 'border-b'}`}
      >
        <ChatPicture photoKey={post.photoKey} profile={profile} />
        <View className="flex-1">
          <View className="flex-row items-center justify-between gap-2">
            {displayName === undefined ? (
              <Skeleton className="my-1 h-3.5 w-28 rounded-full" />
            ) : (
              <Text variant="label" numberOfLines={1} className="flex-1">
                {displayName}
              </Text>
            )}
            <Text variant="caption" color="muted">
              {time}
            </Text>
          </View>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {postLine}
          </Text>
          <View className="flex-row items-center gap-2">
            <Text {...PREVIEW_TEXT_PROPS[item.previewStyle]} numberOfLines={1} className="flex-1">
              {preview}
            </Text>
            <CountBadge count={unreadCount} />
          </View>
        </View>
      </PressableArea>
    </View>
  );
}

export function ChatRowSkeleton(): ReactElement {
  return (
    <View className="flex-row items-center gap-4 py-3">
      <Skeleton className="h-[58px] w-[58px] rounded-button" />
      <View className="flex-1 gap-2">
        <Skeleton className="h-3.5 w-2/5 rounded-full" />
        <Skeleton className="h-3 w-4/5 rounded-full" />
        <Skeleton className="h-3.5 w-3/5 rounded-full" />
      </View>
    </View>
  );
}
