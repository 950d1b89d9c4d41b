import { toDraftValues } from '@barsati/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { seedUser } from '../../dev/factories/documents';
import { buildListing } from '../../dev/factories/values';
import { WIZARD_STEPS, type WizardStep } from '../../mobile/src/store/slices/draft';
import { admin } from './admin';
import { enterText, pressButton, pressRadio } from './interactions';
import type { setUpTestApp } from './testApp';

type TestApp = ReturnType<typeof setUpTestApp>;

export const waitForStep = (stepNumber: number) => screen.findByText(`Step ${stepNumber} of 4`);

/** Presses Next and waits for step `stepNumber`. */
export async function advanceToStep(stepNumber: number) {
  await pressButton('Next');
  await waitForStep(stepNumber);
}

export async function completeBasicsStep({
  propertyType = 'Room',
  occupancy = 'Single',
  furnishing = 'Semi',
} = {}) {
  await pressRadio(propertyType);
  await pressRadio(occupancy);
  await pressRadio(furnishing);
  await advanceToStep(2);
}

export async function completeLocationStep({ locality = 'Koramangala' } = {}) {
  await pressButton('Search for the address');
  await enterText('Search localities', locality);
  await pressButton(locality);
  await pressButton('Confirm pin');
  await advanceToStep(3);
}

export async function completeTermsStep({ rent = '12000' } = {}) {
  await enterText(/^Rent per month/, rent);
  await advanceToStep(4);
}

export const getPhotoCount = () => screen.queryAllByLabelText(/^Remove photo \d/).length;

export async function addPhotos(app: TestApp, sampleNames: string[], sourceLabel = 'Gallery') {
  const expectedCount = getPhotoCount() + sampleNames.length;
  app.device.photoService.selectSamples(sampleNames);
  await pressButton(sourceLabel);
  await waitFor(() => expect(getPhotoCount()).toBe(expectedCount));
}

/** Opens the wizard from the Listings tab or My Listings and fills it in, without publishing. */
export async function fillWizard(
  app: TestApp,
  { title = 'Sunny room', sampleNames = ['bedroom-1'], ...stepValues } = {},
) {
  await pressButton('Post a listing');
  await completeBasicsStep(stepValues);
  await completeLocationStep(stepValues);
  await completeTermsStep(stepValues);
  await addPhotos(app, sampleNames);
  await enterText('Title', title);
}

/** Starts the app as a new user, on a stored draft that lacks only photos. */
export async function launchWizardAtStep(app: TestApp, step: WizardStep) {
  const user = await seedUser(admin);
  const { lat, lng } = app.city.koramangala;
  const values = toDraftValues(buildListing({ photos: [] }), { lat, lng, address: '' });
  const draft = { listingId: randomUUID(), step, values, publishAttemptCount: 0 };
  await AsyncStorage.setItem(`v1/${user.id}/draft`, JSON.stringify(draft));
  await app.launch(user, ['MyListings', 'PostListing']);
  await waitForStep(WIZARD_STEPS.indexOf(step) + 1);
  return user;
}

/** Starts the app as a new user, on the last step of a draft that can be published. */
export async function launchPublishableDraft(app: TestApp, sampleNames = ['bedroom-1']) {
  const user = await launchWizardAtStep(app, 'photos');
  await addPhotos(app, sampleNames);
  return user;
}

export async function publishDraft() {
  await pressButton('Publish');
  await screen.findByRole('heading', { name: 'My Listings' });
}
