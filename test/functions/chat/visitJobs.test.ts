import { DAY_MS, getBlockPath, VISIT_REMINDER_LEAD_MS } from '@barsati/domain';
import { randomUUID } from 'node:crypto';

import { seedBlock, seedConversation, seedListing } from '../../../dev/factories/documents';
import { buildListing } from '../../../dev/factories/values';
import { cancelUserVisits } from '../../../functions/src/chat/cancelVisits';
import { sendVisitReminders } from '../../../functions/src/chat/sendVisitReminders';
import { setUpTestServer } from '../../support/testServer';
import { buildVisit, readConversation, seedParticipants } from '../support/conversations';
import { getPushes } from '../support/pushes';
import { runAfterNextQuery } from '../support/runAfterNextQuery';

const STARTS_AT = Date.now() + 2 * DAY_MS;
const REMINDER_TIME = STARTS_AT - VISIT_REMINDER_LEAD_MS;

const server = setUpTestServer();
let seeker, owner;

beforeEach(async () => {
  ({ seeker, owner } = await seedParticipants(server));
});

/** Returns the id of a new conversation between `owner` and the proposer. */
async function seedVisit(overrides = {}, listing = buildListing({ ownerId: owner.id })) {
  const visit = buildVisit(seeker.id, { startsAt: STARTS_AT, status: 'accepted', ...overrides });
  return (await seedConversation(server, listing, visit.proposerId, { visit })).id;
}

const readVisitStatus = async (conversationId) =>
  (await readConversation(server, conversationId)).visit.status;

describe('sendVisitReminders', () => {
  test('reminds both sides once when run twice', async () => {
    const conversationId = await seedVisit();

    await sendVisitReminders(server, REMINDER_TIME);
    await sendVisitReminders(server, REMINDER_TIME);

    const expectedPush = {
      title: 'Your visit is coming up',
      data: { type: 'visit', conversationId },
    };
    expect(getPushes(server, seeker)).toMatchObject([expectedPush]);
    expect(getPushes(server, owner)).toMatchObject([expectedPush]);
  });

  test('says that the listing is filled', async () => {
    await seedVisit({}, buildListing({ ownerId: owner.id, status: 'filled' }));

    await sendVisitReminders(server, REMINDER_TIME);

    expect(getPushes(server, seeker)[0].body).toMatch(/^This listing is marked as filled\. /);
  });

  test('overlapping runs remind once', async () => {
    await seedVisit();
    runAfterNextQuery(() => sendVisitReminders(server, STARTS_AT - 1));

    await sendVisitReminders(server, STARTS_AT - 1);

    expect(getPushes(server, seeker)).toHaveLength(1);
  });

  test('sends nothing before the lead time or at the start time', async () => {
    await seedVisit();

    await sendVisitReminders(server, REMINDER_TIME - 1);
    await sendVisitReminders(server, STARTS_AT);

    expect(server.pushService.sentPushes).toEqual([]);
  });

  test('sends nothing for a visit that is not accepted', async () => {
    await Promise.all(['proposed', 'declined', 'cancelled'].map((status) => seedVisit({ status })));

    await sendVisitReminders(server, REMINDER_TIME);

    expect(server.pushService.sentPushes).toEqual([]);
  });

  test('reminds again for a rescheduled visit', async () => {
    const listing = await seedListing(server, { ownerId: owner.id });
    const visitReference = { conversationId: await seedVisit({}, listing), visitId: randomUUID() };
    await sendVisitReminders(server, REMINDER_TIME);
    await server.callAs(seeker, 'proposeVisit', {
      ...visitReference,
      startsAt: STARTS_AT + DAY_MS,
    });
    await server.callAs(owner, 'setVisitStatus', { ...visitReference, status: 'accepted' });
    server.pushService.sentPushes.length = 0;

    await sendVisitReminders(server, REMINDER_TIME + DAY_MS);

    expect(server.pushService.sentPushes).toHaveLength(2);
  });
});

describe('the block trigger', () => {
  async function captureBlockEvent() {
    await seedBlock(server, { blockerId: owner.id, blockedId: seeker.id });
    return { data: await server.firestore.doc(getBlockPath(owner.id, seeker.id)).get() };
  }

  const runTrigger = (event) => server.functions.cancelVisitsOnBlock.run(event);

  test('cancels the visits of that pair only', async () => {
    const conversationIds = await Promise.all([
      seedVisit(),
      seedVisit({ status: 'proposed' }),
      seedVisit({ proposerId: 'other-seeker' }),
    ]);

    await runTrigger(await captureBlockEvent());

    const statuses = await Promise.all(conversationIds.map(readVisitStatus));
    expect(statuses).toEqual(['cancelled', 'cancelled', 'accepted']);
  });

  test('notifies the blocked user once when run twice', async () => {
    await seedVisit();
    const event = await captureBlockEvent();

    await runTrigger(event);
    await runTrigger(event);

    expect(server.pushService.sentPushes).toMatchObject([
      { token: { value: seeker.id }, title: 'Visit cancelled' },
    ]);
  });

  test('marks the cancellation as unseen by the blocked user', async () => {
    const conversationId = await seedVisit();

    await runTrigger(await captureBlockEvent());

    expect(await readConversation(server, conversationId)).toMatchObject({
      unreadUserIds: [seeker.id],
      visit: { unseenByUserId: seeker.id },
    });
  });

  test('keeps a visit that was proposed after the block', async () => {
    const event = await captureBlockEvent();
    await event.data.ref.delete();
    const conversationId = await seedVisit({ proposedAt: event.data.createTime.toMillis() + 1 });

    await runTrigger(event);

    expect(await readVisitStatus(conversationId)).toBe('accepted');
  });
});

test("deleteListing cancels that listing's visits and notifies only the seeker", async () => {
  const listing = await seedListing(server, { ownerId: owner.id });
  const [conversationId] = await Promise.all([seedVisit({}, listing), seedVisit()]);

  await server.callAs(owner, 'deleteListing', { listingId: listing.id });

  expect((await readConversation(server, conversationId)).visit).toMatchObject({
    status: 'cancelled',
    statusChangedAt: expect.any(Number),
  });
  expect(server.pushService.sentPushes).toMatchObject([
    { token: { value: seeker.id }, title: 'Visit cancelled', data: { conversationId } },
  ]);
});

test("cancelUserVisits cancels only the user's open, upcoming visits", async () => {
  const conversationIds = await Promise.all([
    seedVisit(),
    seedVisit({ status: 'declined' }),
    seedVisit({ startsAt: Date.now() - DAY_MS }),
    seedVisit({ proposerId: 'other-seeker' }),
  ]);

  await cancelUserVisits(server, seeker.id);

  const statuses = await Promise.all(conversationIds.map(readVisitStatus));
  expect(statuses).toEqual(['cancelled', 'declined', 'accepted', 'accepted']);
});
