import type { Profile } from '@barsati/domain';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getCount,
  getDoc,
  getDocs,
  or,
  orderBy,
  query,
  setDoc,
  updateDoc,
  where,
  type Firestore,
} from 'firebase/firestore/lite';

import { ACCESS_TABLE, type AccessRow, type Operation } from './accessTable';
import { getOutcome, setUpRulesProject, type RulesUser } from './rulesProject';

const project = setUpRulesProject();
let user: RulesUser;
let moderator: RulesUser;
let unrestrictedClient: Firestore;

beforeAll(async () => {
  user = await project.createUser({ id: 'user-1' });
  moderator = await project.createUser({ isModerator: true });
  // The emulator applies no rules to the token "owner".
  unrestrictedClient = project.createClient('owner');
});

/** Tries each operation on a new owner's document, as `client` or else as that owner. */
async function getAllowedOperations(
  row: AccessRow,
  { client, ownerProfile }: { client?: Firestore; ownerProfile?: Partial<Profile> },
): Promise<Operation[]> {
  const owner = await project.createUser(ownerProfile);
  const fixture = await row.createFixture(owner.id, project);
  const unrestrictedRef = doc(unrestrictedClient, fixture.path);
  const data = fixture.data ?? (await getDoc(unrestrictedRef)).data();
  const ref = doc(client ?? owner.client, fixture.path);

  await deleteDoc(unrestrictedRef);
  const create = await getOutcome(setDoc(ref, data));
  await setDoc(unrestrictedRef, data);
  const outcomes = [
    ['get', await getOutcome(getDoc(ref))],
    ['list', await getOutcome(getDocs(query(ref.parent, ...(fixture.filters ?? []))))],
    ['create', create],
    ['update', await getOutcome(updateDoc(ref, fixture.changes ?? data))],
    ['delete', await getOutcome(deleteDoc(ref))],
  ] as const;
  return outcomes.filter(([, outcome]) => outcome === 'allowed').map(([operation]) => operation);
}

test.each(ACCESS_TABLE)('gives each caller only the listed access to $name', async (row) => {
  const callers = {
    owner: {},
    other: { client: user.client },
    moderator: { client: moderator.client },
    signedOut: { client: project.createClient() },
    suspended: { ownerProfile: { suspendedAt: Date.now() } },
    deleted: { ownerProfile: { deletedAt: Date.now() } },
  };

  const entries = await Promise.all(
    Object.entries(callers).map(async ([name, caller]) => [
      name,
      await getAllowedOperations(row, caller),
    ]),
  );

  const access = Object.fromEntries(entries.filter(([, operations]) => operations.length > 0));
  expect(access).toEqual(row.access);
});

describe('queries', () => {
  const tryQuery = (path, ...constraints) =>
    getOutcome(getDocs(query(collection(user.client, path), ...constraints)));

  test.each([
    ['listings', 'filled'],
    ['listings', 'expired'],
    ['listings', 'hidden'],
    ['requirements', 'closed'],
    ['requirements', 'hidden'],
  ])('allows a search of active %s and denies one of %s posts', async (path, status) => {
    expect(await tryQuery(path, where('status', '==', 'active'))).toBe('allowed');
    expect(await tryQuery(path, where('status', '==', status))).toBe('denied');
  });

  test.each(['listings', 'requirements'])(
    'denies a signed-out search of active %s',
    async (path) => {
      const activePosts = query(
        collection(project.createClient(), path),
        where('status', '==', 'active'),
      );

      expect(await getOutcome(getDocs(activePosts))).toBe('denied');
    },
  );

  test.each([
    ['participantIds', 'array-contains'],
    ['unreadUserIds', 'array-contains'],
    ['participantB', '=='],
  ] as const)('lists conversations by %s only for the caller', async (field, operator) => {
    const order = orderBy('lastMessageAt', 'desc');

    expect(await tryQuery('conversations', where(field, operator, user.id), order)).toBe('allowed');
    expect(await tryQuery('conversations', where(field, operator, 'user-2'), order)).toBe('denied');
  });

  test('lists blocks by blockedId only for the caller', async () => {
    expect(await tryQuery('blocks', where('blockedId', '==', user.id))).toBe('allowed');
    expect(await tryQuery('blocks', where('blockedId', '==', 'user-2'))).toBe('denied');
  });

  test('lists the blocks of both directions in one query', async () => {
    const filter = or(where('blockerId', '==', user.id), where('blockedId', '==', user.id));

    expect(await tryQuery('blocks', filter)).toBe('allowed');
  });

  test.each([
    'listings',
    'requirements',
    'conversations',
    'blocks',
    'savedListings',
    'savedSearches',
  ])('denies an unfiltered list of %s', async (path) => {
    expect(await tryQuery(path)).toBe('denied');
  });

  test.each(['private', 'messages'])(
    'denies the collection group %s to a moderator',
    async (name) => {
      expect(await getOutcome(getDocs(collectionGroup(moderator.client, name)))).toBe('denied');
    },
  );

  test('counts reports only for a moderator', async () => {
    expect(await getOutcome(getCount(collection(moderator.client, 'reports')))).toBe('allowed');
    expect(await getOutcome(getCount(collection(user.client, 'reports')))).toBe('denied');
  });

  test.each(['suspendedAt', 'deletedAt'])(
    'denies reports to a moderator with %s',
    async (field) => {
      const { client } = await project.createUser({ isModerator: true, [field]: Date.now() });

      expect(await getOutcome(getDocs(collection(client, 'reports')))).toBe('denied');
    },
  );
});

test.each([
  ['profiles/missing', 'allowed'],
  ['listings/missing', 'allowed'],
  ['listings/missing/private/location', 'denied'],
  ['requirements/missing', 'allowed'],
  ['conversations/listing_missing_user-1', 'allowed'],
  ['conversations/listing_missing_user-2', 'denied'],
  ['blocks/user-1_user-2', 'allowed'],
  ['blocks/user-2_user-1', 'allowed'],
  ['blocks/user-2_user-3', 'denied'],
  ['savedListings/user-1_missing', 'allowed'],
  ['savedListings/user-10_missing', 'denied'],
  ['savedSearches/user-1_0', 'allowed'],
  ['savedSearches/user-2_0', 'denied'],
])('a get by user-1 of the missing document %s is %s', async (path, expected) => {
  expect(await getOutcome(getDoc(doc(user.client, path)))).toBe(expected);
});
