import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { connectAs } from '../../support/clients';
import { dropNextResponse } from '../../support/dropNextResponse';
import { enterText, openMeRow, pressButton } from '../../support/interactions';
import { stallNetwork } from '../../support/network';
import { setUpTestApp } from '../../support/testApp';
import {
  fillWizard,
  launchPublishableDraft,
  publishDraft,
  waitForStep,
} from '../../support/wizard';

const app = setUpTestApp();

test('closing the wizard during a publish says that it continues', async () => {
  await launchPublishableDraft(app);
  jest.spyOn(app.device.photoService, 'uploadFile').mockReturnValue(new Promise(() => {}));
  await pressButton('Publish');
  await screen.findByLabelText('Uploading photo');

  await pressButton('Close');

  expect(await screen.findByText(/^Still publishing/)).toBeOnTheScreen();
});

test('a resumed draft whose date has passed can be published', async () => {
  const user = await launchPublishableDraft(app);
  await screen.findByText('Draft saved');
  await app.kill();
  const pastDraft = { values: { availableFrom: '2020-01-15' } };
  await AsyncStorage.mergeItem(`v1/${user.id}/draft`, JSON.stringify(pastDraft));
  await app.launch(user, ['PostListing']);

  await pressButton('Publish');

  expect(await screen.findByText('1 of 5 active')).toBeOnTheScreen();
});

test('opening and closing the wizard leaves no draft', async () => {
  await app.launchAsNewUser();
  await pressButton('Post a listing');

  await pressButton('Close');

  await openMeRow('My Listings');
  expect(await screen.findByText('Post your first listing')).toBeOnTheScreen();
});

test('shows a failed save of the draft, and saves it on Try again', async () => {
  await app.launchAsNewUserAt(['PostListing']);
  const flatOption = await screen.findByRole('radio', { name: 'Flat' });

  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('The disk is full'));
  fireEvent.press(flatOption);

  expect(await screen.findByText('Not saved')).toBeOnTheScreen();
  await pressButton('Try again');
  expect(await screen.findByText('Draft saved')).toBeOnTheScreen();
});

test('a resumed draft offers no Start over while it is being published', async () => {
  await launchPublishableDraft(app);
  await pressButton('Close');
  await pressButton('Continue draft');
  const startOverButton = await screen.findByRole('button', { name: 'Start over' });
  stallNetwork();

  await pressButton('Publish');

  await waitFor(() => expect(startOverButton).not.toBeOnTheScreen());
});

test('Start over asks, and then discards the draft and its photo files', async () => {
  const user = await launchPublishableDraft(app);
  await pressButton('Close');
  await pressButton('Continue draft');

  await pressButton('Start over');
  await pressButton('Discard draft');

  await waitForStep(1);
  expect(screen.getByRole('radio', { name: 'Room' })).not.toBeChecked();
  expect(app.device.photoService.listLocalKeys(user.id)).toEqual([]);
});

test("sign-out removes the account's photo files", async () => {
  const user = await app.launchAsNewUser();
  await fillWizard(app);
  await pressButton('Close');

  await openMeRow('Sign out');
  await pressButton('Discard and sign out');

  await waitFor(() => expect(app.device.photoService.listLocalKeys(user.id)).toEqual([]));
});

test('a publish that is repeated after a lost reply leaves one listing with the later edit', async () => {
  const user = await launchPublishableDraft(app);
  dropNextResponse('publishListing');
  await pressButton('Publish');
  await screen.findByText(/^We couldn't reach Barsati/);

  await enterText('Title', 'Second title');
  await publishDraft();

  const backend = await connectAs(user);
  expect(await backend.listings.fetchOwnListings(user.id)).toMatchObject([
    { title: 'Second title' },
  ]);
  expect(screen.queryByText('Continue draft')).not.toBeOnTheScreen();
});
