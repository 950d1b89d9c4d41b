import { DAY_MS, MAX_ACTIVE_LISTINGS } from '@barsati/domain';
import { GrpcStatus } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';

import { seedListing, seedMessage, seedUpload, seedUser } from '../../dev/factories/documents';
import { seedSavedSearch } from '../../dev/factories/saved';
import { buildListingInput, buildRequirementInput } from '../../dev/factories/values';
import { getDailyCounterRef } from '../../functions/src/core/dailyLimits';
import { countDocuments } from '../support/readDocuments';
import { createTestServer } from '../support/testServer';
import { seedParticipants, seedThread } from './support/conversations';
import { getPushes, seedPushUser } from './support/pushes';
import { getCallOutcome } from './support/refusals';
import { submitReport } from './support/reports';

/** The emulator takes seconds to break a deadlock, so these tests overlap, each on its own server. */
function testRace(title, runTest) {
  test.concurrent(title, async () => {
    const server = createTestServer();
    await runTest(server).finally(server.close);
  });
}

/** Repeats a call whose transaction lost every attempt, as a user and the trigger runtime do. */
async function retryOnAbort(runCall) {
  try {
    return await runCall();
  } catch (error) {
    // The emulator reports a later read of an aborted transaction as an invalid argument.
    const isAborted =
      error.code === GrpcStatus.ABORTED || error.message.includes('Transaction is invalid');
    if (!isAborted) throw error;
    return retryOnAbort(runCall);
  }
}

/** Runs `runCall` on all `inputs` at once, and returns the reason of each refused call. */
async function raceCalls(inputs, runCall) {
  const outcomes = await Promise.all(
    inputs.map((input) => getCallOutcome(retryOnAbort(() => runCall(input)))),
  );
  return outcomes.filter((outcome) => outcome !== 'accepted');
}

async function prepareListingPayload(server, owner) {
  const photos = [await seedUpload(server, owner.id)];
  return { listingId: randomUUID(), listing: buildListingInput({ photos }) };
}

async function readDailyCount(server, user, action) {
  return (await getDailyCounterRef(server, user.id, action).get()).get('count');
}

testRace('eight concurrent publishes leave five active listings', async (server) => {
  const owner = await seedUser(server);
  const payloads = await Promise.all(
    Array.from({ length: 8 }, () => prepareListingPayload(server, owner)),
  );

  const reasons = await raceCalls(payloads, (payload) =>
    server.callAs(owner, 'publishListing', payload),
  );

  expect(reasons).toEqual(Array(3).fill('listing_limit_reached'));
  expect(await countDocuments(server.firestore.collection('listings'))).toBe(5);
});

testRace('four concurrent publishes leave three active requirements', async (server) => {
  const seeker = await seedUser(server);
  const requirement = buildRequirementInput();

  const reasons = await raceCalls([1, 2, 3, 4], () =>
    server.callAs(seeker, 'publishRequirement', { requirementId: randomUUID(), requirement }),
  );

  expect(reasons).toEqual(['requirement_limit_reached']);
  expect(await countDocuments(server.firestore.collection('requirements'))).toBe(3);
});

testRace('a repeated publish leaves one listing, counted once', async (server) => {
  const owner = await seedUser(server);
  const payload = await prepareListingPayload(server, owner);

  const reasons = await raceCalls([1, 2], () => server.callAs(owner, 'publishListing', payload));

  expect(reasons).toEqual([]);
  expect(await countDocuments(server.firestore.collection('listings'))).toBe(1);
  expect(await readDailyCount(server, owner, 'posts')).toBe(1);
});

testRace('the listing limit holds against concurrent reopening', async (server) => {
  const owner = await seedUser(server);
  const statuses = ['filled', 'expired', ...Array(MAX_ACTIVE_LISTINGS - 1).fill('active')];
  const [filledListing, expiredListing] = await Promise.all(
    statuses.map((status) => seedListing(server, { ownerId: owner.id, status })),
  );

  const reasons = await raceCalls([filledListing, expiredListing], ({ id }) =>
    server.callAs(owner, 'setListingStatus', { listingId: id, status: 'active' }),
  );

  expect(reasons).toEqual(['listing_limit_reached']);
});

testRace('concurrent calls create and count one conversation', async (server) => {
  const { seeker, owner } = await seedParticipants(server);
  const listing = await seedListing(server, { ownerId: owner.id });

  const reasons = await raceCalls([1, 2], () =>
    server.callAs(seeker, 'startConversation', { postType: 'listing', postId: listing.id }),
  );

  expect(reasons).toEqual([]);
  expect(await countDocuments(server.firestore.collection('conversations'))).toBe(1);
  expect(await readDailyCount(server, seeker, 'conversations')).toBe(1);
});

testRace('concurrent deliveries of one message event push once', async (server) => {
  const { seeker, conversationId } = await seedThread(server);
  const message = await seedMessage(server, conversationId, { senderId: seeker.id });

  const reasons = await raceCalls([1, 2], () =>
    server.functions.handleMessageCreated.run({
      params: { conversationId, messageId: message.id },
    }),
  );

  expect(reasons).toEqual([]);
  expect(server.pushService.sentPushes).toHaveLength(1);
});

testRace('concurrent acceptances of a visit push once', async (server) => {
  const { seeker, owner, conversationId } = await seedThread(server);
  const visit = { conversationId, visitId: randomUUID() };
  await server.callAs(seeker, 'proposeVisit', { ...visit, startsAt: Date.now() + DAY_MS });

  const reasons = await raceCalls([1, 2], () =>
    server.callAs(owner, 'setVisitStatus', { ...visit, status: 'accepted' }),
  );

  expect(reasons).toEqual([]);
  expect(getPushes(server, seeker)).toHaveLength(1);
});

testRace('concurrent reports of one reporter open one report', async (server) => {
  const [reporter, listing] = await Promise.all([seedUser(server), seedListing(server)]);

  const reasons = await raceCalls([1, 2], () => submitReport(server, reporter, listing));

  expect(reasons).toEqual([]);
  expect(await countDocuments(server.firestore.collection('reports'))).toBe(1);
});

testRace('concurrent registrations leave a push token with one account', async (server) => {
  const token = { platform: 'ios', value: 'a1b2c3' };
  const users = await Promise.all([seedUser(server), seedUser(server)]);

  const reasons = await raceCalls(users, (user) => server.callAs(user, 'setPushToken', { token }));

  const settings = server.firestore.collectionGroup('private');
  expect(reasons).toEqual([]);
  expect(await countDocuments(settings.where('pushToken.value', '==', token.value))).toBe(1);
});

for (const [description, listingIds] of [
  ['one listing', ['first', 'first']],
  ['two listings', ['first', 'second']],
]) {
  testRace(`concurrent events of ${description} alert a saved search once`, async (server) => {
    const seeker = await seedPushUser(server);
    const { locality, city, lat, lng } = await seedListing(server, { id: 'first' });
    await seedListing(server, { id: 'second' });
    await seedSavedSearch(server, {
      userId: seeker.id,
      center: { name: locality, city, lat, lng },
    });

    const reasons = await raceCalls(listingIds, (listingId) =>
      server.functions.sendSearchAlerts.run({ params: { listingId } }),
    );

    expect(reasons).toEqual([]);
    expect(getPushes(server, seeker)).toHaveLength(1);
  });
}
