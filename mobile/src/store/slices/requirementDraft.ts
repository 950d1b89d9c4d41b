import { requirementInputSchema } from '@barsati/domain';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';

import { requirementEndpoints } from '../endpoints/requirements';

const rawAmountSchema = z.union([z.string(), z.number()]);

export const requirementDraftSchema = z.object({
  requirementId: z.uuid(),
  /** The form's raw values, which can be incomplete or invalid. */
  values: z.object({
    ...requirementInputSchema.shape,
    localities: z.array(requirementInputSchema.shape.localities.element),
    budgetMin: rawAmountSchema,
    budgetMax: rawAmountSchema,
    moveInDate: z.iso.date().or(z.literal('')),
    note: z.string(),
  }),
});
export type RequirementDraft = z.infer<typeof requirementDraftSchema>;

const initialState: { draft: RequirementDraft | null } = { draft: null };

export const requirementDraftSlice = createSlice({
  name: 'requirementDraft',
  initialState,
  reducers: {
    requirementDraftChanged(state, { payload: draft }: PayloadAction<RequirementDraft | null>) {
      state.draft = draft;
    },
  },
  extraReducers(builder) {
    // A draft outlasts a publish whose response was lost, and publishing it again overwrites that
    // requirement. An open form holds its requirementId itself, so its retry is unaffected.
    builder.addMatcher(
      requirementEndpoints.getOwnRequirements.matchFulfilled,
      (state, { payload: requirements }) => {
        if (requirements.some(({ id }) => id === state.draft?.requirementId)) state.draft = null;
      },
    );
  },
  selectors: {
    selectRequirementDraft: (state) => state.draft,
    selectHasRequirementDraft: (state) => state.draft !== null,
  },
});

export const { requirementDraftChanged } = requirementDraftSlice.actions;
export const { selectRequirementDraft, selectHasRequirementDraft } =
  requirementDraftSlice.selectors;
