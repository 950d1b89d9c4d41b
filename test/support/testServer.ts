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

function createTestServer(app, mediaDirectory) {
  let fixedTime = null;
  const context = {
    firestore: getFirestore(app),
    auth: getAuth(app),
    emailSender: { sendCode: jest.fn().mockResolvedValue(undefined) },
    smsSender: { sendCode: jest.fn().mockResolvedValue(undefined) },
    mediaStore: createDiskMediaStore(mediaDirectory, 'https://functions.example.com'),
    pushService: createFakePushService(),
    getHmacSecret: () => 'test-hmac-secret',
    getCurrentTime: () => fixedTime ?? Date.now(),
    secretNames: { hmac: [], codeSenders: [], push: [] },
  };
  const functions = createFunctions(context);

  return {
    ...context,
    functions,
    mediaDirectory,
    setCurrentTime(time) {
      fixedTime = time;
    },
    /** Runs a callable with its validation and guards. A null `user` is signed out. */
    callAs(user, name, data, headers = {}) {
      const auth = user === null ? undefined : { uid: user.id };
      return functions[name].run({ data, auth, rawRequest: { headers } });
    },
  };
}

/**
 * Gives each test the real functions in-process, over an empty emulator project of its own. No
 * trigger fires there, so a test calls the trigger's handler. The result is a `ServerContext`.
 */
export function setUpTestServer() {
  const server = {} as ReturnType<typeof createTestServer>;
  let app;

  beforeEach(() => {
    const projectId = `demo-${randomUUID()}`;
    app = initializeApp({ projectId }, projectId);
    Object.assign(server, createTestServer(app, join(tmpdir(), projectId)));
  });

  afterEach(async () => {
    await server.firestore.terminate();
    await deleteApp(app);
    await rm(server.mediaDirectory, { recursive: true, force: true });
  });

  return server;
}
