import { createAsyncThunk } from '@reduxjs/toolkit';
import { call, delay, put, select, takeLatest, type SagaGenerator } from 'typed-redux-saga';

import type { RequestContext } from '../../endpoints/baseApi';
import type { RootState } from '../../rootReducer';
import {
  draftChanged,
  draftRemoved,
  draftRestored,
  draftSaveFinished,
  draftSaveRetried,
  draftSchema,
  publishAttempted,
  selectDraft,
} from '../../slices/draft';
import { saveValue } from '../../storage';

/** Delays only the "saved" status, which would otherwise flicker at each keystroke. */
const SAVED_STATUS_DELAY_MS = 400;

export const storedDraft = {
  key: 'draft',
  schema: draftSchema.nullable(),
  selectValue: selectDraft,
  createRestoreAction: draftRestored,
};

function* saveDraft(userId: string): SagaGenerator<void> {
  try {
    yield* call(saveValue, userId, storedDraft.key, yield* select(selectDraft));
    yield* delay(SAVED_STATUS_DELAY_MS);
    yield* put(draftSaveFinished('saved'));
  } catch {
    yield* put(draftSaveFinished('failed'));
  }
}

export function* watchDraftChanges(userId: string): SagaGenerator<void> {
  yield* takeLatest([draftChanged, draftRemoved, publishAttempted, draftSaveRetried], () =>
    saveDraft(userId),
  );
}

/** A save that the caller can await, before an action during which the OS can kill the app. */
export const flushDraft = createAsyncThunk<void, void, { state: RootState; extra: RequestContext }>(
  'draft/flush',
  (_argument, { extra, getState }) =>
    saveValue(extra.getUserId(), storedDraft.key, selectDraft(getState())),
);
