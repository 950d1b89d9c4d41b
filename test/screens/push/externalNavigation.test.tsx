import { DAY_MS } from '@barsati/domain';
import { act, screen } from '@testing-library/react-native';
import { Keyboard, Linking } from 'react-native';

import { seedConversation, seedMessage, seedUser } from '../../../dev/factories/documents';
import { buildListing } from '../../../dev/factories/values';
import { admin } from '../../support/admin';
import { enterText, openMeRow, pressButton } from '../../support/interactions';
import { signInWithCode } from '../../support/signIn';
import { setUpTestApp } from '../../support/testApp';

const DESCRIPTION = 'Only Listing Detail shows this description';

const app = setUpTestApp();

const tapPush = (data) => act(() => app.device.pushService.tapPush(data));

/** Seeds a thread in which `user` has received `body`, and returns the data of that push. */
async function seedMessagePush(user, body: string) {
  const owner = await seedUser(admin);
  const conversation = await seedConversation(admin, buildListing({ ownerId: owner.id }), user.id);
  await seedMessage(admin, conversation.id, { senderId: owner.id, body });
  return { type: 'message', conversationId: conversation.id };
}

/** Starts the app with a tap on `openPush`. */
async function launchWithTwoThreads() {
  const user = await seedUser(admin);
  const openPush = await seedMessagePush(user, 'In the open thread');
  const otherPush = await seedMessagePush(user, 'In the other thread');
  tapPush(openPush);
  await app.launch(user);
  await screen.findByText('In the open thread');
  return { openPush, otherPush };
}

describe('a message push', () => {
  test('shows a banner unless its thread is open', async () => {
    const { openPush, otherPush } = await launchWithTwoThreads();

    app.device.pushService.deliverPush(openPush);
    app.device.pushService.deliverPush(otherPush);

    expect(app.device.pushService.state.displayedPushes).toEqual([otherPush]);
  });

  test('opens over another thread, which keeps its typed text', async () => {
    const { otherPush } = await launchWithTwoThreads();
    await enterText('Message', 'Half a thought');

    tapPush(otherPush);
    await screen.findByText('In the other thread');
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
    await pressButton('Go back');

    await screen.findByText('In the open thread');
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Half a thought');
  });

  test('dismisses the keyboard of the screen that it covers', async () => {
    const { otherPush } = await launchWithTwoThreads();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    tapPush(otherPush);

    expect(dismissKeyboard).toHaveBeenCalled();
  });

  test('adds no screen when its thread is open', async () => {
    const { openPush } = await launchWithTwoThreads();

    tapPush(openPush);
    await pressButton('Go back');

    expect(await screen.findByText(/^Hi, /)).toBeOnTheScreen();
  });

  test('opens over an unsaved form, which keeps its input', async () => {
    const user = await app.launchAsNewUser();
    await openMeRow('Edit Profile');
    await enterText('Name', 'Unsaved Name');

    tapPush(await seedMessagePush(user, 'Come on Saturday'));
    await screen.findByText('Come on Saturday');
    await pressButton('Go back');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Unsaved Name');
  });

  test('stays open when the form under it finishes saving', async () => {
    const user = await app.launchAsNewUser();
    const push = await seedMessagePush(user, 'Come on Saturday');
    await openMeRow('Edit Profile');
    await enterText('Name', 'Saved Name');

    await pressButton('Save');
    tapPush(push);

    await app.waitForStoredText(user, 'profile', 'Saved Name');
    expect(await screen.findByText('Come on Saturday')).toBeOnTheScreen();
  });
});

test('a visit push opens the proposal', async () => {
  const [user, owner] = await Promise.all([app.launchAsNewUser(), seedUser(admin)]);
  const proposedAt = Date.now();
  const visit = {
    id: 'visit',
    proposerId: owner.id,
    proposedAt,
    startsAt: proposedAt + DAY_MS,
    status: 'proposed',
  };
  const { id } = await seedConversation(admin, buildListing({ ownerId: owner.id }), user.id, {
    visit,
  });

  tapPush({ type: 'visit', conversationId: id });

  expect(await screen.findByRole('button', { name: 'Accept' })).toBeOnTheScreen();
});

test('a search alert push opens its listing', async () => {
  await app.launchAsNewUser();
  const listing = await app.seedListing({ description: DESCRIPTION });

  tapPush({ type: 'search_alert', listingId: listing.id });

  expect(await screen.findByText(DESCRIPTION)).toBeOnTheScreen();
});

test('a confirmation push opens the listing with "Still available?"', async () => {
  const owner = await seedUser(admin);
  const confirmedAt = Date.now() - 15 * DAY_MS;
  const listing = await app.seedListing({
    ownerId: owner.id,
    description: DESCRIPTION,
    confirmedAt,
  });

  tapPush({ type: 'listing_confirmation', listingId: listing.id });
  await app.launch(owner);

  await screen.findByText(DESCRIPTION);
  expect(screen.getByRole('button', { name: 'Yes, still available' })).toBeOnTheScreen();
});

describe('a listing link', () => {
  test('that starts the app opens its listing after sign-in', async () => {
    const user = await seedUser(admin);
    const listing = await app.seedListing({ description: DESCRIPTION });
    jest.mocked(Linking.getInitialURL).mockResolvedValueOnce(`barsati://listings/${listing.id}`);
    await app.launch();

    await signInWithCode(user.email);

    expect(await screen.findByText(DESCRIPTION)).toBeOnTheScreen();
  });

  test('opens in the running app, which ignores a malformed one', async () => {
    const listing = await app.seedListing({ description: DESCRIPTION });
    const { mock } = jest.mocked(Linking.addEventListener);
    const openUrl = (url) => act(() => mock.calls.forEach(([, listener]) => listener({ url })));
    await app.launchAsNewUser();

    openUrl('barsati://listings/a/b');
    expect(screen.getByText(/^Hi, /)).toBeOnTheScreen();
    openUrl(`barsati://listings/${listing.id}`);

    expect(await screen.findByText(DESCRIPTION)).toBeOnTheScreen();
  });
});
