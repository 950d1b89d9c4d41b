import { z } from 'zod';

import { HOUR_MS } from './durations';

export const TIME_ZONE = 'Asia/Kolkata';
/** Asia/Kolkata has no daylight saving time. */
const TIME_ZONE_OFFSET_MS = 5.5 * HOUR_MS;

/** A `yyyy-MM-dd` date in Asia/Kolkata. String order is date order. */
export const calendarDateSchema = z.iso.date('Choose a date');

export function getCalendarDate(instant: number): string {
  return new Date(instant + TIME_ZONE_OFFSET_MS).toISOString().slice(0, 10);
}

/** The instant of `time` (`HH:mm`) on `calendarDate` in Asia/Kolkata. */
export function getInstant(calendarDate: string, time: string): number {
  return Date.parse(`${calendarDate}T${time}:00Z`) - TIME_ZONE_OFFSET_MS;
}

/** Accepts today or later, and `storedDate` at any age, so that an old post stays editable. */
export function isAllowedDate(date: string, currentTime: number, storedDate?: string): boolean {
  return date === storedDate || date >= getCalendarDate(currentTime);
}

/** The form field for `isAllowedDate`. It reads the clock at each validation. */
export function createAllowedDateSchema(storedDate?: string): z.ZodISODate {
  return calendarDateSchema.refine(
    (date) => isAllowedDate(date, Date.now(), storedDate),
    'Choose today or a later date',
  );
}
