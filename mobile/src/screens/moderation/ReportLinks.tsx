import type { Report } from '@barsati/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { UserAvatar } from '../../components/people/UserAvatar';
import { Button, PressableArea, Text } from '../../components/ui';
import { useOpenPost } from '../../hooks/postNavigation';
import { usePublicProfile } from '../../hooks/profiles';

/** Opens the reported user and post in their current state. */
export function ReportLinks({ report }: { report: Report }): ReactElement {
  const { targetType, targetId, targetUserId } = report;
  const navigation = useNavigation();
  const openPost = useOpenPost();
  const { profile, displayName } = usePublicProfile(targetUserId);

  return (
    <View className="-my-1 flex-row items-center">
      <PressableArea
        role="button"
        label={`Profile of ${displayName ?? 'the reported user'}`}
        onPress={() => navigation.navigate('PublicProfile', { userId: targetUserId })}
        className="flex-1 flex-row items-center gap-2"
      >
        <UserAvatar profile={profile} size={32} />
        <Text variant="label" numberOfLines={1} className="flex-1">
          {displayName}
        </Text>
      </PressableArea>
      {targetType !== 'user' && (
        <Button
          label="View post"
          variant="text"
          size="small"
          className="-mr-3"
          onPress={() => openPost({ postType: targetType, postId: targetId })}
        />
      )}
    </View>
  );
}
