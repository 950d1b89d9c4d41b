import type { Profile } from '@barsati/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePublicProfile } from '../../hooks/profiles';
import { formatJoinedDate, joinDetails } from '../../text/formats';
import { Icon, PressableArea, Skeleton, Text } from '../ui';
import { UserAvatar } from './UserAvatar';

const SIZES = {
  regular: { avatarSize: 52, nameVariant: 'label' },
  large: { avatarSize: 72, nameVariant: 'title' },
} as const;

interface AuthorLinkProps {
  userId: string;
  /** The caption under the name. `profile` is undefined while it loads, and for a deleted user. */
  describeAuthor: (profile: Profile | undefined) => string;
  size?: keyof typeof SIZES;
}

/** Shows who wrote a post, and opens their public profile. */
export function AuthorLink({
  userId,
  describeAuthor,
  size = 'regular',
}: AuthorLinkProps): ReactElement {
  const navigation = useNavigation();
  const { profile, displayName, isDeleted } = usePublicProfile(userId);
  const { avatarSize, nameVariant } = SIZES[size];
  const joinedDate = profile && formatJoinedDate(profile.createdAt);
  const captions = [describeAuthor(profile), joinedDate].filter(Boolean);

  return (
    <PressableArea
      role="link"
      label={joinDetails([`Posted by ${displayName ?? 'a Barsati user'}`, ...captions])}
      isDisabled={isDeleted}
      onPress={() => navigation.navigate('PublicProfile', { userId })}
      className="flex-row items-center gap-3"
    >
      <UserAvatar profile={profile} size={avatarSize} />
      <View className="flex-1">
        {displayName === undefined ? (
          <Skeleton className="my-1 h-4 w-1/2 rounded-full" />
        ) : (
          <Text variant={nameVariant}>{displayName}</Text>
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
