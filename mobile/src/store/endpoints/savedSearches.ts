import type { ListingSearch, SavedSearch } from '@barsati/domain';

import { buildPageRequest, type ListingPage } from '../../api/listings';
import type { SaveSearchOutcome } from '../../api/savedSearches';
import { baseApi, createQueryFn } from './baseApi';

interface NewListingsArgument {
  savedSearch: SavedSearch;
  excludedUserIds: string[];
}

export const NEW_LISTINGS_TAG = { type: 'Listings', id: 'NEW' } as const;

export const {
  useGetSavedSearchesQuery,
  useGetNewListingsQuery,
  useSaveSearchMutation,
  useMarkSavedSearchViewedMutation,
  useRemoveSavedSearchMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getSavedSearches: build.query<SavedSearch[], void>({
      queryFn: createQueryFn(({ backend, getUserId }) =>
        backend.savedSearches.fetchSavedSearches(getUserId()),
      ),
      providesTags: ['SavedSearches'],
    }),
    getNewListings: build.query<ListingPage, NewListingsArgument>({
      queryFn: createQueryFn(({ backend }, { savedSearch, excludedUserIds }) =>
        backend.listings.fetchListingPage({
          ...buildPageRequest(savedSearch, excludedUserIds),
          publishedAfter: savedSearch.lastViewedAt,
        }),
      ),
      providesTags: [NEW_LISTINGS_TAG],
    }),
    saveSearch: build.mutation<SaveSearchOutcome, ListingSearch>({
      queryFn: createQueryFn(({ backend, getUserId }, search) =>
        backend.savedSearches.saveSearch(getUserId(), search),
      ),
      invalidatesTags: ['SavedSearches'],
    }),
    markSavedSearchViewed: build.mutation<void, string>({
      queryFn: createQueryFn(({ backend }, savedSearchId) =>
        backend.savedSearches.markSavedSearchViewed(savedSearchId),
      ),
      // Cached results of this search can predate the listings that were counted as new.
      invalidatesTags: ['SavedSearches', 'Listings'],
    }),
    removeSavedSearch: build.mutation<void, string>({
      queryFn: createQueryFn(({ backend }, savedSearchId) =>
        backend.savedSearches.removeSavedSearch(savedSearchId),
      ),
      invalidatesTags: ['SavedSearches'],
    }),
  }),
});
