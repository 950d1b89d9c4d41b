import type { Requirement, RequirementSearch } from '@barsati/domain';
import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';

import { RequirementCardSkeleton } from '../../components/people/RequirementCardSkeleton';
import { LoadingState } from '../../components/states/LoadingState';
import { PagingFooter } from '../../components/states/PagingFooter';
import { StaleContentBanner } from '../../components/states/StaleContentBanner';
import { EmptyState, useListPadding } from '../../components/ui';
import { useToday } from '../../hooks/clock';
import { usePullToRefresh } from '../../hooks/paging';
import { useRequirementResults } from '../../hooks/requirements';
import { RequirementCard } from './RequirementCard';

interface RequirementListProps {
  /** A new object scrolls the list to the top, so the caller memoizes it. */
  search: RequirementSearch;
  header: ReactElement;
  /** Shown when no requirement matches `search`. */
  emptyState: ReactElement;
}

export function RequirementList({
  search,
  header,
  emptyState,
}: RequirementListProps): ReactElement {
  const listPadding = useListPadding();
  const results = useRequirementResults(search);
  const { requirements, paging } = results;
  const pullToRefresh = usePullToRefresh(results.refetch);
  const today = useToday();

  const listRef = useRef<FlashListRef<Requirement>>(null);
  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToTop(), [search]);

  function renderEmptyList(): ReactElement {
    if (requirements === undefined) {
      return (
        <LoadingState query={results}>
          <RequirementCardSkeleton />
          <RequirementCardSkeleton />
          <RequirementCardSkeleton />
        </LoadingState>
      );
    }
    if (!paging.hasNextPage) return emptyState;
    return (
      <EmptyState
        illustration="people"
        title="No match among the newest posts"
        message="There are older posts still to check."
      />
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={requirements}
      keyExtractor={(requirement) => requirement.id}
      renderItem={({ item }) => <RequirementCard requirement={item} today={today} />}
      ListHeaderComponent={
        <View className="pt-1">
          {requirements !== undefined && (
            <StaleContentBanner
              query={results}
              offlineMessage="Showing people loaded earlier."
              className="mb-3"
            />
          )}
          {header}
        </View>
      }
      ListEmptyComponent={renderEmptyList()}
      ListFooterComponent={<PagingFooter paging={paging} label="Keep looking" />}
      onEndReached={paging.handleEndReached}
      onEndReachedThreshold={2}
      contentContainerStyle={listPadding}
      maintainVisibleContentPosition={{ disabled: true }}
      {...pullToRefresh}
    />
  );
}
