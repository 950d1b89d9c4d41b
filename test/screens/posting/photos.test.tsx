import { MAX_LISTING_PHOTOS } from '@barsati/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { getUploadRef } from '../../../functions/src/photos/uploads';
import { admin } from '../../support/admin';
import { connectAs } from '../../support/clients';
import { openMeRow, pressButton } from '../../support/interactions';
import { setUpTestApp } from '../../support/testApp';
import {
  addPhotos,
  fillWizard,
  getPhotoCount,
  launchPublishableDraft,
  publishDraft,
} from '../../support/wizard';

const app = setUpTestApp();

test('publishes the photos in the chosen order, and then removes their local files', async () => {
  const user = await launchPublishableDraft(app, ['bedroom-1', 'living-1', 'kitchen-1']);
  const { photoService } = app.device;
  const [bedroomKey, livingKey, kitchenKey] = photoService.listLocalKeys(user.id);

  await pressButton('Photo 3');
  await pressButton('Make cover');
  await pressButton('Photo 2');
  await pressButton('Move later');
  await publishDraft();

  const [listing] = await (await connectAs(user)).listings.fetchOwnListings(user.id);
  expect(listing.photos).toEqual([kitchenKey, livingKey, bedroomKey]);
  expect(photoService.listLocalKeys(user.id)).toEqual([]);
});

test('keeps 10 photos when the picker returns more', async () => {
  await launchPublishableDraft(app);
  app.device.photoService.selectSamples(Array(MAX_LISTING_PHOTOS).fill('living-1'));

  await pressButton('Gallery');

  await waitFor(() => expect(getPhotoCount()).toBe(MAX_LISTING_PHOTOS));
  await screen.findByRole('button', { name: 'Publish', disabled: false });
  expect(screen.queryByRole('button', { name: 'Gallery' })).not.toBeOnTheScreen();
});

test('closing the wizard asks while a photo is still being compressed', async () => {
  await launchPublishableDraft(app);
  jest.spyOn(app.device.photoService, 'importPhoto').mockReturnValue(new Promise(() => {}));
  await pressButton('Gallery');
  await screen.findByRole('button', { name: 'Publish', disabled: true });

  await pressButton('Close');

  expect(await screen.findByText(/^Some photos are still being added/)).toBeOnTheScreen();
});

test.each([
  { source: 'camera', deniedLabel: 'Camera', otherLabel: 'Gallery' },
  { source: 'gallery', deniedLabel: 'Gallery', otherLabel: 'Camera' },
] as const)(
  'a denied $source links to Settings and leaves $otherLabel usable',
  async ({ source, deniedLabel, otherLabel }) => {
    await launchPublishableDraft(app);
    app.device.photoService.denySource(source);

    await pressButton(deniedLabel);
    await pressButton('Open Settings');

    expect(Linking.openSettings).toHaveBeenCalled();
    await addPhotos(app, ['living-1'], otherLabel);
  },
);

describe('when Android kills the app behind the camera', () => {
  async function restartDuringPick(buttonName: string) {
    const { photoService } = app.device;
    const pickSpy = jest.spyOn(photoService, 'pickPhotos').mockReturnValue(new Promise(() => {}));
    await pressButton(buttonName);
    await waitFor(() => expect(pickSpy).toHaveBeenCalled());
    photoService.setPendingSamples(['living-1']);
    await app.restart();
  }

  test('the wizard restores the draft and the photo', async () => {
    await app.launchAsNewUser();
    await fillWizard(app, { title: 'Typed before the camera' });

    await restartDuringPick('Camera');
    await pressButton('Post a listing');

    await waitFor(() => expect(getPhotoCount()).toBe(2));
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Typed before the camera');
    await publishDraft();
  });

  test('a profile photo goes to the profile, although the wizard opens first', async () => {
    await app.launchAsNewUserAt(['EditProfile']);
    await pressButton('Add photo');

    await restartDuringPick('Take a photo');
    await pressButton('Post a listing');
    await pressButton('Close');
    await openMeRow('Edit Profile');

    expect(await screen.findByRole('button', { name: 'Change photo' })).toBeOnTheScreen();
  });
});

test('a tap retries a failed upload, and Publish repeats it after the server has removed it', async () => {
  const user = await launchPublishableDraft(app);
  const [photoKey] = app.device.photoService.listLocalKeys(user.id);
  const uploadSpy = jest.spyOn(app.device.photoService, 'uploadFile');
  uploadSpy.mockRejectedValue(new Error('The connection was reset'));
  await pressButton('Publish');
  await screen.findByText(/^We couldn't reach Barsati/);
  uploadSpy.mockRestore();

  await pressButton(/Upload failed, tap to retry/);
  await waitFor(() => expect(screen.queryByLabelText('Uploading photo')).not.toBeOnTheScreen());
  await getUploadRef(admin.firestore, photoKey).delete({ exists: true });
  await publishDraft();

  expect((await getUploadRef(admin.firestore, photoKey).get()).exists).toBe(true);
});

test('adds a profile photo, removes it, and restores it with Undo', async () => {
  await app.launchAsNewUserAt(['EditProfile']);
  app.device.photoService.selectSamples(['study-1']);

  await pressButton('Add photo');
  await pressButton('Choose from gallery');
  await pressButton('Change photo');
  await pressButton('Remove photo');
  await screen.findByRole('button', { name: 'Add photo' });
  await pressButton('Undo');

  expect(
    await screen.findByRole('button', { name: 'Change photo', disabled: false }),
  ).toBeOnTheScreen();
});

test('says why a profile photo was refused, and saves it on Try again', async () => {
  await app.launchAsNewUserAt(['EditProfile']);
  app.device.photoService.selectSamples(['study-1']);
  jest
    .spyOn(app.device.photoService, 'uploadFile')
    .mockResolvedValueOnce({ status: 429, body: '{"reason":"daily_limit_reached"}' });

  await pressButton('Add photo');
  await pressButton('Take a photo');

  expect(await screen.findByText(/reached today's limit/)).toBeOnTheScreen();
  await pressButton('Try again');
  expect(await screen.findByText('Photo saved')).toBeOnTheScreen();
});
