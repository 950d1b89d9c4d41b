import { TIME_ZONE, type Visit } from '@barsati/domain';

import type { Push } from '../notifications/sendPush';

const VISIT_ACTIONS: Record<Visit['status'], string> = {
  proposed: 'Proposed a visit',
  accepted: 'Accepted the visit',
  declined: 'Declined the visit',
  cancelled: 'Cancelled the visit',
};

const visitTimeFormat = new Intl.DateTimeFormat('en-IN', {
  timeZone: TIME_ZONE,
  weekday: 'short',
  day: 'numeric',
  month: 'short',
  hour: 'numeric',
  minute: '2-digit',
});

export function formatVisitTime({ startsAt }: Visit): string {
  return visitTimeFormat.format(startsAt);
}

/** Tells the other participant that `senderName` has given `visit` its current status. */
export function buildVisitPush(conversationId: string, senderName: string, visit: Visit): Push {
  return {
    title: senderName,
    body: `${VISIT_ACTIONS[visit.status]} on ${formatVisitTime(visit)}`,
    data: { type: 'visit', conversationId },
    toggle: 'notifyMessages',
  };
}
