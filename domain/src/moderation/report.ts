import { z } from 'zod';

import { messageSchema } from '../chat/message';
import { conversationIdSchema, documentIdSchema } from '../ids';
import { MAX_NOTE_LENGTH } from '../limits';
import { createTextSchema } from '../text/textSchema';
import { instantSchema, optionalInstantSchema } from '../time/instant';

export const REPORT_REASONS = ['fake', 'broker', 'offensive', 'spam', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

/** Null unless the post's status is `hidden`. */
export const hiddenReasonSchema = z
  .enum([...REPORT_REASONS, 'account_suspended', 'account_deleted'])
  .nullable()
  .default(null);
export type HiddenReason = NonNullable<z.infer<typeof hiddenReasonSchema>>;

export const moderationActionSchema = z.enum(['hide_post', 'suspend_user', 'dismiss']);
export type ModerationAction = z.infer<typeof moderationActionSchema>;

const reportTargetSchema = z.object({
  targetType: z.enum(['listing', 'requirement', 'user']),
  targetId: documentIdSchema,
});
export type ReportTarget = z.infer<typeof reportTargetSchema>;

export const reportFormSchema = z.object({
  reason: z.enum(REPORT_REASONS, 'Choose a reason'),
  note: createTextSchema('Note', MAX_NOTE_LENGTH).default(''),
});

export const reportInputSchema = z.object({
  ...reportTargetSchema.shape,
  ...reportFormSchema.shape,
  conversationId: conversationIdSchema.nullable().default(null),
});

export const reportSchema = reportInputSchema.extend({
  id: z.string(),
  source: z.enum(['user', 'automatic']),
  /** Null for an automatic flag, and after the reporter's data is purged. */
  reporterId: z.string().nullable(),
  /** The reported user, or the owner of the reported post. */
  targetUserId: z.string(),
  /** Copied when the report is made, so that a later edit does not erase it. */
  evidence: z.object({
    title: z.string(),
    text: z.string(),
    matchedPhrases: z.array(z.string()),
    /** Oldest first. */
    messages: z.array(messageSchema),
  }),
  status: z.enum(['open', 'actioned', 'dismissed']),
  createdAt: instantSchema,
  action: moderationActionSchema.nullable().default(null),
  resolvedBy: z.string().nullable().default(null),
  resolvedAt: optionalInstantSchema,
});
export type Report = z.infer<typeof reportSchema>;
