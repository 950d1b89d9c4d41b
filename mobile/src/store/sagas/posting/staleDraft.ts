import { isAnyOf } from '@reduxjs/toolkit';
import { put, select, takeEvery, type SagaGenerator } from 'typed-redux-saga';

import { listingEndpoints } from '../../endpoints/listings';
import { draftRemoved, selectDraft } from '../../slices/draft';

export function* removeMatchingDraft(listingIds: string[]): SagaGenerator<void> {
  const draft = yield* select(selectDraft);
  if (draft !== null && listingIds.includes(draft.listingId)) yield* put(draftRemoved(draft));
}

/** A draft outlasts a publish whose reply was lost, and publishing it again overwrites that listing. */
export function* watchStaleDraft(): SagaGenerator<void> {
  const { confirmListing, getOwnListings, setListingStatus } = listingEndpoints;
  yield* takeEvery(
    isAnyOf(setListingStatus.matchFulfilled, confirmListing.matchFulfilled),
    ({ meta }) => removeMatchingDraft([meta.arg.originalArgs.listingId]),
  );
  yield* takeEvery(getOwnListings.matchFulfilled, ({ payload: listings }) =>
    removeMatchingDraft(listings.filter(({ status }) => status !== 'active').map(({ id }) => id)),
  );
}
