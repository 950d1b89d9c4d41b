import { getBlockPath, getConversationId, getProfilePath } from '@barsati/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';

import { seedBlock, seedConversation, seedListing, seedUser } from '../../dev/factories/documents';
import { buildListing } from '../../dev/factories/values';
import { RequestError } from '../../mobile/src/api/failure';
import * as messageDenial from '../../mobile/src/api/messageDenial';
import { MESSAGE_PAGE_SIZE } from '../../mobile/src/api/messages';
import { chatEndpoints } from '../../mobile/src/store/endpoints/chat';
import { selectQueuedMessages } from '../../mobile/src/store/slices/messageQueue';
import { selectThread, threadFocused } from '../../mobile/src/store/slices/threads';
import { closeAllBackends, connectToServerAs } from '../support/clients';
import { buildBodies, readMessageBodies, seedMessages } from '../support/messages';
import { setNetworkDown } from '../support/network';
import { setUpTestServer } from '../support/testServer';
import { startHeadlessPhone } from './headlessPhone';

const FAULT_SEED = 3;
const faultArbitrary = fc.oneof(
  { weight: 18, arbitrary: fc.constant('none') },
  { weight: 3, arbitrary: fc.constant('drain') },
  {
    weight: 4,
    arbitrary: fc.constantFrom('disconnect', 'lostAcknowledgement', 'restart', 'offlineRestart'),
  },
);

let phone;

// Registered first, so that the clients stop before setUpTestServer clears their project.
afterEach(async () => {
  await phone?.kill();
  await closeAllBackends();
  setNetworkDown(false);
  await AsyncStorage.clear();
});
const server = setUpTestServer();

async function seedChat(seeker) {
  const owner = await seedUser(server);
  const { id } = await seedConversation(server, buildListing({ ownerId: owner.id }), seeker.id);
  return { owner, conversationId: id };
}

describe('the message queue', () => {
  test('200 messages arrive once each and in order despite disconnects, lost acknowledgements and restarts', async () => {
    const [seeker, owner] = await Promise.all([seedUser(server), seedUser(server)]);
    const listing = await seedListing(server, { ownerId: owner.id });
    const conversationId = getConversationId(
      { postType: 'listing', postId: listing.id },
      seeker.id,
    );
    const bodies = buildBodies('Message', 200);
    const faults = fc.sample(faultArbitrary, { seed: FAULT_SEED, numRuns: bodies.length });
    const unacknowledgedBodies = new Set(
      bodies.filter((_, index) => faults[index] === 'lostAcknowledgement'),
    );
    phone = await startHeadlessPhone(server, seeker, async (send, { body }) => {
      await send();
      if (unacknowledgedBodies.delete(body))
        throw new RequestError({ reason: 'network' }, `Dropped the acknowledgement of "${body}"`);
    });

    for (const [index, fault] of faults.entries()) {
      phone.queueMessage(conversationId, bodies[index]);
      await phone.waitForState((state) => state.messageQueue.unstoredIds.length === 0);
      if (fault === 'disconnect' || fault === 'offlineRestart') phone.setOffline(true);
      if (fault === 'restart' || fault === 'offlineRestart') await phone.restart();
      if (fault === 'drain') {
        phone.setOffline(false);
        // Two messages remain, so the next fault occurs while a write is in flight.
        await phone.waitForQueueLength(2);
      }
    }
    phone.setOffline(false);
    await phone.waitForQueueLength(0);

    expect(new Set(faults).size).toBe(6);
    expect(await readMessageBodies(server, conversationId)).toEqual(bodies);
  }, 180_000);

  test('a message is in storage before it is sent', async () => {
    const seeker = await seedUser(server);
    const { conversationId } = await seedChat(seeker);
    let storedQueueAtSend;
    phone = await startHeadlessPhone(server, seeker, async (send) => {
      storedQueueAtSend = await AsyncStorage.getItem(`v1/${seeker.id}/messageQueue`);
      await send();
    });

    phone.queueMessage(conversationId, 'Stored first');
    await phone.waitForQueueLength(0);

    expect(storedQueueAtSend).toContain('Stored first');
  });

  test('a refused message stays in the queue and delays no other conversation', async () => {
    const seeker = await seedUser(server);
    const [blockedChat, otherChat] = await Promise.all([seedChat(seeker), seedChat(seeker)]);
    await seedBlock(server, { blockerId: blockedChat.owner.id, blockedId: seeker.id });
    phone = await startHeadlessPhone(server, seeker);

    phone.queueMessage(blockedChat.conversationId, 'Refused');
    phone.queueMessage(otherChat.conversationId, 'Delivered');
    await phone.waitForState((state) =>
      selectQueuedMessages(state).every((message) => message.failureReason),
    );

    expect(await readMessageBodies(server, otherChat.conversationId)).toEqual(['Delivered']);
    expect(selectQueuedMessages(phone.getState())).toMatchObject([
      { body: 'Refused', failureReason: 'recipient_unavailable' },
    ]);
  });
});

describe('sendMessage', () => {
  /** Each call of the returned `send` writes the same message, from the seeker. */
  async function prepareMessage(body: string) {
    const seeker = await seedUser(server);
    const { owner, conversationId } = await seedChat(seeker);
    const { messages } = connectToServerAs(server, seeker);
    const message = { id: randomUUID(), senderId: seeker.id, body };
    return {
      seeker,
      owner,
      conversationId,
      send: () => messages.sendMessage(conversationId, message),
    };
  }

  test('one clientId sent twice is one sent message, even after a block', async () => {
    const { seeker, owner, conversationId, send } = await prepareMessage('Once');

    await send();
    await seedBlock(server, { blockerId: owner.id, blockedId: seeker.id });
    await send();

    expect(await readMessageBodies(server, conversationId)).toEqual(['Once']);
  });

  test.each([
    ['seeker', 'account_suspended'],
    ['owner', 'recipient_unavailable'],
  ])("with the %s suspended, the seeker's send fails with %s", async (suspendedRole, reason) => {
    const chat = await prepareMessage('Hello');
    const profileRef = server.firestore.doc(getProfilePath(chat[suspendedRole].id));
    await profileRef.update({ suspendedAt: new Date() });

    await expect(chat.send()).rejects.toMatchObject({ failure: { reason } });
  });

  test('a denied write between active, unblocked users is not reported as a block', async () => {
    const { send } = await prepareMessage(' ');

    await expect(send()).rejects.toMatchObject({ failure: { reason: 'unknown' } });
  });
});

test('after more than a page arrives while offline, paging yields each message, 1 µs apart, once', async () => {
  const seeker = await seedUser(server);
  const { conversationId } = await seedChat(seeker);
  const earlyBodies = buildBodies('Early', 2);
  const lateBodies = buildBodies('Late', MESSAGE_PAGE_SIZE + 2);
  const getThread = () => selectThread(phone.getState(), conversationId);
  const getBodies = () => (getThread().messages ?? []).map(({ body }) => body).reverse();
  await seedMessages(server, conversationId, seeker.id, earlyBodies);
  phone = await startHeadlessPhone(server, seeker);
  phone.dispatch(threadFocused(conversationId));
  await phone.waitForState(() => getBodies().length === earlyBodies.length);

  phone.setOffline(true);
  await seedMessages(server, conversationId, seeker.id, lateBodies);
  phone.setOffline(false);
  await phone.waitForState(() => getBodies().at(-1) === lateBodies.at(-1));
  expect(getBodies()).toEqual(lateBodies.slice(-MESSAGE_PAGE_SIZE));
  await phone.dispatch(
    chatEndpoints.fetchOlderMessages.initiate({ conversationId, cursor: getThread().olderCursor }),
  );

  expect(getBodies()).toEqual([...earlyBodies, ...lateBodies]);
  expect(getThread().olderCursor).toBeNull();
});

describe('a denial with no visible cause', () => {
  let seeker, owner, conversationId;

  beforeEach(async () => {
    seeker = await seedUser(server);
    ({ owner, conversationId } = await seedChat(seeker));
  });

  const sendMessage = (body) =>
    connectToServerAs(server, seeker).messages.sendMessage(conversationId, {
      id: randomUUID(),
      senderId: seeker.id,
      body,
    });

  test('is followed by another attempt', async () => {
    await seedBlock(server, { blockerId: owner.id, blockedId: seeker.id });
    const { fetchDenialReason } = messageDenial;
    jest.spyOn(messageDenial, 'fetchDenialReason').mockImplementationOnce(async (...parameters) => {
      await server.firestore.doc(getBlockPath(owner.id, seeker.id)).delete();
      return fetchDenialReason(...parameters);
    });

    await sendMessage('Hello');

    expect(await readMessageBodies(server, conversationId)).toEqual(['Hello']);
  });

  test('is reported when it persists', async () => {
    await expect(sendMessage('')).rejects.toMatchObject({ failure: { reason: 'unknown' } });
  });
});
