import {
  conversationSchema,
  getPostPath,
  parseDocument,
  type PostReference,
} from '@barsati/domain';
import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import type { Change } from 'firebase-functions/firestore';
import { isDeepStrictEqual } from 'node:util';

import type { ServerContext } from '../core/context';
import { readPages } from '../core/pagination';
import { parseVisiblePost, type VisiblePost } from './visiblePost';

function updateSummary(
  transaction: Transaction,
  snapshot: DocumentSnapshot,
  post: VisiblePost | null,
): void {
  if (!snapshot.exists) return;
  const { post: summary, participantB } = parseDocument(conversationSchema, snapshot);
  // Phones choose post ids, so another user can publish under the id of a purged requirement.
  if (post?.posterId === participantB) {
    if (isDeepStrictEqual(summary, post.summary)) return;
    transaction.update(snapshot.ref, { post: post.summary });
  } else if (summary.status !== 'removed' || summary.photoKey !== null) {
    // The account purge blanks the text of the summary, and a late event must not restore it.
    transaction.update(snapshot.ref, { 'post.status': 'removed', 'post.photoKey': null });
  }
}

/** Events arrive out of order, so `change` decides only whether to run, never what is written. */
export async function syncPostSummaries(
  { firestore }: ServerContext,
  { postType, postId }: PostReference,
  change: Change<DocumentSnapshot>,
): Promise<void> {
  const previousPost = parseVisiblePost(postType, change.before);
  if (isDeepStrictEqual(previousPost, parseVisiblePost(postType, change.after))) return;

  const postRef = firestore.doc(getPostPath({ postType, postId }));
  const conversationQuery = firestore
    .collection('conversations')
    .where('postType', '==', postType)
    .where('postId', '==', postId)
    .select();
  for await (const page of readPages(conversationQuery)) {
    await firestore.runTransaction(async (transaction) => {
      const post = parseVisiblePost(postType, await transaction.get(postRef));
      const conversations = await transaction.getAll(...page.map(({ ref }) => ref));
      for (const conversation of conversations) updateSummary(transaction, conversation, post);
    });
  }
}
