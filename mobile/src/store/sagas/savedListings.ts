import { isAnyOf } from '@reduxjs/toolkit';
import { put, select, takeLatest, type SagaGenerator } from 'typed-redux-saga';
import { z } from 'zod';

import { savedListingEndpoints } from '../endpoints/savedListings';
import { connectionRenewed } from '../slices/device';
import {
  savedListingIdsReceived,
  savedListingIdsRequested,
  selectConfirmedSavedListingIds,
} from '../slices/savedListings';
import type { AccountFeature } from './accountFeature';
import { retryUntilAnswered } from './retryUntilAnswered';
import { persistCache, restoreState, type StoredState } from './storedState';

const storedListingIds: StoredState<string[]> = {
  key: 'savedListingIds',
  schema: z.array(z.string()),
  selectValue: selectConfirmedSavedListingIds,
  createRestoreAction: savedListingIdsReceived,
};

const isRefreshTrigger = isAnyOf(
  savedListingIdsRequested,
  connectionRenewed,
  savedListingEndpoints.setListingSaved.matchFulfilled,
  // The SDK still commits a write that has timed out.
  savedListingEndpoints.setListingSaved.matchRejected,
);

export const savedListingsFeature: AccountFeature = {
  restore: (userId) => restoreState(userId, storedListingIds),
  *run(userId, { backend }) {
    function* refreshIds(): SagaGenerator<void> {
      const knownIds = yield* select(selectConfirmedSavedListingIds);
      const outcome = yield* retryUntilAnswered(() =>
        backend.savedListings.fetchSavedListingIds(userId, knownIds),
      );
      if ('result' in outcome) yield* put(savedListingIdsReceived(outcome.result));
    }

    // A finished save cancels a running refresh, whose reply could be older than the save.
    yield* takeLatest(isRefreshTrigger, refreshIds);
    yield* put(savedListingIdsRequested());
    yield* persistCache(userId, storedListingIds);
  },
};
