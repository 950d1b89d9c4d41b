import { MAX_ACTIVE_LISTINGS } from '@barsati/domain';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LoadingState } from '../../../components/states/LoadingState';
import { StaleContentBanner } from '../../../components/states/StaleContentBanner';
import {
  Button,
  Card,
  EmptyState,
  Screen,
  ScreenHeader,
  Skeleton,
  Text,
  useListPadding,
} from '../../../components/ui';
import { useDraft } from '../../../hooks/draft';
import { useActiveListingCount, useGetOwnListingsQuery } from '../../../hooks/listings';
import { usePullToRefresh } from '../../../hooks/paging';
import type { ScreenProps } from '../../../navigation/routes';
import { DraftCard } from './DraftCard';
import { OwnListingCard } from './OwnListingCard';

function OwnListingSkeleton(): ReactElement {
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <Skeleton className="h-[88px] w-[88px] rounded-photo" />
        <View className="flex-1 gap-3">
          <Skeleton className="h-5 w-1/3 rounded-full" />
          <Skeleton className="h-3.5 rounded-full" />
          <Skeleton className="h-4 w-1/2 rounded-full" />
        </View>
      </View>
      <Skeleton className="h-11 rounded-button" />
    </Card>
  );
}

export function MyListingsScreen({ navigation }: ScreenProps<'MyListings'>): ReactElement {
  const listPadding = useListPadding();
  const query = useGetOwnListingsQuery();
  const { data: listings, refetch } = query;
  const activeCount = useActiveListingCount();
  const draft = useDraft();
  const pullToRefresh = usePullToRefresh(refetch);
  const openWizard = (): void => navigation.navigate('PostListing');

  const header = (
    <ScreenHeader
      title="My Listings"
      right={
        <Button
          label="Post"
          accessibilityLabel="Post a listing"
          icon="add"
          variant="secondary"
          size="small"
          onPress={openWizard}
        />
      }
    >
      {activeCount !== undefined && (
        <Text variant="caption" color="muted">
          {activeCount} of {MAX_ACTIVE_LISTINGS} active
        </Text>
      )}
    </ScreenHeader>
  );

  const listHeader = (
    <View className="pt-2">
      {listings && (
        <StaleContentBanner
          query={query}
          offlineMessage="Connect to change your listings."
          className="mb-3"
        />
      )}
      {draft && <DraftCard draft={draft} />}
    </View>
  );

  function renderEmptyList(): ReactElement | null {
    if (listings === undefined) {
      return (
        <LoadingState query={query}>
          <OwnListingSkeleton />
          <OwnListingSkeleton />
        </LoadingState>
      );
    }
    if (draft !== null) return null;
    // After a first publish, the cached list is empty until its refetch ends.
    if (query.isFetching) return <OwnListingSkeleton />;
    return (
      <EmptyState
        illustration="posts"
        title="Have a place to rent out?"
        message="Post a flat, room or PG for free, and hear from people directly."
      >
        <Button label="Post your first listing" onPress={openWizard} />
      </EmptyState>
    );
  }

  return (
    <Screen header={header}>
      <FlashList
        data={listings}
        keyExtractor={(listing) => listing.id}
        renderItem={({ item }) => <OwnListingCard listing={item} />}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={renderEmptyList()}
        contentContainerStyle={listPadding}
        maintainVisibleContentPosition={{ disabled: true }}
        {...pullToRefresh}
      />
    </Screen>
  );
}
