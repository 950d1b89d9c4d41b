import { getProfilePath, parseDocument, profileSchema, type Profile } from '@barsati/domain';
import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { RefusalError } from './refusal';

export async function findProfile(
  firestore: Firestore,
  userId: string,
  transaction?: Transaction,
): Promise<Profile | null> {
  const profileRef = firestore.doc(getProfilePath(userId));
  const snapshot = await (transaction ? transaction.get(profileRef) : profileRef.get());
  return snapshot.exists ? parseDocument(profileSchema, snapshot) : null;
}

/** Null for a missing, suspended or deleted account. */
export async function findActiveProfile(
  firestore: Firestore,
  userId: string,
  transaction?: Transaction,
): Promise<Profile | null> {
  const profile = await findProfile(firestore, userId, transaction);
  return profile?.suspendedAt === null && profile.deletedAt === null ? profile : null;
}

/**
 * Refuses a suspended or deleted account, whose ID token stays valid for up to an hour. With
 * `transaction`, it also guards against a concurrent suspension or deletion.
 */
export async function getActiveProfile(
  firestore: Firestore,
  userId: string,
  transaction?: Transaction,
): Promise<Profile> {
  const profile = await findProfile(firestore, userId, transaction);
  if (profile === null || profile.deletedAt !== null) {
    throw new RefusalError('account_deleted', `Account ${userId} is deleted`);
  }
  if (profile.suspendedAt !== null) {
    throw new RefusalError('account_suspended', `Account ${userId} is suspended`);
  }
  return profile;
}
