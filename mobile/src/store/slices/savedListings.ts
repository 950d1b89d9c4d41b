import { createAction, createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { SavedListingChange } from '../../api/savedListings';
import { savedListingEndpoints } from '../endpoints/savedListings';

interface SavedListingsState {
  /** As the server has them, the most recently saved first. */
  confirmedIds: string[];
  /** Unacknowledged writes by request id, oldest first. Removing one rolls it back. */
  pendingChanges: Record<string, SavedListingChange>;
}

function applyChange(listingIds: string[], { listingId, isSaved }: SavedListingChange): string[] {
  if (listingIds.includes(listingId) === isSaved) return listingIds;
  return isSaved ? [listingId, ...listingIds] : listingIds.filter((id) => id !== listingId);
}

const initialState: SavedListingsState = { confirmedIds: [], pendingChanges: {} };
const { matchPending, matchFulfilled, matchRejected } = savedListingEndpoints.setListingSaved;

export const savedListingsSlice = createSlice({
  name: 'savedListings',
  initialState,
  reducers: {
    savedListingIdsReceived(state, { payload: listingIds }: PayloadAction<string[]>) {
      state.confirmedIds = listingIds;
    },
  },
  extraReducers(builder) {
    builder
      .addMatcher(matchPending, (state, { meta }) => {
        state.pendingChanges[meta.requestId] = meta.arg.originalArgs;
      })
      .addMatcher(matchFulfilled, (state, { meta }) => {
        state.confirmedIds = applyChange(state.confirmedIds, meta.arg.originalArgs);
        delete state.pendingChanges[meta.requestId];
      })
      .addMatcher(matchRejected, (state, { meta }) => {
        delete state.pendingChanges[meta.requestId];
      });
  },
  selectors: {
    selectConfirmedSavedListingIds: (state) => state.confirmedIds,
  },
});

export const savedListingIdsRequested = createAction('savedListings/idsRequested');
export const { savedListingIdsReceived } = savedListingsSlice.actions;
export const { selectConfirmedSavedListingIds } = savedListingsSlice.selectors;

/** Includes the pending changes. */
export const selectSavedListingIds = createSelector(
  [(state: { savedListings: SavedListingsState }) => state.savedListings],
  ({ confirmedIds, pendingChanges }) =>
    Object.values(pendingChanges).reduce(applyChange, confirmedIds),
);
