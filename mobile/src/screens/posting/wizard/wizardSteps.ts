import {
  basicsStepSchema,
  descriptionStepSchema,
  locationStepSchema,
  MAX_LISTING_PHOTOS,
  termsStepSchema,
  type ListingFormValues,
} from '@barsati/domain';

import type { WizardStep } from '../../../store/slices/draft';

interface StepDefinition {
  title: string;
  subtitle: string;
  fieldNames: (keyof ListingFormValues)[];
}

export const STEP_DEFINITIONS: Record<WizardStep, StepDefinition> = {
  basics: {
    title: 'What are you offering?',
    subtitle: 'Posting is free, and always will be.',
    fieldNames: basicsStepSchema.keyof().options,
  },
  location: {
    title: 'Where is it?',
    subtitle: 'Your exact address stays private.',
    fieldNames: locationStepSchema.keyof().options,
  },
  terms: {
    title: 'Rent and details',
    subtitle: 'List every cost, so nobody is surprised.',
    fieldNames: termsStepSchema.keyof().options,
  },
  photos: {
    title: 'Show the place',
    subtitle: `Add 1 to ${MAX_LISTING_PHOTOS} photos. Daylight works best.`,
    fieldNames: ['photos', ...descriptionStepSchema.keyof().options],
  },
};
