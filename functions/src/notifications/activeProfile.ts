import { parseDocument, profileSchema, type Profile } from '@barsati/domain';
import type { DocumentSnapshot } from 'firebase-admin/firestore';

/** Null for a missing, suspended or deleted account. */
export function findActiveProfile(snapshot: DocumentSnapshot): Profile | null {
  if (!snapshot.exists) return null;
  const profile = parseDocument(profileSchema, snapshot);
  return profile.suspendedAt === null && profile.deletedAt === null ? profile : null;
}
