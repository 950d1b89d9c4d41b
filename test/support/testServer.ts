import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createDiskMediaStore } from '../../dev/fakes/diskMediaStore';
import { createFakePushService } from '../../dev/fakes/fakePushService';
import { createFunctions } from '../../functions/src/createFunctions';

async function clearProject(projectId) {
  const projectPath = `emulator/v1/projects/${projectId}`;
  for (const url of [
    `http://${process.env.FIRESTORE_EMULATOR_HOST}/${projectPath}/databases/(default)/documents`,
    `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/${projectPath}/accounts`,
  ]) {
    const response = await fetch(url, { method: 'DELETE' });
    const body = await response.text();
    if (!response.ok) throw new Error(`DELETE ${url} returned ${response.status}: ${body}`);
  }
}

/**
 * The real functions in-process, over an emulator project in which no trigger fires, so a test
 * calls the trigger's handler. The result is a `ServerContext` with a frozen clock.
 */
export function createTestServer(projectId = `demo-${randomUUID()}`) {
  const app = initializeApp({ projectId }, projectId);
  const mediaDirectory = join(tmpdir(), projectId);
  let currentTime = Date.now();
  const context = {
    firestore: getFirestore(app),
    auth: getAuth(app),
    emailSender: { sendCode: jest.fn().mockResolvedValue(undefined) },
    smsSender: { sendCode: jest.fn().mockResolvedValue(undefined) },
    mediaStore: createDiskMediaStore(mediaDirectory, 'https://functions.example.com'),
    pushService: createFakePushService(),
    getHmacSecret: () => 'test-hmac-secret',
    getCurrentTime: () => currentTime,
    secretNames: { hmac: [], codeSenders: [], push: [] },
  };
  const functions = createFunctions(context);

  return {
    ...context,
    functions,
    mediaDirectory,
    setCurrentTime(time) {
      currentTime = time;
    },
    /** Runs a callable with its validation and guards. A null `user` is signed out. */
    callAs(user, name, data, headers = {}) {
      const auth = user === null ? undefined : { uid: user.id };
      return functions[name].run({ data, auth, rawRequest: { headers } });
    },
    /** Disconnects, and deletes the project's documents, users and images. */
    async close() {
      await context.firestore.terminate();
      await deleteApp(app);
      await clearProject(projectId);
      await rm(mediaDirectory, { recursive: true, force: true });
    },
  };
}

/** Gives each test an empty server. Clearing a project takes a tenth of the time of creating one. */
export function setUpTestServer() {
  const projectId = `demo-${randomUUID()}`;
  const server = {} as ReturnType<typeof createTestServer>;

  beforeEach(() => {
    Object.assign(server, createTestServer(projectId));
  });
  afterEach(() => server.close());

  return server;
}
