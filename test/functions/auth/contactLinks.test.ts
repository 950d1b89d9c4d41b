import { getProfilePath } from '@barsati/domain';
import { Timestamp } from 'firebase-admin/firestore';

import { seedUser } from '../../../dev/factories/documents';
import { findContactValue } from '../../../functions/src/auth/authUsers';
import { setUpTestServer } from '../../support/testServer';
import { signIn } from '../support/signIn';

const EMAIL = 'seeker@example.com';
const OTHER_EMAIL = 'other@example.com';
const PHONE_NUMBER = '+919876543210';
const server = setUpTestServer();

async function createSuspendedAccount(contact) {
  const profile = await signIn(server, contact);
  await server.firestore
    .doc(getProfilePath(profile.id))
    .update({ suspendedAt: Timestamp.fromMillis(1) });
  return profile;
}

describe.each([
  ['deletes its Auth user', EMAIL, (id) => server.auth.deleteUser(id)],
  ['unlinks its phone', PHONE_NUMBER, (id) => server.auth.updateUser(id, { phoneNumber: null })],
  ['changes its email', EMAIL, (id) => server.auth.updateUser(id, { email: OTHER_EMAIL })],
])('after a suspended client %s', (_name, contact, changeAuthUser) => {
  let user;

  beforeEach(async () => {
    user = await createSuspendedAccount(contact);
    await changeAuthUser(user.id);
  });

  test('the contact signs in to the same account', async () => {
    expect(await signIn(server, contact)).toMatchObject({ id: user.id, suspendedAt: 1 });
  });

  test('sign-in restores the contact in Auth', async () => {
    await signIn(server, contact);

    expect(await findContactValue(server.auth, user.id)).toBe(contact);
  });

  test("deleteAccount passes the suspension to the contact's next account", async () => {
    await server.callAs(user, 'deleteAccount', {});

    const profile = await signIn(server, contact);

    expect(profile.id).not.toBe(user.id);
    expect(profile.suspendedAt).not.toBeNull();
  });
});

test('a contact keeps its account when another Auth user holds the contact', async () => {
  const user = await signIn(server, EMAIL);
  await server.auth.deleteUser(user.id);
  await seedUser(server, { email: EMAIL });

  expect(await signIn(server, EMAIL)).toMatchObject({ id: user.id });
});

test('sign-in links an account from release 1.0.0', async () => {
  const user = await seedUser(server, { email: EMAIL });
  await signIn(server, EMAIL);
  await server.auth.deleteUser(user.id);

  expect(await signIn(server, EMAIL)).toMatchObject({ id: user.id });
});

test('deletion leaves no link to an account that signed in with two contacts', async () => {
  const user = await signIn(server, EMAIL);
  await server.auth.updateUser(user.id, { email: OTHER_EMAIL });
  await signIn(server, OTHER_EMAIL);

  await server.callAs(user, 'deleteAccount', {});

  expect(await server.firestore.collection('contactLinks').listDocuments()).toEqual([]);
});
