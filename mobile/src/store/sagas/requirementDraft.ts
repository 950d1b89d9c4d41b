import {
  requirementDraftChanged,
  requirementDraftSchema,
  selectRequirementDraft,
  type RequirementDraft,
} from '../slices/requirementDraft';
import type { AccountFeature } from './accountFeature';
import { persistCache, restoreState, type StoredState } from './storedState';

const storedRequirementDraft: StoredState<RequirementDraft | null> = {
  key: 'requirementDraft',
  schema: requirementDraftSchema.nullable(),
  selectValue: selectRequirementDraft,
  createRestoreAction: requirementDraftChanged,
};

export const requirementDraftFeature: AccountFeature = {
  restore: (userId) => restoreState(userId, storedRequirementDraft),
  run: (userId) => persistCache(userId, storedRequirementDraft),
};
