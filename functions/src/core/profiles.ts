import { getProfilePath, parseDocument, profileSchema, type Profile } from '@barsati/domain';
import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';

import { RefusalError } from './refusal';

export async function findProfile(firestore: Firestore, userId: string): Promise<Profile | null> {
  const snapshot = await firestore.doc(getProfilePath(userId)).get();
  return snapshot.exists ? parseDocument(profileSchema, snapshot) : null;
}

/**
 * Refuses a suspended or deleted account, whose ID token stays valid for up to an hour. With a
 * snapshot read in a transaction, it also guards against a concurrent suspension or deletion.
 */
export function parseActiveProfile(snapshot: DocumentSnapshot): Profile {
  const profile = snapshot.exists ? parseDocument(profileSchema, snapshot) : null;
  if (profile === null || profile.deletedAt !== null) {
    throw new RefusalError('account_deleted', `Account ${snapshot.id} is deleted`);
  }
  if (profile.suspendedAt !== null) {
    throw new RefusalError('account_suspended', `Account ${snapshot.id} is suspended`);
  }
  return profile;
}
