import { DAY_MS, getCalendarDate, getInstant } from '@barsati/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { AccessibilityInfo } from 'react-native';

import { seedBlock } from '../../../dev/factories/documents';
import { admin } from '../../support/admin';
import { connectAs } from '../../support/clients';
import { dropNextResponse } from '../../support/dropNextResponse';
import { pressButton, pressLink } from '../../support/interactions';
import { setUpTestApp } from '../../support/testApp';
import {
  findMessage,
  launchThread,
  openThread,
  readConversation,
  seedChat,
  seedParticipants,
} from './chatFixtures';

const app = setUpTestApp();

const getVisitTime = (dayOffset: number) =>
  getInstant(getCalendarDate(Date.now() + dayOffset * DAY_MS), '11:00');

async function chooseVisitTime(startsAt: number) {
  for (const fieldName of ['Date', 'Time']) {
    await pressButton(fieldName);
    fireEvent(
      await screen.findByLabelText(`${fieldName} picker`),
      'valueChange',
      {},
      new Date(startsAt),
    );
    await pressButton('Done');
  }
}

/** A chat in which the owner has proposed a visit. */
async function seedProposal() {
  const { seeker, owner, listing, conversationId } = await seedChat(app);
  const ownerBackend = await connectAs(owner);
  const proposeAsOwner = (startsAt: number) =>
    ownerBackend.callFunction('proposeVisit', { conversationId, visitId: randomUUID(), startsAt });
  await proposeAsOwner(getVisitTime(2));
  const readVisit = async () => (await readConversation(conversationId)).visit;
  async function respondAsOwner(status: string) {
    const visitId = (await readVisit()).id;
    await ownerBackend.callFunction('setVisitStatus', { conversationId, visitId, status });
  }
  const deleteListing = () => ownerBackend.callFunction('deleteListing', { listingId: listing.id });
  return {
    seeker,
    owner,
    conversationId,
    proposeAsOwner,
    respondAsOwner,
    readVisit,
    deleteListing,
  };
}

async function openProposedVisit() {
  const proposal = await seedProposal();
  const backend = await launchThread(app, proposal.seeker, proposal.conversationId);
  return { ...proposal, backend };
}

test("a proposal shows in the tab's badge and on its chat's row", async () => {
  const { seeker } = await seedProposal();

  await app.launch(seeker, ['Chats']);

  expect(await screen.findByRole('tab', { name: 'Chats, 1 unread' })).toBeOnTheScreen();
  expect(await screen.findByLabelText(/, Visit proposed, .*, 1 unread$/)).toBeOnTheScreen();
});

test("opening the thread clears the proposal's badge", async () => {
  const { seeker, readVisit } = await seedProposal();
  await app.launch(seeker, ['Chats']);
  await screen.findByRole('tab', { name: 'Chats, 1 unread' });

  await openThread('Meera Nair');
  await waitFor(async () => expect(await readVisit()).toMatchObject({ unseenByUserId: null }));
  await pressButton('Go back');

  expect(await screen.findByRole('tab', { name: 'Chats' })).toBeOnTheScreen();
});

test.each([
  ['Accept', 'Visit confirmed'],
  ['Decline', 'Visit declined'],
])('%s announces "%s" with no toast over the card', async (buttonName, expected) => {
  await openProposedVisit();
  const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);

  await pressButton(buttonName);

  await waitFor(() => expect(announce).toHaveBeenCalledWith(expected));
  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});

test('a visit can be proposed before any message', async () => {
  const { seeker, listing } = await seedParticipants(app);
  await app.launch(seeker);
  await pressLink(new RegExp(`^${listing.title}`));
  await pressButton('Chat');

  await pressButton('Plan a visit');
  await chooseVisitTime(getVisitTime(2));
  await pressButton('Propose visit');

  expect(await screen.findByText('Proposed')).toBeOnTheScreen();
  expect(screen.getByText(/, 11:00 am$/)).toBeOnTheScreen();
});

test('an accepted visit is confirmed, and can then be cancelled', async () => {
  const { readVisit } = await openProposedVisit();
  await pressButton('Accept');
  await screen.findByText('Confirmed');

  await pressButton('Change');
  await pressButton('Cancel visit');
  await pressButton('Yes, cancel it');

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  expect(await readVisit()).toMatchObject({ status: 'cancelled' });
});

test('a proposal can be declined', async () => {
  await openProposedVisit();

  await pressButton('Decline');

  expect(await screen.findByText('Declined')).toBeOnTheScreen();
});

test('proposing another time replaces the proposal, once that time is allowed', async () => {
  const { seeker, readVisit } = await openProposedVisit();
  const startsAt = getVisitTime(3);
  await pressButton('Propose another time');
  await chooseVisitTime(getVisitTime(90));
  await pressButton('Propose new time');
  await screen.findByText('Choose a future time in the next 60 days');

  await chooseVisitTime(startsAt);
  await pressButton('Propose new time');

  await waitFor(async () =>
    expect(await readVisit()).toMatchObject({
      proposerId: seeker.id,
      startsAt,
      status: 'proposed',
    }),
  );
});

test('accepting a proposal that has since changed fails and says so', async () => {
  const { backend, proposeAsOwner, readVisit } = await openProposedVisit();
  const { callFunction } = backend;
  backend.callFunction = async (name, payload) => {
    if (name === 'setVisitStatus') await proposeAsOwner(getVisitTime(5));
    return callFunction(name, payload);
  };

  await pressButton('Accept');

  expect(await screen.findByText(/This visit has changed/)).toBeOnTheScreen();
  expect(await readVisit()).toMatchObject({ status: 'proposed' });
});

test('retrying a proposal whose reply was lost keeps the acceptance that followed it', async () => {
  const { respondAsOwner, readVisit } = await openProposedVisit();
  await pressButton('Propose another time');
  await chooseVisitTime(getVisitTime(3));
  dropNextResponse('proposeVisit');
  await pressButton('Propose new time');
  await screen.findByText(/^We couldn't reach Barsati/);
  await respondAsOwner('accepted');

  await pressButton('Propose new time');

  await screen.findByRole('button', { name: 'Chat menu' });
  expect(await readVisit()).toMatchObject({ status: 'accepted' });
});

test('accepting a visit asks for the notification permission, which its reminder needs', async () => {
  await openProposedVisit();

  await pressButton('Accept');

  await waitFor(() => expect(app.device.pushService.state.promptCount).toBe(1));
});

test('a block cancels the visit', async () => {
  const { seeker, owner } = await openProposedVisit();

  await seedBlock(admin, { blockerId: owner.id, blockedId: seeker.id });

  expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
});

test('the thread of a deleted listing offers no proposal', async () => {
  const { deleteListing } = await openProposedVisit();

  await deleteListing();

  await screen.findByText('No longer available');
  await screen.findByText('Cancelled');
  expect(screen.queryAllByRole('button', { name: /^(Plan a visit|New time)$/ })).toHaveLength(0);
});

test('a cancellation that arrived while the thread was closed shows in it offline', async () => {
  const { seeker, respondAsOwner } = await seedProposal();
  await app.launch(seeker, ['Chats']);
  await openThread('Meera Nair');
  await app.waitForStoredText(seeker, 'threads', 'proposed');
  await pressButton('Go back');
  await respondAsOwner('cancelled');
  await app.waitForStoredText(seeker, 'conversations', 'cancelled');

  app.setOffline(true);
  await app.restart(['Chats']);
  await openThread('Meera Nair');

  expect(screen.getByText('Cancelled')).toBeOnTheScreen();
});

test('the owner sends the private address after confirming it and the recipient', async () => {
  const { owner, conversationId } = await seedChat(app, { listing: { address: '7 Rose Lane' } });
  await launchThread(app, owner, conversationId);

  await pressButton('Chat menu');
  await pressButton('Send the address');
  await screen.findByText('7 Rose Lane');
  expect(await screen.findByText(/^Ananya Rao will get the exact address/)).toBeOnTheScreen();
  await pressButton('Send address');

  expect(await findMessage('Sent', 'The address is: 7 Rose Lane')).toBeOnTheScreen();
});
