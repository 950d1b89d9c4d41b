import {
  documentIdSchema,
  getListingPath,
  listingSchema,
  parseDocument,
  type Listing,
} from '@barsati/domain';
import type { Firestore } from 'firebase-admin/firestore';

export async function findActiveListing(
  firestore: Firestore,
  listingId: string,
): Promise<Listing | null> {
  if (!documentIdSchema.safeParse(listingId).success) return null;
  const snapshot = await firestore.doc(getListingPath(listingId)).get();
  return snapshot.get('status') === 'active' ? parseDocument(listingSchema, snapshot) : null;
}
