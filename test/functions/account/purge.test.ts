import { DAY_MS, getProfilePath, PURGE_DELAY_DAYS } from '@barsati/domain';
import { WriteBatch } from 'firebase-admin/firestore';
import { readdir } from 'node:fs/promises';

import { processDeletions } from '../../../functions/src/account/processDeletions';
import { readAllDocuments, readDocument } from '../../support/readDocuments';
import { setUpTestServer } from '../../support/testServer';
import { readConversation } from '../support/conversations';
import { storeImages } from '../support/photos';
import { PERSONAL_TEXT, seedPopulatedAccount } from '../support/populatedAccount';
import { readReports } from '../support/reports';
import { signIn } from '../support/signIn';

const DELETION_TIME = Date.now();
const PURGE_TIME = DELETION_TIME + PURGE_DELAY_DAYS * DAY_MS;
const server = setUpTestServer();
let account;

const deleteAccount = (user = account.user) => server.callAs(user, 'deleteAccount', {});

async function deleteAndPurge(user = account.user) {
  await deleteAccount(user);
  await processDeletions(server, PURGE_TIME);
}

async function dismissReports() {
  const reportRefs = await server.firestore.collection('reports').listDocuments();
  await Promise.all(reportRefs.map((ref) => ref.update({ status: 'dismissed' })));
}

/** Everything in Firestore, the MediaStore and Auth. */
async function readServerState() {
  const mediaPaths = await readdir(server.mediaDirectory, { recursive: true });
  const { users } = await server.auth.listUsers();
  return {
    documents: await readAllDocuments(server),
    imagePaths: mediaPaths.filter((path) => path.endsWith('.jpg')),
    contacts: users.map(({ email }) => email),
  };
}

function findPersonalText(state) {
  return Object.values(PERSONAL_TEXT).filter((text) => JSON.stringify(state).includes(text));
}

/** Lets `allowedCount` writes to Firestore, the MediaStore and Auth succeed, and fails the rest. */
function failWritesAfter(allowedCount) {
  let writeCount = 0;
  for (const [target, methodName] of [
    // A write to a single document also commits a WriteBatch.
    [WriteBatch.prototype, 'commit'],
    [server.firestore, 'runTransaction'],
    [server.mediaStore, 'remove'],
    [server.auth, 'deleteUser'],
  ]) {
    const write = target[methodName];
    jest.spyOn(target, methodName).mockImplementation(function (...args) {
      writeCount += 1;
      if (writeCount > allowedCount) return Promise.reject(new Error('Injected failure'));
      return write.apply(this, args);
    });
  }
}

beforeEach(async () => {
  account = await seedPopulatedAccount(server);
  server.setCurrentTime(DELETION_TIME);
});
afterEach(() => jest.restoreAllMocks());

test("leaves none of the user's text or photos in any collection or the MediaStore", async () => {
  const stateBefore = await readServerState();
  expect(findPersonalText(stateBefore)).toEqual(Object.values(PERSONAL_TEXT));
  expect(stateBefore.imagePaths).toHaveLength(6);

  await deleteAndPurge();

  const state = await readServerState();
  expect(findPersonalText(state)).toEqual([]);
  expect(state.imagePaths).toEqual([]);
  for (const photoKey of account.photoKeys) expect(JSON.stringify(state)).not.toContain(photoKey);
});

test("leaves the user's id only in records that outlive the account", async () => {
  await signIn(server, account.user.email);
  server.setCurrentTime(DELETION_TIME);
  await dismissReports();

  await deleteAndPurge();

  const collectionNames = Object.entries(await readAllDocuments(server))
    .filter((entry) => JSON.stringify(entry).includes(account.user.id))
    // Firestore's TTL policy deletes a document that has expiresAt. The emulator has none.
    .filter(([, data]) => data.expiresAt === undefined)
    .map(([path]) => path.split('/')[0]);
  expect(new Set(collectionNames)).toEqual(new Set(['conversations', 'reports']));
});

test('purges nothing before 28 days have passed', async () => {
  await deleteAccount();

  await processDeletions(server, PURGE_TIME - 1);

  expect(await readDocument(server, getProfilePath(account.user.id))).toBeDefined();
});

test('changes nothing when the job and the deletion run again', async () => {
  await deleteAndPurge();
  const expected = await readServerState();

  await deleteAndPurge();

  expect(await readServerState()).toEqual(expected);
});

test('leaves the other participant valid conversations with their own messages', async () => {
  await deleteAndPurge();

  const expected = {
    lastMessage: { senderId: account.otherUser.id, body: 'Hello' },
    lastMessageAt: 1000,
    unreadCountA: 0,
    unreadCountB: 0,
    unreadUserIds: [],
  };
  expect(await readConversation(server, account.listingThread.id)).toMatchObject({
    ...expected,
    post: { title: 'Deleted post', status: 'removed' },
  });
  expect(await readConversation(server, account.initiatedThread.id)).toMatchObject({
    ...expected,
    post: account.initiatedThread.post,
  });
});

test("keeps the user's report open, with its evidence on the other user", async () => {
  await deleteAndPurge();

  const report = (await readReports(server)).find(({ id }) => id === account.reportByUser.id);
  expect(report).toMatchObject({
    status: 'open',
    reporterId: null,
    evidence: { title: account.otherUser.name, messages: [{ body: 'Hello' }] },
  });
});

test('deletes a conversation once both participants are purged', async () => {
  await deleteAccount(account.otherUser);

  await deleteAndPurge();

  const paths = Object.keys(await readAllDocuments(server));
  expect(paths.filter((path) => path.startsWith('conversations/'))).toEqual([]);
});

test('the job reaches the same state after an interruption at any write', async () => {
  await dismissReports();
  const initialDocuments = await readAllDocuments(server);
  await deleteAndPurge();
  const expected = await readServerState();

  async function restoreAccount() {
    const { auth, firestore } = server;
    const batch = firestore.batch();
    for (const path of Object.keys(expected.documents)) batch.delete(firestore.doc(path));
    for (const [path, data] of Object.entries(initialDocuments))
      batch.set(firestore.doc(path), data);
    await batch.commit();
    await auth.createUser({ uid: account.user.id, email: account.user.email });
    await storeImages(server, account.photoKeys);
  }

  // The first write records the deletion. When it fails, the user sees an error and has an account.
  let allowedCount = 0;
  let isInterrupted = true;
  while (isInterrupted) {
    allowedCount += 1;
    await restoreAccount();
    failWritesAfter(allowedCount);
    isInterrupted = await deleteAndPurge().then(
      () => false,
      () => true,
    );
    jest.restoreAllMocks();

    await processDeletions(server, PURGE_TIME);

    expect({ allowedCount, ...(await readServerState()) }).toEqual({ allowedCount, ...expected });
  }
  expect(allowedCount).toBeGreaterThan(20);
});
