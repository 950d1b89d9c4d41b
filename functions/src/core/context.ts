import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';

import type { Services } from '../services/services';

/** What an entry point hands to the handlers. */
export interface ServerContext extends Services {
  firestore: Firestore;
  auth: Auth;
  /** The secrets behind each service. A function binds those of the services that it uses. */
  secretNames: Record<'hmac' | 'codeSenders' | 'push', string[]>;
}

/** Cloud Functions, by the name under which each is deployed. */
export type FunctionExports = Record<string, unknown>;
