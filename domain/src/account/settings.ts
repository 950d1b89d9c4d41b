import { z } from 'zod';

import { pushTokenSchema } from '../api/push';
import { optionalInstantSchema } from '../time/instant';

export const settingsSchema = z.object({
  notifyMessages: z.boolean().default(true),
  notifyResponses: z.boolean().default(true),
  notifySearchAlerts: z.boolean().default(true),
  budgetMin: z.number().nullable().default(null),
  budgetMax: z.number().nullable().default(null),
  openConversationId: z.string().nullable().default(null),
  openConversationRenewedAt: optionalInstantSchema,
  pushToken: pushTokenSchema.nullable().default(null),
});
export type Settings = z.infer<typeof settingsSchema>;
export type NotificationToggle = 'notifyMessages' | 'notifyResponses' | 'notifySearchAlerts';

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});
