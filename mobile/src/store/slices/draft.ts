import { draftValuesSchema, type ListingInput } from '@barsati/domain';
import { createAction, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import type { Failure } from '../../api/failure';
import type { PhotoUpload } from '../../services/photos/uploadPhotos';

export const WIZARD_STEPS = ['basics', 'location', 'terms', 'photos'] as const;
export type WizardStep = (typeof WIZARD_STEPS)[number];

export const draftSchema = z.object({
  listingId: z.uuid(),
  step: z.enum(WIZARD_STEPS),
  values: draftValuesSchema,
  /** Above 0, the listing can already exist on the server. */
  publishAttemptCount: z.int(),
});
export type Draft = z.infer<typeof draftSchema>;
export type DraftContent = Omit<Draft, 'publishAttemptCount'>;
export type DraftSaveStatus = 'saving' | 'saved' | 'failed';

export interface SubmissionRequest {
  mode: 'publish' | 'update';
  listingId: string;
  listing: ListingInput;
}

interface Submission {
  mode: SubmissionRequest['mode'];
  status: 'pending' | 'succeeded' | 'failed';
  failure?: Failure;
}

interface DraftState {
  /** The only part that is stored. */
  draft: Draft | null;
  saveStatus: DraftSaveStatus;
  submissionsByListingId: Record<string, Submission>;
  uploadsByPhotoKey: Record<string, PhotoUpload>;
}

const initialState: DraftState = {
  draft: null,
  saveStatus: 'saved',
  submissionsByListingId: {},
  uploadsByPhotoKey: {},
};

function setDraft(state: DraftState, draft: Draft | null): void {
  state.draft = draft;
  state.saveStatus = 'saving';
}

export const draftSlice = createSlice({
  name: 'draft',
  initialState,
  reducers: {
    draftRestored(state, { payload: draft }: PayloadAction<Draft | null>) {
      state.draft = draft;
    },
    draftChanged(state, { payload: content }: PayloadAction<DraftContent>) {
      setDraft(state, { ...content, publishAttemptCount: state.draft?.publishAttemptCount ?? 0 });
    },
    draftRemoved(state, { payload: draft }: PayloadAction<Draft>) {
      if (state.draft?.listingId === draft.listingId) setDraft(state, null);
    },
    publishAttempted(state) {
      if (state.draft === null) return;
      setDraft(state, { ...state.draft, publishAttemptCount: state.draft.publishAttemptCount + 1 });
    },
    draftSaveRetried(state) {
      state.saveStatus = 'saving';
    },
    draftSaveFinished(state, { payload: saveStatus }: PayloadAction<DraftSaveStatus>) {
      state.saveStatus = saveStatus;
    },
    submissionRequested(state, { payload }: PayloadAction<SubmissionRequest>) {
      state.submissionsByListingId[payload.listingId] = { mode: payload.mode, status: 'pending' };
    },
    submissionFinished(state, { payload }: PayloadAction<Submission & { listingId: string }>) {
      const { listingId, ...submission } = payload;
      state.submissionsByListingId[listingId] = submission;
    },
    /** Also cancels a pending submission. */
    submissionCleared(state, { payload: listingId }: PayloadAction<string>) {
      delete state.submissionsByListingId[listingId];
    },
    uploadChanged(state, { payload: upload }: PayloadAction<PhotoUpload>) {
      state.uploadsByPhotoKey[upload.photoKey] = upload;
    },
  },
  selectors: {
    selectDraft: (state) => state.draft,
    selectHasDraft: (state) => state.draft !== null,
    selectDraftSaveStatus: (state) => (state.draft === null ? null : state.saveStatus),
    selectSubmission(state, mode: Submission['mode'], listingId: string) {
      const submission = state.submissionsByListingId[listingId];
      return submission?.mode === mode ? submission : undefined;
    },
    selectUploads: (state) => state.uploadsByPhotoKey,
  },
});

export const uploadRetried = createAction<string>('draft/uploadRetried');
export const {
  draftRestored,
  draftChanged,
  draftRemoved,
  publishAttempted,
  draftSaveRetried,
  draftSaveFinished,
  submissionRequested,
  submissionFinished,
  submissionCleared,
  uploadChanged,
} = draftSlice.actions;
export const {
  selectDraft,
  selectHasDraft,
  selectDraftSaveStatus,
  selectSubmission,
  selectUploads,
} = draftSlice.selectors;
