import { getProfilePath, OPEN_THREAD_LEASE_MS } from '@barsati/domain';
import { Timestamp } from 'firebase-admin/firestore';

import { seedBlock, seedMessage, seedUser } from '../../../dev/factories/documents';
import { setUpTestServer } from '../../support/testServer';
import { getConversationRef, readConversation, seedThread } from '../support/conversations';
import { getPushes, updateSettings } from '../support/pushes';
import { expectRefusal } from '../support/refusals';

const server = setUpTestServer();
let seeker, owner, conversationId, messageCount;

beforeEach(async () => {
  ({ seeker, owner, conversationId } = await seedThread(server));
  messageCount = 0;
});

/** Messages are 1 µs apart with descending ids, so only full precision orders them correctly. */
function writeMessage(sender, body, overrides = {}) {
  messageCount += 1;
  const id = `message-${100 - messageCount}`;
  const createdAt = new Timestamp(1_800_000_000, messageCount * 1000);
  const fields = { id, senderId: sender.id, body, createdAt, ...overrides };
  return seedMessage(server, conversationId, fields);
}

const runTrigger = ({ id }) =>
  server.functions.handleMessageCreated.run({ params: { conversationId, messageId: id } });
const markRead = (user, { id }) =>
  server.callAs(user, 'markConversationRead', { conversationId, lastReadMessageId: id });
const getPushBodies = (user) => getPushes(server, user).map(({ body }) => body);

async function sendMessage(sender, body) {
  const message = await writeMessage(sender, body);
  await runTrigger(message);
  return message;
}

async function expectConversation(expectedFields) {
  expect(await readConversation(server, conversationId)).toMatchObject(expectedFields);
}

describe('the message trigger', () => {
  test("records the last message and pushes it under the sender's name", async () => {
    const { id, body } = await sendMessage(seeker, 'Is it available?');

    await expectConversation({
      lastMessage: { id, senderId: seeker.id, body },
      lastMessageAt: 1_800_000_000_000,
      unreadCountA: 0,
      unreadCountB: 1,
      unreadUserIds: [owner.id],
    });
    const data = { type: 'message', conversationId };
    expect(server.pushService.sentPushes).toMatchObject([
      { token: { value: owner.id }, title: 'Ananya Rao', body, data },
    ]);
  });

  test('handles events that arrive twice and out of order', async () => {
    const first = await writeMessage(seeker, 'First');
    const second = await writeMessage(seeker, 'Second');

    for (const message of [second, first, second, first]) await runTrigger(message);

    await expectConversation({ lastMessage: { body: 'Second' }, unreadCountB: 2 });
    expect(getPushBodies(owner)).toEqual(['Second', 'First']);
  });

  test('orders messages with equal timestamps by id', async () => {
    const createdAt = Timestamp.now();
    for (const id of ['b', 'c', 'a']) {
      await runTrigger(await writeMessage(seeker, 'Hello', { id, createdAt }));
    }

    await expectConversation({ lastMessage: { id: 'c' } });
  });

  test('records a first message that precedes a visit proposal', async () => {
    const lastMessageAt = new Timestamp(1_800_000_001, 0);
    await getConversationRef(server, conversationId).update({ lastMessageAt });

    await sendMessage(seeker, 'Hello');

    await expectConversation({ lastMessage: { body: 'Hello' } });
  });

  test('stores a receipt with no message text', async () => {
    const { id } = await sendMessage(seeker, 'Hello');

    const receiptRef = server.firestore.doc(`conversations/${conversationId}/pushReceipts/${id}`);
    expect((await receiptRef.get()).data()).toEqual({ expiresAt: expect.any(Timestamp) });
  });

  test('ignores a purged message', async () => {
    await runTrigger({ id: 'purged' });

    await expectConversation({ lastMessage: null, unreadCountB: 0 });
  });

  test('records the message when its push fails', async () => {
    server.pushService.outcome = 'failure';

    await sendMessage(seeker, 'Hello');

    await expectConversation({ lastMessage: { body: 'Hello' }, unreadCountB: 1 });
  });
});

describe('the push for a message', () => {
  test.each([
    ['notifyResponses', 'Second'],
    ['notifyMessages', 'First'],
  ])('with %s off, is sent only for "%s"', async (toggle, expectedBody) => {
    await updateSettings(server, owner, { [toggle]: false });
    const first = await writeMessage(seeker, 'First');

    await sendMessage(seeker, 'Second');
    await runTrigger(first);

    expect(getPushBodies(owner)).toEqual([expectedBody]);
  });

  test('is not a response when the poster writes first', async () => {
    await updateSettings(server, seeker, { notifyResponses: false });

    await sendMessage(owner, 'See you then');

    expect(getPushBodies(seeker)).toEqual(['See you then']);
  });

  test('is suppressed until the open-thread lease expires', async () => {
    const renewedAt = Date.now();
    await updateSettings(server, owner, {
      openConversationId: conversationId,
      openConversationRenewedAt: Timestamp.fromMillis(renewedAt),
    });

    server.setCurrentTime(renewedAt + OPEN_THREAD_LEASE_MS - 1);
    await sendMessage(seeker, 'During the lease');
    server.setCurrentTime(renewedAt + OPEN_THREAD_LEASE_MS);
    await sendMessage(seeker, 'After the lease');

    expect(getPushBodies(owner)).toEqual(['After the lease']);
  });

  const updateSender = (fields) => server.firestore.doc(getProfilePath(seeker.id)).update(fields);

  test.each([
    ['a read', (message) => markRead(owner, message)],
    ['a block', () => seedBlock(server, { blockerId: owner.id, blockedId: seeker.id })],
    ["the sender's suspension", () => updateSender({ suspendedAt: Timestamp.now() })],
    ["the sender's deletion", () => updateSender({ deletedAt: Timestamp.now() })],
  ])('is not sent when %s precedes the event', async (_, applyChange) => {
    const message = await writeMessage(seeker, 'Hello');
    await applyChange(message);

    await runTrigger(message);

    expect(getPushBodies(owner)).toEqual([]);
  });
});

describe('markConversationRead', () => {
  test("leaves later messages unread, and does not count the reader's own", async () => {
    const first = await sendMessage(seeker, 'First');
    await sendMessage(owner, 'Reply');
    await sendMessage(seeker, 'Second');

    await markRead(owner, first);

    await expectConversation({ lastReadA: null, lastReadB: 1_800_000_000_000, unreadCountB: 1 });
  });

  test('removes only the reader from unreadUserIds', async () => {
    await sendMessage(seeker, 'Hello');
    const reply = await sendMessage(owner, 'Reply');

    await markRead(seeker, reply);

    await expectConversation({ unreadCountA: 0, unreadCountB: 1, unreadUserIds: [owner.id] });
  });

  test('moves the read position only forward', async () => {
    const first = await sendMessage(seeker, 'First');
    const second = await sendMessage(seeker, 'Second');

    for (const message of [first, second, first]) await markRead(owner, message);

    await expectConversation({ unreadCountB: 0 });
  });

  test('leaves nothing unread when it precedes the trigger', async () => {
    const message = await writeMessage(seeker, 'Hello');

    await markRead(owner, message);
    await runTrigger(message);

    await expectConversation({ lastMessage: { id: message.id }, unreadCountB: 0 });
  });

  test('rejects an outsider', async () => {
    const message = await writeMessage(seeker, 'Hello');

    await expectRefusal(markRead(await seedUser(server), message), 'conversation_not_found');
  });

  test('rejects a missing message', async () => {
    await expectRefusal(markRead(owner, { id: 'missing' }), 'message_not_found');
  });
});
