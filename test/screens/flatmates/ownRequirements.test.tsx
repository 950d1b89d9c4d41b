import { DAY_MS, getCalendarDate, MAX_ACTIVE_REQUIREMENTS, snapToGrid } from '@barsati/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { seedUser } from '../../../dev/factories/documents';
import { admin } from '../../support/admin';
import { dropNextResponse } from '../../support/dropNextResponse';
import {
  enterText,
  openMeRow,
  openTab,
  pressButton,
  pressLink,
  pressRadio,
} from '../../support/interactions';
import { setUpTestApp } from '../../support/testApp';
import { mockMapCamera, openMap } from '../map/mapControls';

const app = setUpTestApp();
const LIMIT_MESSAGE = /at most 3 active requirements/;
const ACTIVE_REQUIREMENTS_AT_LIMIT = Array.from({ length: MAX_ACTIVE_REQUIREMENTS }, () => ({}));

async function openMyRequirements(requirementOverrides: object[] = []) {
  const user = await seedUser(admin);
  await Promise.all(
    requirementOverrides.map((overrides) => app.seedRequirement({ userId: user.id, ...overrides })),
  );
  await app.launch(user);
  await openMeRow('My Requirements');
  return user;
}

async function openForm() {
  const user = await app.launchAsNewUser({
    lifestyleTags: ['veg'],
    settings: { budgetMin: 6000, budgetMax: 9000 },
  });
  await openTab('Flatmates');
  await pressButton('Post a requirement');
  return user;
}

async function chooseMoveInDate(dayOffset: number) {
  await pressButton('Move-in date');
  fireEvent(
    await screen.findByLabelText('Date picker'),
    'valueChange',
    {},
    new Date(Date.now() + dayOffset * DAY_MS),
  );
  await pressButton('Done');
}

async function fillRequiredFields() {
  await pressButton('Add locality');
  await pressButton('HSR Layout');
  await chooseMoveInDate(10);
}

async function readRequirements(user: { id: string }) {
  const { docs } = await admin.firestore
    .collection('requirements')
    .where('userId', '==', user.id)
    .get();
  return docs.map((snapshot) => snapshot.data());
}

describe('Post Requirement', () => {
  test("publishes the nearest locality, and not the user's own position", async () => {
    const { whitefield } = app.city;
    const coordinates = { lat: whitefield.lat + 0.008, lng: whitefield.lng };
    app.device.locationService.requestPosition.mockResolvedValue({ coordinates });
    mockMapCamera();
    const user = await app.launchAsNewUser({ settings: { budgetMin: 6000, budgetMax: 9000 } });
    await openMap();
    await pressButton('Use my location');
    await screen.findByText('Whitefield');
    await openTab('Flatmates');
    await pressButton('Post a requirement');
    await chooseMoveInDate(10);

    await pressButton('Publish');

    await screen.findByText('Your requirement is live');
    expect(await readRequirements(user)).toMatchObject([
      { localities: [{ name: 'Whitefield', ...snapToGrid(whitefield) }] },
    ]);
  });

  test("publishes with the profile's tags and budget, opens My Requirements and asks for push", async () => {
    const user = await openForm();
    await fillRequiredFields();
    await pressRadio('PG');

    await pressButton('Publish');

    expect(await screen.findByText('Looking for a PG')).toBeOnTheScreen();
    expect(screen.getByText('1 of 3 active')).toBeOnTheScreen();
    expect(await readRequirements(user)).toMatchObject([
      {
        budgetMin: 6000,
        budgetMax: 9000,
        lifestyleTags: ['veg'],
        localities: [{ name: 'HSR Layout' }],
      },
    ]);
    await waitFor(() => expect(app.device.pushService.state.promptCount).toBe(1));
  });

  test('shows the error of each invalid field', async () => {
    await openForm();
    await enterText('Minimum budget', '20000');
    await pressButton('Publish');

    expect(await screen.findByText('Add at least one locality')).toBeOnTheScreen();
    expect(screen.getByText('Maximum must be at least the minimum')).toBeOnTheScreen();
    expect(screen.getByRole('alert', { name: /Choose a date/ })).toBeOnTheScreen();
  });

  test('a retry after a lost response leaves one requirement, with the latest input', async () => {
    const user = await openForm();
    await fillRequiredFields();
    dropNextResponse('publishRequirement');
    await pressButton('Publish');
    await screen.findByText(/We couldn't reach Barsati/);
    expect(await readRequirements(user)).toHaveLength(1);

    await enterText('Note (optional)', 'Near the metro');
    await pressButton('Publish');

    await screen.findByText('1 of 3 active');
    expect(await readRequirements(user)).toMatchObject([{ note: 'Near the metro' }]);
  });

  test('keeps typed text offline, and asks before discarding it', async () => {
    await openForm();
    await enterText('Note (optional)', 'Near the metro');
    app.setOffline(true);
    expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();

    await pressButton('Go back');
    await pressButton('Keep editing');

    expect(await screen.findByDisplayValue('Near the metro')).toBeOnTheScreen();
  });

  test('opens offline before own requirements have loaded, and publishes after a reconnect', async () => {
    await app.launchAsNewUser({ settings: { budgetMin: 6000, budgetMax: 9000 } });
    await openTab('Flatmates');
    app.setOffline(true);
    await pressButton('Post a requirement');
    await fillRequiredFields();

    app.setOffline(false);
    await pressButton('Publish');

    expect(await screen.findByText('1 of 3 active')).toBeOnTheScreen();
  });

  test('states the limit before the form', async () => {
    await openMyRequirements(ACTIVE_REQUIREMENTS_AT_LIMIT);

    await pressButton('Post a requirement');

    expect(await screen.findByText(LIMIT_MESSAGE)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Publish' })).not.toBeOnTheScreen();
  });

  test('keeps the form when another phone reaches the limit first', async () => {
    const user = await openForm();
    await fillRequiredFields();
    await Promise.all(
      ACTIVE_REQUIREMENTS_AT_LIMIT.map(() => app.seedRequirement({ userId: user.id })),
    );

    await pressButton('Publish');
    await pressButton('Manage');
    await screen.findByText('3 of 3 active');
    await pressButton('Go back');

    expect(await screen.findByRole('button', { name: 'Remove HSR Layout' })).toBeOnTheScreen();
  });
});

describe('The requirement draft', () => {
  const NOTE = 'Near the metro';
  const getDraftKey = (user: { id: string }) => `v1/${user.id}/requirementDraft`;
  const readDraft = async (user: { id: string }) =>
    JSON.parse(await AsyncStorage.getItem(getDraftKey(user)));
  const waitForDraftRemoval = (user: { id: string }) =>
    waitFor(async () => expect(await readDraft(user)).toBeNull());

  async function createDraft() {
    const user = await openForm();
    await fillRequiredFields();
    await enterText('Note (optional)', NOTE);
    await app.waitForStoredText(user, 'requirementDraft', NOTE);
    return user;
  }

  async function restartAndOpenMyRequirements() {
    await app.restart();
    await openMeRow('My Requirements');
  }

  async function restartAndOpenForm() {
    await restartAndOpenMyRequirements();
    await pressButton('Post a requirement');
  }

  test('restores incomplete and invalid input after a restart', async () => {
    const user = await openForm();
    await pressRadio('PG');
    await enterText('Maximum budget', 'not sure');
    await app.waitForStoredText(user, 'requirementDraft', 'not sure');

    await restartAndOpenForm();

    expect(await screen.findByDisplayValue('not sure')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'PG' })).toBeChecked();
  });

  test('is removed by a publish', async () => {
    const user = await createDraft();

    await pressButton('Publish');

    await screen.findByText('1 of 3 active');
    await waitForDraftRemoval(user);
  });

  test('is removed by Discard, also with no edit since the restart', async () => {
    const user = await createDraft();
    await restartAndOpenForm();
    await screen.findByDisplayValue(NOTE);

    await pressButton('Go back');
    await pressButton('Discard changes');

    await waitForDraftRemoval(user);
  });

  test('is removed when the only change is undone', async () => {
    const user = await openForm();
    await enterText('Note (optional)', NOTE);
    await app.waitForStoredText(user, 'requirementDraft', NOTE);

    await enterText('Note (optional)', '');

    await waitForDraftRemoval(user);
  });

  test('does not open when its requirement is already published', async () => {
    const user = await createDraft();
    const { requirementId } = await readDraft(user);
    await app.seedRequirement({ id: requirementId, userId: user.id });
    await app.restart();
    await openTab('Flatmates');

    await pressButton('Post a requirement');

    await screen.findByRole('button', { name: 'Publish' });
    expect(screen.queryByDisplayValue(NOTE)).not.toBeOnTheScreen();
    await waitForDraftRemoval(user);
  });

  test('opens at the limit of active requirements', async () => {
    const user = await createDraft();
    await Promise.all(
      ACTIVE_REQUIREMENTS_AT_LIMIT.map(() => app.seedRequirement({ userId: user.id })),
    );

    await restartAndOpenForm();

    expect(await screen.findByDisplayValue(NOTE)).toBeOnTheScreen();
  });

  test('shows the error of a past move-in date until the date is changed', async () => {
    const user = await createDraft();
    const draft = await readDraft(user);
    draft.values.moveInDate = getCalendarDate(Date.now() - 2 * DAY_MS);
    await AsyncStorage.setItem(getDraftKey(user), JSON.stringify(draft));

    await restartAndOpenForm();
    const dateError = await screen.findByText('Choose today or a later date');

    await chooseMoveInDate(10);
    await waitFor(() => expect(dateError).not.toBeOnTheScreen());
  });

  test('is neither read nor changed by Edit Requirement', async () => {
    const user = await createDraft();
    await app.seedRequirement({ userId: user.id, note: 'Published note' });
    await restartAndOpenMyRequirements();

    await pressButton('Edit');
    await screen.findByDisplayValue('Published note');
    await enterText('Note (optional)', 'Edited note');
    await pressButton('Save');
    await pressButton('Post a requirement');

    expect(await screen.findByDisplayValue(NOTE)).toBeOnTheScreen();
  });

  test('makes sign-out ask first', async () => {
    await createDraft();
    await app.restart();

    await openMeRow('Sign out');

    expect(await screen.findByText('This discards your draft requirement.')).toBeOnTheScreen();
  });
});

describe('My Requirements', () => {
  test('disables Edit offline', async () => {
    await openMyRequirements([{}]);
    await screen.findByText('1 of 3 active');

    app.setOffline(true);

    expect(screen.getByRole('button', { name: 'Edit' })).toBeDisabled();
  });

  test('closes a requirement, with Undo', async () => {
    await openMyRequirements([{}]);

    await pressButton('Close requirement');
    expect(await screen.findByText('Closed')).toBeOnTheScreen();

    await pressButton('Undo');
    expect(await screen.findByText('Active')).toBeOnTheScreen();
  });

  test('refuses to reopen past the limit', async () => {
    await openMyRequirements([...ACTIVE_REQUIREMENTS_AT_LIMIT, { status: 'closed' }]);

    await pressButton('Reopen requirement');

    expect(await screen.findByText(LIMIT_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByText('Closed')).toBeOnTheScreen();
  });

  test('edits a requirement whose move-in date has passed, from its detail', async () => {
    await openMyRequirements([{ moveInDate: getCalendarDate(Date.now() - 5 * DAY_MS) }]);
    await pressLink(/Looking for a place/);
    await screen.findByText('Your requirement');

    await pressButton('Edit');
    await enterText('Maximum budget', '18k');
    await pressButton('Save');

    expect(await screen.findByText('₹8,000 – ₹18,000')).toBeOnTheScreen();
  });

  test('Edit does not add a locality that is stored at the same grid point', async () => {
    const { name, lat, lng } = app.city.hsrLayout;
    await openMyRequirements([{ localities: [{ name, lat: lat + 0.001, lng }] }]);
    await pressButton('Edit');

    await pressButton('Add locality');
    await pressButton('HSR Layout');

    expect(await screen.findAllByRole('button', { name: 'Remove HSR Layout' })).toHaveLength(1);
  });

  test('explains a hidden requirement, and offers no Edit or Reopen', async () => {
    await openMyRequirements([{ status: 'hidden', hiddenReason: 'spam' }]);

    expect(await screen.findByText('This post is hidden')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Edit|Reopen/ })).not.toBeOnTheScreen();
  });
});
