import { z } from 'zod';

import { MAX_VISIT_LEAD_DAYS } from '../limits';
import { calendarDateSchema, getInstant } from '../time/calendarDate';
import { isAllowedVisitTime } from './visit';

/** A date and a time in Asia/Kolkata. It reads the clock at each validation. */
export const visitFormSchema = z
  .object({ date: calendarDateSchema, time: z.iso.time({ precision: -1, error: 'Choose a time' }) })
  .transform(({ date, time }) => ({ startsAt: getInstant(date, time) }))
  .refine(({ startsAt }) => isAllowedVisitTime(startsAt, Date.now()), {
    path: ['time'],
    error: `Choose a future time in the next ${MAX_VISIT_LEAD_DAYS} days`,
  });
