import type { Contact } from '@barsati/domain';
import { FirebaseAuthError, type Auth, type UserRecord } from 'firebase-admin/auth';
import { randomUUID } from 'node:crypto';

function toAuthFields({ type, value }: Contact): { email: string } | { phoneNumber: string } {
  return type === 'email' ? { email: value } : { phoneNumber: value };
}

export async function findAuthUser(auth: Auth, contact: Contact): Promise<UserRecord | null> {
  const { users } = await auth.getUsers([toAuthFields(contact)]);
  return users[0] ?? null;
}

export async function findContactValue(auth: Auth, userId: string): Promise<string | null> {
  const { users } = await auth.getUsers([{ uid: userId }]);
  return users[0]?.email ?? users[0]?.phoneNumber ?? null;
}

export function createAuthUser(auth: Auth, contact: Contact): Promise<UserRecord> {
  return auth.createUser({ uid: randomUUID(), ...toAuthFields(contact) });
}

/** Puts `contact` back on an Auth user that its client changed or deleted. */
export async function restoreAuthUser(auth: Auth, userId: string, contact: Contact): Promise<void> {
  const { users } = await auth.getUsers([{ uid: userId }]);
  if (users.length > 0) await auth.updateUser(userId, toAuthFields(contact));
  else await auth.createUser({ uid: userId, ...toAuthFields(contact) });
}

/** Succeeds when the user does not exist. */
export async function deleteAuthUser(auth: Auth, userId: string): Promise<void> {
  try {
    await auth.deleteUser(userId);
  } catch (error) {
    if (!(error instanceof FirebaseAuthError && error.code === 'auth/user-not-found')) throw error;
  }
}
