import type { RequirementFormValues } from '@barsati/domain';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useStore } from 'react-redux';

import type { RootState } from '../store/rootReducer';
import {
  requirementDraftChanged,
  requirementDraftSchema,
  selectHasRequirementDraft,
  selectRequirementDraft,
} from '../store/slices/requirementDraft';
import { useAppSelector } from './store';

export function useHasRequirementDraft(): boolean {
  return useAppSelector(selectHasRequirementDraft);
}

interface RequirementDraftControls {
  requirementId: string;
  /** The draft's values at mount, if there was a draft. */
  restoredValues: RequirementFormValues | undefined;
  /** Null removes the draft. */
  setDraftValues: (values: RequirementFormValues | null) => void;
}

export function useRequirementDraft(): RequirementDraftControls {
  const store = useStore<RootState>();
  const [initialDraft] = useState(() => selectRequirementDraft(store.getState()));
  const [requirementId] = useState(() => initialDraft?.requirementId ?? randomUUID());

  return {
    requirementId,
    restoredValues: initialDraft?.values,
    setDraftValues(values) {
      // Parsing copies the values: the store freezes what it receives, and the form mutates its own.
      const draft = values && requirementDraftSchema.parse({ requirementId, values });
      store.dispatch(requirementDraftChanged(draft));
    },
  };
}
