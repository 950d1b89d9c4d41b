import { deleteApp } from 'firebase/app';
import { inMemoryPersistence } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';

import { createEmulatorClients } from '../../dev/emulatorClients';
import { TEST_EMULATORS } from '../../dev/emulators';
import { createBackend } from '../../mobile/src/api/backend';
import { admin } from './admin';

const openApps = new Set();

// The SDK logs each dropped connection, which the offline tests cause on purpose.
setLogLevel('silent');

export function openBackend(
  persistence = inMemoryPersistence,
  appName = randomUUID(),
  isolation = undefined,
) {
  const clients = createEmulatorClients({
    host: '127.0.0.1',
    emulators: TEST_EMULATORS,
    persistence,
    appName,
    isolation,
  });
  const { app } = clients.auth;
  openApps.add(app);
  return { backend: createBackend(clients), closeBackend: () => closeApp(app) };
}

async function closeApp(app) {
  if (openApps.delete(app)) await deleteApp(app);
}

export function closeAllBackends() {
  return Promise.all([...openApps].map(closeApp));
}

/** The app's own API for a user on another phone. */
export async function connectAs(user: { id: string }) {
  const { backend } = openBackend();
  await backend.auth.signIn(await admin.auth.createCustomToken(user.id));
  return backend;
}

/** The app's own Firestore API over the project of `setUpTestServer`, for tests with bulk data. */
export function connectToServerAs({ auth }, user: { id: string }) {
  const { projectId } = auth.app.options;
  return openBackend(inMemoryPersistence, randomUUID(), { projectId, userId: user.id }).backend;
}
