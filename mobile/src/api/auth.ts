import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';

import type { FirebaseClients } from './clients';

export interface AuthApi {
  /** Resolves to the signed-in user's id, or to null, once that differs from `knownUserId`. */
  waitForUserChange: (knownUserId: string | null) => Promise<string | null>;
  signIn: (customToken: string) => Promise<void>;
  signOut: () => Promise<void>;
}

export function createAuthApi({ auth }: FirebaseClients): AuthApi {
  return {
    waitForUserChange: (knownUserId) =>
      new Promise((resolve) => {
        const unsubscribe = onAuthStateChanged(auth, (user) => {
          const userId = user?.uid ?? null;
          if (userId === knownUserId) return;
          unsubscribe();
          resolve(userId);
        });
      }),
    async signIn(customToken) {
      await signInWithCustomToken(auth, customToken);
    },
    signOut: () => signOut(auth),
  };
}
