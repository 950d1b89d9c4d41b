import type { ListingPage } from '../../api/listings';
import { fetchMapListings, type MapSearch } from '../../api/mapListings';
import { baseApi, createQueryFn } from './baseApi';

export const { useGetMapListingsQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    getMapListings: build.query<ListingPage, MapSearch>({
      queryFn: createQueryFn(({ backend }, search) => fetchMapListings(backend.listings, search)),
      providesTags: ['Listings'],
    }),
  }),
});
