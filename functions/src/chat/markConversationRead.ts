import {
  getConversationPath,
  getMessagesPath,
  getParticipantSuffix,
  type CallableInput,
} from '@barsati/domain';

import type { ServerContext } from '../core/context';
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

  await firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(firestore.doc(getConversationPath(conversationId)));
    const conversation = parseOwnConversation(snapshot, userId);
    const message = await transaction.get(messageRef);
    if (!message.exists) {
      throw new RefusalError('message_not_found', `${messageRef.path} is missing`);
    }

    const lastReadField = `lastRead${getParticipantSuffix(conversation, userId)}`;
    const lastReadAt = getTimestamp(message, 'createdAt');
    if (compareTimestamps(lastReadAt, getTimestamp(snapshot, lastReadField)) <= 0) return;

    const unreadFields = await computeUnreadFields(firestore, conversation, userId, lastReadAt);
    transaction.update(snapshot.ref, { ...unreadFields, [lastReadField]: lastReadAt });
  });
}
