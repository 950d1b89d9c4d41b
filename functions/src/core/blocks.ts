import { getBlockPath } from '@barsati/domain';
import type { Firestore, Transaction } from 'firebase-admin/firestore';

export async function hasBlockBetween(
  firestore: Firestore,
  firstUserId: string,
  secondUserId: string,
  transaction?: Transaction,
): Promise<boolean> {
  const blocks = await (transaction ?? firestore).getAll(
    firestore.doc(getBlockPath(firstUserId, secondUserId)),
    firestore.doc(getBlockPath(secondUserId, firstUserId)),
  );
  return blocks.some((block) => block.exists);
}
