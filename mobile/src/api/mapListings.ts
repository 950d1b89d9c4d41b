import {
  matchesListingFilters,
  MAX_MAP_LISTINGS,
  type Bounds,
  type Listing,
  type ListingFilters,
} from '@barsati/domain';

import type { ListingPage, ListingsApi } from './listings';

interface MapCriteria {
  filters: ListingFilters;
  excludedUserIds: string[];
}

export interface MapSearch extends MapCriteria {
  /** Each span is at most MAX_MAP_SPAN_DEGREES. */
  bounds: Bounds;
}

export function matchesMapCriteria(
  listing: Listing,
  { filters, excludedUserIds }: MapCriteria,
): boolean {
  return (
    matchesListingFilters(listing, filters, Date.now()) &&
    !excludedUserIds.includes(listing.ownerId)
  );
}

/** Fetches the newest MAX_MAP_LISTINGS matches in `search.bounds`. */
export function fetchMapListings(
  listingsApi: ListingsApi,
  search: MapSearch,
): Promise<ListingPage> {
  return listingsApi.fetchListingPage({
    bounds: search.bounds,
    filters: search.filters,
    isMatch: (listing) => matchesMapCriteria(listing, search),
    pageSize: MAX_MAP_LISTINGS,
    cursor: null,
  });
}
