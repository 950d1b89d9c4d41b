import { getListingPath, getProfilePath, getRequirementPath } from '@barsati/domain';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { seedListing, seedRequirement, seedUser } from '../../../dev/factories/documents';
import { runOperator } from '../../../scripts/operatorCommands';
import { readDocument } from '../../support/readDocuments';
import { setUpTestServer } from '../../support/testServer';
import { signIn } from '../support/signIn';

const HIDDEN_AS_FAKE = { status: 'hidden', hiddenReason: 'fake' } as const;
const EXACT_LOCALITY = { name: 'Baner', lat: 18.5591234, lng: 73.7871234 };
const server = setUpTestServer();

const runCommand = (...args) => runOperator(['--project', 'demo-barsati', ...args], () => server);
const readProfile = ({ id }) => readDocument(server, getProfilePath(id));
const readListing = ({ id }) => readDocument(server, getListingPath(id));

test.each(['user-1', 'Meera@Example.com', '98765 43210'])(
  'grants the moderator role to the user named %s',
  async (target) => {
    const user = await seedUser(server, { id: 'user-1', email: 'meera@example.com' });
    await server.auth.updateUser(user.id, { phoneNumber: '+919876543210' });

    const output = await runCommand('grant-moderator', target);

    expect(output).toBe('Set isModerator of user-1 to true');
    expect(await readProfile(user)).toMatchObject({ isModerator: true });
  },
);

test('revokes the moderator role', async () => {
  const user = await seedUser(server, { isModerator: true });

  await runCommand('revoke-moderator', user.id);

  expect(await readProfile(user)).toMatchObject({ isModerator: false });
});

test('lifts a suspension and restores only the posts that it hid', async () => {
  const user = await seedUser(server, { suspendedAt: Date.now() });
  const fakeListing = await seedListing(server, { ownerId: user.id, ...HIDDEN_AS_FAKE });
  const listing = await seedListing(server, {
    ownerId: user.id,
    status: 'hidden',
    hiddenReason: 'account_suspended',
  });

  await runCommand('lift-suspension', user.email);

  expect(await readProfile(user)).toMatchObject({ suspendedAt: null });
  expect(await readListing(listing)).toMatchObject({ status: 'filled', hiddenReason: null });
  expect(await readListing(fakeListing)).toMatchObject(HIDDEN_AS_FAKE);
});

test('restores a listing as filled, which its owner can reopen', async () => {
  const user = await seedUser(server);
  const listing = await seedListing(server, { ownerId: user.id, ...HIDDEN_AS_FAKE });

  await runCommand('restore-listing', listing.id);

  expect(await readListing(listing)).toMatchObject({ status: 'filled', hiddenReason: null });
  await server.callAs(user, 'setListingStatus', { listingId: listing.id, status: 'active' });
  expect(await readListing(listing)).toMatchObject({ status: 'active' });
});

test('restores a requirement as closed', async () => {
  const user = await seedUser(server);
  const { id } = await seedRequirement(server, { userId: user.id, ...HIDDEN_AS_FAKE });

  await runCommand('restore-requirement', id);

  expect(await readDocument(server, getRequirementPath(id))).toMatchObject({ status: 'closed' });
});

test.each([
  ['is suspended', { suspendedAt: 1 }, HIDDEN_AS_FAKE],
  ['is deleted', { deletedAt: 1 }, HIDDEN_AS_FAKE],
  ['is not hidden', {}, {}],
])('restore-listing fails with "%s"', async (expected, userFields, listingFields) => {
  const user = await seedUser(server, userFields);
  const { id } = await seedListing(server, { ownerId: user.id, ...listingFields });

  await expect(runCommand('restore-listing', id)).rejects.toThrow(expected);
});

test.each([
  ['grant-moderator', 'is deleted', { deletedAt: 1 }],
  ['lift-suspension', 'is not suspended', {}],
])('%s fails with "%s"', async (command, expected, userFields) => {
  const user = await seedUser(server, userFields);

  await expect(runCommand(command, user.id)).rejects.toThrow(expected);
});

test.each([
  ['grant-moderator nobody@example.com', 'No account has email nobody@example.com'],
  ['grant-moderator missing-user', 'No account has uid missing-user'],
  ['grant-moderator 98765 43210', 'Expected --project, one command and one target'],
  ['grant-moderator', 'Expected --project, one command and one target'],
  ['restore-listing missing-listing', 'listings/missing-listing does not exist'],
  ['restore-listing a/private/location', 'Invalid target'],
  ['promote user-1', 'Unknown command "promote"'],
])('"%s" fails with "%s"', async (commandLine, expected) => {
  await expect(runCommand(...commandLine.split(' '))).rejects.toThrow(expected);
});

describe('migrate', () => {
  async function runMigration(hmacSecret = server.getHmacSecret()) {
    const directory = await mkdtemp(join(tmpdir(), 'operator-'));
    const secretPath = join(directory, 'hmac-secret');
    await writeFile(secretPath, hmacSecret);
    return runCommand('migrate', secretPath).finally(() => rm(directory, { recursive: true }));
  }

  test('links an account that has not signed in since release 1.0.0', async () => {
    const user = await seedUser(server);

    await runMigration();
    await server.auth.deleteUser(user.id);

    expect(await signIn(server, user.email)).toMatchObject({ id: user.id });
  });

  test('skips linked and deleted accounts', async () => {
    await signIn(server, 'meera@example.com');
    await seedUser(server, { deletedAt: 1 });
    await seedUser(server);

    expect(await runMigration()).toMatch('Linked 1 account(s)');
  });

  test("snaps a requirement's exact position, and changes nothing else", async () => {
    const { id } = await seedRequirement(server, { localities: [EXACT_LOCALITY] });
    const storedFields = await readDocument(server, getRequirementPath(id));

    await runMigration();

    expect(await readDocument(server, getRequirementPath(id))).toEqual({
      ...storedFields,
      localities: [{ name: 'Baner', lat: 18.56, lng: 73.7875 }],
      minLat: 18.56,
      maxLat: 18.56,
      minLng: 73.7875,
      maxLng: 73.7875,
    });
  });

  test('changes nothing when repeated', async () => {
    await seedUser(server);
    await seedRequirement(server, { localities: [EXACT_LOCALITY] });
    await runMigration();

    expect(await runMigration()).toBe('Linked 0 account(s) and snapped 0 requirement(s)');
  });

  test('refuses an empty file', async () => {
    await expect(runMigration('')).rejects.toThrow('Expected HMAC_SECRET');
  });
});

test('prints the usage for --help', async () => {
  expect(await runCommand('--help')).toMatch(/^Usage: /);
});
