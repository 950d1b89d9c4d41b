import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';

import { createFirebaseClients, type FirebaseClients } from '../mobile/src/api/clients';
import { DEV_PROJECT_ID, getEmulatorFunctionsUrl, type EmulatorPorts } from './emulators';

interface EmulatorConnection {
  host: string;
  emulators: EmulatorPorts;
  persistence: Persistence;
  appName?: string;
  /** Uses a Firestore project of its own, where no trigger fires, as `userId` with no sign-in. */
  isolation?: { projectId: string; userId: string };
}

export function createEmulatorClients({
  host,
  emulators,
  persistence,
  appName,
  isolation,
}: EmulatorConnection): FirebaseClients {
  const app = initializeApp(
    { projectId: isolation?.projectId ?? DEV_PROJECT_ID, apiKey: 'demo-api-key' },
    appName,
  );
  const clients = createFirebaseClients(app, persistence, getEmulatorFunctionsUrl(host, emulators));
  connectAuthEmulator(clients.auth, `http://${host}:${emulators.auth.port}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(clients.firestore, host, emulators.firestore.port, {
    mockUserToken: isolation && { sub: isolation.userId },
  });
  return clients;
}
