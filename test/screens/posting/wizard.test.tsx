import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { connectAs } from '../../support/clients';
import {
  enterText,
  openMeRow,
  pressButton,
  pressCheckbox,
  pressRadio,
} from '../../support/interactions';
import { setUpTestApp } from '../../support/testApp';
import {
  addPhotos,
  advanceToStep,
  completeBasicsStep,
  completeLocationStep,
  completeTermsStep,
  fillWizard,
  publishDraft,
  waitForStep,
} from '../../support/wizard';

const app = setUpTestApp();

async function openTermsStep() {
  await app.launchAsNewUser();
  await pressButton('Post a listing');
  await completeBasicsStep();
  await completeLocationStep();
}

test('Next names each missing choice', async () => {
  await app.launchAsNewUser();
  await pressButton('Post a listing');
  await pressRadio('Flat');

  await pressButton('Next');

  expect(await screen.findByText('Choose the occupancy')).toBeOnTheScreen();
  expect(screen.getByText('Choose the furnishing')).toBeOnTheScreen();
});

test('publishes the optional details, and an empty deposit as 0', async () => {
  const user = await app.launchAsNewUser();
  await pressButton('Post a listing');
  await pressButton('More details (optional)');
  for (const label of ['Shared', '3', 'I live here', '2 BHK', 'Attached']) await pressRadio(label);
  await completeBasicsStep({ occupancy: 'Shared' });
  await completeLocationStep();
  for (const label of ['No extra charges', 'Cook', 'Painting']) await pressCheckbox(label);
  await enterText('Cook amount', '1,500');
  await enterText('Painting amount', '5k');
  await pressButton('More details (optional)');
  for (const label of ['30 days', 'No lock-in']) await pressRadio(label);
  await completeTermsStep();
  await addPhotos(app, ['twin-1']);
  await enterText('Title', 'Triple room');

  await publishDraft();

  const backend = await connectAs(user);
  expect(await backend.listings.fetchOwnListings(user.id)).toMatchObject([
    {
      posterRole: 'resident',
      bedroomCount: 2,
      peoplePerRoom: 3,
      hasAttachedBathroom: true,
      deposit: 0,
      extraCharges: [
        { type: 'cook', amount: 1500, frequency: 'monthly' },
        { type: 'painting', amount: 5000, frequency: 'one_time' },
      ],
      noticePeriodDays: 30,
      lockInMonths: 0,
    },
  ]);
});

test('a dropped pin suggests the nearest locality and clears the missing-pin error', async () => {
  await app.launchAsNewUser();
  await pressButton('Post a listing');
  await completeBasicsStep();
  await pressButton('Next');
  await screen.findByText('Set the pin on the map');

  await pressButton('Drop a pin on the map');
  const { lat: latitude, lng: longitude } = app.city.whitefield;
  fireEvent(screen.getByLabelText('Map for placing the pin'), 'regionChangeComplete', {
    nativeEvent: { region: { latitude, longitude, latitudeDelta: 0.01, longitudeDelta: 0.01 } },
  });
  await screen.findByText('Whitefield');
  await pressButton('Confirm pin');

  expect(await screen.findByLabelText('Locality')).toHaveDisplayValue('Whitefield');
  await advanceToStep(3);
});

test('raising the rent clears the error of a deposit above 10 times the rent', async () => {
  await openTermsStep();
  await enterText('Rent per month', '1000');
  await enterText('Deposit', '50000');
  await screen.findByText('Deposit can be at most 10 times the rent');

  await completeTermsStep({ rent: '5000' });

  expect(screen.getByText('Show the place')).toBeOnTheScreen();
});

test('a charge with no amount blocks Next until it is removed', async () => {
  await openTermsStep();
  await enterText('Rent per month', '9000');
  await pressCheckbox('Food');

  await pressButton('Next');

  expect(await screen.findByText(/^Charge must be one amount/)).toBeOnTheScreen();
  await pressCheckbox('Food');
  await advanceToStep(4);
});

test('opening and closing the wizard leaves no draft', async () => {
  await app.launchAsNewUser();
  await pressButton('Post a listing');

  await pressButton('Close');

  await openMeRow('My Listings');
  expect(await screen.findByText('Post your first listing')).toBeOnTheScreen();
});

test('shows a failed save of the draft, and saves it on Try again', async () => {
  await app.launchAsNewUser();
  await pressButton('Post a listing');
  const flatOption = await screen.findByRole('radio', { name: 'Flat' });

  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('The disk is full'));
  fireEvent.press(flatOption);

  expect(await screen.findByText('Not saved')).toBeOnTheScreen();
  await pressButton('Try again');
  expect(await screen.findByText('Draft saved')).toBeOnTheScreen();
});

test('Start over asks, and then discards the draft and its photo files', async () => {
  const user = await app.launchAsNewUser();
  await fillWizard(app);
  await pressButton('Close');
  await pressButton('Post a listing');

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
  const user = await app.launchAsNewUser();
  await fillWizard(app, { title: 'First title' });
  const sendRequest = globalThis.fetch;
  const fetchSpy = jest.spyOn(globalThis, 'fetch').mockImplementation(async (input, init) => {
    const response = await sendRequest(input, init);
    if (String(input).endsWith('/publishListing')) throw new TypeError('Network request failed');
    return response;
  });
  await pressButton('Publish');
  await screen.findByText(/^We couldn't reach Barsati/);
  fetchSpy.mockRestore();

  await enterText('Title', 'Second title');
  await publishDraft();

  const backend = await connectAs(user);
  expect(await backend.listings.fetchOwnListings(user.id)).toMatchObject([
    { title: 'Second title' },
  ]);
  expect(screen.queryByText('Continue draft')).not.toBeOnTheScreen();
});
