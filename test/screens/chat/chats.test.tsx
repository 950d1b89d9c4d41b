import { getConversationId, getListingPath, PAGE_SIZE } from '@barsati/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { seedConversation, seedMessage, seedUser } from '../../../dev/factories/documents';
import { buildListing } from '../../../dev/factories/values';
import { buildVisit } from '../../functions/support/conversations';
import { admin } from '../../support/admin';
import { openTab, pressButton, pressLink } from '../../support/interactions';
import { readMessageBodies, seedMessages } from '../../support/messages';
import { setUpTestApp } from '../../support/testApp';
import {
  buildLastMessageFields,
  findMessage,
  openThread,
  seedChat,
  seedParticipants,
  sendText,
} from './chatFixtures';

const app = setUpTestApp();

/** A query by role takes seconds in a list of this length. */
const pressText = async (text: string) => fireEvent.press(await screen.findByText(text));

/** Seeds "Room 1" (the newest) to "Room 21", and then the oldest chat: "My flat", with 1 unread. */
async function seedManyChats(roomOverrides: (userId: string) => object = () => ({})) {
  const [user, otherUser] = await Promise.all([seedUser(admin), seedUser(admin)]);
  const startTime = Date.now();
  await Promise.all(
    Array.from({ length: PAGE_SIZE + 1 }, (_, index) =>
      seedConversation(
        admin,
        buildListing({ ownerId: otherUser.id, title: `Room ${index + 1}` }),
        user.id,
        {
          ...buildLastMessageFields(otherUser.id, startTime - index),
          ...roomOverrides(user.id),
        },
      ),
    ),
  );
  const createdAt = startTime - 1000;
  const ownListing = buildListing({ ownerId: user.id, title: 'My flat' });
  const { id } = await seedConversation(admin, ownListing, otherUser.id, {
    ...buildLastMessageFields(otherUser.id, createdAt),
    unreadCountB: 1,
    unreadUserIds: [user.id],
  });
  await seedMessage(admin, id, { senderId: otherUser.id, body: 'Is it available?', createdAt });
  return user;
}

test('the filters find a chat beyond the first page, and All pages to it', async () => {
  await app.launch(await seedManyChats(), ['Chats']);

  for (const filterName of ['Unread', 'My posts']) {
    await pressText(filterName);
    expect(await screen.findByText('My flat')).toBeOnTheScreen();
    expect(screen.queryByText('Room 1')).not.toBeOnTheScreen();
  }
  await pressText('All');

  expect(await screen.findByText('Room 21')).toBeOnTheScreen();
});

test('the tab total counts unread chats beyond the first page, and drops when one is read', async () => {
  await app.launch(await seedManyChats((userId) => ({ unreadCountA: 2, unreadUserIds: [userId] })));
  await screen.findByRole('tab', { name: 'Chats, 43 unread' });

  await openTab('Chats');
  await pressText('My posts');
  await pressText('My flat');
  await findMessage('Received', 'Is it available?');
  await pressButton('Go back');

  expect(await screen.findByRole('tab', { name: 'Chats, 42 unread' })).toBeOnTheScreen();
});

test('the tab total counts unseen visits beyond the first page', async () => {
  const user = await seedManyChats((userId) => ({
    visit: buildVisit(userId, { status: 'accepted', unseenByUserId: userId }),
    unreadUserIds: [userId],
  }));

  await app.launch(user);

  expect(await screen.findByRole('tab', { name: 'Chats, 22 unread' })).toBeOnTheScreen();
});

test('a conversation with no message is not listed', async () => {
  const { seeker, listing } = await seedParticipants(app);
  await seedConversation(admin, listing, seeker.id);

  await app.launch(seeker, ['Chats']);

  expect(await screen.findByText('Start by messaging a listing')).toBeOnTheScreen();
});

test('a start with no network shows the stored chats, names and messages', async () => {
  const { seeker, owner, conversationId } = await seedChat(app);
  await seedMessages(admin, conversationId, owner.id, ['Come on Saturday']);
  await app.launch(seeker, ['Chats']);
  await openThread('Meera Nair');
  await app.waitForStoredText(seeker, 'threads', 'Come on Saturday');
  await app.waitForStoredText(seeker, 'conversations', 'Meera Nair');

  app.setOffline(true);
  await app.restart();
  await openThread('Meera Nair');

  expect(await findMessage('Received', 'Come on Saturday')).toBeOnTheScreen();
  expect(screen.getByText('Offline')).toBeOnTheScreen();
});

async function queueFirstMessageOffline() {
  const { seeker, listing } = await seedParticipants(app);
  await app.launch(seeker);
  await screen.findByText(listing.title);
  await app.waitForStoredText(seeker, 'profile', seeker.name);
  app.setOffline(true);
  await pressLink(new RegExp(`^${listing.title}`));
  await pressButton('Chat');
  await sendText('Written offline');
  await findMessage('Sending', 'Written offline');
  return { seeker, listing };
}

test('a first message written offline survives a restart, and sends from another screen', async () => {
  const { seeker, listing } = await queueFirstMessageOffline();
  await app.restart();
  await openTab('Chats');
  await screen.findByText('Sending: Written offline');

  app.setOffline(false);

  const conversationId = getConversationId({ postType: 'listing', postId: listing.id }, seeker.id);
  await waitFor(async () =>
    expect(await readMessageBodies(admin, conversationId)).toEqual(['Written offline']),
  );
});

test('a first message on a post that was filled meanwhile shows why, and can be retried', async () => {
  const { listing } = await queueFirstMessageOffline();
  const listingRef = admin.firestore.doc(getListingPath(listing.id));
  await listingRef.update({ status: 'filled' });
  app.setOffline(false);
  await screen.findByText('This post is no longer active.');

  await listingRef.update({ status: 'active' });
  await pressButton('Try again');

  expect(await findMessage('Sent', 'Written offline')).toBeOnTheScreen();
});
