import { getListingLocationPath } from '@barsati/domain';
import { screen } from '@testing-library/react-native';

import { admin } from '../../support/admin';
import { pressButton, pressLink } from '../../support/interactions';
import { setUpTestApp } from '../../support/testApp';
import { findMessage, launchThread, openThread, seedChat } from './chatFixtures';

const app = setUpTestApp();

test("the post's Chat button returns to the thread that opened the post", async () => {
  const { seeker, listing } = await seedChat(app);
  await app.launch(seeker, ['Chats']);
  await openThread('Meera Nair');
  await pressLink(new RegExp(`^${listing.title}`));
  await pressButton('Chat');
  await screen.findByRole('button', { name: 'Chat menu' });

  await pressButton('Go back');

  expect(await screen.findByRole('button', { name: /^Meera Nair, .*Hello/ })).toBeOnTheScreen();
});

test('sends the current address after an edit of the listing', async () => {
  async function sendAddress() {
    await pressButton('Chat menu');
    await pressButton('Send the address');
    await screen.findByRole('button', { name: 'Send address', disabled: false });
    await pressButton('Send address');
  }
  const { owner, listing, conversationId } = await seedChat(app, {
    listing: { address: '7 Rose Lane' },
  });
  await launchThread(app, owner, conversationId);
  await sendAddress();
  await admin.firestore.doc(getListingLocationPath(listing.id)).update({ address: '9 Lake Road' });

  await sendAddress();

  expect(await findMessage('Sent', 'The address is: 9 Lake Road')).toBeOnTheScreen();
});
