import {
  DAY_MS,
  getConversationPath,
  getProfilePath,
  HOUR_MS,
  MAX_MESSAGE_LENGTH,
  MAX_RENT,
} from '@barsati/domain';

import {
  seedBlock,
  seedConversation,
  seedListing,
  seedMessage,
  seedUser,
} from '../../../dev/factories/documents';
import { seedPhotos } from '../../../dev/factories/photos';
import { admin } from '../../support/admin';
import { test } from '../support/phone';
import { stallRequests } from '../support/requests';
import { seedChat } from '../support/seedChat';

const LOCATION = { city: 'Tirupati', locality: 'Bairagipatteda', lat: 13.62, lng: 79.42 };
const LISTING_ID = '0c4a7000-0000-4000-8000-000000000001';
const LONGEST_BODY = 'I work nearby and need a quiet place. '
  .repeat(30)
  .slice(0, MAX_MESSAGE_LENGTH);

test('Chats and a thread', async ({ page, phone }) => {
  const user = await seedUser(admin);
  await Promise.all([
    seedChat(user, {
      name: 'Meera Nair',
      photo: 'bedroom-1',
      listing: { title: 'Sunny room in a 3 BHK with balcony', rent: 14_500 },
      visit: { proposer: 'user', status: 'accepted' },
      messages: [
        ['user', 'Is it available?'],
        ['owner', 'Yes, from 1 Feb. Would you like to come and see it?'],
        ['owner', 'Saturday at 11 works for me'],
      ],
    }),
    seedChat(user, {
      name: 'Rohan Verma',
      photo: 'living-2',
      listing: { title: '2 BHK near the metro' },
      ageMs: HOUR_MS,
      visit: { proposer: 'owner', status: 'proposed' },
      messages: [['owner', 'Parking is included']],
    }),
    seedChat(user, {
      name: 'Ishita Sen',
      ageMs: DAY_MS,
      messages: [['user', 'Are you still looking?']],
    }),
    seedChat(user, {
      name: 'Farah Ali',
      photo: 'study-1',
      listing: { title: 'Quiet room with a desk', status: 'filled' },
      ageMs: 4 * DAY_MS,
      messages: [['user', 'Thanks for letting me know']],
    }),
  ]);
  await phone.signIn(user.email);
  await phone.openTab('Chats');
  await phone.waitForText('Saturday at 11');
  await phone.waitForText('Farah Ali');
  await phone.saveScreenshot('chats');

  await phone.press(/^Meera Nair/);
  await phone.enterText('Message', 'Great, see you then!');
  await phone.press('Send');
  await page.getByLabel(/^Sent: Great/).waitFor();
  await phone.saveScreenshot('thread');
  await phone.setOffline(true);
  await phone.enterText('Message', 'Is there parking for a scooter?');
  await phone.press('Send');
  await phone.saveScreenshot('thread-offline');
  await phone.press('Go back');
  await phone.saveScreenshot('chats-offline');
});

test('the longest text, a scam, a block and a deleted user', async ({ phone }) => {
  const user = await seedUser(admin);
  const blocker = await seedChat(user, {
    name: 'Venkatanarasimha Rajuvaripeta Subramania',
    photo: 'living-4',
    listing: {
      title: 'बालकनी वाला धूपदार कमरा in a quiet gated society close to the metro and the park',
      rent: MAX_RENT,
      status: 'filled',
    },
    ageMs: 2 * DAY_MS,
    messages: [
      ['user', LONGEST_BODY],
      ['owner', 'मैं आर्मी में हूँ। Pay the token amount before the visit and I will courier the keys.'],
    ],
  });
  await seedBlock(admin, { blockerId: blocker.id, blockedId: user.id });
  const deletedUser = await seedChat(user, {
    name: 'Kabir Malhotra',
    photo: 'twin-1',
    listing: { status: 'hidden' },
    ageMs: 40 * DAY_MS,
    messages: [
      ['user', 'Is it available?'],
      ['owner', 'It is, come any evening'],
    ],
  });
  await admin.firestore.doc(getProfilePath(deletedUser.id)).delete();
  await phone.signIn(user.email);
  await phone.openTab('Chats');
  await phone.waitForText('Deleted user');
  await phone.press(/^Venkatanarasimha/);
  await phone.enterText('Message', 'क्या मैं पहले कमरा देख सकती हूँ?');
  await phone.press('Send');
  await phone.waitForText("You can't message this user");
  await phone.saveScreenshot('thread-refused');
  await phone.press('Delete');
  await phone.saveScreenshot('thread-delete-message');
  await phone.press('Cancel');
  await phone.scrollToText('Never pay');
  await phone.saveScreenshot('thread-scrolled');
  await phone.press('Go to the latest message');
  await phone.enterText('Message', `${LONGEST_BODY} Thanks`);
  await phone.saveScreenshot('thread-too-long');
  await phone.press('Go back');
  await phone.saveScreenshot('chats-longest');
  await phone.press(/^Deleted user/);
  await phone.waitForText('Never pay');
  await phone.saveScreenshot('thread-deleted-user');
});

test('no chats and a new thread', async ({ phone }) => {
  const owner = await seedUser(admin, { name: 'Lakshmi Prasad' });
  const photos = await seedPhotos(admin, owner.id, ['twin-2']);
  const title = 'Twin-sharing PG with home meals';
  await seedListing(admin, { ...LOCATION, id: LISTING_ID, ownerId: owner.id, photos, title });
  await phone.signInAsNewUser({ city: LOCATION.city });
  await phone.openTab('Chats');
  await phone.waitForText('Start by messaging a listing');
  await phone.saveScreenshot('chats-empty');

  await phone.press('Browse listings');
  await phone.press(new RegExp(`^${title}`), 'link');
  await phone.press('Chat');
  await phone.waitForText('Never pay');
  await phone.saveScreenshot('thread-new');
});

test('Chats and a thread that do not load', async ({ page, phone }) => {
  const user = await seedUser(admin);
  await seedChat(user, { name: 'Meera Nair', photo: 'bedroom-1', messages: [['user', 'Hello']] });
  await phone.signIn(user.email);
  await phone.openTab('Chats');
  await phone.waitForText('Meera Nair');
  await phone.press('Unread', 'radio');
  await phone.saveScreenshot('chats-no-unread');

  await stallRequests(page, '**/Listen/**');
  await phone.press('My posts', 'radio');
  await phone.saveScreenshot('chats-loading');
  await phone.waitForText("We couldn't load this");
  await phone.saveScreenshot('chats-error');

  await phone.press('All', 'radio');
  await phone.press(/^Meera Nair/);
  await phone.saveScreenshot('thread-loading');
  await phone.waitForText("We couldn't load this");
  await phone.saveScreenshot('thread-error');
  await phone.setOffline(true);
  await phone.saveScreenshot('thread-offline-empty');
});

test("the owner's menu", async ({ phone }) => {
  const [owner, seeker] = await Promise.all([
    seedUser(admin, { name: 'Meera Nair' }),
    seedUser(admin),
  ]);
  const listing = await seedListing(admin, {
    ownerId: owner.id,
    status: 'expired',
    photos: await seedPhotos(admin, owner.id, ['bedroom-1']),
    address: 'Flat 302, Prestige Acropolis, 20 Hosur Road, opposite the Forum gate',
  });
  const { id } = await seedConversation(admin, listing, seeker.id);
  await seedMessage(admin, id, { senderId: seeker.id, body: 'Where should I come?' });
  await phone.signIn(owner.email);
  await phone.openTab('Chats');
  await phone.press(/^Ananya Rao/);
  await phone.press('Chat menu');
  await phone.saveScreenshot('thread-menu');
  await phone.press('Send the address');
  await phone.waitForText('Flat 302');
  await phone.saveScreenshot('thread-address');
  await phone.press('Send address');
  await phone.page.getByLabel(/^Sent: The address/).waitFor();
  await seedBlock(admin, { blockerId: owner.id, blockedId: seeker.id });
  await phone.waitForText('You blocked this user.');
  await phone.saveScreenshot('thread-blocked');

  await admin.firestore.doc(getConversationPath(id)).delete();
  await phone.waitForText('This chat is no longer available');
  await phone.saveScreenshot('thread-unavailable');
});
