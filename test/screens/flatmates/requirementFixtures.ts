import { DAY_MS, MAX_ACTIVE_REQUIREMENTS } from '@barsati/domain';
import { fireEvent, screen } from '@testing-library/react-native';

import { seedUser } from '../../../dev/factories/documents';
import { admin } from '../../support/admin';
import { pressButton } from '../../support/interactions';

export const LIMIT_MESSAGE = /at most 3 active requirements/;
export const ACTIVE_REQUIREMENTS_AT_LIMIT = Array.from(
  { length: MAX_ACTIVE_REQUIREMENTS },
  () => ({}),
);

export async function openMyRequirements(app, requirementOverrides: object[] = []) {
  const user = await seedUser(admin);
  await Promise.all(
    requirementOverrides.map((overrides) => app.seedRequirement({ userId: user.id, ...overrides })),
  );
  await app.launch(user, ['MyRequirements']);
  return user;
}

export function openForm(app, routes = ['PostRequirement']) {
  return app.launchAsNewUserAt(routes, {
    lifestyleTags: ['veg'],
    settings: { budgetMin: 6000, budgetMax: 9000 },
  });
}

export async function chooseMoveInDate(dayOffset: number) {
  await pressButton('Move-in date');
  fireEvent(
    await screen.findByLabelText('Date picker'),
    'valueChange',
    {},
    new Date(Date.now() + dayOffset * DAY_MS),
  );
  await pressButton('Done');
}

export async function fillRequiredFields() {
  await pressButton('Add locality');
  await pressButton('HSR Layout');
  await chooseMoveInDate(10);
}

export async function readRequirements(user: { id: string }) {
  const { docs } = await admin.firestore
    .collection('requirements')
    .where('userId', '==', user.id)
    .get();
  return docs.map((snapshot) => snapshot.data());
}
