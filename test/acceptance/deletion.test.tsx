import { screen } from '@testing-library/react-native';

import { seedUser } from '../../dev/factories/documents';
import { admin } from '../support/admin';
import { openMeRow, pressButton } from '../support/interactions';
import { signInWithCode } from '../support/signIn';
import { setUpTestApp } from '../support/testApp';

const app = setUpTestApp();

test('acceptance 12: after Delete account, sign-in shows an empty profile and the listings are gone', async () => {
  const owner = await seedUser(admin);
  await app.seedListing({ ownerId: owner.id, title: 'The old listing' });
  await app.launch(owner);
  await screen.findByText('The old listing');

  await openMeRow('Delete account');
  await pressButton('Delete my account');
  await pressButton('Delete for good');
  await signInWithCode(owner.email);

  expect(await screen.findByText('Profile Setup')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
  await app.switchUser(await seedUser(admin));
  expect(await screen.findByText('No places match — widen filters')).toBeOnTheScreen();
});
