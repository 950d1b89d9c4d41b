import {
  getConversationId,
  getConversationPath,
  getPostPath,
  type CallableInput,
  type CallableResult,
  type Conversation,
} from '@barsati/domain';
import { Timestamp } from 'firebase-admin/firestore';

import type { ServerContext } from '../core/context';
import { consumeDailyQuota } from '../core/dailyLimits';
import { RefusalError } from '../core/refusal';
import { authorizeSender } from './conversations';
import { parseVisiblePost } from './visiblePost';

export async function startConversation(
  context: ServerContext,
  userId: string,
  postReference: CallableInput<'startConversation'>,
): Promise<CallableResult<'startConversation'>> {
  const { firestore } = context;
  const conversationId = getConversationId(postReference, userId);
  const conversationRef = firestore.doc(getConversationPath(conversationId));
  const postPath = getPostPath(postReference);

  await firestore.runTransaction(async (transaction) => {
    if ((await transaction.get(conversationRef)).exists) return;

    const postSnapshot = await transaction.get(firestore.doc(postPath));
    if (!postSnapshot.exists) throw new RefusalError('post_not_found', `${postPath} is missing`);
    const post = parseVisiblePost(postReference.postType, postSnapshot);
    if (post?.posterId === userId) {
      throw new RefusalError('own_post', `User ${userId} owns ${postPath}`);
    }
    if (post?.summary.status !== 'active') {
      throw new RefusalError('post_not_active', `${postPath} is not active`);
    }
    await authorizeSender(firestore, transaction, userId, post.posterId);
    await consumeDailyQuota(context, transaction, userId, 'conversations');

    const fields: Omit<Conversation, 'id' | 'createdAt'> = {
      ...postReference,
      participantA: userId,
      participantB: post.posterId,
      participantIds: [userId, post.posterId],
      post: post.summary,
      lastMessage: null,
      lastMessageAt: null,
      lastReadA: null,
      lastReadB: null,
      unreadCountA: 0,
      unreadCountB: 0,
      unreadUserIds: [],
      visit: null,
    };
    const createdAt = Timestamp.fromMillis(context.getCurrentTime());
    transaction.set(conversationRef, { ...fields, createdAt });
  });
  return { conversationId };
}
