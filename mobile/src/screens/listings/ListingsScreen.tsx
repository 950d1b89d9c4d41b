import { getCalendarDate, type Listing } from '@barsati/domain';
import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useCallback, useEffect, useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ListingCard } from '../../components/listings/ListingCard';
import { ListingCardSkeleton } from '../../components/listings/ListingCardSkeleton';
import { FiltersSheet } from '../../components/search/FiltersSheet';
import { SaveSearchButton } from '../../components/search/SaveSearchButton';
import { SearchBar } from '../../components/search/SearchBar';
import { LoadingState } from '../../components/states/LoadingState';
import { PagingFooter } from '../../components/states/PagingFooter';
import { StaleContentBanner } from '../../components/states/StaleContentBanner';
import { Card, EmptyState, Screen, Text, useListPadding } from '../../components/ui';
import { useListingResults } from '../../hooks/listingResults';
import { usePullToRefresh } from '../../hooks/paging';
import { useCurrentSearch } from '../../hooks/searchCriteria';
import { formatShortDate, formatTime } from '../../text/formats';
import { GreetingCard } from './GreetingCard';
import { NoMatches } from './NoMatches';
import { OverdueListingPrompt } from './OverdueListingPrompt';
import { QuickFilters } from './QuickFilters';

/** The scroll offset at which the greeting card's search bar reaches the top edge. */
const SEARCH_BAR_OFFSET = 68;

function describeCachedResults(fetchedAt: number): string {
  const fetchDate = getCalendarDate(fetchedAt);
  return fetchDate === getCalendarDate(Date.now())
    ? `Showing places saved at ${formatTime(fetchedAt)}.`
    : `Showing places saved on ${formatShortDate(fetchDate)}.`;
}

export function ListingsScreen(): ReactElement {
  const search = useCurrentSearch();
  const results = useListingResults(search);
  const { listings, fetchedAt, paging } = results;
  const pullToRefresh = usePullToRefresh(results.refetch);
  const listPadding = useListPadding();
  const [areFiltersOpen, setAreFiltersOpen] = useState(false);
  const [isSearchBarPinned, setIsSearchBarPinned] = useState(false);

  const listRef = useRef<FlashListRef<Listing>>(null);
  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToTop(), [search]);

  const openFilters = useCallback(() => setAreFiltersOpen(true), []);

  const header = (
    <View className="gap-2 py-2">
      <GreetingCard cityName={search.center.city} onOpenFilters={openFilters} />
      <QuickFilters filters={search.filters} onOpenFilters={openFilters} />
      {fetchedAt !== undefined && (
        <StaleContentBanner query={results} offlineMessage={describeCachedResults(fetchedAt)} />
      )}
      <OverdueListingPrompt />
      {listings !== undefined && listings.length > 0 && (
        <View className="-my-2 min-h-11 flex-row items-center justify-between pl-1">
          <Text variant="caption" color="muted">
            Newest first
          </Text>
          <SaveSearchButton search={search} isCompact />
        </View>
      )}
    </View>
  );

  function renderEmptyList(): ReactElement {
    if (listings === undefined) {
      return (
        <LoadingState query={results}>
          <ListingCardSkeleton />
          <ListingCardSkeleton />
        </LoadingState>
      );
    }
    if (!paging.hasNextPage) return <NoMatches search={search} />;
    return (
      <EmptyState
        illustration="search"
        title="No match among the newest places"
        message="There are older places still to check."
      />
    );
  }

  return (
    <Screen>
      <FlashList
        ref={listRef}
        data={listings}
        keyExtractor={(listing) => listing.id}
        renderItem={({ item }) => <ListingCard listing={item} center={search.center} />}
        ListHeaderComponent={header}
        ListEmptyComponent={renderEmptyList()}
        ListFooterComponent={<PagingFooter paging={paging} label="Keep looking" />}
        contentContainerStyle={listPadding}
        // A refresh must show new listings at the top, and not keep the old first row in view.
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={paging.handleEndReached}
        onEndReachedThreshold={2}
        onScroll={({ nativeEvent }) =>
          setIsSearchBarPinned(nativeEvent.contentOffset.y > SEARCH_BAR_OFFSET)
        }
        {...pullToRefresh}
      />
      {isSearchBarPinned && (
        <View className="absolute inset-x-0 top-0 bg-background px-4 pb-1.5">
          <Card padding="photo">
            <SearchBar variant="list" onOpenFilters={openFilters} />
          </Card>
        </View>
      )}
      <FiltersSheet isOpen={areFiltersOpen} onClose={() => setAreFiltersOpen(false)} />
    </Screen>
  );
}
