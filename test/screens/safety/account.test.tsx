import { getProfilePath } from '@barsati/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { Timestamp } from 'firebase-admin/firestore';

import { seedBlock, seedUser } from '../../../dev/factories/documents';
import { admin } from '../../support/admin';
import { connectAs } from '../../support/clients';
import { dropNextResponse } from '../../support/dropNextResponse';
import { openMeRow, openTab, pressButton, pressLink } from '../../support/interactions';
import { setUpTestApp } from '../../support/testApp';

const app = setUpTestApp();
const NO_RESULTS = 'No places match — widen filters';

async function seedOwner(overrides = {}) {
  const owner = await seedUser(admin, { name: 'Meera Nair', ...overrides });
  await app.seedListing({ ownerId: owner.id, title: 'Sunny room' });
  return owner;
}

async function openOwnerProfile() {
  await pressLink(/Sunny room/);
  await pressLink(/^Posted by Meera Nair/);
}

async function openBlockedUsers(blockedId: string) {
  const user = await seedUser(admin);
  await seedBlock(admin, { blockerId: user.id, blockedId });
  await app.launch(user, ['Me']);
  await pressButton('Blocked users');
}

describe('public profile', () => {
  test('shows the public fields', async () => {
    await seedOwner({
      gender: 'female',
      occupation: 'student',
      bio: 'I cook on Sundays.',
      lifestyleTags: ['night_owl'],
      createdAt: Date.UTC(2026, 2, 15),
    });
    await app.launchAsNewUser();

    await openOwnerProfile();

    expect(await screen.findByText('Woman · Student · Bengaluru')).toBeOnTheScreen();
    for (const text of ['I cook on Sundays.', 'Night owl', 'Joined Mar 2026', 'Report']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('offers no Block or Report on oneself', async () => {
    await app.launch(await seedOwner());

    await openOwnerProfile();

    await screen.findByRole('button', { name: 'Edit Profile' });
    expect(screen.queryByRole('button', { name: /^(Block|Report)$/ })).not.toBeOnTheScreen();
  });

  test('shows a purged account as "Deleted user"', async () => {
    await openBlockedUsers('purged-user');

    await pressButton('Deleted user');

    expect(await screen.findByRole('heading', { name: 'Deleted user' })).toBeOnTheScreen();
  });
});

describe('blocking', () => {
  test("a block from the profile removes that user's listings from search", async () => {
    await seedOwner();
    await app.launchAsNewUser();
    await openOwnerProfile();

    await pressButton('Block');
    await screen.findByText('Block Meera?');
    await pressButton('Block');

    await screen.findByText('You blocked this user');
    await pressButton('Go back');
    await pressButton('Go back');
    expect(await screen.findByText(NO_RESULTS)).toBeOnTheScreen();
  });

  test("being blocked removes the blocker's listings, and does not name the blocker", async () => {
    const owner = await seedOwner();
    const ownerBackend = await connectAs(owner);
    const user = await app.launchAsNewUser();
    await screen.findByText('Sunny room');

    await ownerBackend.blocks.createBlock({ blockerId: owner.id, blockedId: user.id });

    expect(await screen.findByText(NO_RESULTS)).toBeOnTheScreen();
    await openMeRow('Blocked users');
    expect(await screen.findByText("You haven't blocked anyone")).toBeOnTheScreen();
  });

  test('Unblock returns the listings to search', async () => {
    const [user, owner] = await Promise.all([seedUser(admin), seedOwner()]);
    await seedBlock(admin, { blockerId: user.id, blockedId: owner.id });
    await app.launch(user);
    await screen.findByText(NO_RESULTS);
    await openMeRow('Blocked users');

    await pressButton('Unblock Meera Nair');

    await screen.findByText('Unblocked Meera Nair');
    await pressButton('Go back');
    await openTab('Listings');
    expect(await screen.findByText('Sunny room')).toBeOnTheScreen();
  });

  test("a blocked user's profile offers Unblock, with Undo", async () => {
    await openBlockedUsers((await seedOwner()).id);
    await pressButton('Meera Nair');

    await pressButton('Unblock');
    await screen.findByText('Unblock Meera?');
    await pressButton('Unblock');
    await screen.findByRole('button', { name: 'Block' });
    await pressButton('Undo');

    expect(await screen.findByText('You blocked this user')).toBeOnTheScreen();
  });
});

describe('account', () => {
  test('Privacy opens before sign-in', async () => {
    await app.launch();

    await pressLink(/Privacy/i);

    expect(await screen.findByText('Town data: GeoNames, CC BY 4.0')).toBeOnTheScreen();
  });

  test('a suspension shows at once, and the account can still be deleted', async () => {
    const user = await app.launchAsNewUser();

    await admin.firestore.doc(getProfilePath(user.id)).update({ suspendedAt: Timestamp.now() });
    await screen.findByText('Your account is suspended');
    expect(screen.getByRole('button', { name: 'Sign out' })).toBeEnabled();
    await pressButton('Delete account');
    await pressButton('Delete my account');
    await pressButton('Delete for good');

    expect(await screen.findByText('Account deleted')).toBeOnTheScreen();
  });

  test('deletion clears the phone when the reply is lost', async () => {
    const user = await seedUser(admin);
    await app.launch(user);
    await app.waitForStoredText(user, 'profile', user.name);
    dropNextResponse('deleteAccount');

    await openMeRow('Delete account');
    await pressButton('Delete my account');
    await pressButton('Delete for good');

    expect(await screen.findByText('Sign in or sign up')).toBeOnTheScreen();
    await waitFor(async () => {
      const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
      expect(JSON.stringify(entries)).not.toContain(user.id);
    });
  });
});
