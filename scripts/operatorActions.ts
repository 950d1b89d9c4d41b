import { getPostPath, getProfilePath, type PostReference } from '@barsati/domain';
import type { DocumentSnapshot, Firestore, Transaction } from 'firebase-admin/firestore';

import { getActiveProfile } from '../functions/src/core/profiles';
import { getUserPosts, unhidePost } from '../functions/src/moderation/postVisibility';
import { LISTINGS, REQUIREMENTS } from '../functions/src/posts/postCollections';

async function getUndeletedProfile(
  firestore: Firestore,
  transaction: Transaction,
  userId: string,
): Promise<DocumentSnapshot> {
  const profile = await transaction.get(firestore.doc(getProfilePath(userId)));
  if (!profile.exists) throw new Error(`No account has uid ${userId}`);
  if (profile.get('deletedAt') !== null) throw new Error(`Account ${userId} is deleted`);
  return profile;
}

export async function setModeratorRole(
  firestore: Firestore,
  userId: string,
  isModerator: boolean,
): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    const profile = await getUndeletedProfile(firestore, transaction, userId);
    transaction.update(profile.ref, { isModerator });
  });
}

/** Also restores the posts that the suspension hid, and returns their count. */
export function liftSuspension(firestore: Firestore, userId: string): Promise<number> {
  return firestore.runTransaction(async (transaction) => {
    const profile = await getUndeletedProfile(firestore, transaction, userId);
    if (profile.get('suspendedAt') === null) throw new Error(`Account ${userId} is not suspended`);
    const posts = await getUserPosts(firestore, transaction, userId);
    const suspendedPosts = posts.filter((post) => post.get('hiddenReason') === 'account_suspended');

    transaction.update(profile.ref, { suspendedAt: null });
    for (const { ref } of suspendedPosts) unhidePost(transaction, ref);
    return suspendedPosts.length;
  });
}

/** Refuses the post of a suspended or deleted account. */
export async function restorePost(
  firestore: Firestore,
  postReference: PostReference,
): Promise<void> {
  const postRef = firestore.doc(getPostPath(postReference));
  const { ownerField } = postReference.postType === 'listing' ? LISTINGS : REQUIREMENTS;
  await firestore.runTransaction(async (transaction) => {
    const post = await transaction.get(postRef);
    if (!post.exists) throw new Error(`${postRef.path} does not exist`);
    if (post.get('status') !== 'hidden') throw new Error(`${postRef.path} is not hidden`);
    await getActiveProfile(firestore, String(post.get(ownerField)), transaction);
    unhidePost(transaction, postRef);
  });
}
