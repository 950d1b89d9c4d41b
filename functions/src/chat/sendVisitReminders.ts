import { conversationSchema, parseDocument, VISIT_REMINDER_LEAD_MS } from '@barsati/domain';
import type { DocumentSnapshot } from 'firebase-admin/firestore';

import type { ServerContext } from '../core/context';
import { readPages } from '../core/pagination';
import { sendPush, type Push } from '../notifications/sendPush';
import { formatVisitTime } from './visitPush';

/** A new proposal replaces the whole `visit` field, which clears this flag. */
const REMINDER_FLAG_FIELD = 'visit.isReminderSent';

function needsReminder(conversation: DocumentSnapshot): boolean {
  return (
    conversation.get('visit.status') === 'accepted' &&
    conversation.get(REMINDER_FLAG_FIELD) !== true
  );
}

async function remindParticipants(
  context: ServerContext,
  snapshot: DocumentSnapshot,
): Promise<void> {
  const { visit, post, participantIds } = parseDocument(conversationSchema, snapshot);
  if (visit === null) return;

  const isClaimed = await context.firestore.runTransaction(async (transaction) => {
    const currentSnapshot = await transaction.get(snapshot.ref);
    if (currentSnapshot.get('visit.id') !== visit.id) return false;
    if (!needsReminder(currentSnapshot)) return false;
    transaction.update(snapshot.ref, { [REMINDER_FLAG_FIELD]: true });
    return true;
  });
  if (!isClaimed) return;

  const push: Push = {
    title: 'Your visit is coming up',
    body: `${formatVisitTime(visit)} · ${post.title}`,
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
    await Promise.all(
      page.filter(needsReminder).map((snapshot) => remindParticipants(context, snapshot)),
    );
  }
}
