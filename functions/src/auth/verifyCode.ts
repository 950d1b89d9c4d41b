import type { CallableInput, CallableResult, Contact } from '@barsati/domain';

import { getDeletionRef } from '../account/deletions';
import { finishDeletion } from '../account/finishDeletion';
import type { ServerContext } from '../core/context';
import { createAuthUser, findAuthUser, restoreAuthUser } from './authUsers';
import { findLinkedUserId, linkContact } from './contactLinks';
import { ensureProfile } from './ensureProfile';
import { hashContact } from './hashes';
import { consumeCode } from './signInCodes';

async function findOrCreateUserId(
  context: ServerContext,
  contact: Contact,
  contactHash: string,
): Promise<string> {
  const { auth, firestore } = context;
  const authUser = await findAuthUser(auth, contact);
  const linkedUserId = await findLinkedUserId(firestore, contactHash);
  if (linkedUserId !== null) {
    if (authUser === null) await restoreAuthUser(auth, linkedUserId, contact);
    return linkedUserId;
  }
  // An Auth user without a link is from release 1.0.0, or from an interrupted sign-in or deletion.
  if (authUser !== null) {
    const deletion = await getDeletionRef(firestore, authUser.uid).get();
    if (!deletion.exists) return authUser.uid;
    await finishDeletion(context, authUser.uid);
  }
  const { uid } = await createAuthUser(auth, contact);
  return uid;
}

export async function verifyCode(
  context: ServerContext,
  { contact, code }: CallableInput<'verifyCode'>,
): Promise<CallableResult<'verifyCode'>> {
  const contactHash = hashContact(context, contact.value);
  await consumeCode(context, contactHash, code);
  const userId = await findOrCreateUserId(context, contact, contactHash);
  await ensureProfile(context, userId, contact);
  await linkContact(context.firestore, userId, contactHash);
  return { customToken: await context.auth.createCustomToken(userId) };
}
