import { getConversationId } from '@barsati/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { seedBlock } from '../../dev/factories/documents';
import {
  findMessage,
  openThread,
  seedChat,
  seedParticipants,
  sendText,
} from '../screens/chat/chatFixtures';
import { admin } from '../support/admin';
import { openMeRow, openTab, pressButton, pressLink } from '../support/interactions';
import { readMessageBodies, seedMessages } from '../support/messages';
import { readSentPushes } from '../support/sentRecords';
import { setUpTestApp } from '../support/testApp';

const app = setUpTestApp();

test('acceptance 6: a message on a listing reaches its owner, who gets a push in the background', async () => {
  const pushToken = { platform: 'android', value: randomUUID() };
  const { seeker, owner, listing } = await seedParticipants(app, {
    owner: { settings: { pushToken } },
  });
  await app.launch(seeker);

  await pressLink(new RegExp(`^${listing.title}`));
  await pressButton('Chat');
  await sendText('Is it available?');

  await findMessage('Sent', 'Is it available?');
  const conversationId = getConversationId({ postType: 'listing', postId: listing.id }, seeker.id);
  await waitFor(() =>
    expect(readSentPushes(pushToken.value)).toMatchObject([
      { title: 'Ananya Rao', body: 'Is it available?', data: { conversationId } },
    ]),
  );
  await app.switchUser(owner);
  await openThread('Ananya Rao');
  expect(await findMessage('Received', 'Is it available?')).toBeOnTheScreen();
});

test('acceptance 7: a message from a blocked user fails with "You can\'t message this user"', async () => {
  const { seeker, owner, conversationId } = await seedChat(app);
  await seedBlock(admin, { blockerId: owner.id, blockedId: seeker.id });
  await app.launch(seeker);
  await openThread('Meera Nair');

  await sendText('Are you there?');

  expect(await screen.findByText("You can't message this user")).toBeOnTheScreen();
  expect(await findMessage('Not sent', 'Are you there?')).toBeOnTheScreen();
  expect(await readMessageBodies(admin, conversationId)).toEqual([]);
});

test('acceptance 9: a listing marked filled leaves search, and its chat stays accessible', async () => {
  const { seeker, owner, listing, conversationId } = await seedChat(app);
  await seedMessages(admin, conversationId, seeker.id, ['Is it available?']);
  await app.launch(owner);
  await screen.findByText(listing.title);

  await openMeRow('My Listings');
  await pressButton(/^Mark filled/);
  await screen.findByRole('button', { name: /^Reopen/ });
  await pressButton('Go back');

  await openTab('Listings');
  expect(await screen.findByText('No places match — widen filters')).toBeOnTheScreen();
  await openThread('Ananya Rao');
  await findMessage('Received', 'Is it available?');
  expect(await screen.findByText('Filled')).toBeOnTheScreen();
  await sendText('Sorry, it is taken');
  expect(await findMessage('Sent', 'Sorry, it is taken')).toBeOnTheScreen();
});
