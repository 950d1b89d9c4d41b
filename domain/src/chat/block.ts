import { z } from 'zod';

/** A block stops messages and hides posts in both directions. */
export const blockSchema = z.object({ blockerId: z.string(), blockedId: z.string() });
export type Block = z.infer<typeof blockSchema>;
