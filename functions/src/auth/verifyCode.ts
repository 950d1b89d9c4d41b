import type { CallableInput, CallableResult, Contact } from '@barsati/domain';

import { getDeletionRef } from '../account/deletions';
import { finishDeletion } from '../account/finishDeletion';
import type { ServerContext } from '../core/context';
import { createAuthUser, findAuthUser } from './authUsers';
import { ensureProfile } from './ensureProfile';
import { hashContact } from './hashes';
import { consumeCode } from './signInCodes';

async function findOrCreateUserId(context: ServerContext, contact: Contact): Promise<string> {
  const existingUser = await findAuthUser(context.auth, contact);
  if (existingUser !== null) {
    const deletion = await getDeletionRef(context.firestore, existingUser.uid).get();
    if (!deletion.exists) return existingUser.uid;
    await finishDeletion(context, existingUser.uid);
  }
  const { uid } = await createAuthUser(context.auth, contact);
  return uid;
}

export async function verifyCode(
  context: ServerContext,
  { contact, code }: CallableInput<'verifyCode'>,
): Promise<CallableResult<'verifyCode'>> {
  await consumeCode(context, hashContact(context, contact.value), code);
  const userId = await findOrCreateUserId(context, contact);
  await ensureProfile(context, userId, contact);
  return { customToken: await context.auth.createCustomToken(userId) };
}
