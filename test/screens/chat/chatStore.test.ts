import { getConversationId, getProfilePath } from '@barsati/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';
import { getReactNativePersistence } from 'firebase/auth';
import { randomUUID } from 'node:crypto';

import { seedBlock, seedConversation, seedUser } from '../../../dev/factories/documents';
import { RequestError } from '../../../mobile/src/api/failure';
import { MESSAGE_PAGE_SIZE } from '../../../mobile/src/api/messages';
import { chatEndpoints } from '../../../mobile/src/store/endpoints/chat';
import { messageQueued, selectQueuedMessages } from '../../../mobile/src/store/slices/messageQueue';
import { selectUserId } from '../../../mobile/src/store/slices/session';
import { selectThread, threadFocused } from '../../../mobile/src/store/slices/threads';
import { startStore } from '../../../mobile/src/store/store';
import { admin } from '../../support/admin';
import { connectAs, openBackend } from '../../support/clients';
import { setUpTestApp } from '../../support/testApp';
import {
  buildBodies,
  readMessageBodies,
  seedChat,
  seedMessages,
  seedParticipants,
  seedSkippedMessageIds,
} from './chatFixtures';

const FAULT_SEED = 3;

let phone;

// Registered first, so that the sagas stop before setUpTestApp closes their backend.
afterEach(() => phone?.kill());
const app = setUpTestApp();

/** Starts the app's store and sagas without its screens. `wrapSend` injects faults around a send. */
async function startPhone(user, wrapSend = (send) => send()) {
  const isSignedIn = (await AsyncStorage.getAllKeys()).length > 0;
  const { backend, closeBackend } = openBackend(getReactNativePersistence(AsyncStorage), 'phone');
  if (!isSignedIn) await backend.auth.signIn(await admin.auth.createCustomToken(user.id));
  const { sendMessage } = backend.messages;
  backend.messages.sendMessage = (conversationId, message) =>
    wrapSend(() => sendMessage(conversationId, message), message);
  const { store, rootTask } = startStore({ ...app.device, backend });

  phone = {
    store,
    queueMessage(conversationId: string, body: string, id = randomUUID()) {
      const message = { id, senderId: user.id, body, createdAt: Date.now() };
      store.dispatch(messageQueued({ ...message, conversationId }));
    },
    waitForState: (isExpectedState) =>
      new Promise<void>((resolve) => {
        const checkState = () => isExpectedState(store.getState()) && resolve();
        store.subscribe(checkState);
        checkState();
      }),
    kill() {
      rootTask.cancel();
      return closeBackend();
    },
  };
  await phone.waitForState((state) => selectUserId(state) === user.id);
}

const waitForQueueLength = (maxLength: number) =>
  phone.waitForState((state) => selectQueuedMessages(state).length <= maxLength);

test('200 messages arrive once each and in order despite disconnects, lost acknowledgements and restarts', async () => {
  const { seeker, listing } = await seedParticipants(app);
  const conversationId = getConversationId({ postType: 'listing', postId: listing.id }, seeker.id);
  const bodies = buildBodies('Message', 200);
  const messageIds = await seedSkippedMessageIds(conversationId, bodies.length);
  const faultArbitrary = fc.oneof(
    { weight: 18, arbitrary: fc.constant('none') },
    { weight: 3, arbitrary: fc.constant('drain') },
    {
      weight: 4,
      arbitrary: fc.constantFrom('disconnect', 'lostAcknowledgement', 'restart', 'offlineRestart'),
    },
  );
  const faults = fc.sample(faultArbitrary, { seed: FAULT_SEED, numRuns: bodies.length });
  const unacknowledgedBodies = new Set(
    bodies.filter((_, index) => faults[index] === 'lostAcknowledgement'),
  );
  async function dropAcknowledgement(send, { body }) {
    await send();
    if (unacknowledgedBodies.delete(body))
      throw new RequestError({ reason: 'network' }, `Dropped the acknowledgement of "${body}"`);
  }
  await startPhone(seeker, dropAcknowledgement);

  for (const [index, fault] of faults.entries()) {
    phone.queueMessage(conversationId, bodies[index], messageIds[index]);
    await phone.waitForState((state) => state.messageQueue.unstoredIds.length === 0);
    if (fault === 'disconnect' || fault === 'offlineRestart') app.setOffline(true);
    if (fault === 'restart' || fault === 'offlineRestart') {
      await phone.kill();
      await startPhone(seeker, dropAcknowledgement);
    }
    if (fault === 'drain') {
      app.setOffline(false);
      // Two messages remain, so the next fault meets a write in flight.
      await waitForQueueLength(2);
    }
  }
  app.setOffline(false);
  await waitForQueueLength(0);

  expect(new Set(faults).size).toBe(6);
  expect(await readMessageBodies(conversationId)).toEqual(bodies);
}, 180_000);

test('a message is in storage before it is sent', async () => {
  const { seeker, conversationId } = await seedChat(app);
  let storedQueueAtSend;
  await startPhone(seeker, async (send) => {
    storedQueueAtSend = await AsyncStorage.getItem(`v1/${seeker.id}/messageQueue`);
    await send();
  });

  phone.queueMessage(conversationId, 'Stored first');
  await waitForQueueLength(0);

  expect(storedQueueAtSend).toContain('Stored first');
});

test('a refused message stays in the queue and holds up no other conversation', async () => {
  const { seeker, owner, conversationId } = await seedChat(app);
  const otherListing = await app.seedListing({ ownerId: (await seedUser(admin)).id });
  const otherConversation = await seedConversation(admin, otherListing, seeker.id);
  await seedBlock(admin, { blockerId: owner.id, blockedId: seeker.id });
  await startPhone(seeker);

  phone.queueMessage(conversationId, 'Refused');
  phone.queueMessage(otherConversation.id, 'Delivered');
  await phone.waitForState((state) =>
    selectQueuedMessages(state).every((message) => message.failureReason),
  );

  expect(await readMessageBodies(otherConversation.id)).toEqual(['Delivered']);
  expect(selectQueuedMessages(phone.store.getState())).toMatchObject([
    { body: 'Refused', failureReason: 'recipient_unavailable' },
  ]);
});

test('one clientId sent twice is one sent message, even after a block', async () => {
  const { seeker, owner, conversationId } = await seedChat(app);
  const { messages } = await connectAs(seeker);
  const message = { id: randomUUID(), senderId: seeker.id, body: 'Once' };

  await messages.sendMessage(conversationId, message);
  await seedBlock(admin, { blockerId: owner.id, blockedId: seeker.id });
  await messages.sendMessage(conversationId, message);

  expect(await readMessageBodies(conversationId)).toEqual(['Once']);
});

test.each([
  ['seeker', 'account_suspended'],
  ['owner', 'recipient_unavailable'],
])("with the %s suspended, the seeker's send fails with %s", async (suspendedRole, reason) => {
  const chat = await seedChat(app);
  const { messages } = await connectAs(chat.seeker);
  const message = { id: randomUUID(), senderId: chat.seeker.id, body: 'Hello' };
  await admin.firestore
    .doc(getProfilePath(chat[suspendedRole].id))
    .update({ suspendedAt: new Date() });

  const sendPromise = messages.sendMessage(chat.conversationId, message);

  await expect(sendPromise).rejects.toMatchObject({ failure: { reason } });
});

test('a denied write between active, unblocked users is not reported as a block', async () => {
  const { seeker, conversationId } = await seedChat(app);
  const { messages } = await connectAs(seeker);
  const blankMessage = { id: randomUUID(), senderId: seeker.id, body: ' ' };

  const sendPromise = messages.sendMessage(conversationId, blankMessage);

  await expect(sendPromise).rejects.toMatchObject({ failure: { reason: 'unknown' } });
});

test('after more than a page arrives while offline, paging yields each message, 1 µs apart, once', async () => {
  const { seeker, owner, conversationId } = await seedChat(app);
  const [earlyBodies, lateBodies] = [
    buildBodies('Early', 2),
    buildBodies('Late', MESSAGE_PAGE_SIZE + 2),
  ];
  const getThread = () => selectThread(phone.store.getState(), conversationId);
  const getBodies = () =>
    getThread()
      .messages?.map(({ body }) => body)
      .reverse();
  await seedMessages(conversationId, owner.id, earlyBodies);
  await startPhone(seeker);
  phone.store.dispatch(threadFocused(conversationId));
  await phone.waitForState(() => getBodies()?.length === earlyBodies.length);

  app.setOffline(true);
  await seedMessages(conversationId, owner.id, lateBodies);
  app.setOffline(false);
  await phone.waitForState(() => getBodies().at(-1) === lateBodies.at(-1));
  expect(getBodies()).toEqual(lateBodies.slice(-MESSAGE_PAGE_SIZE));
  await phone.store.dispatch(
    chatEndpoints.fetchOlderMessages.initiate({ conversationId, cursor: getThread().olderCursor }),
  );

  expect(getBodies()).toEqual([...earlyBodies, ...lateBodies]);
  expect(getThread().olderCursor).toBeNull();
});
