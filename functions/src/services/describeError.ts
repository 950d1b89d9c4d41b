import { z } from 'zod';

import { ConfigurationError } from './configuration';

const errorFieldsSchema = z
  .object({
    name: z.string(),
    code: z.union([z.string(), z.number()]),
    responseCode: z.number(),
  })
  .partial()
  .catch({});

/** The fields of `error` that are safe to log. A provider's message can quote a contact or a code. */
export function describeError(error: unknown): object {
  return error instanceof ConfigurationError
    ? { message: error.message }
    : errorFieldsSchema.parse(error);
}
