import { getConversationPath, getUnseenVisit, type CallableInput } from '@barsati/domain';

import type { ServerContext } from '../core/context';
import { retryOnConflict } from '../core/preconditions';
import { parseOwnConversation } from './conversations';
import { listUnreadUserIds } from './unreadFields';

/** Does nothing when the visit has changed since the user saw it with `visitId` and `status`. */
export async function markVisitSeen(
  { firestore }: ServerContext,
  userId: string,
  { conversationId, visitId, status }: CallableInput<'markVisitSeen'>,
): Promise<void> {
  await retryOnConflict(async () => {
    const snapshot = await firestore.doc(getConversationPath(conversationId)).get();
    const conversation = parseOwnConversation(snapshot, userId);
    const visit = getUnseenVisit(conversation, userId);
    if (visit?.id !== visitId || visit.status !== status) return;

    await snapshot.ref.update(
      { 'visit.unseenByUserId': null, unreadUserIds: listUnreadUserIds(conversation, null) },
      { lastUpdateTime: snapshot.updateTime },
    );
  });
}
