import {
  CODE_LIFETIME_MS,
  CODE_RESEND_INTERVAL_MS,
  DEFAULT_SETTINGS,
  getSettingsPath,
  MAX_CODE_ATTEMPTS,
} from '@barsati/domain';

import { seedUser } from '../../../dev/factories/documents';
import { setUpTestServer } from '../../support/testServer';
import { expectRefusal, getCallOutcome } from '../support/refusals';
import { requestSentCode, signIn } from '../support/signIn';

const EMAIL = 'seeker@example.com';
const START_TIME = Date.parse('2027-03-01T10:00:00Z');
const server = setUpTestServer();

const buildWrongCode = (code) => (code === '000000' ? '000001' : '000000');
const verifyCode = (code, contact = EMAIL) => server.callAs(null, 'verifyCode', { contact, code });
const getOutcome = (code, contact?) => getCallOutcome(verifyCode(code, contact));

beforeEach(() => server.setCurrentTime(START_TIME));

test.each([
  ['email', EMAIL, { email: EMAIL }],
  ['phone', '98765 43210', { phoneNumber: '+919876543210' }],
])('creates an empty account for a new %s contact', async (contactType, contact, authFields) => {
  const profile = await signIn(server, contact);

  expect(profile).toMatchObject({
    id: expect.stringMatching(/^[0-9a-f-]{36}$/),
    name: '',
    contactType,
    isModerator: false,
    suspendedAt: null,
  });
  expect(await server.auth.getUser(profile.id)).toMatchObject(authFields);
  const settings = await server.firestore.doc(getSettingsPath(profile.id)).get();
  expect(settings.data()).toEqual(DEFAULT_SETTINGS);
});

test('signs a known contact in to its unchanged profile', async () => {
  const { email, ...profile } = await seedUser(server, { isModerator: true });

  expect(await signIn(server, email.toUpperCase())).toEqual(profile);
});

test('creates the profile that an interrupted first sign-in left missing', async () => {
  await server.auth.createUser({ uid: 'interrupted-user', email: EMAIL });

  expect(await signIn(server, EMAIL)).toMatchObject({ id: 'interrupted-user', name: '' });
});

test('accepts a code once among concurrent calls', async () => {
  const code = await requestSentCode(server, EMAIL);

  const outcomes = await Promise.all(Array.from({ length: 8 }, () => getOutcome(code)));

  expect(outcomes.sort()).toEqual(['accepted', ...Array(7).fill('code_expired')]);
});

test.each([
  [CODE_LIFETIME_MS - 1, 'accepted'],
  [CODE_LIFETIME_MS, 'code_expired'],
])('a code aged %d ms results in %s', async (ageMs, expected) => {
  const code = await requestSentCode(server, EMAIL);
  server.setCurrentTime(START_TIME + ageMs);

  expect(await getOutcome(code)).toBe(expected);
});

test("refuses another contact's code", async () => {
  const code = await requestSentCode(server, EMAIL);

  expect(await getOutcome(code, 'other@example.com')).toBe('code_expired');
});

test('counts down the attempts and accepts the right code on the last', async () => {
  const code = await requestSentCode(server, EMAIL);

  for (const remainingAttemptCount of [4, 3, 2, 1]) {
    await expectRefusal(verifyCode(buildWrongCode(code)), 'code_wrong', { remainingAttemptCount });
  }

  expect(await getOutcome(code)).toBe('accepted');
});

test('gives twenty concurrent wrong codes five attempts, then refuses the right code', async () => {
  const code = await requestSentCode(server, EMAIL);

  const outcomes = await Promise.all(
    Array.from({ length: 20 }, () => getOutcome(buildWrongCode(code))),
  );

  // The fifth attempt reports the invalidation that it causes.
  expect(outcomes.sort()).toEqual([
    ...Array(16).fill('code_invalidated'),
    ...Array(4).fill('code_wrong'),
  ]);
  const { docs } = await server.firestore.collection('signInCodes').get();
  expect(docs.map((storedCode) => storedCode.get('attemptCount'))).toEqual([MAX_CODE_ATTEMPTS]);
  expect(await getOutcome(code)).toBe('code_invalidated');
});

test('accepts a new code after an invalidated one', async () => {
  const wrongCode = buildWrongCode(await requestSentCode(server, EMAIL));
  for (let index = 0; index < MAX_CODE_ATTEMPTS; index += 1) await getOutcome(wrongCode);
  server.setCurrentTime(START_TIME + CODE_RESEND_INTERVAL_MS);

  expect(await getOutcome(await requestSentCode(server, EMAIL))).toBe('accepted');
});
