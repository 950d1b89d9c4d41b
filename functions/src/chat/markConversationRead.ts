import {
  getConversationPath,
  getMessagesPath,
  getParticipantSuffix,
  type CallableInput,
} from '@barsati/domain';

import type { ServerContext } from '../core/context';
import { retryOnConflict } from '../core/preconditions';
import { RefusalError } from '../core/refusal';
import { parseOwnConversation } from './conversations';
import { compareTimestamps, getTimestamp } from './timestamps';
import { computeUnreadFields } from './unreadFields';

export async function markConversationRead(
  { firestore }: ServerContext,
  userId: string,
  { conversationId, lastReadMessageId }: CallableInput<'markConversationRead'>,
): Promise<void> {
  const messageRef = firestore.collection(getMessagesPath(conversationId)).doc(lastReadMessageId);

  // The message's trigger runs at the same moment, and two transactions would deadlock.
  await retryOnConflict(async () => {
    const snapshot = await firestore.doc(getConversationPath(conversationId)).get();
    const conversation = parseOwnConversation(snapshot, userId);
    const message = await messageRef.get();
    if (!message.exists) {
      throw new RefusalError('message_not_found', `${messageRef.path} is missing`);
    }

    const lastReadField = `lastRead${getParticipantSuffix(conversation, userId)}`;
    const lastReadAt = getTimestamp(message, 'createdAt');
    if (compareTimestamps(lastReadAt, getTimestamp(snapshot, lastReadField)) <= 0) return;

    const unreadFields = await computeUnreadFields(firestore, conversation, userId, lastReadAt);
    await snapshot.ref.update(
      { ...unreadFields, [lastReadField]: lastReadAt },
      { lastUpdateTime: snapshot.updateTime },
    );
  });
}
