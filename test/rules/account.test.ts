import {
  GENDERS,
  getProfilePath,
  getSettingsPath,
  LIFESTYLE_TAGS,
  MAX_BIO_LENGTH,
  MAX_LOCALITY_NAME_LENGTH,
  MAX_NAME_LENGTH,
  MAX_RENT,
  MIN_NAME_LENGTH,
  MIN_RENT,
  OCCUPATIONS,
} from '@barsati/domain';
import { deleteField, doc, serverTimestamp, updateDoc, writeBatch } from 'firebase/firestore/lite';

import { buildText, getOutcome, setUpRulesProject } from './rulesProject';

const project = setUpRulesProject();

const tryProfileUpdate = ({ id, client }, changes) =>
  getOutcome(updateDoc(doc(client, getProfilePath(id)), changes));
const trySettingsUpdate = ({ id, client }, changes) =>
  getOutcome(updateDoc(doc(client, getSettingsPath(id)), changes));

describe('profile', () => {
  describe.each([
    ['name', MAX_NAME_LENGTH],
    ['city', MAX_LOCALITY_NAME_LENGTH],
    ['bio', MAX_BIO_LENGTH],
  ])('%s holds at most %i UTF-16 units', (field, maxLength) => {
    test.each(['a', 'कि', '🏠'])('of %s', async (unit) => {
      const user = await project.createUser();

      expect(await tryProfileUpdate(user, { [field]: buildText(unit, maxLength + 1) })).toBe(
        'denied',
      );
      expect(await tryProfileUpdate(user, { [field]: buildText(unit, maxLength) })).toBe('allowed');
    });
  });

  test.each([
    ['name', 'a'.repeat(MIN_NAME_LENGTH), 'a'.repeat(MIN_NAME_LENGTH - 1)],
    ['name', "D'Souza", '   '],
    ['name', '42', 42],
    ['city', 'Pune', ''],
    ['bio', '', null],
    ['gender', null, ''],
    ...GENDERS.map((gender) => ['gender', gender, gender.toUpperCase()]),
    ...OCCUPATIONS.map((occupation) => ['occupation', occupation, occupation.toUpperCase()]),
    ['lifestyleTags', [...LIFESTYLE_TAGS], ['unknown']],
    ['lifestyleTags', ['veg'], ['veg', 'veg']],
    ['lifestyleTags', [], 'veg'],
  ])('%s accepts %j and rejects %j', async (field, validValue, invalidValue) => {
    const user = await project.createUser();

    expect(await tryProfileUpdate(user, { [field]: invalidValue })).toBe('denied');
    expect(await tryProfileUpdate(user, { [field]: validValue })).toBe('allowed');
  });

  test.each([
    ['isModerator', true],
    ['photoKey', 'user-2/photo'],
    ['contactType', 'phone'],
    ['createdAt', serverTimestamp()],
    ['suspendedAt', serverTimestamp()],
    ['deletedAt', serverTimestamp()],
    ['unknownField', 1],
  ])('denies an update that also sets %s', async (field, value) => {
    const user = await project.createUser();

    expect(await tryProfileUpdate(user, { name: 'Meera', [field]: value })).toBe('denied');
    expect(await tryProfileUpdate(user, { name: 'Meera' })).toBe('allowed');
  });

  test.each(['gender', 'bio', 'isModerator'])('denies the removal of %s', async (field) => {
    const user = await project.createUser();

    expect(await tryProfileUpdate(user, { [field]: deleteField() })).toBe('denied');
  });

  test.each(['suspendedAt', 'deletedAt'])('denies clearing %s', async (field) => {
    const user = await project.createUser({ [field]: Date.now() });

    expect(await tryProfileUpdate(user, { [field]: null })).toBe('denied');
    expect(await tryProfileUpdate(user, { [field]: deleteField() })).toBe('denied');
  });

  test('allows Profile Setup to fill an empty profile and the budget in one batch', async () => {
    const { id, client } = await project.createUser({ name: '', city: '', occupation: null });

    const batch = writeBatch(client)
      .update(doc(client, getProfilePath(id)), {
        name: 'Meera',
        city: 'Pune',
        occupation: 'student',
      })
      .update(doc(client, getSettingsPath(id)), { budgetMin: null, budgetMax: 9000 });

    expect(await getOutcome(batch.commit())).toBe('allowed');
  });
});

describe('settings', () => {
  const lease = {
    openConversationId: 'listing_post-1_user-1',
    openConversationRenewedAt: serverTimestamp(),
  };

  test.each([
    ['notifyMessages', false, 'false'],
    ['notifyResponses', false, 0],
    ['notifySearchAlerts', false, null],
    ['budgetMin', 0, -1],
    ['budgetMin', MAX_RENT, MAX_RENT + 1],
    ['budgetMin', 9000, '9000'],
    ['budgetMax', MIN_RENT, MIN_RENT - 1],
    ['budgetMax', MAX_RENT, MAX_RENT + 1],
    ['budgetMax', 9000, 9000.5],
    ['openConversationId', 'requirement_post-1_user-1', 'requirement_post-1'],
    ['openConversationId', null, 1],
  ])('%s accepts %j and rejects %j', async (field, validValue, invalidValue) => {
    const user = await project.createUser();

    expect(await trySettingsUpdate(user, { [field]: invalidValue })).toBe('denied');
    expect(await trySettingsUpdate(user, { [field]: validValue })).toBe('allowed');
  });

  test('denies a budgetMin above budgetMax', async () => {
    const user = await project.createUser();

    expect(await trySettingsUpdate(user, { budgetMin: 9001, budgetMax: 9000 })).toBe('denied');
    expect(await trySettingsUpdate(user, { budgetMin: 9000, budgetMax: 9000 })).toBe('allowed');
  });

  test.each([
    ['a push token', { pushToken: { platform: 'ios', value: 'token' } }],
    ['an unknown field', { unknownField: 1 }],
    ['a client timestamp', { openConversationRenewedAt: new Date('2100-01-01') }],
  ])('denies an open-thread lease with %s', async (_, changes) => {
    const user = await project.createUser();

    expect(await trySettingsUpdate(user, { ...lease, ...changes })).toBe('denied');
    expect(await trySettingsUpdate(user, lease)).toBe('allowed');
  });

  test.each([
    ['a renewal', lease],
    ['a release', { openConversationId: null }],
    ['a release with a timestamp', { ...lease, openConversationId: null }],
    ['a toggle change', { notifyMessages: false }],
  ])('allows %s while a lease is stored', async (_, changes) => {
    const user = await project.createUser();
    await updateDoc(doc(user.client, getSettingsPath(user.id)), lease);

    expect(await trySettingsUpdate(user, changes)).toBe('allowed');
  });
});
