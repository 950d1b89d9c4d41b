import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LoadingState } from '../../../components/states/LoadingState';
import { Button, EmptyState, Screen, ScreenHeader } from '../../../components/ui';
import type { ListingDetail } from '../../../hooks/listingDetail';
import { useOpenListingsTab } from '../useOpenListingsTab';
import { ListingSkeleton } from './ListingSkeleton';

function FallbackContent({ detail }: { detail: ListingDetail }): ReactElement {
  const navigation = useNavigation();
  const openListingsTab = useOpenListingsTab();

  if (detail.isPosterBlocked) {
    return (
      <EmptyState
        illustration="safety"
        title="You blocked this person"
        message="Unblock them to see their listings again."
      >
        <Button label="Blocked users" onPress={() => navigation.navigate('BlockedUsers')} />
      </EmptyState>
    );
  }
  if (detail.listing === null) {
    return (
      <EmptyState
        illustration="search"
        title="This place is no longer available"
        message="The listing has been taken down."
      >
        <Button label="See other places" onPress={openListingsTab} />
      </EmptyState>
    );
  }
  return (
    <LoadingState query={detail}>
      <ListingSkeleton />
    </LoadingState>
  );
}

/** The states of Listing Detail that have no listing to show. */
export function ListingFallback({ detail }: { detail: ListingDetail }): ReactElement {
  const { top } = useSafeAreaInsets();
  const header = (
    <View className="absolute inset-x-0 z-10" style={{ top }}>
      <ScreenHeader />
    </View>
  );
  return (
    <Screen isScrollable isFullBleed header={header} className="px-4">
      <FallbackContent detail={detail} />
    </Screen>
  );
}
