import type { Requirement } from '@barsati/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { UserAvatar } from '../../components/people/UserAvatar';
import { Icon, PressableArea, Skeleton, Text } from '../../components/ui';
import type { PublicProfile } from '../../hooks/profiles';
import { formatJoinedDate, joinDetails } from '../../text/formats';
import { describeAuthor } from '../../text/requirementText';

interface AuthorHeaderProps {
  requirement: Requirement;
  author: PublicProfile;
}

export function AuthorHeader({ requirement, author }: AuthorHeaderProps): ReactElement {
  const navigation = useNavigation();
  const { profile, displayName, isDeleted } = author;
  const captions = [
    describeAuthor(requirement, profile),
    profile && formatJoinedDate(profile.createdAt),
  ].filter(Boolean);

  return (
    <PressableArea
      role="link"
      label={joinDetails([displayName, ...captions, 'View profile'])}
      isDisabled={isDeleted}
      onPress={() => navigation.navigate('PublicProfile', { userId: requirement.userId })}
      className="flex-row items-center gap-3.5"
    >
      <UserAvatar profile={profile} size={72} />
      <View className="flex-1">
        {displayName === undefined ? (
          <Skeleton className="my-1 h-5 w-2/3 rounded-full" />
        ) : (
          <Text variant="title">{displayName}</Text>
        )}
        {captions.map((caption) => (
          <Text key={caption} variant="caption" color="muted">
            {caption}
          </Text>
        ))}
      </View>
      {!isDeleted && <Icon name="chevron-forward" color="muted" size={18} />}
    </PressableArea>
  );
}
