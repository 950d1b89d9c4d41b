import { FUNCTIONS_REGION } from '@barsati/domain';
import type { GlobalOptions } from 'firebase-functions/options';

/** The options of every function. */
export const FUNCTION_OPTIONS = {
  region: FUNCTIONS_REGION,
  // The bundle takes about 115 MiB of the default 256 MiB, and an instance serves 80 requests.
  memory: '512MiB',
  // Bounds the cost of a burst, which needs no sign-in on the public functions.
  maxInstances: 10,
} satisfies GlobalOptions;
