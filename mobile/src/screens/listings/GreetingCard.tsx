import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { UserAvatar } from '../../components/people/UserAvatar';
import { SearchBar } from '../../components/search/SearchBar';
import { Button, Card, Text } from '../../components/ui';
import { useOwnProfile } from '../../hooks/session';
import { getFirstName } from '../../text/formats';

interface GreetingCardProps {
  cityName: string;
  onOpenFilters: () => void;
}

export const GreetingCard = memo(function GreetingCard({
  cityName,
  onOpenFilters,
}: GreetingCardProps): ReactElement {
  const navigation = useNavigation();
  const profile = useOwnProfile();
  return (
    <Card padding="none" className="gap-3 p-3.5">
      <View className="flex-row items-center gap-3">
        <UserAvatar profile={profile} />
        <View className="flex-1">
          <Text role="heading" variant="heading" numberOfLines={1}>
            Hi, {getFirstName(profile.name)}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={2} className="-mr-2">
            Find your place in {cityName}
          </Text>
        </View>
        <Button
          label="Post"
          accessibilityLabel="Post a listing"
          icon="add"
          variant="secondary"
          size="small"
          onPress={() => navigation.navigate('PostListing')}
        />
      </View>
      <SearchBar variant="list" onOpenFilters={onOpenFilters} />
    </Card>
  );
});
