import type { Refusal, RefusalReason } from '@barsati/domain';
import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';

/** Every other reason is a `failed-precondition`. */
const ERROR_CODES: Partial<Record<RefusalReason, FunctionsErrorCode>> = {
  invalid_input: 'invalid-argument',
  not_signed_in: 'unauthenticated',
  not_allowed: 'permission-denied',
  account_suspended: 'permission-denied',
  account_deleted: 'permission-denied',
  daily_limit_reached: 'resource-exhausted',
  code_rate_limited: 'resource-exhausted',
  code_delivery_failed: 'unavailable',
  post_not_found: 'not-found',
  conversation_not_found: 'not-found',
  message_not_found: 'not-found',
  report_not_found: 'not-found',
};

/** An expected rejection. The phone reads `details.reason`; `message` is for programmers. */
export class RefusalError extends HttpsError {
  constructor(reason: RefusalReason, message: string, details: Omit<Refusal, 'reason'> = {}) {
    super(ERROR_CODES[reason] ?? 'failed-precondition', message, { reason, ...details });
  }
}
