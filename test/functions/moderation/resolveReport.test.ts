import {
  DAY_MS,
  getListingPath,
  getProfilePath,
  getRequirementPath,
  PURGE_DELAY_DAYS,
} from '@barsati/domain';

import {
  seedConversation,
  seedListing,
  seedRequirement,
  seedUser,
} from '../../../dev/factories/documents';
import { processDeletions } from '../../../functions/src/account/processDeletions';
import { liftSuspension } from '../../../scripts/operatorActions';
import { readDocument } from '../../support/readDocuments';
import { setUpTestServer } from '../../support/testServer';
import { buildVisit, readConversation } from '../support/conversations';
import { getPushes, seedPushUser } from '../support/pushes';
import { expectRefusal } from '../support/refusals';
import { readReports, submitReport } from '../support/reports';
import { runAfterNextQuery } from '../support/runAfterNextQuery';
import { signIn } from '../support/signIn';

const server = setUpTestServer();
let moderator, reporter, poster, listing, report;

const resolveReport = (action, { id } = report) =>
  server.callAs(moderator, 'resolveReport', { reportId: id, action });
const deleteAccount = (user) => server.callAs(user, 'deleteAccount', {});
const readListing = ({ id } = listing) => readDocument(server, getListingPath(id));
const readStatuses = async () => (await readReports(server)).map(({ status }) => status);

beforeEach(async () => {
  [moderator, reporter, poster] = await Promise.all([
    seedUser(server, { isModerator: true }),
    seedPushUser(server),
    seedPushUser(server),
  ]);
  listing = await seedListing(server, { ownerId: poster.id });
  report = await submitReport(server, reporter, listing, { reason: 'broker' });
});

test('dismiss resolves one report, records who and when, and leaves the post active', async () => {
  await submitReport(server, moderator, listing);
  server.setCurrentTime(Date.parse('2027-03-01T10:00:00Z'));

  await resolveReport('dismiss');

  expect(await readReports(server)).toMatchObject([
    {
      status: 'dismissed',
      action: 'dismiss',
      resolvedBy: moderator.id,
      resolvedAt: server.getCurrentTime(),
    },
    { status: 'open' },
  ]);
  expect(await readListing()).toMatchObject({ status: 'active' });
});

test('refuses a different action on a resolved report', async () => {
  await resolveReport('dismiss');

  await expectRefusal(resolveReport('hide_post'), 'report_already_resolved');
});

test('refuses a missing report', async () => {
  await expectRefusal(resolveReport('dismiss', { id: 'missing-report' }), 'report_not_found');
});

test('refuses a moderator who is the subject of the report', async () => {
  const reportOnModerator = await submitReport(server, reporter, moderator);

  await expectRefusal(resolveReport('dismiss', reportOnModerator), 'not_allowed');
});

describe('hide_post', () => {
  test('cancels the visits to that post, and to no other', async () => {
    const otherListing = await seedListing(server, { ownerId: poster.id });
    const visit = buildVisit(reporter.id);
    const conversation = await seedConversation(server, listing, reporter.id, { visit });
    const otherConversation = await seedConversation(server, otherListing, reporter.id, { visit });

    await resolveReport('hide_post');

    expect((await readConversation(server, conversation.id)).visit.status).toBe('cancelled');
    expect((await readConversation(server, otherConversation.id)).visit).toEqual(visit);
  });

  test('notifies both participants of a cancelled visit', async () => {
    await seedConversation(server, listing, reporter.id, { visit: buildVisit(reporter.id) });

    await resolveReport('hide_post');

    expect(getPushes(server, reporter)).toMatchObject([{ title: 'Visit cancelled' }]);
    expect(getPushes(server, poster)).toMatchObject([{ title: 'Visit cancelled' }]);
  });

  test('keeps a new visit when the call is repeated after the post is restored', async () => {
    await resolveReport('hide_post');
    await seedListing(server, listing);
    const visit = buildVisit(reporter.id);
    const { id } = await seedConversation(server, listing, reporter.id, { visit });

    await resolveReport('hide_post');

    expect((await readConversation(server, id)).visit).toEqual(visit);
  });

  test("hides a post that was marked filled first, with the report's reason", async () => {
    await server.callAs(poster, 'setListingStatus', { listingId: listing.id, status: 'filled' });

    await resolveReport('hide_post');

    expect(await readListing()).toMatchObject({ status: 'hidden', hiddenReason: 'broker' });
  });

  test('resolves the other open reports on that post only', async () => {
    await submitReport(server, moderator, listing);
    await submitReport(server, reporter, poster);

    await resolveReport('hide_post');

    expect(await readStatuses()).toEqual(['actioned', 'actioned', 'open']);
  });

  test('resolves the report on a deleted post', async () => {
    await server.callAs(poster, 'deleteListing', { listingId: listing.id });

    await resolveReport('hide_post');

    expect(await readStatuses()).toEqual(['actioned']);
  });

  test('refuses a report on a user', async () => {
    const reportOnUser = await submitReport(server, reporter, poster);

    await expectRefusal(resolveReport('hide_post', reportOnUser), 'report_target_invalid');
  });
});

describe('suspend_user', () => {
  const SUSPENDED_POST = { status: 'hidden', hiddenReason: 'account_suspended' };
  const SUSPENDED_PROFILE = { suspendedAt: expect.any(Number), deletedAt: null };

  test("hides the user's posts and keeps the reason of a post hidden earlier", async () => {
    const requirement = await seedRequirement(server, { userId: poster.id, status: 'closed' });
    const hiddenFields = { status: 'hidden', hiddenReason: 'spam' } as const;
    const hiddenListing = await seedListing(server, { ownerId: poster.id, ...hiddenFields });
    const otherListing = await seedListing(server, { ownerId: reporter.id });

    await resolveReport('suspend_user');

    expect(await readListing()).toMatchObject(SUSPENDED_POST);
    expect(await readDocument(server, getRequirementPath(requirement.id))).toMatchObject(
      SUSPENDED_POST,
    );
    expect(await readListing(hiddenListing)).toMatchObject(hiddenFields);
    expect(await readListing(otherListing)).toMatchObject({ status: 'active' });
  });

  test('resolves the open reports on that user only', async () => {
    await submitReport(server, reporter, poster);
    await submitReport(server, poster, reporter);

    await resolveReport('suspend_user');

    expect(await readStatuses()).toEqual(['actioned', 'actioned', 'open']);
  });

  test("cancels the user's visits", async () => {
    const visit = buildVisit(reporter.id);
    const { id } = await seedConversation(server, listing, reporter.id, { visit });

    await resolveReport('suspend_user');

    expect((await readConversation(server, id)).visit.status).toBe('cancelled');
  });

  test("cancels the visits of the contact's new account when repeated after a failure", async () => {
    await deleteAccount(poster);
    const newAccount = await signIn(server, poster.email);
    const otherListing = await seedListing(server, { ownerId: reporter.id });
    const visit = buildVisit(reporter.id);
    const { id } = await seedConversation(server, otherListing, newAccount.id, { visit });
    runAfterNextQuery(() => Promise.reject(new Error('Injected failure')));
    await expect(resolveReport('suspend_user')).rejects.toThrow('Injected failure');

    await resolveReport('suspend_user');

    expect((await readConversation(server, id)).visit.status).toBe('cancelled');
  });

  test('does not suspend again when the call is repeated after a lift', async () => {
    await resolveReport('suspend_user');
    await liftSuspension(server.firestore, poster.id);

    await resolveReport('suspend_user');

    expect(await readDocument(server, getProfilePath(poster.id))).toMatchObject({
      suspendedAt: null,
    });
  });

  const steps = {
    suspension: () => resolveReport('suspend_user'),
    deletion: () => deleteAccount(poster),
    purge: () => processDeletions(server, server.getCurrentTime() + PURGE_DELAY_DAYS * DAY_MS),
    signIn: () => signIn(server, poster.email),
    secondDeletion: async () => deleteAccount(await signIn(server, poster.email)),
  };

  test.each([
    'suspension, deletion, purge',
    'suspension, deletion, secondDeletion',
    'deletion, suspension',
    'deletion, purge, suspension',
    'deletion, signIn, suspension',
    'deletion, secondDeletion, suspension',
  ])("suspends the contact's new account after: %s", async (stepNames) => {
    for (const stepName of stepNames.split(', ')) await steps[stepName]();

    const profile = await signIn(server, poster.email);

    expect(profile.id).not.toBe(poster.id);
    expect(profile).toMatchObject(SUSPENDED_PROFILE);
  });

  test('does not pass on an inherited suspension that was lifted', async () => {
    await resolveReport('suspend_user');
    await deleteAccount(poster);
    const secondAccount = await signIn(server, poster.email);
    await liftSuspension(server.firestore, secondAccount.id);
    await deleteAccount(secondAccount);

    expect(await signIn(server, poster.email)).toMatchObject({ suspendedAt: null });
  });
});
