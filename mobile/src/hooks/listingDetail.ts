import type { Listing } from '@barsati/domain';
import { useMemo } from 'react';
import { useStore } from 'react-redux';

import { useGetListingQuery } from '../store/endpoints/listings';
import { findCachedListing } from '../store/findCachedListing';
import type { RootState } from '../store/rootReducer';
import { selectBlocks, selectExcludedUserIds } from '../store/slices/blocks';
import type { QueryError } from '../text/failureMessages';
import { useAppSelector } from './store';

export { useSharePhotoMutation, useShareTextMutation } from '../store/endpoints/share';

export interface ListingDetail {
  /** Undefined while it loads. Null when it is deleted, hidden or behind a block. */
  listing: Listing | null | undefined;
  /** True only for the viewer's own block. A block against the viewer is not revealed. */
  isPosterBlocked: boolean;
  error: QueryError | undefined;
  refetch: () => unknown;
}

/** Returns a cached copy of the listing at once, and replaces it with the server's reply. */
export function useListingDetail(listingId: string): ListingDetail {
  const store = useStore<RootState>();
  const cachedListing = useMemo(
    () => findCachedListing(store.getState(), listingId),
    [store, listingId],
  );
  const { currentData: listing = cachedListing, ...query } = useGetListingQuery(listingId);
  const blocks = useAppSelector(selectBlocks);
  const isExcluded = useAppSelector(selectExcludedUserIds).some((id) => id === listing?.ownerId);

  return {
    listing: isExcluded ? null : listing,
    isPosterBlocked: isExcluded && blocks.some(({ blockedId }) => blockedId === listing?.ownerId),
    error: query.isError ? query.error : undefined,
    refetch: query.refetch,
  };
}
