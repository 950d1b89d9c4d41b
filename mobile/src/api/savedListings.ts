import { getSavedListingPath, PAGE_SIZE, type Listing, type Page } from '@barsati/domain';
import {
  collection,
  deleteDoc,
  doc,
  orderBy,
  query,
  serverTimestamp,
  setDoc,
  where,
} from 'firebase/firestore';
import { z } from 'zod';

import type { FirebaseClients } from './clients';
import { createListingsApi } from './listings';
import { watchDocuments, type Subscription } from './reads';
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
  /** The most recently saved first. */
  watchSavedListingIds: (userId: string) => Subscription<string[]>;
  fetchSavedListingPage: (listingIds: string[], startIndex: number) => Promise<SavedListingPage>;
  setListingSaved: (userId: string, change: SavedListingChange) => Promise<void>;
}

export function createSavedListingsApi(clients: FirebaseClients): SavedListingsApi {
  const { firestore } = clients;
  const { fetchListing } = createListingsApi(clients);

  return {
    watchSavedListingIds: (userId) =>
      watchDocuments(
        query(
          collection(firestore, 'savedListings'),
          where('userId', '==', userId),
          orderBy('createdAt', 'desc'),
        ),
        savedListingIdSchema,
      ),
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
