import { getCalendarDate, HOUR_MS, MINUTE_MS } from '@barsati/domain';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

export function formatCount(
  count: number,
  singular: string,
  plural: string = `${singular}s`,
): string {
  return `${count} ${count === 1 ? singular : plural}`;
}

/** Joins the parts that are present with a middle dot. */
export function joinDetails(parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** "A", "A and B", "A, B and C". */
export function formatList(items: string[]): string {
  return [...items.slice(0, -2), items.slice(-2).join(' and ')].join(', ');
}

/** Skips leading initials, as in "K. S. Chithra". */
export function getFirstName(name: string): string {
  return name.split(/[\s.]+/).find((word) => word.length > 1) ?? name;
}

export function formatDistance(distanceKm: number): string {
  return `${distanceKm < 10 ? distanceKm.toFixed(1) : Math.round(distanceKm)} km`;
}

/** Rounds up, so that a user who waits this long is not refused again. */
export function formatWaitDuration(seconds: number): string {
  if (seconds < 60) return formatCount(Math.ceil(seconds), 'second');
  const minutes = Math.ceil(seconds / 60);
  return minutes < 60
    ? formatCount(minutes, 'minute')
    : formatCount(Math.ceil(minutes / 60), 'hour');
}

/** "1 Feb", from a `yyyy-MM-dd` date. */
export function formatShortDate(calendarDate: string): string {
  return format(parseISO(calendarDate), 'd MMM');
}

/** "1 Feb 2027", from a `yyyy-MM-dd` date. */
export function formatLongDate(calendarDate: string): string {
  return format(parseISO(calendarDate), 'd MMM yyyy');
}

/** "9:12 am" */
export function formatTime(instant: number): string {
  return format(instant, 'h:mm aaa');
}

export function formatJoinedDate(instant: number): string {
  return `Joined ${format(instant, 'MMM yyyy')}`;
}

/** "Just now", "2 hours ago", "Yesterday", "5 days ago", and from 30 days on the date. */
export function formatAge(instant: number, currentTime: number = Date.now()): string {
  const ageMs = currentTime - instant;
  if (ageMs < MINUTE_MS) return 'Just now';
  if (ageMs < HOUR_MS) return `${Math.floor(ageMs / MINUTE_MS)} min ago`;

  const hourCount = Math.floor(ageMs / HOUR_MS);
  if (hourCount < 24) return `${formatCount(hourCount, 'hour')} ago`;

  const dayCount = differenceInCalendarDays(currentTime, instant);
  if (dayCount <= 1) return 'Yesterday';
  return dayCount < 30 ? `${dayCount} days ago` : formatShortDate(getCalendarDate(instant));
}

/** Groups an Indian phone number as +91 98765 43210, and leaves an email address unchanged. */
export function formatContact(contact: string): string {
  return contact.replace(/^\+91(\d{5})(\d{5})$/, '+91 $1 $2');
}
