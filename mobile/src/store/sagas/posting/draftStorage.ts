import { call, delay, put, select, takeLatest, type SagaGenerator } from 'typed-redux-saga';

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
