import { z } from 'zod';

import { MAX_VISIT_LEAD_DAYS } from '../limits';
import { DAY_MS } from '../time/durations';
import { instantSchema, optionalInstantSchema } from '../time/instant';

export const visitResponseSchema = z.enum(['accepted', 'declined', 'cancelled']);
export type VisitResponse = z.infer<typeof visitResponseSchema>;

export const visitSchema = z.object({
  /** Each proposal has a new id, so a response to a replaced proposal is detected. */
  id: z.string(),
  proposerId: z.string(),
  proposedAt: instantSchema,
  startsAt: instantSchema,
  status: z.enum(['proposed', ...visitResponseSchema.options]),
  /** The time of the last answer or cancellation. Null before one, and in data of release 1.0.0. */
  statusChangedAt: optionalInstantSchema,
  /** The participant who has not yet seen the other's proposal, answer or cancellation. */
  unseenByUserId: z.string().nullable().default(null),
});
export type Visit = z.infer<typeof visitSchema>;

export function getVisitChangeTime({ statusChangedAt, proposedAt }: Visit): number {
  return statusChangedAt ?? proposedAt;
}

export function isAllowedVisitTime(startsAt: number, currentTime: number): boolean {
  return startsAt > currentTime && startsAt <= currentTime + MAX_VISIT_LEAD_DAYS * DAY_MS;
}

export function getAllowedVisitResponses(
  visit: Visit,
  userId: string,
  currentTime: number,
): VisitResponse[] {
  const isOpen = visit.status === 'proposed' || visit.status === 'accepted';
  if (!isOpen || visit.startsAt <= currentTime) return [];
  const isAwaitingUser = visit.status === 'proposed' && visit.proposerId !== userId;
  return isAwaitingUser ? ['accepted', 'declined', 'cancelled'] : ['cancelled'];
}
