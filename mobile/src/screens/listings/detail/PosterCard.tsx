import type { Listing } from '@barsati/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconCaption } from '../../../components/IconCaption';
import { UserAvatar } from '../../../components/people/UserAvatar';
import { Card, Icon, PressableArea, Skeleton, Text } from '../../../components/ui';
import { useCurrentTime } from '../../../hooks/clock';
import { usePublicProfile } from '../../../hooks/profiles';
import { formatJoinedDate, joinDetails } from '../../../text/formats';
import { POSTER_ROLE_LABELS } from '../../../text/labels';
import { formatInlineAge } from './detailText';

const CONFIRMED_CONTACT_LABELS = { phone: 'Phone confirmed', email: 'Email confirmed' };

export function PosterCard({ listing }: { listing: Listing }): ReactElement {
  const { ownerId, posterRole, status, confirmedAt } = listing;
  const navigation = useNavigation();
  const currentTime = useCurrentTime();
  const { profile, displayName, isDeleted } = usePublicProfile(ownerId);
  const captions = [
    joinDetails([
      posterRole && POSTER_ROLE_LABELS[posterRole].label,
      profile && CONFIRMED_CONTACT_LABELS[profile.contactType],
    ]),
    profile && formatJoinedDate(profile.createdAt),
  ].filter(Boolean);

  return (
    <Card className="gap-3">
      <PressableArea
        role="link"
        label={joinDetails([`Posted by ${displayName ?? 'a Barsati user'}`, ...captions])}
        isDisabled={isDeleted}
        onPress={() => navigation.navigate('PublicProfile', { userId: ownerId })}
        className="flex-row items-center gap-3"
      >
        <UserAvatar profile={profile} size={52} />
        <View className="flex-1">
          {displayName === undefined ? (
            <Skeleton className="my-1 h-4 w-1/2 rounded-full" />
          ) : (
            <Text variant="label">{displayName}</Text>
          )}
          {captions.map((caption) => (
            <Text key={caption} variant="caption" color="muted">
              {caption}
            </Text>
          ))}
        </View>
        {!isDeleted && <Icon name="chevron-forward" color="muted" size={18} />}
      </PressableArea>
      {status === 'active' && (
        <View className="border-t border-border pt-3">
          <IconCaption
            icon="time-outline"
            text={`The poster said ${formatInlineAge(confirmedAt, currentTime)} that it's available`}
          />
        </View>
      )}
    </Card>
  );
}
