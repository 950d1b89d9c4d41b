import { DAY_MS, getInstant, getListingPath, HOUR_MS, MAX_VISIT_LEAD_DAYS } from '@barsati/domain';
import { Timestamp } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';

import { seedBlock, seedMessage, seedUser } from '../../../dev/factories/documents';
import { setUpTestServer } from '../../support/testServer';
import { getConversationRef, readConversation, seedThread } from '../support/conversations';
import { getPushes, updateSettings } from '../support/pushes';
import { expectRefusal } from '../support/refusals';

const CURRENT_TIME = getInstant('2030-03-01', '09:00');
const STARTS_AT = getInstant('2030-03-02', '00:30');

const server = setUpTestServer();
let seeker, owner, listing, conversationId;

beforeEach(async () => {
  server.setCurrentTime(CURRENT_TIME);
  ({ seeker, owner, listing, conversationId } = await seedThread(server));
});

async function proposeVisit(user, { visitId = randomUUID(), startsAt = STARTS_AT } = {}) {
  await server.callAs(user, 'proposeVisit', { conversationId, visitId, startsAt });
  return visitId;
}

const setVisitStatus = (user, visitId, status) =>
  server.callAs(user, 'setVisitStatus', { conversationId, visitId, status });
const markVisitSeen = (user, visitId, status) =>
  server.callAs(user, 'markVisitSeen', { conversationId, visitId, status });
const readVisit = async () => (await readConversation(server, conversationId)).visit;

describe('proposeVisit', () => {
  test('stores the proposal and pushes its time in Asia/Kolkata to the other side', async () => {
    const visitId = await proposeVisit(seeker);

    expect(await readVisit()).toEqual({
      id: visitId,
      proposerId: seeker.id,
      proposedAt: CURRENT_TIME,
      startsAt: STARTS_AT,
      status: 'proposed',
      statusChangedAt: null,
      unseenByUserId: owner.id,
    });
    expect(server.pushService.sentPushes).toMatchObject([
      {
        token: { value: owner.id },
        title: 'Ananya Rao',
        body: expect.stringMatching(/^Proposed a visit on Sat, 2 Mar,? 12:30\sam$/),
        data: { type: 'visit', conversationId },
      },
    ]);
  });

  test('sets lastMessageAt in a conversation with no message', async () => {
    await proposeVisit(seeker);

    expect((await readConversation(server, conversationId)).lastMessageAt).toBe(CURRENT_TIME);
  });

  test('keeps lastMessageAt in a conversation with a message', async () => {
    await getConversationRef(server, conversationId).update({
      lastMessage: { id: 'first', senderId: seeker.id, body: 'Hello' },
      lastMessageAt: Timestamp.fromMillis(1000),
    });

    await proposeVisit(seeker);

    expect((await readConversation(server, conversationId)).lastMessageAt).toBe(1000);
  });

  test('follows the messages toggle', async () => {
    await updateSettings(server, owner, { notifyMessages: false });

    await proposeVisit(seeker);

    expect(getPushes(server, owner)).toEqual([]);
  });

  test('a retry neither reverts an acceptance nor pushes again', async () => {
    const visitId = await proposeVisit(seeker);
    await setVisitStatus(owner, visitId, 'accepted');

    await proposeVisit(seeker, { visitId });

    expect(await readVisit()).toMatchObject({ status: 'accepted' });
    expect(getPushes(server, owner)).toHaveLength(1);
  });

  test('a late retry does not overwrite a counter-proposal', async () => {
    const visitId = await proposeVisit(seeker);
    const counterVisitId = await proposeVisit(owner, { startsAt: STARTS_AT + HOUR_MS });

    await proposeVisit(seeker, { visitId });

    expect(await readVisit()).toMatchObject({ id: counterVisitId, proposerId: owner.id });
  });

  test('rejects another time under the current visitId', async () => {
    const visitId = await proposeVisit(seeker);

    await expectRefusal(
      proposeVisit(seeker, { visitId, startsAt: STARTS_AT + 1 }),
      'visit_changed',
    );
  });

  test.each([
    ['hidden', (listingRef) => listingRef.update({ status: 'hidden' })],
    ['deleted', (listingRef) => listingRef.delete()],
  ])('rejects a %s post', async (_name, removePost) => {
    await removePost(server.firestore.doc(getListingPath(listing.id)));

    await expectRefusal(proposeVisit(seeker), 'post_not_found');
  });

  test.each([0, MAX_VISIT_LEAD_DAYS * DAY_MS + 1])('rejects a lead of %d ms', async (leadMs) => {
    const startsAt = CURRENT_TIME + leadMs;

    await expectRefusal(proposeVisit(seeker, { startsAt }), 'visit_time_invalid');
  });
});

describe('setVisitStatus', () => {
  test.each([
    ['accepted', /^Accepted the visit/],
    ['declined', /^Declined the visit/],
    ['cancelled', /^Cancelled the visit/],
  ])('sets %s and pushes once when retried', async (status, expectedBody) => {
    const visitId = await proposeVisit(seeker);

    await setVisitStatus(owner, visitId, status);
    await setVisitStatus(owner, visitId, status);

    expect(await readVisit()).toMatchObject({ status, statusChangedAt: CURRENT_TIME });
    expect(getPushes(server, seeker)).toMatchObject([
      { title: 'Vikram Shah', body: expect.stringMatching(expectedBody) },
    ]);
  });

  test('lets the proposer cancel an accepted visit', async () => {
    const visitId = await proposeVisit(seeker);
    await setVisitStatus(owner, visitId, 'accepted');

    await setVisitStatus(seeker, visitId, 'cancelled');

    expect(await readVisit()).toMatchObject({ status: 'cancelled' });
  });

  test('rejects an acceptance by the proposer', async () => {
    const visitId = await proposeVisit(seeker);

    await expectRefusal(setVisitStatus(seeker, visitId, 'accepted'), 'not_allowed');
  });

  test.each([
    ['was replaced', () => proposeVisit(seeker, { startsAt: STARTS_AT + HOUR_MS })],
    ['was cancelled', (visitId) => setVisitStatus(seeker, visitId, 'cancelled')],
    ['has reached its start time', () => server.setCurrentTime(STARTS_AT)],
  ])('rejects the acceptance of a proposal that %s', async (_, applyChange) => {
    const visitId = await proposeVisit(seeker);
    await applyChange(visitId);

    await expectRefusal(setVisitStatus(owner, visitId, 'accepted'), 'visit_changed');
  });
});

describe('an unseen visit', () => {
  async function sendMessage(sender) {
    const { id } = await seedMessage(server, conversationId, { senderId: sender.id, body: 'Hi' });
    await server.functions.handleMessageCreated.run({ params: { conversationId, messageId: id } });
    return id;
  }

  async function expectUnread(unreadUserIds, unseenByUserId) {
    expect(await readConversation(server, conversationId)).toMatchObject({
      unreadUserIds,
      visit: { unseenByUserId },
    });
  }

  test('a proposal makes the conversation unread for its recipient', async () => {
    await proposeVisit(seeker);

    await expectUnread([owner.id], owner.id);
  });

  test('an answer makes the conversation unread for the proposer only', async () => {
    await setVisitStatus(owner, await proposeVisit(seeker), 'accepted');

    await expectUnread([seeker.id], seeker.id);
  });

  test("the recipient's receipt clears it, also when repeated", async () => {
    const visitId = await proposeVisit(seeker);

    await markVisitSeen(owner, visitId, 'proposed');
    await markVisitSeen(owner, visitId, 'proposed');

    await expectUnread([], null);
  });

  test("the proposer's receipt does not clear it", async () => {
    await markVisitSeen(seeker, await proposeVisit(seeker), 'proposed');

    await expectUnread([owner.id], owner.id);
  });

  test.each([
    ['proposal', () => proposeVisit(seeker)],
    ['status', (visitId) => setVisitStatus(seeker, visitId, 'cancelled')],
  ])('a late receipt does not clear a newer %s', async (_name, applyChange) => {
    const visitId = await proposeVisit(seeker);
    await applyChange(visitId);

    await markVisitSeen(owner, visitId, 'proposed');

    await expectUnread([owner.id], owner.id);
  });

  test('its receipt keeps a conversation with an unread message unread', async () => {
    await sendMessage(seeker);

    await markVisitSeen(owner, await proposeVisit(seeker), 'proposed');

    await expectUnread([owner.id], null);
  });

  test("a message's receipt does not clear it", async () => {
    const lastReadMessageId = await sendMessage(seeker);
    await proposeVisit(seeker);

    await server.callAs(owner, 'markConversationRead', { conversationId, lastReadMessageId });

    await expectUnread([owner.id], owner.id);
  });
});

test('each call rejects an outsider', async () => {
  const visitId = await proposeVisit(seeker);
  const outsider = await seedUser(server);

  await expectRefusal(proposeVisit(outsider), 'conversation_not_found');
  await expectRefusal(setVisitStatus(outsider, visitId, 'accepted'), 'conversation_not_found');
  await expectRefusal(markVisitSeen(outsider, visitId, 'proposed'), 'conversation_not_found');
});

test('proposeVisit and setVisitStatus reject a blocked pair', async () => {
  const visitId = await proposeVisit(seeker);
  await seedBlock(server, { blockerId: owner.id, blockedId: seeker.id });

  await expectRefusal(proposeVisit(seeker), 'recipient_unavailable');
  await expectRefusal(setVisitStatus(owner, visitId, 'accepted'), 'recipient_unavailable');
});
