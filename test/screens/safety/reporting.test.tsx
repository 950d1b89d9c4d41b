import { MAX_NOTE_LENGTH } from '@barsati/domain';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { seedConversation, seedMessage, seedUser } from '../../../dev/factories/documents';
import { admin } from '../../support/admin';
import { enterText, pressButton, pressLink, pressRadio } from '../../support/interactions';
import { setNetworkDown } from '../../support/network';
import { setUpTestApp } from '../../support/testApp';

const app = setUpTestApp();

async function seedOwnedListing(overrides = {}) {
  const owner = await seedUser(admin, { name: 'Meera Nair' });
  return app.seedListing({ ownerId: owner.id, title: 'Sunny room', ...overrides });
}

async function openListing(description = 'Close to the metro.') {
  const listing = await seedOwnedListing({ description });
  await app.launchAsNewUserAt([{ name: 'ListingDetail', params: { listingId: listing.id } }]);
  await screen.findByText(description);
  return listing;
}

async function sendReport(targetId: string) {
  await pressButton('Send report');
  await screen.findByText('Report sent. Thank you.');
  const { docs } = await admin.firestore
    .collection('reports')
    .where('targetId', '==', targetId)
    .get();
  return docs.map((snapshot) => snapshot.data());
}

async function sendFailingReport(note: string) {
  await openListing();
  await pressButton('Report this listing');
  await pressRadio('Spam');
  await enterText('Note (optional)', note);
  setNetworkDown(true);
  await pressButton('Send report');
}

test('reports a listing with a reason and a note', async () => {
  const listing = await openListing();

  await pressButton('Report this listing');
  await pressRadio('Broker');
  await enterText('Note (optional)', 'Asked me for a fee');

  expect(screen.queryByText(/messages of this chat/)).not.toBeOnTheScreen();
  expect(await sendReport(listing.id)).toMatchObject([
    { targetType: 'listing', reason: 'broker', note: 'Asked me for a fee' },
  ]);
});

test('a report needs a reason and a note within the limit', async () => {
  await openListing();
  await pressButton('Report this listing');

  await enterText('Note (optional)', 'a'.repeat(MAX_NOTE_LENGTH + 1));
  await pressButton('Send report');

  expect(await screen.findByRole('alert', { name: 'Choose a reason' })).toBeOnTheScreen();
  expect(screen.getByRole('alert', { name: /^Note/ })).toBeOnTheScreen();
});

test('a failed report says why and keeps the note', async () => {
  await sendFailingReport('Posted five times');

  expect(await screen.findByText(/We couldn't reach Barsati/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('Posted five times');
});

test('a reopened report keeps the note and drops the earlier failure', async () => {
  await sendFailingReport('Posted five times');
  await screen.findByText(/We couldn't reach Barsati/);

  await pressButton('Close');
  await pressButton('Report this listing');

  expect(await screen.findByLabelText('Note (optional)')).toHaveDisplayValue('Posted five times');
  expect(screen.queryByText(/We couldn't reach Barsati/)).not.toBeOnTheScreen();
});

test('reports a user from their profile', async () => {
  const listing = await openListing();
  await pressLink(/^Posted by Meera Nair/);

  await pressButton('Report');
  await pressRadio('Offensive');

  expect(await sendReport(listing.ownerId)).toMatchObject([
    { targetType: 'user', reason: 'offensive', evidence: { title: 'Meera Nair' } },
  ]);
});

test('a listing that negates a scam signal shows no warning', async () => {
  await openListing('Rent is due on the 5th. No token needed.');

  expect(screen.queryByText('Stay safe')).not.toBeOnTheScreen();
});

test('a listing with scam signals shows advice for each, and the helpline', async () => {
  await openListing('Pay the token amount before the visit. I will send the keys by courier.');
  jest.mocked(Linking.openURL).mockResolvedValueOnce(true);

  await pressButton('Call 1930');

  expect(screen.getByText(/until you have seen the place/)).toBeOnTheScreen();
  expect(screen.getByText(/when an owner is away/)).toBeOnTheScreen();
  expect(Linking.openURL).toHaveBeenCalledWith('tel:1930');
});

test('only a received message gets a warning, and its report includes the messages', async () => {
  const user = await seedUser(admin);
  const listing = await seedOwnedListing();
  const { id: conversationId } = await seedConversation(admin, listing, user.id);
  const body = 'Share the OTP you just received';
  await seedMessage(admin, conversationId, { senderId: listing.ownerId, body });
  await seedMessage(admin, conversationId, { senderId: user.id, body });
  app.device.pushService.tapPush({ type: 'message', conversationId });
  await app.launch(user);

  expect(await screen.findAllByText(/Keep every OTP and PIN/)).toHaveLength(1);
  await pressButton('Report this');
  await screen.findByText('The last 20 messages of this chat are included.');
  await pressRadio('Fake or a scam');

  expect(await sendReport(listing.ownerId)).toMatchObject([
    { conversationId, evidence: { messages: [{ body }, { body }] } },
  ]);
});
