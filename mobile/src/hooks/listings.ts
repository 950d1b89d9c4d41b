import type { Listing } from '@barsati/domain';
import { useMemo } from 'react';
import { useStore } from 'react-redux';

import { useGetOwnListingsQuery } from '../store/endpoints/listings';
import { findCachedListing } from '../store/findCachedListing';
import type { RootState } from '../store/rootReducer';

export {
  useConfirmListingMutation,
  useDeleteListingMutation,
  useGetListingLocationQuery,
  useGetListingQuery,
  useGetOwnListingsQuery,
  useSetListingStatusMutation,
} from '../store/endpoints/listings';

/** Undefined until the user's listings have loaded. */
export function useActiveListingCount(): number | undefined {
  return useGetOwnListingsQuery().data?.filter((listing) => listing.status === 'active').length;
}

/** The cached copy of a listing. It is read once for each `listingId`, with no subscription. */
export function useCachedListing(listingId: string | null): Listing | undefined {
  const store = useStore<RootState>();
  return useMemo(
    () => (listingId === null ? undefined : findCachedListing(store.getState(), listingId)),
    [store, listingId],
  );
}
