import { MAX_ACTIVE_LISTINGS } from '@barsati/domain';
import { screen } from '@testing-library/react-native';

import { seedUser } from '../../dev/factories/documents';
import { admin } from '../support/admin';
import { enterText, pressButton } from '../support/interactions';
import { setUpTestApp } from '../support/testApp';
import {
  completeBasicsStep,
  completeLocationStep,
  fillWizard,
  getPhotoCount,
  publishDraft,
} from '../support/wizard';

const app = setUpTestApp();

test("acceptance 2: a listing with 3 photos is active in My Listings and in another user's search", async () => {
  await app.launchAsNewUser();

  await fillWizard(app, {
    title: 'Sunny room',
    sampleNames: ['bedroom-1', 'living-1', 'kitchen-1'],
  });
  await publishDraft();

  expect(await screen.findByRole('link', { name: /^Sunny room/ })).toHaveTextContent(/Active/);
  await app.switchUser(await seedUser(admin));
  expect(await screen.findByText('Sunny room', {}, { timeout: 10_000 })).toBeOnTheScreen();
});

test('acceptance 3: a rent of 200 shows its error and disables Next', async () => {
  await app.launchAsNewUser();
  await pressButton('Post a listing');
  await completeBasicsStep();
  await completeLocationStep();

  await enterText('Rent per month', '200');

  expect(await screen.findByText('Rent must be at least 500')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Next' })).toBeDisabled();
});

test('acceptance 10: offline, Publish is disabled and reopening the wizard restores the draft', async () => {
  await app.launchAsNewUser();
  await fillWizard(app, { title: 'Sunny room', rent: '14500', sampleNames: ['bedroom-1'] });

  app.setOffline(true);

  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
  await screen.findByText('Draft saved');
  await app.restart();
  await pressButton('Post a listing');
  expect(await screen.findByLabelText('Title')).toHaveDisplayValue('Sunny room');
  expect(getPhotoCount()).toBe(1);
  await pressButton('Back');
  expect(await screen.findByLabelText('Rent per month')).toHaveDisplayValue('14,500');
});

test('acceptance 11: a user with 5 active listings is told at step 1 and cannot publish a sixth', async () => {
  const owner = await seedUser(admin);
  await Promise.all(
    Array.from({ length: MAX_ACTIVE_LISTINGS }, () => app.seedListing({ ownerId: owner.id })),
  );
  await app.launch(owner);

  await pressButton('Post a listing');
  expect(await screen.findByText(/at most 5 active listings/)).toBeOnTheScreen();
  await pressButton('Close');
  await fillWizard(app);

  expect(screen.getByText(/at most 5 active listings/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();
});
