import { z } from 'zod';

/** The `details` of a callable's error, and the JSON body of a refused upload. */
export const refusalSchema = z.object({
  reason: z.enum([
    'invalid_input',
    'not_signed_in',
    'not_allowed',
    'account_suspended',
    'account_deleted',
    'daily_limit_reached',

    'sms_unsupported',
    'code_rate_limited',
    'code_delivery_failed',
    'code_wrong',
    'code_expired',
    'code_invalidated',

    'photo_invalid',
    'photo_too_large',
    'photo_missing',

    'listing_limit_reached',
    'requirement_limit_reached',
    'date_in_past',
    'post_not_found',
    'post_not_active',
    'post_hidden',

    'own_post',
    'recipient_unavailable',
    'conversation_not_found',
    'message_not_found',
    'visit_changed',
    'visit_time_invalid',

    'report_target_invalid',
    'report_not_found',
    'report_already_resolved',
  ]),
  /** With `code_rate_limited`. */
  retryAfterSeconds: z.number().optional(),
  /** With `code_wrong`. */
  remainingAttemptCount: z.number().optional(),
  /** With `photo_missing`: the keys to upload again. */
  photoKeys: z.array(z.string()).optional(),
});
export type Refusal = z.infer<typeof refusalSchema>;
export type RefusalReason = Refusal['reason'];
