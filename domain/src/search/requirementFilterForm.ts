import { z } from 'zod';

import {
  budgetFieldsSchema,
  budgetSchema,
  type OptionalBudget,
  type RupeeRange,
} from '../account/budget';
import { lifestyleTagsSchema } from '../account/lifestyle';
import { GENDERS } from '../account/profile';
import { MAX_RENT } from '../limits';
import { radiusKmSchema } from './listingSearch';

/** An empty field leaves that end of the range open, and a range that is open at both ends is null. */
const budgetFilterSchema = budgetFieldsSchema
  .transform(({ budgetMin, budgetMax }): z.input<typeof budgetSchema> => ({
    budgetMin: budgetMin ?? 0,
    budgetMax: budgetMax ?? MAX_RENT,
  }))
  .pipe(budgetSchema)
  .transform(({ budgetMin: min, budgetMax: max }) =>
    min === 0 && max === MAX_RENT ? null : { min, max },
  );

/** The inverse of the form's budget: an open end is null. */
export function getBudgetFilterFields(budget: RupeeRange | null): OptionalBudget {
  const { min, max } = budget ?? { min: 0, max: MAX_RENT };
  return { budgetMin: min === 0 ? null : min, budgetMax: max === MAX_RENT ? null : max };
}

export const requirementFilterFormSchema = z.object({
  budget: budgetFilterSchema,
  gender: z.enum(GENDERS).nullable(),
  tags: lifestyleTagsSchema,
  radiusKm: radiusKmSchema,
});
export type RequirementFilterForm = z.infer<typeof requirementFilterFormSchema>;
