import type { PostReference, PostSummary } from '@barsati/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { StoredPhoto } from '../../../components/StoredPhoto';
import { Icon, IconTile, PressableArea, Tag, Text } from '../../../components/ui';
import { useOpenPost } from '../../../hooks/postNavigation';
import { POST_SUMMARY_STATUS_LABELS } from '../../../text/chatText';
import { joinDetails } from '../../../text/formats';

const POST_ICONS = { listing: 'home-outline', requirement: 'megaphone-outline' } as const;

interface PostSummaryCardProps {
  post: PostReference;
  summary: PostSummary;
}

export function PostSummaryCard({ post, summary }: PostSummaryCardProps): ReactElement {
  const openPost = useOpenPost();
  const isRemoved = summary.status === 'removed';
  const statusLabel = isRemoved ? null : POST_SUMMARY_STATUS_LABELS[summary.status];
  const subtitle = isRemoved ? 'No longer available' : summary.subtitle;

  return (
    <PressableArea
      role="link"
      label={joinDetails([summary.title, subtitle, statusLabel])}
      isDisabled={isRemoved}
      onPress={() => openPost(post)}
      className="flex-row items-center gap-2.5 rounded-photo bg-background p-2 pr-3"
    >
      {summary.photoKey === null ? (
        <IconTile icon={POST_ICONS[post.postType]} tone={isRemoved ? 'neutral' : 'primary'} />
      ) : (
        <StoredPhoto
          photoKey={summary.photoKey}
          size="thumbnail"
          className="h-11 w-11 rounded-xl"
        />
      )}
      <View className="flex-1 gap-0.5">
        <Text variant="captionStrong" numberOfLines={1}>
          {summary.title}
        </Text>
        <Text variant="caption" color="muted" numberOfLines={1}>
          {subtitle}
        </Text>
      </View>
      {statusLabel !== null && <Tag label={statusLabel} tone="warning" />}
      {summary.status === 'active' && <Icon name="chevron-forward" size={16} />}
    </PressableArea>
  );
}
