import type { Listing } from '@barsati/domain';

import { useGetListingQuery } from '../store/endpoints/listings';
import { selectExcludedUserIds } from '../store/slices/blocks';
import type { QueryError } from '../text/failureMessages';
import { useBlockedUserIds } from './blocks';
import { useCachedListing } from './listings';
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
  const cachedListing = useCachedListing(listingId);
  const { currentData: listing = cachedListing, ...query } = useGetListingQuery(listingId);
  const isPoster = (userId: string): boolean => userId === listing?.ownerId;
  const isExcluded = useAppSelector(selectExcludedUserIds).some(isPoster);

  return {
    listing: isExcluded ? null : listing,
    isPosterBlocked: useBlockedUserIds().some(isPoster),
    error: query.isError ? query.error : undefined,
    refetch: query.refetch,
  };
}
