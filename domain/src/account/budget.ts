import { z } from 'zod';

import { MAX_RENT, MIN_RENT } from '../limits';
import { createFieldsGuard } from '../refinements';
import { createOptionalRupeeSchema, createRupeeSchema } from '../text/rupees';

export interface RupeeRange {
  min: number;
  max: number;
}

export const RANGE_ORDER_MESSAGE = 'Maximum must be at least the minimum';

const budgetErrorOptions = {
  path: ['budgetMax'],
  when: createFieldsGuard(['budgetMin', 'budgetMax']),
};
const budgetOrderError = { ...budgetErrorOptions, error: RANGE_ORDER_MESSAGE };

export const budgetSchema = z
  .object({
    budgetMin: createRupeeSchema('Budget', 0, MAX_RENT),
    budgetMax: createRupeeSchema('Budget', MIN_RENT, MAX_RENT),
  })
  .refine(({ budgetMin, budgetMax }) => budgetMin <= budgetMax, budgetOrderError);

/** Both ends of a budget, each optional, with no rule between them. */
export const budgetFieldsSchema = z.object({
  budgetMin: createOptionalRupeeSchema('Budget', 0, MAX_RENT),
  budgetMax: createOptionalRupeeSchema('Budget', MIN_RENT, MAX_RENT),
});

/** A profile's budget. A maximum alone means "up to". */
export const optionalBudgetSchema = budgetFieldsSchema
  .refine(({ budgetMin, budgetMax }) => budgetMin === null || budgetMax !== null, {
    ...budgetErrorOptions,
    error: 'Add a maximum too',
  })
  .refine(
    ({ budgetMin, budgetMax }) => budgetMax === null || (budgetMin ?? 0) <= budgetMax,
    budgetOrderError,
  );
export type OptionalBudget = z.infer<typeof optionalBudgetSchema>;

export function getBudgetRange({ budgetMin, budgetMax }: OptionalBudget): RupeeRange | null {
  return budgetMax === null ? null : { min: budgetMin ?? 0, max: budgetMax };
}
