import { getSettingsPath } from '@barsati/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { seedConversation, seedMessage, seedUser } from '../../../dev/factories/documents';
import { admin } from '../../support/admin';
import { enterText, openMeRow, pressButton } from '../../support/interactions';
import { signInWithCode } from '../../support/signIn';
import { setUpTestApp } from '../../support/testApp';

const app = setUpTestApp();

const getPushState = () => app.device.pushService.state;

function waitForSettings(user, expectedFields) {
  const settingsRef = admin.firestore.doc(getSettingsPath(user.id));
  return waitFor(async () =>
    expect((await settingsRef.get()).data()).toMatchObject(expectedFields),
  );
}

const waitForRegistration = (user) => waitForSettings(user, { pushToken: getPushState().token });

async function launchWithPermission() {
  getPushState().permission = 'granted';
  const user = await app.launchAsNewUser();
  await waitForRegistration(user);
  return user;
}

async function signOut() {
  await openMeRow('Sign out');
  await screen.findByText('Sign in or sign up');
}

async function seedThread(user, body) {
  const owner = await seedUser(admin);
  const listing = await app.seedListing({ ownerId: owner.id });
  const conversation = await seedConversation(admin, listing, user.id);
  await seedMessage(admin, conversation.id, { senderId: owner.id, body });
  return { type: 'message', conversationId: conversation.id };
}

async function launchFromMessagePush(user, body) {
  const pushData = await seedThread(user, body);
  app.device.pushService.tapPush(pushData);
  await app.launch(user);
  await screen.findByText(body);
  return pushData;
}

describe('registration', () => {
  test('registers at start and again when the token rotates', async () => {
    const user = await launchWithPermission();

    app.device.pushService.rotateToken();

    await waitForRegistration(user);
  });

  test('prompts after the first message, and not before', async () => {
    const user = await seedUser(admin);
    await launchFromMessagePush(user, 'Hello');
    expect(getPushState().promptCount).toBe(0);

    await enterText('Message', 'Is there parking?');
    await pressButton('Send');

    await waitForRegistration(user);
    expect(getPushState().promptCount).toBe(1);
  });

  test('sign-out removes the token and the delivered pushes', async () => {
    const user = await launchWithPermission();
    app.device.pushService.deliverPush({ type: 'search_alert', listingId: 'before' });

    await signOut();
    await waitForSettings(user, { pushToken: null });
    app.device.pushService.deliverPush({ type: 'search_alert', listingId: 'after' });

    expect(getPushState().displayedPushes).toEqual([]);
  });

  test('an offline sign-out removes the token on reconnect, also after a restart', async () => {
    const user = await launchWithPermission();
    app.setOffline(true);
    await signOut();
    await app.restart();
    await screen.findByText('Sign in or sign up');

    app.setOffline(false);

    await waitForSettings(user, { pushToken: null });
  });

  test("a slow pending removal leaves the next account's registration", async () => {
    await launchWithPermission();
    const nextUser = await seedUser(admin);
    app.setOffline(true);
    await signOut();
    const backend = await app.restart();
    const { callFunction } = backend;
    let releaseRemoval;
    const removalDelay = new Promise((resolve) => (releaseRemoval = resolve));
    const completedCalls = [];
    backend.callFunction = async (name, payload) => {
      if (name === 'removePushToken') await removalDelay;
      return callFunction(name, payload).finally(() => completedCalls.push(name));
    };

    app.setOffline(false);
    await signInWithCode(nextUser.email);
    await screen.findByText('No places match — widen filters');
    releaseRemoval();

    await waitFor(() => expect(completedCalls).toContain('removePushToken'));
    await waitForRegistration(nextUser);
    expect(completedCalls.find((name) => name.endsWith('PushToken'))).toBe('removePushToken');
  });

  test('registers again when a timed-out removal reaches the server late', async () => {
    const user = await launchWithPermission();

    await admin.firestore.doc(getSettingsPath(user.id)).update({ pushToken: null });

    await waitForRegistration(user);
  });
});

describe('pushes and links', () => {
  test('only another thread shows a banner, and a tap on it opens that thread', async () => {
    const user = await seedUser(admin);
    const openThreadPush = await launchFromMessagePush(user, 'In the open thread');
    const otherThreadPush = await seedThread(user, 'In the other thread');

    app.device.pushService.deliverPush(openThreadPush);
    app.device.pushService.deliverPush(otherThreadPush);
    act(() => app.device.pushService.tapPush(otherThreadPush));

    expect(getPushState().displayedPushes).toEqual([otherThreadPush]);
    expect(await screen.findByText('In the other thread')).toBeOnTheScreen();
  });

  test('a link that starts the app opens its listing after sign-in', async () => {
    const user = await seedUser(admin);
    const listing = await app.seedListing({ description: 'The linked description' });
    jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(`barsati://listings/${listing.id}`);
    await app.launch();

    await signInWithCode(user.email);

    expect(await screen.findByText('The linked description')).toBeOnTheScreen();
  });

  test('the running app ignores a malformed link and opens a valid one', async () => {
    const listing = await app.seedListing({ description: 'The linked description' });
    const { mock } = jest.mocked(Linking.addEventListener).mockClear();
    const openUrl = (url) => act(() => mock.calls.forEach(([, listener]) => listener({ url })));
    await app.launchAsNewUser();

    openUrl('barsati://listings/a/b');
    expect(screen.getByText(/^Hi, /)).toBeOnTheScreen();
    openUrl(`barsati://listings/${listing.id}`);

    expect(await screen.findByText('The linked description')).toBeOnTheScreen();
  });
});

describe('Notification settings', () => {
  test('saves a toggle and leaves the others', async () => {
    const user = await app.launchAsNewUser();
    await openMeRow('Notification settings');

    fireEvent(await screen.findByRole('switch', { name: 'Responses' }), 'valueChange', false);

    await screen.findByRole('switch', { name: 'Responses', checked: false });
    await waitForSettings(user, {
      notifyMessages: true,
      notifyResponses: false,
      notifySearchAlerts: true,
    });
  });

  test('asks for the permission and registers', async () => {
    const user = await app.launchAsNewUser();
    await openMeRow('Notification settings');

    await pressButton('Turn on notifications');

    await waitForRegistration(user);
    await waitFor(() => expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen());
  });

  test('links to the system settings, and checks the permission again on return', async () => {
    getPushState().permission = 'denied';
    const user = await app.launchAsNewUser();
    await openMeRow('Notification settings');

    await pressButton('Open phone settings');
    app.setForeground(false);
    getPushState().permission = 'granted';
    app.setForeground(true);

    expect(Linking.openSettings).toHaveBeenCalled();
    await waitForRegistration(user);
    await waitFor(() => expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen());
  });
});
