import {
  getConversationId,
  getMessagesPath,
  getProfilePath,
  getSettingsPath,
} from '@barsati/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { randomUUID } from 'node:crypto';

import { seedBlock } from '../../../dev/factories/documents';
import * as formats from '../../../mobile/src/text/formats';
import { admin } from '../../support/admin';
import { connectAs } from '../../support/clients';
import { enterText, pressButton, pressLink } from '../../support/interactions';
import { readMessageBodies, seedMessages } from '../../support/messages';
import { readDocument } from '../../support/readDocuments';
import { setUpTestApp } from '../../support/testApp';
import {
  findMessage,
  launchThread,
  openThread,
  readConversation,
  seedChat,
  seedParticipants,
  sendText,
} from './chatFixtures';

const app = setUpTestApp();

function tapPush(conversationId: string) {
  act(() => app.device.pushService.tapPush({ type: 'message', conversationId }));
}

async function openSeekerThread(receivedBodies: string[] = []) {
  const chat = await seedChat(app);
  await seedMessages(admin, chat.conversationId, chat.owner.id, receivedBodies);
  await launchThread(app, chat.seeker, chat.conversationId);
  return chat;
}

test('a new thread starts with the safety line, and an opener sends itself', async () => {
  const { seeker, listing } = await seedParticipants(app);
  await app.launch(seeker);
  await pressLink(new RegExp(`^${listing.title}`));
  await pressButton('Chat');
  await screen.findByText('Never pay before you visit');

  await pressButton('Is it available?');

  expect(await findMessage('Sent', 'Is it available?')).toBeOnTheScreen();
  expect(screen.queryByText('Can I come and see it?')).not.toBeOnTheScreen();
});

test('a sent message shows as read once the other user has read it', async () => {
  const { owner, conversationId } = await openSeekerThread();
  await sendText('Is there parking?');
  await findMessage('Sent', 'Is there parking?');

  const [{ id }] = await admin.firestore
    .collection(getMessagesPath(conversationId))
    .listDocuments();
  const ownerBackend = await connectAs(owner);
  await ownerBackend.callFunction('markConversationRead', {
    conversationId,
    lastReadMessageId: id,
  });

  expect(await findMessage('Read', 'Is there parking?')).toBeOnTheScreen();
});

test('a message that arrives in the background is marked read only on return', async () => {
  const { owner, conversationId } = await openSeekerThread();
  app.setForeground(false);
  const { messages } = await connectAs(owner);
  await messages.sendMessage(conversationId, { id: randomUUID(), senderId: owner.id, body: 'Yes' });
  await findMessage('Received', 'Yes');
  await waitFor(async () => expect((await readConversation(conversationId)).unreadCountA).toBe(1));

  app.setForeground(true);

  await waitFor(async () => expect((await readConversation(conversationId)).unreadCountA).toBe(0));
});

test('the open-thread lease is held only while the thread is visible', async () => {
  const { seeker, conversationId } = await seedChat(app);
  await app.launch(seeker, ['Chats']);
  await openThread('Meera Nair');
  const readSettings = () => readDocument(admin, getSettingsPath(seeker.id));
  const waitForLease = (openConversationId: string | null) =>
    waitFor(async () => expect(await readSettings()).toMatchObject({ openConversationId }));
  await waitForLease(conversationId);

  app.setForeground(false);
  await waitForLease(null);
  app.setForeground(true);
  await waitForLease(conversationId);
  await pressButton('Go back');
  await waitForLease(null);
});

test('a keystroke renders no message row', async () => {
  // Each render of a message row formats its time.
  const formatTime = jest.spyOn(formats, 'formatTime');
  await openSeekerThread(['Yes']);
  await findMessage('Received', 'Yes');
  formatTime.mockClear();

  fireEvent.changeText(screen.getByLabelText('Message'), 'G');
  const callCountAfterKeystroke = formatTime.mock.calls.length;
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));

  expect(callCountAfterKeystroke).toBe(0);
  expect(formatTime).toHaveBeenCalled();
  formatTime.mockRestore();
});

test('typed text outlasts leaving the thread and a restart', async () => {
  const { seeker } = await seedChat(app);
  await app.launch(seeker, ['Chats']);
  await openThread('Meera Nair');
  await enterText('Message', 'Half a thought');
  await pressButton('Go back');
  await app.waitForStoredText(seeker, 'composerTexts', 'Half a thought');

  await app.restart(['Chats']);
  await openThread('Meera Nair');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('Half a thought');
});

test('the composer refuses a blank or 1,001-character message, and sends 1,000', async () => {
  const { conversationId } = await openSeekerThread();
  const longestBody = '🏠'.repeat(250) + 'घर'.repeat(250);

  await enterText('Message', ' \n ');
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  await enterText('Message', `${longestBody}!`);
  expect(screen.getByText('1001 / 1000')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  await sendText(longestBody);

  await waitFor(async () =>
    expect(await readMessageBodies(admin, conversationId)).toEqual([longestBody]),
  );
});

test('a long press copies a message', async () => {
  await openSeekerThread(['Gate 2, blue door']);

  fireEvent(await findMessage('Received', 'Gate 2, blue door'), 'longPress');

  await screen.findByText('Message copied');
  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('Gate 2, blue door');
});

test('a refused message can be deleted', async () => {
  const { seeker, owner } = await openSeekerThread();
  await seedBlock(admin, { blockerId: owner.id, blockedId: seeker.id });
  await sendText('Are you there?');

  await pressButton('Delete');
  await pressButton('Delete message');

  await screen.findByRole('button', { name: 'Chat menu' });
  expect(screen.queryByText('Are you there?')).not.toBeOnTheScreen();
});

test("the header opens the other user's profile", async () => {
  const { seeker, conversationId } = await seedChat(app, {
    owner: { bio: 'I cook most evenings.' },
  });
  await launchThread(app, seeker, conversationId);

  await pressLink('Meera Nair, view profile');

  expect(await screen.findByText('I cook most evenings.')).toBeOnTheScreen();
});

test('the summary of a removed post says so, and opens nothing', async () => {
  const { seeker, conversationId } = await seedChat(app, { listing: { status: 'hidden' } });

  await launchThread(app, seeker, conversationId);

  expect(screen.getByRole('link', { name: /No longer available/ })).toBeDisabled();
});

test('a new thread on a requirement loads its summary from the conversation id', async () => {
  const { seeker, owner } = await seedParticipants(app);
  const requirement = await app.seedRequirement({ userId: owner.id, propertyType: 'pg' });
  await app.launch(seeker);

  tapPush(getConversationId({ postType: 'requirement', postId: requirement.id }, seeker.id));

  expect(await screen.findByText('Looking for a PG')).toBeOnTheScreen();
});

test("other users' conversation shows as unavailable", async () => {
  const { conversationId } = await seedChat(app);
  await app.launchAsNewUser();

  tapPush(conversationId);

  expect(await screen.findByText('This chat is no longer available')).toBeOnTheScreen();
});

test('a deleted user shows as "Deleted user" and cannot be replied to', async () => {
  const { seeker, owner } = await seedChat(app);
  await admin.firestore.doc(getProfilePath(owner.id)).update({ name: '', deletedAt: new Date() });
  await app.launch(seeker, ['Chats']);

  await openThread('Deleted user');

  expect(screen.getByText("This account was deleted, so you can't reply.")).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message')).not.toBeOnTheScreen();
});

test('blocking from the menu replaces the composer with Unblock', async () => {
  await openSeekerThread();

  await pressButton('Chat menu');
  await pressButton('Block');
  await screen.findByText('Block Meera?');
  await pressButton('Block');

  expect(await screen.findByText('You blocked this user.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Unblock' })).toBeOnTheScreen();
});

test('the warning under a scam message opens a report that includes the messages', async () => {
  await openSeekerThread(['Share the OTP you just got to confirm the booking']);

  await pressButton('Report this');

  expect(await screen.findByText(/last 20 messages/)).toBeOnTheScreen();
});
