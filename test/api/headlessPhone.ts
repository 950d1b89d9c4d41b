import { randomUUID } from 'node:crypto';

import { createFakePhonePushService } from '../../dev/fakes/fakePhonePushService';
import { baseApi } from '../../mobile/src/store/endpoints/baseApi';
import { messageQueued, selectQueuedMessages } from '../../mobile/src/store/slices/messageQueue';
import { selectUserId } from '../../mobile/src/store/slices/session';
import { startStore } from '../../mobile/src/store/store';
import { createFakeDeviceStatus } from '../fakes/fakeDeviceStatus';
import { createFakePhotoService } from '../fakes/fakePhotoService';
import { closeAllBackends, connectToServerAs } from '../support/clients';
import { setNetworkDown } from '../support/network';

/** The project of `server` has no Auth session and no Functions emulator, so this replaces both. */
function connectWithSession(server, user: { id: string }, wrapSend) {
  const backend = connectToServerAs(server, user);
  const { sendMessage } = backend.messages;
  backend.auth.waitForUserChange = (knownUserId) =>
    knownUserId === user.id ? new Promise(() => {}) : Promise.resolve(user.id);
  backend.callFunction = (name, payload) => server.callAs(user, name, payload);
  backend.messages.sendMessage = (conversationId, message) =>
    wrapSend(() => sendMessage(conversationId, message), message);
  return backend;
}

/**
 * Starts the app's store and sagas, without its screens, over the project of `setUpTestServer`.
 * `wrapSend` injects faults around each message write.
 */
export async function startHeadlessPhone(
  server,
  user: { id: string },
  wrapSend = (send) => send(),
) {
  const device = {
    deviceStatus: createFakeDeviceStatus(),
    photoService: createFakePhotoService(),
    pushService: createFakePhonePushService(),
  };
  let backend;
  let store;
  let rootTask;

  function waitForState(isExpectedState) {
    return new Promise<void>((resolve) => {
      const unsubscribe = store.subscribe(checkState);
      function checkState() {
        if (!isExpectedState(store.getState())) return;
        unsubscribe();
        resolve();
      }
      checkState();
    });
  }

  function launch() {
    backend = connectWithSession(server, user, wrapSend);
    ({ store, rootTask } = startStore({ ...device, backend }));
    return waitForState((state) => selectUserId(state) === user.id);
  }

  async function kill() {
    rootTask.cancel();
    store.dispatch(baseApi.util.resetApiState());
    await closeAllBackends();
    // The store notifies its subscribers in the next frame, which must precede Jest's teardown.
    await new Promise(requestAnimationFrame);
  }

  await launch();
  return {
    kill,
    waitForState,
    pushService: device.pushService,
    getBackend: () => backend,
    getState: () => store.getState(),
    dispatch: (action) => store.dispatch(action),
    waitForQueueLength: (maxLength: number) =>
      waitForState((state) => selectQueuedMessages(state).length <= maxLength),
    queueMessage(conversationId: string, body: string) {
      const message = { id: randomUUID(), senderId: user.id, body, createdAt: Date.now() };
      store.dispatch(messageQueued({ ...message, conversationId }));
    },
    setForeground: device.deviceStatus.setIsForeground,
    setOffline(isOffline: boolean) {
      setNetworkDown(isOffline);
      device.deviceStatus.setIsOffline(isOffline);
    },
    async restart() {
      await kill();
      await launch();
    },
  };
}
