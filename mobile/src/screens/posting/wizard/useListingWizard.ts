import {
  createListingFormSchema,
  type DraftValues,
  type ListingFormValues,
  type ListingInput,
} from '@barsati/domain';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState } from 'react';
import { useForm, type FieldErrors, type UseFormReturn } from 'react-hook-form';

import { WIZARD_STEPS, type WizardStep } from '../../../store/slices/draft';
import { STEP_DEFINITIONS } from './wizardSteps';

/** A rent of 12000 passes through 1, 12 and 120 as it is typed. */
const ERROR_DELAY_MS = 600;

/** Makes `setValue` behave as a change by the user does. */
export const USER_CHANGE = { shouldDirty: true, shouldValidate: true };

export type ListingForm = UseFormReturn<ListingFormValues, unknown, ListingInput>;

interface WizardOptions {
  values: DraftValues;
  step: WizardStep;
  /** The date of a published listing, which stays valid after it has passed. */
  storedDate?: string;
}

export interface Wizard {
  form: ListingForm;
  step: WizardStep;
  stepIndex: number;
  isLastStep: boolean;
  hasStepError: boolean;
  /** True when the user tried to leave this step and its errors prevented that. */
  isStepRejected: boolean;
  goToPreviousStep: () => void;
  goToNextStep: () => Promise<void>;
  /** Validates every step, and opens the first invalid one instead of calling `onValid`. */
  submitForm: (onValid: (listing: ListingInput) => void) => Promise<void>;
}

function hasErrorInStep(errors: FieldErrors<ListingFormValues>, step: WizardStep): boolean {
  return STEP_DEFINITIONS[step].fieldNames.some((fieldName) => errors[fieldName] !== undefined);
}

export function useListingWizard({ values, step: initialStep, storedDate }: WizardOptions): Wizard {
  const resolver = useMemo(() => zodResolver(createListingFormSchema(storedDate)), [storedDate]);
  const form = useForm<ListingFormValues, unknown, ListingInput>({
    resolver,
    mode: 'onChange',
    delayError: ERROR_DELAY_MS,
    defaultValues: values,
  });
  const [step, setStep] = useState(initialStep);
  const [rejectedStep, setRejectedStep] = useState<WizardStep | null>(null);
  const stepIndex = WIZARD_STEPS.indexOf(step);
  const hasStepError = hasErrorInStep(form.formState.errors, step);

  function openFirstInvalidStep(errors: FieldErrors<ListingFormValues>): void {
    const invalidStep = WIZARD_STEPS.find((candidate) => hasErrorInStep(errors, candidate)) ?? step;
    setStep(invalidStep);
    setRejectedStep(invalidStep);
  }

  return {
    form,
    step,
    stepIndex,
    isLastStep: stepIndex === WIZARD_STEPS.length - 1,
    hasStepError,
    isStepRejected: hasStepError && rejectedStep === step,
    goToPreviousStep: () => setStep(WIZARD_STEPS[stepIndex - 1] ?? step),
    async goToNextStep() {
      const isValid = await form.trigger(STEP_DEFINITIONS[step].fieldNames, { shouldFocus: true });
      if (isValid) setStep(WIZARD_STEPS[stepIndex + 1] ?? step);
      else setRejectedStep(step);
    },
    async submitForm(onValid) {
      await form.handleSubmit(onValid, openFirstInvalidStep)();
    },
  };
}
