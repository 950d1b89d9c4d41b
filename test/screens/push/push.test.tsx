import { getSettingsPath } from '@barsati/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { seedUser } from '../../../dev/factories/documents';
import { admin } from '../../support/admin';
import { openMeRow, pressButton } from '../../support/interactions';
import { signInWithCode } from '../../support/signIn';
import { setUpTestApp } from '../../support/testApp';
import { launchThread, seedChat, sendText } from '../chat/chatFixtures';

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
  const user = await app.launchAsNewUserAt(['Me']);
  await waitForRegistration(user);
  return user;
}

async function signOut() {
  await pressButton('Sign out');
  await screen.findByText('Sign in or sign up');
}

describe('registration', () => {
  test('registers at start and again when the token rotates', async () => {
    const user = await launchWithPermission();

    app.device.pushService.rotateToken();

    await waitForRegistration(user);
  });

  test('a change of another setting does not request the token again', async () => {
    const user = await launchWithPermission();
    await app.waitForStoredText(user, 'settings', getPushState().token.value);
    const registerSpy = jest.spyOn(app.device.pushService, 'register');

    await admin.firestore.doc(getSettingsPath(user.id)).update({ notifyMessages: false });

    await app.waitForStoredText(user, 'settings', '"notifyMessages":false');
    expect(registerSpy).not.toHaveBeenCalled();
  });

  test('prompts after the first message, and not before', async () => {
    const { seeker, conversationId } = await seedChat(app);
    await launchThread(app, seeker, conversationId);
    expect(getPushState().promptCount).toBe(0);

    await sendText('Is there parking?');

    await waitForRegistration(seeker);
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
    const user = await app.launchAsNewUserAt(['NotificationSettings']);

    await pressButton('Turn on notifications');

    await waitForRegistration(user);
    await waitFor(() => expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen());
  });

  test('links to the system settings, and checks the permission again on return', async () => {
    getPushState().permission = 'denied';
    const user = await app.launchAsNewUserAt(['NotificationSettings']);

    await pressButton('Open phone settings');
    app.setForeground(false);
    getPushState().permission = 'granted';
    app.setForeground(true);

    expect(Linking.openSettings).toHaveBeenCalled();
    await waitForRegistration(user);
    await waitFor(() => expect(screen.queryByText('Notifications are off')).not.toBeOnTheScreen());
  });
});
