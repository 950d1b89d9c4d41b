import { TIME_ZONE } from '@barsati/domain';
import type { DocumentOptions } from 'firebase-functions/firestore';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler';

import type { ServerContext } from './context';
import { FUNCTION_OPTIONS } from './functionOptions';

const JOB_TIMEOUT_SECONDS = 540;

/** A trigger with these options is retried for a day, so it can run twice or out of order. */
export function buildTriggerOptions<Document extends string>(
  document: Document,
  secrets: string[] = [],
): DocumentOptions<Document> {
  return { document, ...FUNCTION_OPTIONS, retry: true, secrets };
}

/** `schedule` is in Asia/Kolkata. A job pages through its work, and its next run resumes it. */
export function defineScheduledJob(
  context: ServerContext,
  schedule: string,
  job: (context: ServerContext, currentTime: number) => Promise<void>,
  secrets: string[] = [],
): ScheduleFunction {
  return onSchedule(
    {
      schedule,
      timeZone: TIME_ZONE,
      ...FUNCTION_OPTIONS,
      timeoutSeconds: JOB_TIMEOUT_SECONDS,
      secrets,
    },
    () => job(context, context.getCurrentTime()),
  );
}
