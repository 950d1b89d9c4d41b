import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { LoadingState } from '../../../components/states/LoadingState';
import { Button, EmptyState, Skeleton } from '../../../components/ui';
import type { ListingDetail } from '../../../hooks/listingDetail';
import { useOpenListingsTab } from '../useOpenListingsTab';

/** The states of Listing Detail that have no listing to show. */
export function ListingFallback({ detail }: { detail: ListingDetail }): ReactElement {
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
      <Skeleton className="aspect-[7/4] rounded-card" />
      <Skeleton className="mt-2 h-6 w-4/5 rounded-full" />
      <Skeleton className="h-3.5 w-1/2 rounded-full" />
      <Skeleton className="h-20 rounded-card" />
      <Skeleton className="h-48 rounded-card" />
    </LoadingState>
  );
}
