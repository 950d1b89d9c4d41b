import { screen, within } from '@testing-library/react-native';

import { seedUser } from '../../dev/factories/documents';
import { admin } from '../support/admin';
import { openTab } from '../support/interactions';
import { setUpTestApp } from '../support/testApp';

const app = setUpTestApp();

test('acceptance 8: one shared tag of three and overlapping budgets show 60% on the card', async () => {
  const author = await seedUser(admin, { name: 'Kabir Malhotra' });
  await app.seedRequirement({
    userId: author.id,
    lifestyleTags: ['veg', 'wfh'],
    budgetMin: 8000,
    budgetMax: 10_000,
  });
  await app.launchAsNewUser({
    lifestyleTags: ['veg', 'early_sleeper'],
    settings: { budgetMin: 6000, budgetMax: 9000 },
  });

  await openTab('Flatmates');

  const card = await screen.findByRole('link', { name: /Kabir Malhotra/ });
  expect(await within(card).findByText('60%')).toBeOnTheScreen();
});
