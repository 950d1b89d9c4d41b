import type { Listing } from '@barsati/domain';

import type { RentGuideArea } from '../../api/listings';
import { baseApi, createQueryFn } from './baseApi';

const CACHE_LIFETIME_SECONDS = 15 * 60;

export const { useGetComparableListingsQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getComparableListings: build.query<Listing[], RentGuideArea>({
      queryFn: createQueryFn(({ backend }, area) => backend.listings.fetchComparableListings(area)),
      keepUnusedDataFor: CACHE_LIFETIME_SECONDS,
    }),
  }),
});
