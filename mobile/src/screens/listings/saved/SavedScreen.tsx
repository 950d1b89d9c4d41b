import { MAX_SAVED_SEARCHES } from '@barsati/domain';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListingCard } from '../../../components/listings/ListingCard';
import { ListingCardSkeleton } from '../../../components/listings/ListingCardSkeleton';
import { LoadingState } from '../../../components/states/LoadingState';
import { PagingFooter } from '../../../components/states/PagingFooter';
import { StaleContentBanner } from '../../../components/states/StaleContentBanner';
import {
  Button,
  Card,
  EmptyState,
  Screen,
  ScreenHeader,
  Text,
  useListPadding,
} from '../../../components/ui';
import { usePullToRefresh } from '../../../hooks/paging';
import { useSavedListingCount, useSavedListings } from '../../../hooks/savedListings';
import { useSavedSearches } from '../../../hooks/savedSearches';
import { useOpenListingsTab } from '../useOpenListingsTab';
import { SavedSearchRow } from './SavedSearchRow';
import { UnavailableListingCard } from './UnavailableListingCard';

function SectionHeading({ title, count }: { title: string; count: string | number }): ReactElement {
  return (
    <View className="flex-row items-baseline justify-between px-1 pt-1">
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <Text variant="caption" color="muted">
        {count}
      </Text>
    </View>
  );
}

function NoSavedListings(): ReactElement {
  const openListingsTab = useOpenListingsTab();
  return (
    <EmptyState
      illustration="saved"
      title="No saved places yet"
      message="Tap the heart on a place to keep it here."
    >
      <Button label="Browse places" onPress={openListingsTab} />
    </EmptyState>
  );
}

export function SavedScreen(): ReactElement {
  const listPadding = useListPadding();
  const savedListings = useSavedListings();
  const { items, paging } = savedListings;
  const savedCount = useSavedListingCount();
  const { savedSearches, ...searchesQuery } = useSavedSearches();
  const refetchAll = (): Promise<unknown> =>
    Promise.all([savedListings.refetch(), searchesQuery.refetch()]);
  const pullToRefresh = usePullToRefresh(refetchAll);

  const header = (
    <View className="gap-3 pb-3">
      {(items !== undefined || savedSearches.length > 0) && (
        <StaleContentBanner
          query={{ error: savedListings.error ?? searchesQuery.error, refetch: refetchAll }}
          offlineMessage="Some saved items may be missing."
        />
      )}
      {savedSearches.length > 0 && (
        <>
          <SectionHeading
            title="Search alerts"
            count={`${savedSearches.length} of ${MAX_SAVED_SEARCHES}`}
          />
          <Card padding="rows">
            {savedSearches.map((savedSearch) => (
              <SavedSearchRow key={savedSearch.id} savedSearch={savedSearch} />
            ))}
          </Card>
        </>
      )}
      {savedCount > 0 && <SectionHeading title="Places" count={savedCount} />}
    </View>
  );

  function renderEmptyList(): ReactElement | null {
    if (savedCount === 0) return <NoSavedListings />;
    if (paging.hasNextPage) return null;
    return (
      <LoadingState query={{ error: savedListings.error, refetch: refetchAll }}>
        <ListingCardSkeleton />
        <ListingCardSkeleton />
      </LoadingState>
    );
  }

  return (
    <Screen header={<ScreenHeader title="Saved" />}>
      <FlashList
        data={items}
        keyExtractor={({ listingId }) => listingId}
        getItemType={({ listing }) => (listing === null ? 'unavailable' : 'listing')}
        renderItem={({ item: { listingId, listing } }) =>
          listing === null ? (
            <UnavailableListingCard listingId={listingId} />
          ) : (
            <ListingCard listing={listing} />
          )
        }
        ListHeaderComponent={header}
        ListEmptyComponent={renderEmptyList()}
        ListFooterComponent={<PagingFooter paging={paging} label="Show more" />}
        contentContainerStyle={listPadding}
        // The alerts can load after the listings, and must not be pushed above the top edge.
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={paging.handleEndReached}
        {...pullToRefresh}
      />
    </Screen>
  );
}
