import { getSettingsPath, type CallableInput, type PushToken } from '@barsati/domain';
import type { Firestore, Transaction } from 'firebase-admin/firestore';

import type { ServerContext } from '../core/context';
import { getActiveProfile } from '../core/profiles';

/** Reads and then writes, so it goes after the transaction's other reads. */
async function clearPushToken(
  firestore: Firestore,
  transaction: Transaction,
  token: PushToken,
): Promise<void> {
  const { docs } = await transaction.get(
    firestore.collectionGroup('private').where('pushToken.value', '==', token.value),
  );
  for (const settings of docs) transaction.update(settings.ref, { pushToken: null });
}

/** Takes `token` from any other account, so that a phone gets the pushes of one account only. */
export async function setPushToken(
  { firestore }: ServerContext,
  userId: string,
  { token }: CallableInput<'setPushToken'>,
): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    await getActiveProfile(firestore, userId, transaction);
    await clearPushToken(firestore, transaction, token);
    transaction.set(firestore.doc(getSettingsPath(userId)), { pushToken: token }, { merge: true });
  });
}

/** Possession of `token` is the authorisation, so a phone can retry this after its sign-out. */
export async function removePushToken(
  { firestore }: ServerContext,
  token: PushToken,
): Promise<void> {
  await firestore.runTransaction((transaction) => clearPushToken(firestore, transaction, token));
}
