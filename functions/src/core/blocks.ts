import { getBlockPath } from '@barsati/domain';
import type { Firestore } from 'firebase-admin/firestore';

export async function hasBlockBetween(
  firestore: Firestore,
  firstUserId: string,
  secondUserId: string,
): Promise<boolean> {
  const blocks = await firestore.getAll(
    firestore.doc(getBlockPath(firstUserId, secondUserId)),
    firestore.doc(getBlockPath(secondUserId, firstUserId)),
  );
  return blocks.some((block) => block.exists);
}
