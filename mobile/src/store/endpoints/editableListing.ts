import type { Listing, ListingLocation } from '@barsati/domain';

import { baseApi, createQueryFn } from './baseApi';

interface EditableListing {
  listing: Listing;
  location: ListingLocation | null;
}

export const { useGetEditableListingQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getEditableListing: build.query<EditableListing | null, string>({
      queryFn: createQueryFn(async ({ backend }, listingId) => {
        const listing = await backend.listings.fetchListing(listingId);
        if (listing === null) return null;
        return { listing, location: await backend.listings.fetchListingLocation(listingId) };
      }),
      // A form reads its default values once, so a cached copy would undo the previous edit.
      keepUnusedDataFor: 0,
    }),
  }),
});
