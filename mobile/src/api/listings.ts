import {
  collectPage,
  computeCircleBounds,
  computeCoveringCells,
  EMPTY_LISTING_FILTERS,
  getCandidateRentRange,
  getListingLocationPath,
  getListingPath,
  listingLocationSchema,
  listingSchema,
  matchesListingSearch,
  PAGE_SIZE,
  RENT_GUIDE_RADIUS_KM,
  type Bounds,
  type Listing,
  type ListingFilters,
  type ListingLocation,
  type ListingSearch,
  type Page,
} from '@barsati/domain';
import {
  collection,
  doc,
  orderBy,
  query,
  Timestamp,
  where,
  type Firestore,
} from 'firebase/firestore';

import type { FirebaseClients } from './clients';
import { fetchDocument, fetchDocuments, fetchVisiblePost } from './reads';
import { fetchSearchCandidates, type SearchCursor, type SearchQuery } from './searchQuery';

const MAX_RENT_GUIDE_CANDIDATES = 80;

export type ListingPage = Page<Listing, SearchCursor>;
export type RentGuideArea = Pick<Listing, 'lat' | 'lng' | 'propertyType'>;

interface ListingPageRequest {
  bounds: Bounds;
  /** Firestore applies only the rent, a single type and a single furnishing of these. */
  filters: ListingFilters;
  publishedAfter?: number;
  /** Applied on the phone to each candidate. */
  isMatch: (listing: Listing) => boolean;
  pageSize: number;
  cursor: SearchCursor | null;
}

export interface ListingsApi {
  fetchListing: (listingId: string) => Promise<Listing | null>;
  fetchListingLocation: (listingId: string) => Promise<ListingLocation | null>;
  fetchOwnListings: (ownerId: string) => Promise<Listing[]>;
  /** Active listings in a box, newest first. */
  fetchListingPage: (request: ListingPageRequest) => Promise<ListingPage>;
  /** The newest active listings of one type around a point. Apply `isComparableListing` to them. */
  fetchComparableListings: (area: RentGuideArea) => Promise<Listing[]>;
  searchListings: (
    search: ListingSearch,
    excludedUserIds: string[],
    cursor: SearchCursor | null,
  ) => Promise<ListingPage>;
}

/** The request for the first page of `search`, without the listings of `excludedUserIds`. */
export function buildPageRequest(
  search: ListingSearch,
  excludedUserIds: string[],
): ListingPageRequest {
  return {
    bounds: computeCircleBounds(search.center, search.radiusKm),
    filters: search.filters,
    isMatch: (listing) =>
      matchesListingSearch(listing, search, Date.now()) &&
      !excludedUserIds.includes(listing.ownerId),
    pageSize: PAGE_SIZE,
    cursor: null,
  };
}

function buildSearchQuery(
  firestore: Firestore,
  {
    bounds,
    filters,
    publishedAfter,
  }: Pick<ListingPageRequest, 'bounds' | 'filters' | 'publishedAfter'>,
): SearchQuery<Listing> {
  const rentRange = getCandidateRentRange(filters);
  const constraints = [
    where('status', '==', 'active'),
    where('geohash3', 'in', computeCoveringCells(bounds)),
    where('lat', '>=', bounds.minLat),
    where('lat', '<=', bounds.maxLat),
    where('lng', '>=', bounds.minLng),
    where('lng', '<=', bounds.maxLng),
    where('rent', '>=', rentRange.min),
    where('rent', '<=', rentRange.max),
  ];
  if (filters.propertyTypes.length === 1) {
    constraints.push(where('propertyType', '==', filters.propertyTypes[0]));
  }
  if (filters.furnishings.length === 1) {
    constraints.push(where('furnishing', '==', filters.furnishings[0]));
  }
  if (publishedAfter !== undefined) {
    constraints.push(where('publishedAt', '>', Timestamp.fromMillis(publishedAfter)));
  }
  return {
    filteredQuery: query(collection(firestore, 'listings'), ...constraints),
    rangeFields: ['lat', 'lng', 'rent'],
    schema: listingSchema,
  };
}

export function createListingsApi({ firestore }: FirebaseClients): ListingsApi {
  function fetchListingPage(request: ListingPageRequest): Promise<ListingPage> {
    const searchQuery = buildSearchQuery(firestore, request);
    return collectPage({
      ...request,
      fetchCandidates: (after, batchSize) => fetchSearchCandidates(searchQuery, after, batchSize),
    });
  }

  return {
    fetchListing: (listingId) =>
      fetchVisiblePost(doc(firestore, getListingPath(listingId)), listingSchema),
    fetchListingLocation: (listingId) =>
      fetchDocument(doc(firestore, getListingLocationPath(listingId)), listingLocationSchema),
    fetchOwnListings: (ownerId) =>
      fetchDocuments(
        query(
          collection(firestore, 'listings'),
          where('ownerId', '==', ownerId),
          orderBy('createdAt', 'desc'),
        ),
        listingSchema,
      ),
    fetchListingPage,
    async fetchComparableListings(area) {
      const searchQuery = buildSearchQuery(firestore, {
        bounds: computeCircleBounds(area, RENT_GUIDE_RADIUS_KM),
        filters: { ...EMPTY_LISTING_FILTERS, propertyTypes: [area.propertyType] },
      });
      const candidates = await fetchSearchCandidates(searchQuery, null, MAX_RENT_GUIDE_CANDIDATES);
      return candidates.map(({ item }) => item);
    },
    searchListings: (search, excludedUserIds, cursor) =>
      fetchListingPage({ ...buildPageRequest(search, excludedUserIds), cursor }),
  };
}
