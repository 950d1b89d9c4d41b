import { getProfilePath } from '@barsati/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Timestamp } from 'firebase-admin/firestore';

import { DEV_SUPPORT_EMAIL } from '../../../dev/emulators';
import { seedUser } from '../../../dev/factories/documents';
import { deleteDocuments } from '../../../functions/src/account/deleteDocuments';
import { admin } from '../../support/admin';
import { pressButton, pressRadio } from '../../support/interactions';
import { seedReport } from '../../support/seedReport';
import { setUpTestApp } from '../../support/testApp';

const app = setUpTestApp();

/** All test files share one queue, which is oldest first. This puts these reports at its head. */
const CREATED_AT = 1;

afterEach(() =>
  deleteDocuments(
    admin.firestore
      .collection('reports')
      .where('createdAt', '==', Timestamp.fromMillis(CREATED_AT)),
  ),
);

async function seedReportedListing(reportCount: number, overrides = {}) {
  const owner = await seedUser(admin);
  const listing = await app.seedListing({ ownerId: owner.id, title: 'The moderated room' });
  await Promise.all(
    Array.from({ length: reportCount }, () =>
      seedReport(listing, { createdAt: CREATED_AT, ...overrides }),
    ),
  );
  return { owner };
}

async function openModeration() {
  await app.launchAsNewUserAt(['Me'], { isModerator: true });
  await pressButton('Moderation');
}

async function pressFirstButton(name: string) {
  fireEvent.press((await screen.findAllByRole('button', { name }))[0]);
}

const waitForResolution = () =>
  waitFor(() => expect(screen.queryAllByText('The moderated room').length).toBe(0));

test("Hide post resolves the target's reports, and the owner sees why", async () => {
  const { owner } = await seedReportedListing(2, { reason: 'broker' });
  await openModeration();
  await screen.findAllByText(/2 open reports/);

  await pressFirstButton('Hide post');
  await screen.findByText('Hide this post?');
  await pressButton('Hide post');
  await screen.findByText('Post hidden');
  await screen.findByRole('radio', { name: 'User reports' });
  await waitForResolution();

  await app.switchUser(owner, ['MyListings']);
  expect(await screen.findByText(/allows no brokers or brokerage/)).toBeOnTheScreen();
  expect(screen.getByText(DEV_SUPPORT_EMAIL, { exact: false })).toBeOnTheScreen();
});

test('a moderator reads the reported messages and suspends their sender', async () => {
  const messages = ['The earliest message', 'Second', 'Third', 'Fourth'].map((body, index) => ({
    id: String(index),
    senderId: 'sender',
    body,
    createdAt: index,
  }));
  const { owner } = await seedReportedListing(1, { evidence: { messages } });
  await openModeration();

  await pressFirstButton('Show all 4 messages');
  await screen.findByText('The earliest message');
  await pressFirstButton('Suspend user');
  await screen.findByText('Suspend this user?');
  await pressButton('Suspend user');

  await screen.findByText('User suspended');
  const profile = await admin.firestore.doc(getProfilePath(owner.id)).get();
  expect(profile.get('suspendedAt')).not.toBeNull();
});

test('an automatic flag has its own queue, shows the matched phrase and can be dismissed', async () => {
  await seedReportedListing(1, {
    source: 'automatic',
    evidence: { matchedPhrases: ['a tiny commission'] },
  });
  await openModeration();
  await screen.findAllByText(/^(All clear|Dismiss)$/);
  expect(screen.queryByText('The moderated room')).not.toBeOnTheScreen();

  await pressRadio('Automatic flags');
  await screen.findByText('“a tiny commission”');
  await pressFirstButton('Dismiss');

  await screen.findByText('Report dismissed');
  await waitForResolution();
});
