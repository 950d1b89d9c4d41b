import { all } from 'typed-redux-saga';
import { z } from 'zod';

import { savedListingIdsReceived, selectConfirmedSavedListingIds } from '../slices/savedListings';
import type { AccountFeature } from './accountFeature';
import { forwardSubscription } from './consumeSubscription';
import { persistCache, restoreState, type StoredState } from './storedState';

const storedListingIds: StoredState<string[]> = {
  key: 'savedListingIds',
  schema: z.array(z.string()),
  selectValue: selectConfirmedSavedListingIds,
  createRestoreAction: savedListingIdsReceived,
};

export const savedListingsFeature: AccountFeature = {
  restore: (userId) => restoreState(userId, storedListingIds),
  *run(userId, { backend }) {
    yield* all([
      persistCache(userId, storedListingIds),
      forwardSubscription(
        backend.savedListings.watchSavedListingIds(userId),
        savedListingIdsReceived,
      ),
    ]);
  },
};
