import { deleteAuthUser } from '../auth/authUsers';
import { cancelUserVisits } from '../chat/cancelVisits';
import type { ServerContext } from '../core/context';
import { hideUserPosts } from '../moderation/postVisibility';
import { removeUserPhotos } from '../photos/removePhotos';
import { getDeletionRef } from './deletions';

/** Every step is idempotent, so an interrupted deletion resumes from the first one. */
export async function finishDeletion(context: ServerContext, userId: string): Promise<void> {
  const { auth, firestore } = context;
  await firestore.runTransaction((transaction) =>
    hideUserPosts(firestore, transaction, userId, 'account_deleted'),
  );
  await cancelUserVisits(context, userId);
  await removeUserPhotos(context, userId);
  await deleteAuthUser(auth, userId);
  await getDeletionRef(firestore, userId).update({ isFinished: true });
}
