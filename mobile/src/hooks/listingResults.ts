import { isSameListingSearch, type Listing, type ListingSearch } from '@barsati/domain';
import { useMemo } from 'react';

import { useSearchListingsInfiniteQuery } from '../store/endpoints/listings';
import { selectExcludedUserIds } from '../store/slices/blocks';
import { selectCachedResults } from '../store/slices/search';
import type { QueryError } from '../text/failureMessages';
import { FIRST_PAGE_ONLY, getPaging, type Paging } from './paging';
import { useAppSelector } from './store';

export interface ListingResults {
  /** Undefined until this search has a server reply or stored pages. */
  listings: Listing[] | undefined;
  fetchedAt: number | undefined;
  error: QueryError | undefined;
  paging: Paging;
  refetch: () => Promise<unknown>;
}

/** Shows the stored pages of `search` at once, and replaces them with the server's reply. */
export function useListingResults(search: ListingSearch): ListingResults {
  const excludedUserIds = useAppSelector(selectExcludedUserIds);
  const query = useSearchListingsInfiniteQuery({ search, excludedUserIds });
  const lastResults = useAppSelector(selectCachedResults);
  const cachedResults =
    lastResults !== null && isSameListingSearch(lastResults.search, search)
      ? lastResults
      : undefined;

  const pages = query.currentData?.pages;
  const listings = useMemo(
    () =>
      pages?.flatMap((page) => page.items) ??
      cachedResults?.listings.filter((listing) => !excludedUserIds.includes(listing.ownerId)),
    [pages, cachedResults, excludedUserIds],
  );

  return {
    listings,
    fetchedAt: query.fulfilledTimeStamp ?? cachedResults?.fetchedAt,
    error: query.isError ? query.error : undefined,
    paging: getPaging(query),
    refetch: () => query.refetch(FIRST_PAGE_ONLY),
  };
}
