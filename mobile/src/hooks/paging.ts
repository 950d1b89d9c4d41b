import { PAGE_SIZE, type Page } from '@barsati/domain';
import { useState } from 'react';

/** The part of an infinite query's result that paging needs. */
interface InfiniteQueryResult {
  currentData?: { pages: Page<unknown, unknown>[] };
  isFetching: boolean;
  isFetchingNextPage: boolean;
  isError: boolean;
  fetchNextPage: () => unknown;
}

/** Options for a refetch that the user requests. A background refetch keeps the list's length. */
export const FIRST_PAGE_ONLY = { refetchCachedPages: false };

export interface Paging {
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  fetchNextPage: () => void;
  /** For a list's `onEndReached`. After a short or failed page, the user asks for the next one. */
  handleEndReached: () => void;
}

export function getPaging(query: InfiniteQueryResult): Paging {
  const lastPage = query.currentData?.pages.at(-1);
  const hasNextPage = lastPage !== undefined && lastPage.nextCursor !== null;
  const canContinue =
    hasNextPage && lastPage.items.length === PAGE_SIZE && !query.isFetching && !query.isError;
  return {
    hasNextPage,
    isFetchingNextPage: query.isFetchingNextPage,
    fetchNextPage: () => query.fetchNextPage(),
    handleEndReached() {
      if (canContinue) query.fetchNextPage();
    },
  };
}

/** A list's pull-to-refresh props. The spinner shows for a pull, and not for a background refresh. */
export function usePullToRefresh(refetch: () => PromiseLike<unknown>): {
  refreshing: boolean;
  onRefresh: () => void;
} {
  const [isRefreshing, setIsRefreshing] = useState(false);
  return {
    refreshing: isRefreshing,
    async onRefresh() {
      setIsRefreshing(true);
      await refetch();
      setIsRefreshing(false);
    },
  };
}
