import { getSavedListingPath, PAGE_SIZE, type Listing, type Page } from '@barsati/domain';
import {
  collection,
  deleteDoc,
  doc,
  getCountFromServer,
  limit,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  where,
} from 'firebase/firestore';
import { z } from 'zod';

import type { FirebaseClients } from './clients';
import { createListingsApi } from './listings';
import { fetchDocuments } from './reads';
import { applyTimeout } from './timeout';

const savedListingIdSchema = z
  .object({ listingId: z.string() })
  .transform(({ listingId }) => listingId);

export interface SavedListing {
  listingId: string;
  /** Null when the listing is hidden or deleted. */
  listing: Listing | null;
}

/** Its cursor is an index into the list of saved ids. */
export type SavedListingPage = Page<SavedListing, number>;

export interface SavedListingChange {
  listingId: string;
  isSaved: boolean;
}

export interface SavedListingsApi {
  /** The most recently saved first. It costs two reads while `knownIds` is current. */
  fetchSavedListingIds: (userId: string, knownIds: string[]) => Promise<string[]>;
  fetchSavedListingPage: (listingIds: string[], startIndex: number) => Promise<SavedListingPage>;
  setListingSaved: (userId: string, change: SavedListingChange) => Promise<void>;
}

export function createSavedListingsApi(clients: FirebaseClients): SavedListingsApi {
  const { firestore } = clients;
  const { fetchListing } = createListingsApi(clients);

  return {
    async fetchSavedListingIds(userId, knownIds) {
      const savesQuery = query(
        collection(firestore, 'savedListings'),
        where('userId', '==', userId),
        orderBy('createdAt', 'desc'),
      );
      const [[newestId], aggregate] = await Promise.all([
        fetchDocuments(query(savesQuery, limit(1)), savedListingIdSchema),
        applyTimeout(getCountFromServer(savesQuery)),
      ]);
      // A save on another phone changes the newest id, and a removal changes the count.
      const isUnchanged = newestId === knownIds[0] && aggregate.data().count === knownIds.length;
      return isUnchanged ? knownIds : fetchDocuments(savesQuery, savedListingIdSchema);
    },
    async fetchSavedListingPage(listingIds, startIndex) {
      const endIndex = startIndex + PAGE_SIZE;
      // The rules deny a whole `documentId() in` query when one of its listings is not active.
      const items = await Promise.all(
        listingIds
          .slice(startIndex, endIndex)
          .map(async (listingId) => ({ listingId, listing: await fetchListing(listingId) })),
      );
      return { items, nextCursor: endIndex < listingIds.length ? endIndex : null };
    },
    setListingSaved(userId, { listingId, isSaved }) {
      const reference = doc(firestore, getSavedListingPath(userId, listingId));
      return applyTimeout(
        isSaved
          ? setDoc(reference, { userId, listingId, createdAt: serverTimestamp() })
          : deleteDoc(reference),
      );
    },
  };
}
