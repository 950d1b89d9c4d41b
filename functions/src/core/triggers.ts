import { FUNCTIONS_REGION, TIME_ZONE } from '@barsati/domain';
import type { DocumentOptions } from 'firebase-functions/firestore';
import { onSchedule, type ScheduleFunction } from 'firebase-functions/scheduler';

import type { ServerContext } from './context';

const JOB_TIMEOUT_SECONDS = 540;

/** A trigger with these options is retried, so its handler can run twice or out of order. */
export function buildTriggerOptions<Document extends string>(
  document: Document,
  secrets: string[] = [],
): DocumentOptions<Document> {
  return { document, region: FUNCTIONS_REGION, retry: true, secrets };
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
      region: FUNCTIONS_REGION,
      timeoutSeconds: JOB_TIMEOUT_SECONDS,
      secrets,
    },
    () => job(context, context.getCurrentTime()),
  );
}
