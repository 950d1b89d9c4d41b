import { MAX_ACTIVE_LISTINGS, MAX_ACTIVE_REQUIREMENTS, MAX_VISIT_LEAD_DAYS } from '@barsati/domain';
import type { SerializedError } from '@reduxjs/toolkit';

import type { Failure, FailureReason } from '../api/failure';
import { formatCount, formatWaitDuration } from './formats';

/** The `error` of an RTK Query hook. */
export type QueryError = Failure | SerializedError;

export const FAILURE_MESSAGES: Record<FailureReason, string> = {
  network: "We couldn't reach Barsati. Check your connection and try again.",
  unknown: 'Something went wrong. Please try again.',
  invalid_input: 'Some details are not valid. Check them and try again.',
  not_signed_in: 'Sign in again to continue.',
  not_allowed: "This account can't do that.",
  account_suspended: 'Your account is suspended.',
  account_deleted: 'This account was deleted.',
  daily_limit_reached: "You've reached today's limit. Try again tomorrow.",
  sms_unsupported: 'We can text only Indian mobile numbers. Use your email instead.',
  code_rate_limited: 'Too many codes were requested.',
  code_delivery_failed: "We couldn't send the code. Check what you entered and try again.",
  code_wrong: "That code isn't right.",
  code_expired: 'That code has expired. Ask for a new one.',
  code_invalidated: 'Too many wrong tries. Ask for a new code.',
  photo_invalid: "We couldn't read that photo. Choose another one.",
  photo_too_large: 'That photo is too large. Choose another one.',
  photo_missing: 'A photo is no longer on Barsati. Remove it and add it again.',
  listing_limit_reached: `You can have at most ${MAX_ACTIVE_LISTINGS} active listings. Mark one filled to post another.`,
  requirement_limit_reached: `You can have at most ${MAX_ACTIVE_REQUIREMENTS} active requirements. Close one to post another.`,
  date_in_past: 'The date has passed. Edit it to today or later.',
  post_not_found: 'This post is no longer available.',
  post_not_active: 'This post is no longer active.',
  post_hidden: "A moderator hid this post, so it can't be changed.",
  own_post: "You can't chat on your own post.",
  recipient_unavailable: "You can't message this user",
  conversation_not_found: 'This chat is no longer available.',
  message_not_found: 'This message is no longer available.',
  visit_changed: 'This visit has changed. Check its latest details.',
  visit_time_invalid: `Choose a future time in the next ${MAX_VISIT_LEAD_DAYS} days.`,
  report_target_invalid: "This can't be reported, or is already gone.",
  report_not_found: 'This report is no longer available.',
  report_already_resolved: 'This report was already resolved.',
};

export function getFailureMessage(error: QueryError): string {
  if (!('reason' in error)) return FAILURE_MESSAGES.unknown;

  const { reason, retryAfterSeconds, remainingAttemptCount } = error;
  const message = FAILURE_MESSAGES[reason];
  if (retryAfterSeconds !== undefined)
    return `${message} Try again in ${formatWaitDuration(retryAfterSeconds)}.`;
  if (remainingAttemptCount !== undefined)
    return `${message} ${formatCount(remainingAttemptCount, 'try', 'tries')} left.`;
  return message;
}

export function hasFailureReason(error: QueryError | undefined, reason: FailureReason): boolean {
  return error !== undefined && 'reason' in error && error.reason === reason;
}
