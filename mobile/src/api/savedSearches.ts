import {
  computeSearchAreaIndex,
  getSavedSearchPath,
  isSameListingSearch,
  listingSearchSchema,
  MAX_SAVED_SEARCHES,
  savedSearchSchema,
  type ListingSearch,
  type SavedSearch,
} from '@barsati/domain';
import {
  collection,
  deleteDoc,
  doc,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import type { FirebaseClients } from './clients';
import { fetchSnapshots } from './reads';
import { applyTimeout } from './timeout';

export type SaveSearchOutcome = 'saved' | 'limit_reached';

export interface SavedSearchesApi {
  /** Newest first. */
  fetchSavedSearches: (userId: string) => Promise<SavedSearch[]>;
  /** Idempotent: an equal saved search is left as it is. */
  saveSearch: (userId: string, search: ListingSearch) => Promise<SaveSearchOutcome>;
  markSavedSearchViewed: (savedSearchId: string) => Promise<void>;
  removeSavedSearch: (savedSearchId: string) => Promise<void>;
}

export function createSavedSearchesApi({ firestore }: FirebaseClients): SavedSearchesApi {
  const collectionRef = collection(firestore, 'savedSearches');

  async function fetchSavedSearches(userId: string): Promise<SavedSearch[]> {
    const snapshots = await fetchSnapshots(query(collectionRef, where('userId', '==', userId)));
    // A snapshot includes unacknowledged local writes, whose server timestamps default to null.
    return snapshots
      .map((snapshot) => ({ ...snapshot.data({ serverTimestamps: 'estimate' }), id: snapshot.id }))
      .map((data) => savedSearchSchema.parse(data))
      .sort((first, second) => second.createdAt - first.createdAt);
  }

  async function saveSearch(userId: string, search: ListingSearch): Promise<SaveSearchOutcome> {
    // Read from the server, because another phone can have taken an index.
    const savedSearches = await fetchSavedSearches(userId);
    if (savedSearches.some((savedSearch) => isSameListingSearch(savedSearch, search)))
      return 'saved';

    const unusedRef = Array.from({ length: MAX_SAVED_SEARCHES }, (_, index) =>
      doc(firestore, getSavedSearchPath(userId, index)),
    ).find((reference) => savedSearches.every(({ id }) => id !== reference.id));
    if (unusedRef === undefined) return 'limit_reached';

    await applyTimeout(
      setDoc(unusedRef, {
        userId,
        // Parsing drops any other key, which the rules would deny.
        ...listingSearchSchema.parse(search),
        ...computeSearchAreaIndex(search),
        createdAt: serverTimestamp(),
        lastViewedAt: serverTimestamp(),
      }),
    );
    return 'saved';
  }

  return {
    fetchSavedSearches,
    saveSearch,
    markSavedSearchViewed: (savedSearchId) =>
      applyTimeout(
        updateDoc(doc(collectionRef, savedSearchId), { lastViewedAt: serverTimestamp() }),
      ),
    removeSavedSearch: (savedSearchId) =>
      applyTimeout(deleteDoc(doc(collectionRef, savedSearchId))),
  };
}
