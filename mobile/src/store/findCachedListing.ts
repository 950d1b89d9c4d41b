import { listingSchema, type Listing } from '@barsati/domain';

import type { RootState } from './rootReducer';
import { selectCachedResults } from './slices/search';

/** Endpoints nest their listings in arrays and pages. An object with an `id` ends the descent. */
function findNestedListing(value: unknown, listingId: string): Listing | undefined {
  if (typeof value !== 'object' || value === null) return undefined;
  if ('id' in value)
    return value.id === listingId ? listingSchema.safeParse(value).data : undefined;
  for (const child of Object.values(value)) {
    const listing = findNestedListing(child, listingId);
    if (listing !== undefined) return listing;
  }
  return undefined;
}

/** The newest copy of a listing in the result of any query, or else in the stored search pages. */
export function findCachedListing(state: RootState, listingId: string): Listing | undefined {
  const queryResults = Object.values(state.api.queries)
    .sort((first, second) => (second?.fulfilledTimeStamp ?? 0) - (first?.fulfilledTimeStamp ?? 0))
    .map((entry) => entry?.data);
  return findNestedListing([queryResults, selectCachedResults(state)?.listings], listingId);
}
