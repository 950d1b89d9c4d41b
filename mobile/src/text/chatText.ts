import { getCalendarDate, getInstant, type PostSummary, type Visit } from '@barsati/domain';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { parseISO } from 'date-fns/parseISO';

import { formatTime } from './formats';

const TODAY_LABEL = 'Today';
const DAYS_PER_WEEK = 7;

export const POST_SUMMARY_STATUS_LABELS: Record<PostSummary['status'], string | null> = {
  active: null,
  filled: 'Filled',
  closed: 'Closed',
  expired: 'Expired',
  removed: 'Removed',
};

export const VISIT_STATUS_LABELS: Record<Visit['status'], string> = {
  proposed: 'Proposed',
  accepted: 'Confirmed',
  declined: 'Declined',
  cancelled: 'Cancelled',
};

/** "Visit confirmed" */
export function describeVisitStatus(status: Visit['status']): string {
  return `Visit ${VISIT_STATUS_LABELS[status].toLowerCase()}`;
}

/** "Today", "Yesterday", the weekday within a week, and then the date. */
export function formatDay(instant: number, currentTime: number, weekdayFormat = 'EEEE'): string {
  const dayCount = differenceInCalendarDays(currentTime, instant);
  if (dayCount <= 0) return TODAY_LABEL;
  if (dayCount === 1) return 'Yesterday';
  if (dayCount < DAYS_PER_WEEK) return format(instant, weekdayFormat);
  return format(instant, isSameYear(instant, currentTime) ? 'd MMM' : 'd MMM yyyy');
}

/** "9:38 am" today, and the short form of the day before that. */
export function formatActivityTime(instant: number, currentTime: number): string {
  const day = formatDay(instant, currentTime, 'EEE');
  return day === TODAY_LABEL ? formatTime(instant) : day;
}

/** "Sat 16 Jan, 11:00 am" in Asia/Kolkata, where the visit happens, in any time zone of the phone. */
export function formatVisitTime(startsAt: number): string {
  const date = getCalendarDate(startsAt);
  const wallClockTime = addMilliseconds(parseISO(date), startsAt - getInstant(date, '00:00'));
  return `${format(wallClockTime, 'EEE d MMM')}, ${formatTime(wallClockTime.getTime())}`;
}
