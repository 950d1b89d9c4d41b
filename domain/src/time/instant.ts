import { z } from 'zod';

import { SECOND_MS } from './durations';

const NANOSECONDS_PER_MS = 1_000_000;

/** A Firestore timestamp at full precision, from either SDK. */
export const timestampSchema = z.object({ seconds: z.number(), nanoseconds: z.number() });

/**
 * Epoch milliseconds, from a stored number or a Firestore timestamp. `toMillis()` is not used
 * because the client SDK keeps the fraction and the Admin SDK drops it.
 */
export const instantSchema = z.union([
  z.number(),
  timestampSchema.transform(
    ({ seconds, nanoseconds }) =>
      seconds * SECOND_MS + Math.floor(nanoseconds / NANOSECONDS_PER_MS),
  ),
]);

export const optionalInstantSchema = instantSchema.nullable().default(null);
