import { DAY_MS, getCalendarDate, getRequirementPath, snapToGrid } from '@barsati/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { admin } from '../../support/admin';
import { dropNextResponse } from '../../support/dropNextResponse';
import { enterText, openTab, pressButton, pressLink, pressRadio } from '../../support/interactions';
import { setUpTestApp } from '../../support/testApp';
import { mockMapCamera, openMap } from '../map/mapControls';
import {
  ACTIVE_REQUIREMENTS_AT_LIMIT,
  chooseMoveInDate,
  fillRequiredFields,
  LIMIT_MESSAGE,
  openForm,
  openMyRequirements,
  readRequirements,
} from './requirementFixtures';

const app = setUpTestApp();

describe('Post Requirement', () => {
  test("publishes the nearest locality, and not the user's own position", async () => {
    const { whitefield } = app.city;
    const coordinates = { lat: whitefield.lat + 0.008, lng: whitefield.lng };
    app.device.locationService.requestPosition.mockResolvedValue({ coordinates });
    mockMapCamera();
    const user = await app.launchAsNewUserAt(['Map'], {
      settings: { budgetMin: 6000, budgetMax: 9000 },
    });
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
    const user = await openForm(app);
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
    await openForm(app);
    await enterText('Minimum budget', '20000');
    await pressButton('Publish');

    expect(await screen.findByText('Add at least one locality')).toBeOnTheScreen();
    expect(screen.getByText('Maximum must be at least the minimum')).toBeOnTheScreen();
    expect(screen.getByRole('alert', { name: /Choose a date/ })).toBeOnTheScreen();
  });

  test('a retry after a lost response leaves one requirement, with the latest input', async () => {
    const user = await openForm(app);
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
    await openForm(app, ['MyRequirements', 'PostRequirement']);
    await enterText('Note (optional)', 'Near the metro');
    app.setOffline(true);
    expect(screen.getByRole('button', { name: 'Publish' })).toBeDisabled();

    await pressButton('Go back');
    await pressButton('Keep editing');

    expect(await screen.findByDisplayValue('Near the metro')).toBeOnTheScreen();
  });

  test('opens offline before own requirements have loaded, and publishes after a reconnect', async () => {
    await app.launchAsNewUserAt(['Flatmates'], { settings: { budgetMin: 6000, budgetMax: 9000 } });
    app.setOffline(true);
    await pressButton('Post a requirement');
    await fillRequiredFields();

    app.setOffline(false);
    await pressButton('Publish');

    expect(await screen.findByText('1 of 3 active')).toBeOnTheScreen();
  });

  test('states the limit before the form', async () => {
    await openMyRequirements(app, ACTIVE_REQUIREMENTS_AT_LIMIT);

    await pressButton('Post a requirement');

    expect(await screen.findByText(LIMIT_MESSAGE)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Publish' })).not.toBeOnTheScreen();
  });

  test('keeps the form when another phone reaches the limit first', async () => {
    const user = await openForm(app);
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

describe('My Requirements', () => {
  test('disables Edit offline', async () => {
    await openMyRequirements(app, [{}]);
    await screen.findByText('1 of 3 active');

    app.setOffline(true);

    expect(screen.getByRole('button', { name: 'Edit' })).toBeDisabled();
  });

  test('closes a requirement, with Undo', async () => {
    await openMyRequirements(app, [{}]);

    await pressButton('Close requirement');
    expect(await screen.findByText('Closed')).toBeOnTheScreen();

    await pressButton('Undo');
    expect(await screen.findByText('Active')).toBeOnTheScreen();
  });

  test('refuses to reopen past the limit', async () => {
    await openMyRequirements(app, [...ACTIVE_REQUIREMENTS_AT_LIMIT, { status: 'closed' }]);

    await pressButton('Reopen requirement');

    expect(await screen.findByText(LIMIT_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByText('Closed')).toBeOnTheScreen();
  });

  test('edits a requirement whose move-in date has passed, from its detail', async () => {
    await openMyRequirements(app, [{ moveInDate: getCalendarDate(Date.now() - 5 * DAY_MS) }]);
    await pressLink(/Looking for a place/);
    await screen.findByText('Your requirement');

    await pressButton('Edit');
    await enterText('Maximum budget', '18k');
    await pressButton('Save');

    expect(await screen.findByText('₹8,000 – ₹18,000')).toBeOnTheScreen();
  });

  test('Edit starts from a change that another phone made after the list loaded', async () => {
    const id = randomUUID();
    await openMyRequirements(app, [{ id }]);
    await screen.findByText('1 of 3 active');
    await admin.firestore.doc(getRequirementPath(id)).update({ note: 'From another phone' });

    await pressButton('Edit');

    expect(await screen.findByLabelText('Note (optional)')).toHaveDisplayValue(
      'From another phone',
    );
  });

  test("a toast's Edit opens its own requirement over another one's form", async () => {
    const pastDate = getCalendarDate(Date.now() - 60 * DAY_MS);
    await openMyRequirements(app, [
      { note: 'Active note' },
      { note: 'Closed note', status: 'closed', moveInDate: pastDate, createdAt: 1 },
    ]);
    await pressButton('Reopen requirement');
    await waitFor(() => expect(screen.getAllByLabelText('Edit').length).toBe(3));
    const [activeCardButton, , toastButton] = screen.getAllByLabelText('Edit');

    fireEvent.press(activeCardButton);
    fireEvent.press(toastButton);

    await screen.findByDisplayValue('Closed note');
    await pressButton('Go back');
    expect(await screen.findByDisplayValue('Active note')).toBeOnTheScreen();
  });

  test('Edit does not add a locality that is stored at the same grid point', async () => {
    const { name, lat, lng } = app.city.hsrLayout;
    await openMyRequirements(app, [{ localities: [{ name, lat: lat + 0.001, lng }] }]);
    await pressButton('Edit');

    await pressButton('Add locality');
    await pressButton('HSR Layout');

    expect(await screen.findAllByRole('button', { name: 'Remove HSR Layout' })).toHaveLength(1);
  });

  test('explains a hidden requirement, and offers no Edit or Reopen', async () => {
    await openMyRequirements(app, [{ status: 'hidden', hiddenReason: 'spam' }]);

    expect(await screen.findByText('This post is hidden')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Edit|Reopen/ })).not.toBeOnTheScreen();
  });
});
