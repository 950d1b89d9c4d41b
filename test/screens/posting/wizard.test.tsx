import { MIN_RENT_GUIDE_SAMPLES } from '@barsati/domain';
import { fireEvent, screen } from '@testing-library/react-native';
import { ScreenStackItem } from 'react-native-screens';

import { connectAs } from '../../support/clients';
import { enterText, pressButton, pressCheckbox, pressRadio } from '../../support/interactions';
import { setUpTestApp } from '../../support/testApp';
import {
  addPhotos,
  advanceToStep,
  completeBasicsStep,
  completeLocationStep,
  completeTermsStep,
  launchWizardAtStep,
  publishDraft,
} from '../../support/wizard';

const app = setUpTestApp();

const openTermsStep = () => launchWizardAtStep(app, 'terms');

test('Next names each missing choice', async () => {
  await app.launchAsNewUserAt(['PostListing']);
  await pressRadio('Flat');

  await pressButton('Next');

  expect(await screen.findByText('Choose the occupancy')).toBeOnTheScreen();
  expect(screen.getByText('Choose the furnishing')).toBeOnTheScreen();
});

test('publishes the optional details, and an empty deposit as 0', async () => {
  const user = await app.launchAsNewUserAt(['PostListing']);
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
  await app.launchAsNewUserAt(['PostListing']);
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

test('the iOS back swipe is disabled only while the pin picker is open', async () => {
  const isBackSwipeEnabled = () =>
    screen.UNSAFE_getAllByType(ScreenStackItem).at(-1).props.gestureEnabled;
  await app.launchAsNewUserAt(['PostListing']);
  await completeBasicsStep();

  await pressButton('Drop a pin on the map');
  expect(isBackSwipeEnabled()).toBe(false);

  await pressButton('Go back');
  expect(isBackSwipeEnabled()).toBe(true);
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

test('step 3 compares the typed rent with similar listings nearby', async () => {
  await Promise.all(
    Array.from({ length: MIN_RENT_GUIDE_SAMPLES }, () => app.seedListing({ rent: 10_000 })),
  );
  await openTermsStep();

  await enterText('Rent per month', '13k');

  expect(await screen.findByText('₹3,000 above the median')).toBeOnTheScreen();
  expect(screen.getByText('Based on 8 similar places within 3 km')).toBeOnTheScreen();
});

test('a card says "No extra charges" when the poster chose that', async () => {
  await app.launchAsNewUserAt(['Listings', 'PostListing']);
  await completeBasicsStep();
  await completeLocationStep();
  await pressCheckbox('No extra charges');
  await completeTermsStep();
  await addPhotos(app, ['bedroom-1']);
  await enterText('Title', 'All inclusive');

  await publishDraft();
  await pressButton('Go back');

  expect(await screen.findByRole('link', { name: /^All inclusive/ })).toHaveTextContent(
    /No extra charges/,
  );
});
