import { z } from 'zod';

import { trimText } from './normalize';

/** Trimmed text of at most `maxLength` UTF-16 units, which is the unit that Firestore rules count. */
export function createTextSchema(label: string, maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite(trimText)
    .refine(
      (text) => text.length <= maxLength,
      `${label} can have at most ${maxLength} characters`,
    );
}
