import { getProfilePath, getSettingsPath } from '@barsati/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { seedUser } from '../../../dev/factories/documents';
import { admin } from '../../support/admin';
import {
  enterText,
  openMeRow,
  pressButton,
  pressCheckbox,
  searchLocality,
} from '../../support/interactions';
import { signInWithCode } from '../../support/signIn';
import { setUpTestApp } from '../../support/testApp';

const app = setUpTestApp();

const readDocument = async (path) => (await admin.firestore.doc(path).get()).data();

describe('session', () => {
  test('a restart keeps the user signed in to the server', async () => {
    await app.launchAsNewUser();
    await app.kill();
    await app.seedListing({ title: 'Posted while away' });

    await app.launch();

    expect(await screen.findByText('Posted while away')).toBeOnTheScreen();
  });

  test('a start with no network opens Home from the stored profile', async () => {
    const user = await app.launchAsNewUser({ name: 'Kabir Malhotra' });
    await app.waitForStoredText(user, 'profile', 'Kabir');
    app.setOffline(true);

    await app.restart();

    expect(await screen.findByText('Hi, Kabir')).toBeOnTheScreen();
  });

  test('a corrupt stored value does not affect the other keys', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    const user = await app.launchAsNewUser({ name: 'Kabir Malhotra' });
    await app.waitForStoredText(user, 'profile', 'Kabir');
    await AsyncStorage.setItem(`v1/${user.id}/searchCriteria`, '{"center":');
    app.setOffline(true);

    await app.restart();

    expect(await screen.findByText('Hi, Kabir')).toBeOnTheScreen();
    warn.mockRestore();
  });

  test('sign-out removes every stored key of the account', async () => {
    const user = await app.launchAsNewUser();
    await app.waitForStoredText(user, 'profile', user.name);

    await openMeRow('Sign out');

    await screen.findByText('Sign in or sign up');
    await waitFor(async () =>
      expect(await AsyncStorage.getAllKeys()).not.toContainEqual(expect.stringContaining(user.id)),
    );
  });

  test('the next account does not inherit the last search', async () => {
    const nextUser = await seedUser(admin, { name: 'Rohan Verma' });
    await app.launchAsNewUser();
    await searchLocality('Whitefield');
    await openMeRow('Sign out');

    await signInWithCode(nextUser.email);

    await screen.findByText('Hi, Rohan');
    expect(screen.queryByText('Whitefield')).not.toBeOnTheScreen();
  });

  test("a change of the profile's city ends the search of a locality", async () => {
    const user = await app.launchAsNewUser({ city: 'Pune' });
    await searchLocality('Whitefield');

    await admin.firestore.doc(getProfilePath(user.id)).update({ city: 'Bengaluru' });

    await waitFor(() =>
      expect(screen.getByRole('button', { name: 'Search by locality' })).toHaveTextContent(
        /Bengaluru/,
      ),
    );
  });

  test('a return to both the foreground and the network reconnects once', async () => {
    const backend = await app.launch(await seedUser(admin));
    await screen.findByText('No places match — widen filters');
    const reconnect = jest.spyOn(backend, 'reconnect');
    app.setForeground(false);
    app.setOffline(true);
    await app.seedListing({ title: 'Posted while away' });

    app.setForeground(true);
    app.setOffline(false);

    await screen.findByText('Posted while away');
    expect(reconnect).toHaveBeenCalledTimes(1);
  });
});

test('saving the profile before the settings have loaded keeps the stored budget', async () => {
  const user = await seedUser(admin, { settings: { budgetMax: 9000 } });
  const backend = await app.launch();
  const subscribeWithNoReply = () => jest.fn();
  backend.profiles.watchSettings = () => subscribeWithNoReply;
  await signInWithCode(user.email);
  await openMeRow('Edit Profile');

  await pressButton('Save');

  await screen.findByText('Profile saved');
  expect(await readDocument(getSettingsPath(user.id))).toMatchObject({ budgetMax: 9000 });
});

describe('Edit Profile', () => {
  let user;

  beforeEach(async () => {
    user = await app.launchAsNewUserAt(['Me', 'EditProfile'], { lifestyleTags: ['veg'] });
  });

  test('shows the saved name on the Me tab', async () => {
    await enterText('Name', '  अनन्या राव ');
    await pressButton('Save');

    await screen.findByText('Profile saved');
    expect(await screen.findByText('अनन्या राव')).toBeOnTheScreen();
  });

  test('stores the budget in the private settings alone', async () => {
    await enterText('Minimum budget', '6k');
    await enterText('Maximum budget', '₹ 9,000');
    await pressButton('Save');

    await screen.findByText('Profile saved');
    expect(await readDocument(getSettingsPath(user.id))).toMatchObject({
      budgetMin: 6000,
      budgetMax: 9000,
    });
    expect(await readDocument(getProfilePath(user.id))).not.toHaveProperty('budgetMax');
  });

  test('keeps a typed budget as an unsaved change when another one arrives', async () => {
    await enterText('Maximum budget', '12k');

    await admin.firestore
      .doc(getSettingsPath(user.id))
      .update({ budgetMin: 6000, budgetMax: 9000 });

    await screen.findByDisplayValue('6,000');
    expect(screen.getByLabelText('Maximum budget')).toHaveDisplayValue('12,000');
    await pressButton('Go back');
    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('selecting a habit clears its opposite', async () => {
    await pressCheckbox('Non-veg');

    expect(screen.getByRole('checkbox', { name: 'Veg' })).not.toBeChecked();
  });

  test('rejects a one-letter name', async () => {
    await enterText('Name', 'A');
    await pressButton('Save');

    expect(await screen.findByText('Name must have at least 2 characters')).toBeOnTheScreen();
  });

  test('keeps typed text when the user declines to discard it', async () => {
    await enterText('Bio (optional)', 'I cook on Sundays');

    await pressButton('Go back');
    await pressButton('Keep editing');

    expect(await screen.findByLabelText('Bio (optional)')).toHaveDisplayValue('I cook on Sundays');
  });
});
