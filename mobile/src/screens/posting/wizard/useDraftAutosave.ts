import { draftValuesSchema } from '@barsati/domain';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useDraftActions } from '../../../hooks/draft';
import type { Wizard } from './useListingWizard';

/** Writes each change of the values or the step to the draft. Opening the wizard writes nothing. */
export function useDraftAutosave(listingId: string, { form, step }: Wizard): void {
  const { changeDraft } = useDraftActions();
  const { subscribe, getValues } = form;
  const savedStepRef = useRef(step);

  const saveDraft = useEffectEvent(() => {
    savedStepRef.current = step;
    // Parsing copies the values: the store freezes what it receives, and the form mutates its own.
    changeDraft({ listingId, step, values: draftValuesSchema.parse(getValues()) });
  });

  useEffect(
    () => subscribe({ formState: { values: true }, callback: () => saveDraft() }),
    [subscribe],
  );
  useEffect(() => {
    if (step !== savedStepRef.current) saveDraft();
  }, [step]);
}
