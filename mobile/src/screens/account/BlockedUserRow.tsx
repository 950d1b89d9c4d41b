import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { UserAvatar } from '../../components/people/UserAvatar';
import { Button, Card, PressableArea, Skeleton, Text } from '../../components/ui';
import { useIsOffline } from '../../hooks/device';
import { usePublicProfile } from '../../hooks/profiles';

interface BlockedUserRowProps {
  userId: string;
  onUnblock: (userId: string, name: string) => void;
}

export function BlockedUserRow({ userId, onUnblock }: BlockedUserRowProps): ReactElement {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { profile, displayName } = usePublicProfile(userId);

  if (displayName === undefined) {
    return (
      <Card className="mb-3 flex-row items-center gap-3">
        <Skeleton className="h-11 w-11 rounded-full" />
        <Skeleton className="h-4 w-32 rounded-full" />
      </Card>
    );
  }

  return (
    <Card className="mb-3 flex-row items-center gap-3">
      <PressableArea
        role="button"
        label={displayName}
        accessibilityHint="Opens their profile"
        onPress={() => navigation.navigate('PublicProfile', { userId })}
        className="flex-1 flex-row items-center gap-3"
      >
        <UserAvatar profile={profile} />
        <View className="flex-1">
          <Text variant="label" numberOfLines={1}>
            {displayName}
          </Text>
        </View>
      </PressableArea>
      <Button
        label="Unblock"
        accessibilityLabel={`Unblock ${displayName}`}
        variant="secondary"
        size="small"
        isDisabled={isOffline}
        onPress={() => onUnblock(userId, displayName)}
      />
    </Card>
  );
}
