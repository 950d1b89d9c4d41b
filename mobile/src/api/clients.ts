import { FUNCTIONS_REGION } from '@barsati/domain';
import type { FirebaseApp } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';

export interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
  /** The URL to which a function's name is appended. */
  functionsUrl: string;
}

export function createFirebaseClients(
  app: FirebaseApp,
  persistence: Persistence,
  functionsUrl: string,
): FirebaseClients {
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
    functionsUrl,
  };
}
