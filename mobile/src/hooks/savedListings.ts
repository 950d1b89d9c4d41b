import { PAGE_SIZE } from '@barsati/domain';
import { useEffect, useState } from 'react';
import { useStore } from 'react-redux';

import type { SavedListing, SavedListingChange } from '../api/savedListings';
import { useToast } from '../components/ui';
import { playLightHaptic } from '../services/haptics';
import {
  savedListingEndpoints,
  useGetSavedListingsInfiniteQuery,
} from '../store/endpoints/savedListings';
import { findCachedListing } from '../store/findCachedListing';
import type { RootState } from '../store/rootReducer';
import { selectExcludedUserIds } from '../store/slices/blocks';
import { savedListingIdsRequested, selectSavedListingIds } from '../store/slices/savedListings';
import { getFailureMessage, type QueryError } from '../text/failureMessages';
import { useIsOffline } from './device';
import { FIRST_PAGE_ONLY, getPaging, type Paging } from './paging';
import { useAppDispatch, useAppSelector } from './store';

export function useSavedListingCount(): number {
  return useAppSelector((state) => selectSavedListingIds(state).length);
}

export function useIsListingSaved(listingId: string): boolean {
  return useAppSelector((state) => selectSavedListingIds(state).includes(listingId));
}

/** The change shows at once. A toast offers Undo after a removal, and reports a rollback. */
export function useSetListingSaved(): (change: SavedListingChange) => Promise<void> {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const isOffline = useIsOffline();

  return async function setListingSaved({ listingId, isSaved }) {
    const failureTitle = isSaved ? 'Not saved.' : 'Not removed.';
    if (isOffline) {
      showToast({ tone: 'warning', message: `${failureTitle} You're offline.` });
      return;
    }

    if (isSaved) playLightHaptic();
    else {
      showToast({
        message: 'Removed from Saved',
        action: { label: 'Undo', onPress: () => setListingSaved({ listingId, isSaved: true }) },
      });
    }
    // Untracked, unlike a mutation hook, so that the request's progress re-renders nothing.
    const { error } = await dispatch(
      savedListingEndpoints.setListingSaved.initiate({ listingId, isSaved }, { track: false }),
    );
    if (error !== undefined)
      showToast({ tone: 'danger', message: `${failureTitle} ${getFailureMessage(error)}` });
  };
}

/** Follows `savedIds` only when it gains an id, so that a removal or its Undo refetches nothing. */
function useRequestedIds(savedIds: string[]): string[] {
  const [requestedIds, setRequestedIds] = useState(savedIds);
  const requestedIdSet = new Set(requestedIds);
  if (savedIds.some((listingId) => !requestedIdSet.has(listingId))) setRequestedIds(savedIds);
  return requestedIds;
}

function findCachedItems(state: RootState, listingIds: string[]): SavedListing[] | undefined {
  const items = listingIds.slice(0, PAGE_SIZE).flatMap((listingId) => {
    const listing = findCachedListing(state, listingId);
    return listing === undefined ? [] : [{ listingId, listing }];
  });
  return items.length > 0 ? items : undefined;
}

interface SavedListings {
  /** Undefined until the first page arrives. Offline, the listings that the phone already holds. */
  items: SavedListing[] | undefined;
  error: QueryError | undefined;
  paging: Paging;
  refetch: () => Promise<unknown>;
}

export function useSavedListings(): SavedListings {
  const store = useStore<RootState>();
  const dispatch = useAppDispatch();
  const isOffline = useIsOffline();
  const savedIds = useAppSelector(selectSavedListingIds);
  const excludedUserIds = useAppSelector(selectExcludedUserIds);
  const query = useGetSavedListingsInfiniteQuery(useRequestedIds(savedIds));
  const loadedItems =
    query.data?.pages.flatMap((page) => page.items) ??
    (isOffline ? findCachedItems(store.getState(), savedIds) : undefined);

  useEffect(() => {
    dispatch(savedListingIdsRequested());
  }, [dispatch]);

  return {
    items: loadedItems
      ?.filter(({ listingId }) => savedIds.includes(listingId))
      .map((item) =>
        item.listing !== null && excludedUserIds.includes(item.listing.ownerId)
          ? { ...item, listing: null }
          : item,
      ),
    error: query.isError ? query.error : undefined,
    paging: getPaging(query),
    refetch() {
      dispatch(savedListingIdsRequested());
      return query.refetch(FIRST_PAGE_ONLY);
    },
  };
}
