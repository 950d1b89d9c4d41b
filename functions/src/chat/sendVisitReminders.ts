import {
  conversationSchema,
  parseDocument,
  VISIT_REMINDER_LEAD_MS,
  type PostSummary,
} from '@barsati/domain';
import type { DocumentSnapshot } from 'firebase-admin/firestore';

import type { ServerContext } from '../core/context';
import { readPages } from '../core/pagination';
import { updateIfUnchanged } from '../core/preconditions';
import { sendPush, type Push } from '../notifications/sendPush';
import { formatVisitTime } from './visitPush';

/** A new proposal replaces the whole `visit` field, which clears this flag. */
const REMINDER_FLAG_FIELD = 'visit.isReminderSent';

const POST_STATUS_NOTICES: Record<PostSummary['status'], string> = {
  active: '',
  expired: '',
  filled: 'This listing is marked as filled. ',
  closed: 'This requirement is closed. ',
  removed: 'This post is no longer available. ',
};

async function remindParticipants(
  context: ServerContext,
  snapshot: DocumentSnapshot,
): Promise<void> {
  const { visit, post, participantIds } = parseDocument(conversationSchema, snapshot);
  if (visit === null || snapshot.get(REMINDER_FLAG_FIELD) === true) return;
  // A conversation that changed after the query is left to the next run.
  if (!(await updateIfUnchanged(snapshot, { [REMINDER_FLAG_FIELD]: true }))) return;

  const push: Push = {
    title: 'Your visit is coming up',
    body: `${POST_STATUS_NOTICES[post.status]}${formatVisitTime(visit)} · ${post.title}`,
    data: { type: 'visit', conversationId: snapshot.id },
  };
  await Promise.all(participantIds.map((userId) => sendPush(context, userId, push)));
}

export async function sendVisitReminders(
  context: ServerContext,
  currentTime: number,
): Promise<void> {
  const dueVisitQuery = context.firestore
    .collection('conversations')
    .where('visit.status', '==', 'accepted')
    .where('visit.startsAt', '>', currentTime)
    .where('visit.startsAt', '<=', currentTime + VISIT_REMINDER_LEAD_MS);
  for await (const page of readPages(dueVisitQuery)) {
    await Promise.all(page.map((snapshot) => remindParticipants(context, snapshot)));
  }
}
