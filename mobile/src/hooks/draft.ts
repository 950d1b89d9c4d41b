import {
  createEmptyDraftValues,
  getCalendarDate,
  toDraftValues,
  type DraftValues,
  type Listing,
} from '@barsati/domain';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useStore } from 'react-redux';

import { listingEndpoints } from '../store/endpoints/listings';
import type { RootState } from '../store/rootReducer';
import {
  draftChanged,
  draftRemoved,
  draftSaveRetried,
  selectDraft,
  selectDraftSaveStatus,
  selectHasDraft,
  submissionCleared,
  type Draft,
  type DraftContent,
  type DraftSaveStatus,
} from '../store/slices/draft';
import type { QueryError } from '../text/failureMessages';
import { useAppDispatch, useAppSelector } from './store';

function createDraft(values: DraftValues): DraftContent {
  return { listingId: randomUUID(), step: 'basics', values };
}

/** Moves a past `availableFrom`, which a new listing cannot have, to today. */
function advancePastDate(values: DraftValues): DraftValues {
  const today = getCalendarDate(Date.now());
  const { availableFrom = today } = values;
  return { ...values, availableFrom: availableFrom < today ? today : availableFrom };
}

export function useDraft(): Draft | null {
  return useAppSelector(selectDraft);
}

export function useHasDraft(): boolean {
  return useAppSelector(selectHasDraft);
}

/** Null when there is no draft. */
export function useDraftSaveStatus(): DraftSaveStatus | null {
  return useAppSelector(selectDraftSaveStatus);
}

/** The draft as it was at mount, or an empty one, which is stored only after its first change. */
export function useInitialDraft(): { initialDraft: DraftContent; isResumed: boolean } {
  const store = useStore<RootState>();
  const [result] = useState(() => {
    const draft = selectDraft(store.getState());
    if (draft !== null)
      return { initialDraft: { ...draft, values: advancePastDate(draft.values) }, isResumed: true };
    const emptyValues = createEmptyDraftValues(getCalendarDate(Date.now()));
    return { initialDraft: createDraft(emptyValues), isResumed: false };
  });
  return result;
}

interface DraftActions {
  changeDraft: (content: DraftContent) => void;
  discardDraft: () => void;
  retrySave: () => void;
}

export function useDraftActions(): DraftActions {
  const store = useStore<RootState>();
  const dispatch = useAppDispatch();
  return {
    changeDraft: (content) => dispatch(draftChanged(content)),
    discardDraft() {
      const draft = selectDraft(store.getState());
      if (draft === null) return;
      dispatch(submissionCleared(draft.listingId));
      dispatch(draftRemoved(draft));
    },
    retrySave: () => dispatch(draftSaveRetried()),
  };
}

interface ListingDuplication {
  /** Replaces the draft with a copy of `listing`. Resolves to false when the request fails. */
  duplicateListing: (listing: Listing) => Promise<boolean>;
  isDuplicating: boolean;
  error: QueryError | undefined;
}

export function useListingDuplication(): ListingDuplication {
  const { changeDraft, discardDraft } = useDraftActions();
  const [fetchLocation, { isFetching, error }] = listingEndpoints.getListingLocation.useLazyQuery();

  async function duplicateListing(listing: Listing): Promise<boolean> {
    const { data: location, isSuccess } = await fetchLocation(listing.id);
    if (!isSuccess) return false;
    discardDraft();
    changeDraft(createDraft(toDraftValues(listing, location)));
    return true;
  }

  return { duplicateListing, isDuplicating: isFetching, error };
}
