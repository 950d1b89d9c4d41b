import type { SavedListingChange, SavedListingPage } from '../../api/savedListings';
import { baseApi, createQueryFn, CURSOR_PAGING } from './baseApi';

export const { endpoints: savedListingEndpoints, useGetSavedListingsInfiniteQuery } =
  baseApi.injectEndpoints({
    endpoints: (build) => ({
      getSavedListings: build.infiniteQuery<SavedListingPage, string[], number | null>({
        infiniteQueryOptions: CURSOR_PAGING,
        queryFn: createQueryFn(({ backend }, { queryArg: listingIds, pageParam }) =>
          backend.savedListings.fetchSavedListingPage(listingIds, pageParam ?? 0),
        ),
        providesTags: ['Listings'],
      }),
      setListingSaved: build.mutation<void, SavedListingChange>({
        queryFn: createQueryFn(({ backend, getUserId }, change) =>
          backend.savedListings.setListingSaved(getUserId(), change),
        ),
      }),
    }),
  });
