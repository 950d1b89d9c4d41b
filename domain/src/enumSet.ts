import { z } from 'zod';

/** A multiple choice from `values`, with repeats removed. */
export function createEnumSetSchema<const Value extends string>(
  values: readonly Value[],
): z.ZodType<Value[], Value[]> {
  return z.array(z.literal(values)).overwrite((selectedValues) => [...new Set(selectedValues)]);
}
