import type { Bounds, Listing, ListingFilters } from '@barsati/domain';
import { useIsFocused } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';

import { matchesMapCriteria } from '../api/mapListings';
import { useGetMapListingsQuery } from '../store/endpoints/mapListings';
import { selectExcludedUserIds } from '../store/slices/blocks';
import { selectCachedResults } from '../store/slices/search';
import type { QueryError } from '../text/failureMessages';
import { useAppSelector } from './store';

export interface MapResults {
  listings: Listing[];
  /** The server has no match in the viewport. */
  isEmpty: boolean;
  /** The viewport has older candidates that were not returned. */
  isTruncated: boolean;
  isFetching: boolean;
  error: QueryError | undefined;
  refetch: () => unknown;
}

/**
 * Each viewport has its own cache entry, so a late reply cannot replace a newer one. Until `bounds`
 * has a reply, `listings` holds the previous reply or the stored search pages. Null `bounds` sends
 * no request and yields no listings.
 */
export function useMapResults(bounds: Bounds | null, filters: ListingFilters): MapResults {
  const isFocused = useIsFocused();
  const excludedUserIds = useAppSelector(selectExcludedUserIds);
  const storedListings = useAppSelector(selectCachedResults)?.listings;
  const { currentData, data, isFetching, isError, error, refetch } = useGetMapListingsQuery(
    isFocused && bounds !== null ? { bounds, filters, excludedUserIds } : skipToken,
  );

  const candidates = bounds && ((currentData ?? data)?.items ?? storedListings);
  const listings = useMemo(
    () =>
      candidates?.filter((listing) => matchesMapCriteria(listing, { filters, excludedUserIds })) ??
      [],
    [candidates, filters, excludedUserIds],
  );

  return {
    listings,
    isEmpty: currentData?.nextCursor === null && listings.length === 0,
    isTruncated: currentData !== undefined && currentData.nextCursor !== null,
    isFetching,
    error: isError ? error : undefined,
    refetch,
  };
}
