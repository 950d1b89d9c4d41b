import type { z } from 'zod';

/**
 * Creates the `when` option of a refinement that reads only `fieldNames`. By default Zod skips a
 * refinement while any field is invalid, which would hide its error in a partly filled form.
 */
export function createFieldsGuard(
  fieldNames: PropertyKey[],
): (payload: z.core.ParsePayload) => boolean {
  return ({ issues }) =>
    issues.every((issue) => {
      const fieldName = issue.path?.[0];
      return fieldName !== undefined && !fieldNames.includes(fieldName);
    });
}
