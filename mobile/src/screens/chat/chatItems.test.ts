import { buildChatItems } from './chatItems';

const CURRENT_TIME = 1000;
const PROPOSAL = { proposerId: 'owner', proposedAt: 200, startsAt: 2000, status: 'proposed' };

const buildConversation = (overrides) => ({
  id: 'chat',
  participantA: 'seeker',
  participantB: 'owner',
  lastMessage: { senderId: 'seeker', body: 'Hello' },
  lastMessageAt: 100,
  unreadCountA: 0,
  visit: null,
  ...overrides,
});

function buildSeekerItems(conversations, queuedMessages, filter = 'all') {
  return buildChatItems(
    { conversations, queuedMessages, userId: 'seeker', currentTime: CURRENT_TIME },
    filter,
  );
}

const buildSeekerItem = (overrides, queuedMessages = []) =>
  buildSeekerItems([buildConversation(overrides)], queuedMessages)[0];

test.each([
  ['all', ['older', 'unlisted', 'newer']],
  ['ownPosts', ['older', 'newer']],
])('under the filter "%s", queued messages order the chats as %j', (filter, expectedIds) => {
  const conversations = [
    buildConversation({ id: 'newer', lastMessageAt: 200 }),
    buildConversation({ id: 'older', lastMessageAt: 100 }),
  ];
  const queuedMessages = [
    { conversationId: 'unlisted', createdAt: 300, subject: {} },
    { conversationId: 'older', createdAt: 400 },
  ];

  const items = buildSeekerItems(conversations, queuedMessages, filter);

  expect(items.map(({ conversationId }) => conversationId)).toEqual(expectedIds);
});

test('a proposal after the last message sets the preview and the time', () => {
  expect(buildSeekerItem({ visit: PROPOSAL })).toMatchObject({
    preview: 'Visit proposed',
    activityTime: 200,
  });
});

test('an answer after the last message sets the preview and the time', () => {
  const visit = { ...PROPOSAL, status: 'declined', statusChangedAt: 400 };

  expect(buildSeekerItem({ visit, lastMessageAt: 300 })).toMatchObject({
    preview: 'Visit declined',
    activityTime: 400,
  });
});

test('a message after the proposal sets the preview and the time', () => {
  expect(buildSeekerItem({ visit: PROPOSAL, lastMessageAt: 300 })).toMatchObject({
    preview: 'You: Hello',
    activityTime: 300,
  });
});

test.each([
  ['an unread message', 'emphasized', { unreadCountA: 1 }],
  ['a received proposal', 'emphasized', { visit: PROPOSAL }],
  ['a sent proposal', 'regular', { visit: { ...PROPOSAL, proposerId: 'seeker' } }],
  ['an expired proposal', 'regular', { visit: { ...PROPOSAL, startsAt: CURRENT_TIME } }],
])('with %s, the preview is %s', (_description, expectedStyle, overrides) => {
  expect(buildSeekerItem(overrides).previewStyle).toBe(expectedStyle);
});

test('an unseen answer replaces the preview of a later message, and adds 1 to the count', () => {
  const visit = { ...PROPOSAL, status: 'accepted', unseenByUserId: 'seeker' };

  expect(buildSeekerItem({ visit, lastMessageAt: 300, unreadCountA: 2 })).toMatchObject({
    preview: 'Visit confirmed',
    activityTime: 300,
    unreadCount: 3,
  });
});

test('a refused message replaces the preview', () => {
  const refusedMessage = { conversationId: 'chat', body: 'Hi', failureReason: 'unknown' };

  expect(buildSeekerItem({}, [refusedMessage])).toMatchObject({
    preview: 'Not sent: Hi',
    previewStyle: 'failed',
  });
});
