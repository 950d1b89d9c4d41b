import fc from 'fast-check';

import { MESSAGE_PAGE_SIZE } from '../../api/messages';
import { messageSent } from './messageQueue';
import { isThreadComplete, latestMessagesReceived, threadsRestored, threadsSlice } from './threads';

const conversationId = 'listing_post_user';
const PAGE_LENGTH = 5;

const buildMessage = (index: number) => ({
  id: `${index}`,
  senderId: 'user',
  body: 'Hello',
  createdAt: index,
});

/** The listener's value when the server holds the messages 1 to `messageCount`. */
function receiveLatestPage(messageCount: number, pendingMessageIds: string[] = []) {
  const length = Math.min(messageCount, PAGE_LENGTH);
  const items = Array.from({ length }, (_, offset) => buildMessage(messageCount - offset));
  const nextCursor =
    length === PAGE_LENGTH ? { seconds: 0, nanoseconds: 0, id: items.at(-1).id } : null;
  return latestMessagesReceived({ conversationId, page: { items, nextCursor, pendingMessageIds } });
}

function reduceThread(actions) {
  return actions.reduce(threadsSlice.reducer, undefined).threadsById[conversationId];
}

test('messages stay consecutive and end at the cursor, whatever arrives between snapshots', () => {
  const arrivalCounts = fc.array(fc.nat(2 * PAGE_LENGTH), { minLength: 1 });
  fc.assert(
    fc.property(arrivalCounts, (counts) => {
      let messageCount = 0;
      const { messages, olderCursor } = reduceThread(
        counts.map((count) => receiveLatestPage((messageCount += count))),
      );

      expect(messages).toEqual(messages.map((_, offset) => buildMessage(messageCount - offset)));
      if (olderCursor === null) expect(messages).toHaveLength(messageCount);
      else expect(olderCursor.id).toBe(messages.at(-1).id);
    }),
    { seed: 1 },
  );
});

test('a page that overlaps the held messages keeps the older ones', () => {
  expect(reduceThread([receiveLatestPage(5), receiveLatestPage(8)]).messages).toHaveLength(8);
});

test('the first page replaces stored messages, which have no cursor', () => {
  const storedThread = {
    conversation: { id: conversationId },
    messages: [6, 5, 4, 3, 2].map(buildMessage),
  };

  const thread = reduceThread([threadsRestored([storedThread]), receiveLatestPage(7)]);

  expect([thread.messages.at(-1).id, thread.olderCursor.id]).toEqual(['3', '3']);
});

test.each([
  [MESSAGE_PAGE_SIZE - 1, true],
  [MESSAGE_PAGE_SIZE, false],
])('isThreadComplete for %i stored messages is %s', (messageCount, expectedResult) => {
  const messages = Array.from({ length: messageCount }, (_, index) => buildMessage(index));

  const thread = reduceThread([
    threadsRestored([{ conversation: { id: conversationId }, messages }]),
  ]);

  expect(isThreadComplete(thread)).toBe(expectedResult);
});

test('an acknowledged message is held until the listener delivers it', () => {
  const actions = [
    messageSent({ ...buildMessage(2), conversationId }),
    receiveLatestPage(1, ['2']),
  ];

  expect(reduceThread(actions).acknowledgedMessages).toHaveLength(1);
  expect(reduceThread([...actions, receiveLatestPage(2)]).acknowledgedMessages).toEqual([]);
});
