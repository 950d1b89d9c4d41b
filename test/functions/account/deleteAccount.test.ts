import {
  DEFAULT_SETTINGS,
  getConversationPath,
  getListingPath,
  getProfilePath,
  getRequirementPath,
  getSettingsPath,
} from '@barsati/domain';
import * as logger from 'firebase-functions/logger';

import { processDeletions } from '../../../functions/src/account/processDeletions';
import { findContactValue } from '../../../functions/src/auth/authUsers';
import { readAllDocuments, readDocument } from '../../support/readDocuments';
import { setUpTestServer } from '../../support/testServer';
import { seedPopulatedAccount } from '../support/populatedAccount';
import { signIn } from '../support/signIn';

const server = setUpTestServer();
let account;

const deleteAccount = (user = account.user) => server.callAs(user, 'deleteAccount', {});

async function interruptDeletion(user = account.user) {
  jest.spyOn(server.auth, 'deleteUser').mockRejectedValueOnce(new Error('Injected failure'));
  await expect(deleteAccount(user)).rejects.toThrow('Injected failure');
}

beforeEach(async () => {
  account = await seedPopulatedAccount(server);
});

test('blanks the profile, hides posts, cancels visits and removes photos and the contact', async () => {
  const { user, listing, otherListing, requirement, listingThread, photoKeys } = account;
  const hiddenPost = { status: 'hidden', hiddenReason: 'account_deleted' };

  await deleteAccount();

  expect(await readAllDocuments(server)).toMatchObject({
    [getProfilePath(user.id)]: {
      name: '',
      bio: '',
      city: '',
      gender: null,
      photoKey: null,
      deletedAt: expect.anything(),
    },
    [getSettingsPath(user.id)]: DEFAULT_SETTINGS,
    [getListingPath(listing.id)]: hiddenPost,
    [getRequirementPath(requirement.id)]: hiddenPost,
    [getListingPath(otherListing.id)]: { status: 'active' },
    [getConversationPath(listingThread.id)]: { visit: { status: 'cancelled' } },
  });
  for (const key of photoKeys) expect(await server.mediaStore.download(key, 'full')).toBeNull();
  expect(await findContactValue(server.auth, user.id)).toBeNull();
});

test('changes nothing when repeated', async () => {
  await deleteAccount();
  const expected = await readAllDocuments(server);

  await deleteAccount();

  expect(await readAllDocuments(server)).toEqual(expected);
});

test.each([
  ['a finished', deleteAccount],
  ['an interrupted', interruptDeletion],
])('sign-in after %s deletion creates a new, empty account', async (_name, runDeletion) => {
  await runDeletion();

  const profile = await signIn(server, account.user.email);

  expect(profile.id).not.toBe(account.user.id);
  expect(profile).toMatchObject({ name: '', suspendedAt: null, deletedAt: null });
  expect(await readDocument(server, `deletions/${account.user.id}`)).toMatchObject({
    isFinished: true,
  });
});

test.each([
  ['a repeated call', deleteAccount],
  ['the daily job', () => processDeletions(server, Date.now())],
])('%s finishes an interrupted deletion', async (_name, resumeDeletion) => {
  await interruptDeletion();

  await resumeDeletion();

  expect(await findContactValue(server.auth, account.user.id)).toBeNull();
});

test('the daily job logs a failed account by id and continues with the next', async () => {
  await interruptDeletion(account.user);
  await interruptDeletion(account.otherUser);
  const [failedUserId, nextUserId] = [account.user.id, account.otherUser.id].sort();
  jest.spyOn(server.auth, 'deleteUser').mockRejectedValueOnce(new Error(account.user.email));

  await expect(processDeletions(server, Date.now())).rejects.toThrow('failed for 1 account');

  expect(await findContactValue(server.auth, nextUserId)).toBeNull();
  expect(logger.error).toHaveBeenCalledWith('Account deletion failed', {
    userId: failedUserId,
    cause: { name: 'Error' },
  });
});
