import { callableInputSchemas, getProfilePath } from '@barsati/domain';
import fc from 'fast-check';
import { Timestamp } from 'firebase-admin/firestore';

import { seedUser } from '../../dev/factories/documents';
import { readAllDocuments } from '../support/readDocuments';
import { setUpTestServer } from '../support/testServer';
import { buildCallablePayloads } from './support/callablePayloads';
import { seedPopulatedAccount } from './support/populatedAccount';
import { getCallOutcome } from './support/refusals';

const CALLABLE_NAMES = Object.keys(callableInputSchemas);
const PUBLIC_NAMES = ['requestCode', 'verifyCode', 'removePushToken'];
const SIGNED_IN_NAMES = CALLABLE_NAMES.filter((name) => !PUBLIC_NAMES.includes(name));
const ACTIVE_ACCOUNT_NAMES = SIGNED_IN_NAMES.filter((name) => name !== 'deleteAccount');
const PROPERTY_SEED = 20270108;

const server = setUpTestServer();
let account, payloads;

const getOutcome = (user, name, payload) => getCallOutcome(server.callAs(user, name, payload));

/** Calls the callables in the keys of `expected`, and checks that no document changes. */
async function expectOutcomes(user, expected, getPayload = (name) => payloads[name]) {
  const documentsBefore = await readAllDocuments(server);
  const outcomes = {};
  for (const name of Object.keys(expected)) {
    outcomes[name] = await getOutcome(user, name, getPayload(name));
  }
  expect(outcomes).toEqual(expected);
  expect(await readAllDocuments(server)).toEqual(documentsBefore);
}

const buildOutcomes = (names, outcome) => Object.fromEntries(names.map((name) => [name, outcome]));
const getProfileRef = () => server.firestore.doc(getProfilePath(account.user.id));

beforeEach(async () => {
  account = await seedPopulatedAccount(server);
  payloads = buildCallablePayloads(account);
  await getProfileRef().update({ isModerator: true });
});

test("accepts the payloads of these tests from the data's owner", async () => {
  const outcomes = {};
  for (const [name, payload] of Object.entries(payloads)) {
    const sentCode = server.emailSender.sendCode.mock.lastCall?.[1];
    const fields = name === 'verifyCode' ? { code: sentCode } : {};
    outcomes[name] = await getOutcome(account.user, name, { ...payload, ...fields });
  }

  expect(outcomes).toEqual(buildOutcomes(CALLABLE_NAMES, 'accepted'));
});

test('refuses a signed-out caller', async () => {
  await expectOutcomes(null, buildOutcomes(SIGNED_IN_NAMES, 'not_signed_in'));
});

test.each([
  ['suspended', 'account_suspended', (ref) => ref.update({ suspendedAt: Timestamp.now() })],
  ['deleted', 'account_deleted', (ref) => ref.update({ deletedAt: Timestamp.now() })],
  ['purged', 'account_deleted', (ref) => ref.delete()],
])('refuses a %s account with a valid token', async (_state, reason, changeProfile) => {
  await changeProfile(getProfileRef());

  await expectOutcomes(account.user, buildOutcomes(ACTIVE_ACCOUNT_NAMES, reason));
});

describe('the wrong user', () => {
  /** These name no document of another user, and act for whoever calls. */
  const CALLER_SCOPED_NAMES = ['startConversation', 'setPushToken', 'deleteAccount'];
  const CONVERSATION_NAMES = [
    'markConversationRead',
    'proposeVisit',
    'setVisitStatus',
    'markVisitSeen',
    'createReport',
  ];

  test("is refused by every callable that names another user's data", async () => {
    const names = SIGNED_IN_NAMES.filter((name) => !CALLER_SCOPED_NAMES.includes(name));

    await expectOutcomes(await seedUser(server), {
      ...buildOutcomes(names, 'not_allowed'),
      ...buildOutcomes(CONVERSATION_NAMES, 'conversation_not_found'),
    });
  });

  test("changes no other user's data through the remaining callables", async () => {
    const documentsBefore = await readAllDocuments(server);
    const wrongUser = await seedUser(server);
    const fields = { userId: account.user.id, token: { platform: 'ios', value: 'own-token' } };

    for (const name of CALLER_SCOPED_NAMES) {
      await server.callAs(wrongUser, name, { ...payloads[name], ...fields });
    }

    expect(await readAllDocuments(server)).toMatchObject(documentsBefore);
  });
});

test('refuses a payload that is not an object', async () => {
  await expectOutcomes(account.user, buildOutcomes(CALLABLE_NAMES, 'invalid_input'), () => null);
});

test('refuses a payload with missing fields', async () => {
  const names = CALLABLE_NAMES.filter((name) => name !== 'deleteAccount');

  await expectOutcomes(account.user, buildOutcomes(names, 'invalid_input'), () => ({}));
});

describe('arbitrary JSON', () => {
  const jsonArbitrary = fc.oneof(
    fc.jsonValue({ maxDepth: 2, stringUnit: 'binary' }),
    fc.constantFrom('', '..', 'a/b', '__name__', '\ud800', 'x'.repeat(5000), null, [], {}),
    fc.constantFrom(0, -1, 0.5, 1e21, Number.MAX_SAFE_INTEGER, '0000-01-01', '9999-12-31'),
  );

  function listFieldPaths(value) {
    if (typeof value !== 'object' || value === null) return [];
    return Object.entries(value).flatMap(([key, child]) => [
      [key],
      ...listFieldPaths(child).map((path) => [key, ...path]),
    ]);
  }

  function replaceField(value, [key, ...remainingPath], replacement) {
    if (key === undefined) return replacement;
    const copy = Array.isArray(value) ? [...value] : { ...value };
    return Object.assign(copy, { [key]: replaceField(value[key], remainingPath, replacement) });
  }

  /** Arbitrary JSON, or the valid payload with one field, at any depth, replaced by it. */
  function buildPayloadArbitrary(name) {
    const pathArbitrary = fc.constantFrom([], ...listFieldPaths(payloads[name]));
    const mutationArbitrary = fc
      .tuple(pathArbitrary, jsonArbitrary)
      .map(([path, replacement]) => replaceField(payloads[name], path, replacement));
    return fc.oneof(jsonArbitrary, { arbitrary: mutationArbitrary, weight: 3 });
  }

  const isWellFormed = (name, payload) => callableInputSchemas[name].safeParse(payload).success;

  async function assertForEachCallable(checkPayload) {
    for (const name of Object.keys(payloads)) {
      const property = fc.asyncProperty(
        fc.constant(name),
        buildPayloadArbitrary(name),
        checkPayload,
      );
      await fc.assert(property, { seed: PROPERTY_SEED, numRuns: 150 });
    }
  }

  test('that is malformed is refused and changes no data', async () => {
    const documentsBefore = await readAllDocuments(server);

    await assertForEachCallable(async (name, payload) => {
      fc.pre(!isWellFormed(name, payload));
      expect(await getOutcome(account.user, name, payload)).toBe('invalid_input');
    });

    expect(await readAllDocuments(server)).toEqual(documentsBefore);
  });

  test("from another user causes no internal error and changes no one else's data", async () => {
    const documentsBefore = await readAllDocuments(server);
    const wrongUser = await seedUser(server);
    // Possession of a push token authorises its removal, so this caller has a token of its own.
    const token = { platform: 'ios', value: 'own-token' };
    Object.assign(payloads, { setPushToken: { token }, removePushToken: { token } });

    await assertForEachCallable(async (name, payload) => {
      expect(await getOutcome(wrongUser, name, payload)).not.toMatch(/^internal/);
    });

    expect(await readAllDocuments(server)).toMatchObject(documentsBefore);
  });

  test("from the data's owner causes no internal error", async () => {
    await assertForEachCallable(async (name, payload) => {
      expect(await getOutcome(account.user, name, payload)).not.toMatch(/^internal/);
    });
  });
});
