import { z } from 'zod';

import { conversationIdSchema, documentIdSchema } from '../ids';

/** The app creates this channel, and each FCM message names it. `mobile/app.config.js` repeats it. */
export const ANDROID_CHANNEL_ID = 'default';

/** An FCM token on Android, and an APNs token on iOS. */
export const pushTokenSchema = z.object({
  platform: z.enum(['android', 'ios']),
  value: z.string().regex(/^[\w:.-]{1,1024}$/),
});
export type PushToken = z.infer<typeof pushTokenSchema>;

/** What a tap on a push opens. Every value is a string, as FCM requires. */
export const pushDataSchema = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['message', 'visit']), conversationId: conversationIdSchema }),
  z.object({ type: z.enum(['search_alert', 'listing_confirmation']), listingId: documentIdSchema }),
]);
export type PushData = z.infer<typeof pushDataSchema>;
