import { z } from 'zod';

import { MAX_MESSAGE_LENGTH } from '../limits';
import { createTextSchema } from '../text/textSchema';
import { instantSchema } from '../time/instant';

export const messageBodySchema = createTextSchema('A message', MAX_MESSAGE_LENGTH).min(
  1,
  'Write a message',
);

export const messageSchema = z.object({
  /** The sender's `clientId`, which makes a repeated send write the same document. */
  id: z.string(),
  senderId: z.string(),
  body: z.string(),
  createdAt: instantSchema,
});
export type Message = z.infer<typeof messageSchema>;
