import type { z } from 'zod';

import { MAX_LOCALITY_NAME_LENGTH } from '../limits';
import { createTextSchema } from '../text/textSchema';
import { coordinatesSchema } from './geometry';

export const cityNameSchema = createTextSchema('City', MAX_LOCALITY_NAME_LENGTH).min(
  1,
  'Choose a city',
);
export const localityNameSchema = createTextSchema('Locality', MAX_LOCALITY_NAME_LENGTH).min(
  1,
  'Enter the locality',
);

export const localitySchema = coordinatesSchema.extend({
  name: localityNameSchema,
  city: cityNameSchema,
});
export type Locality = z.infer<typeof localitySchema>;
