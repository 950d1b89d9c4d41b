import type { Listing, ListingLocation, ListingSearch } from '@barsati/domain';

import type { ListingPage } from '../../api/listings';
import type { SearchCursor } from '../../api/searchQuery';
import { baseApi, createCallableQueryFn, createQueryFn, CURSOR_PAGING } from './baseApi';

interface SearchArgument {
  search: ListingSearch;
  excludedUserIds: string[];
}

export const {
  endpoints: listingEndpoints,
  useSearchListingsInfiniteQuery,
  useGetListingQuery,
  useGetListingLocationQuery,
  useGetOwnListingsQuery,
  useSetListingStatusMutation,
  useConfirmListingMutation,
  useDeleteListingMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    searchListings: build.infiniteQuery<ListingPage, SearchArgument, SearchCursor | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      queryFn: createQueryFn(({ backend }, { queryArg, pageParam }) =>
        backend.listings.searchListings(queryArg.search, queryArg.excludedUserIds, pageParam),
      ),
      providesTags: ['Listings'],
    }),
    getListing: build.query<Listing | null, string>({
      queryFn: createQueryFn(({ backend }, listingId) => backend.listings.fetchListing(listingId)),
      providesTags: ['Listings'],
    }),
    getListingLocation: build.query<ListingLocation | null, string>({
      queryFn: createQueryFn(({ backend }, listingId) =>
        backend.listings.fetchListingLocation(listingId),
      ),
      providesTags: ['Listings'],
    }),
    getOwnListings: build.query<Listing[], void>({
      queryFn: createQueryFn(({ backend, getUserId }) =>
        backend.listings.fetchOwnListings(getUserId()),
      ),
      providesTags: ['Listings'],
    }),
    setListingStatus: build.mutation({
      queryFn: createCallableQueryFn('setListingStatus'),
      invalidatesTags: ['Listings'],
    }),
    confirmListing: build.mutation({
      queryFn: createCallableQueryFn('confirmListing'),
      invalidatesTags: ['Listings'],
    }),
    deleteListing: build.mutation({
      queryFn: createCallableQueryFn('deleteListing'),
      invalidatesTags: ['Listings'],
    }),
  }),
});
