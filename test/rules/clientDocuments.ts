import { computeSearchAreaIndex, EMPTY_LISTING_FILTERS, type ListingSearch } from '@barsati/domain';
import { serverTimestamp, type DocumentData } from 'firebase/firestore/lite';

export const SEARCH_CENTER = { name: 'Koramangala', city: 'Bengaluru', lat: 12.935, lng: 77.625 };

export function buildMessageData(senderId: string, clientId: string): DocumentData {
  return { senderId, clientId, body: 'Is it available?', createdAt: serverTimestamp() };
}

export function buildSavedListingData(userId: string, listingId: string): DocumentData {
  return { userId, listingId, createdAt: serverTimestamp() };
}

export function buildSavedSearchData(
  userId: string,
  overrides: Partial<ListingSearch> = {},
): DocumentData {
  const search = {
    center: SEARCH_CENTER,
    radiusKm: 5,
    filters: EMPTY_LISTING_FILTERS,
    ...overrides,
  };
  return {
    userId,
    ...search,
    ...computeSearchAreaIndex(search),
    createdAt: serverTimestamp(),
    lastViewedAt: serverTimestamp(),
  };
}
