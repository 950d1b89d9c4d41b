import {
  DAILY_LIMITS,
  documentIdSchema,
  getListingPath,
  REPORTED_MESSAGE_COUNT,
} from '@barsati/domain';

import {
  seedConversation,
  seedListing,
  seedMessage,
  seedRequirement,
  seedUser,
} from '../../../dev/factories/documents';
import { buildListing, buildProfile } from '../../../dev/factories/values';
import { getDailyCounterRef } from '../../../functions/src/core/dailyLimits';
import { flagBrokerage, MAX_FLAG_PHRASES } from '../../../functions/src/moderation/flagBrokerage';
import { getReportRef } from '../../../functions/src/moderation/reports';
import { setUpTestServer } from '../../support/testServer';
import { expectRefusal } from '../support/refusals';
import { readReports, submitReport } from '../support/reports';

const server = setUpTestServer();
let reporter, poster, listing;

const dismissReport = ({ id }) =>
  getReportRef(server.firestore, id).update({ status: 'dismissed' });

beforeEach(async () => {
  [reporter, poster] = await Promise.all([
    seedUser(server),
    seedUser(server, { name: 'Vikram', bio: 'I manage many flats' }),
  ]);
  listing = await seedListing(server, { ownerId: poster.id, description: 'Pay first' });
});

describe('createReport', () => {
  test('keeps a copy of the listing that a later edit does not change', async () => {
    await submitReport(server, reporter, listing, { reason: 'broker', note: ' Asked for a fee ' });
    await server.firestore.doc(getListingPath(listing.id)).update({ description: 'Edited' });

    const [report] = await readReports(server);

    expect(documentIdSchema.safeParse(report.id).success).toBe(true);
    expect(report).toMatchObject({
      source: 'user',
      status: 'open',
      reporterId: reporter.id,
      targetUserId: poster.id,
      reason: 'broker',
      note: 'Asked for a fee',
      evidence: { title: listing.title, text: 'Pay first', messages: [] },
    });
  });

  test("copies a requirement's note", async () => {
    const requirement = await seedRequirement(server, { userId: poster.id, note: 'Buy followers' });

    expect(await submitReport(server, reporter, requirement)).toMatchObject({
      targetUserId: poster.id,
      evidence: { title: 'Looking for a place', text: 'Buy followers' },
    });
  });

  test("copies a user's name and bio", async () => {
    const { evidence } = await submitReport(server, reporter, poster);

    expect(evidence).toMatchObject({ title: 'Vikram', text: 'I manage many flats' });
  });

  test('opens another report for another reporter, and after a resolution', async () => {
    await dismissReport(await submitReport(server, reporter, listing));
    await submitReport(server, reporter, listing);
    await submitReport(server, await seedUser(server), listing);

    expect(await readReports(server)).toHaveLength(3);
  });

  test.each([
    ["the reporter's own post", () => listing],
    ["the reporter's own profile", () => poster],
    ['a missing post', () => buildListing()],
    ['a missing user', () => buildProfile()],
  ])('refuses %s', async (_name, getTarget) => {
    await expectRefusal(submitReport(server, poster, getTarget()), 'report_target_invalid');
  });

  test('refuses the report after the daily limit', async () => {
    await getDailyCounterRef(server, reporter.id, 'reports').set({
      count: DAILY_LIMITS.reports - 1,
    });
    await submitReport(server, reporter, listing);

    await expectRefusal(submitReport(server, reporter, poster), 'daily_limit_reached');
  });
});

describe('createReport from a thread', () => {
  let conversationId;
  const reportFromThread = (user, target) => submitReport(server, user, target, { conversationId });

  beforeEach(async () => {
    ({ id: conversationId } = await seedConversation(server, listing, reporter.id));
  });

  test('includes the last 20 messages, oldest first', async () => {
    const messages = await Promise.all(
      Array.from({ length: REPORTED_MESSAGE_COUNT + 1 }, (_, index) =>
        seedMessage(server, conversationId, { senderId: poster.id, createdAt: index * 1000 }),
      ),
    );

    const { evidence } = await reportFromThread(reporter, poster);

    expect(evidence.messages).toEqual(messages.slice(1));
  });

  test('adds the messages to an open report that has none', async () => {
    const { id } = await submitReport(server, reporter, listing);
    const message = await seedMessage(server, conversationId, { senderId: poster.id });

    const report = await reportFromThread(reporter, listing);

    expect(report).toMatchObject({ id, conversationId, evidence: { messages: [message] } });
  });

  test('merges the messages, reason and note of a second report into the open one', async () => {
    const firstMessage = await seedMessage(server, conversationId, {
      senderId: poster.id,
      createdAt: 1000,
    });
    await submitReport(server, reporter, poster, { conversationId, reason: 'spam', note: 'Ads' });
    const secondMessage = await seedMessage(server, conversationId, { senderId: poster.id });

    await submitReport(server, reporter, poster, {
      conversationId,
      reason: 'offensive',
      note: 'Threats',
    });

    expect(await readReports(server)).toMatchObject([
      {
        reason: 'offensive',
        note: 'Threats\n\nEarlier report (spam). Ads',
        evidence: { messages: [firstMessage, secondMessage] },
      },
    ]);
  });

  test("uses the thread's summary when the post is deleted", async () => {
    await server.callAs(poster, 'deleteListing', { listingId: listing.id });

    expect(await reportFromThread(reporter, listing)).toMatchObject({
      targetUserId: poster.id,
      evidence: { title: listing.title },
    });
  });

  test('refuses a reporter who is not a participant', async () => {
    await expectRefusal(reportFromThread(await seedUser(server), poster), 'conversation_not_found');
  });

  test.each([
    ['a user outside the thread', () => seedUser(server)],
    ['another post of the participant', () => seedListing(server, { ownerId: poster.id })],
  ])('refuses %s', async (_name, seedTarget) => {
    const target = await seedTarget();

    await expectRefusal(reportFromThread(reporter, target), 'report_target_invalid');
  });
});

describe('flagBrokerage', () => {
  function flagDescription(description) {
    server.setCurrentTime(server.getCurrentTime() + 1);
    return flagBrokerage(server, { ...listing, description });
  }

  const readPhrases = async () =>
    (await readReports(server)).map(({ evidence }) => evidence.matchedPhrases);

  test('opens a report with the phrases of a written listing, which stays active', async () => {
    const listingRef = server.firestore.doc(getListingPath(listing.id));
    await listingRef.update({ title: 'No commission', description: 'Airy. 15 days BROKERAGE' });

    await server.functions.flagBrokerage.run({ data: { after: await listingRef.get() } });

    expect(await readReports(server)).toMatchObject([
      {
        source: 'automatic',
        reporterId: null,
        reason: 'broker',
        targetId: listing.id,
        targetUserId: poster.id,
        evidence: { matchedPhrases: ['No commission', '15 days BROKERAGE'] },
      },
    ]);
    expect((await listingRef.get()).get('status')).toBe('active');
  });

  test('ignores the deletion of a listing', async () => {
    const after = await server.firestore.doc(getListingPath('deleted-listing')).get();

    await expect(server.functions.flagBrokerage.run({ data: { after } })).resolves.toBeUndefined();
  });

  test.each([
    { description: "Near the Commissioner's office", status: 'active' },
    { description: 'Commission applies', status: 'hidden' },
  ])('starts no transaction for "$description" with status $status', async (overrides) => {
    const runTransaction = jest.spyOn(server.firestore, 'runTransaction');

    await flagBrokerage(server, { ...listing, ...overrides });

    expect(runTransaction).not.toHaveBeenCalled();
  });

  test('opens one report when an event is delivered twice', async () => {
    await flagDescription('No brokerage');
    await flagDescription('No brokerage');

    expect(await readPhrases()).toEqual([['No brokerage']]);
  });

  test("adds an edit's phrases to the open flag", async () => {
    await flagDescription('No brokerage');
    await flagDescription('Brokerage is one month');

    expect(await readPhrases()).toEqual([['No brokerage', 'Brokerage is one month']]);
  });

  test('stops adding phrases to an open flag at MAX_FLAG_PHRASES', async () => {
    const phrases = Array.from({ length: MAX_FLAG_PHRASES }, (_, index) => `Brokerage ${index}`);
    await flagDescription(phrases.join('\n'));

    await flagDescription('Brokerage is one month');

    expect(await readPhrases()).toEqual([phrases]);
  });

  test('opens another report after a dismissal only when the matched text changes', async () => {
    await flagDescription('No brokerage');
    await dismissReport((await readReports(server))[0]);

    await flagDescription('Newly painted. NO  brokerage!');
    await flagDescription('Newly painted. Low brokerage');

    expect(await readPhrases()).toEqual([['No brokerage'], ['Low brokerage']]);
  });
});
