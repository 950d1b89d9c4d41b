import {
  computeSearchAreaIndex,
  EMPTY_LISTING_FILTERS,
  getSavedListingPath,
  getSavedSearchPath,
  LOCALITY_RADIUS_KM,
  type ListingFilters,
  type Locality,
} from '@barsati/domain';
import { Timestamp } from 'firebase-admin/firestore';

import type { AdminClients } from './documents';

/** The first of `listingIds` is the most recently saved. */
export async function seedSavedListings(
  { firestore }: AdminClients,
  userId: string,
  listingIds: string[],
): Promise<void> {
  const currentTime = Date.now();
  const batch = firestore.batch();
  listingIds.forEach((listingId, index) => {
    const createdAt = Timestamp.fromMillis(currentTime - index);
    batch.set(firestore.doc(getSavedListingPath(userId, listingId)), {
      userId,
      listingId,
      createdAt,
    });
  });
  await batch.commit();
}

interface SavedSearchOptions {
  userId: string;
  center: Locality;
  index?: number;
  radiusKm?: number;
  filters?: Partial<ListingFilters>;
  lastViewedAt?: number;
}

export async function seedSavedSearch(
  { firestore }: AdminClients,
  {
    userId,
    center,
    index = 0,
    radiusKm = LOCALITY_RADIUS_KM,
    filters,
    lastViewedAt = Date.now(),
  }: SavedSearchOptions,
): Promise<void> {
  const search = { center, radiusKm, filters: { ...EMPTY_LISTING_FILTERS, ...filters } };
  await firestore.doc(getSavedSearchPath(userId, index)).set({
    ...search,
    ...computeSearchAreaIndex(search),
    userId,
    createdAt: Timestamp.fromMillis(lastViewedAt),
    lastViewedAt: Timestamp.fromMillis(lastViewedAt),
  });
}
