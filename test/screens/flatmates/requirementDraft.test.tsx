import { DAY_MS, getCalendarDate } from '@barsati/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { enterText, pressButton, pressRadio } from '../../support/interactions';
import { stallNetwork } from '../../support/network';
import { setUpTestApp } from '../../support/testApp';
import {
  ACTIVE_REQUIREMENTS_AT_LIMIT,
  chooseMoveInDate,
  fillRequiredFields,
  LIMIT_MESSAGE,
  openForm,
} from './requirementFixtures';

const app = setUpTestApp();

describe('The requirement draft', () => {
  const NOTE = 'Near the metro';
  const getDraftKey = (user: { id: string }) => `v1/${user.id}/requirementDraft`;
  const readDraft = async (user: { id: string }) =>
    JSON.parse(await AsyncStorage.getItem(getDraftKey(user)));
  const waitForDraftRemoval = (user: { id: string }) =>
    waitFor(async () => expect(await readDraft(user)).toBeNull());

  async function createDraft(fillOtherFields = async () => {}) {
    const user = await openForm(app);
    await fillOtherFields();
    await enterText('Note (optional)', NOTE);
    await app.waitForStoredText(user, 'requirementDraft', NOTE);
    return user;
  }

  const createCompleteDraft = () => createDraft(fillRequiredFields);
  const restartAndOpenForm = () => app.restart(['PostRequirement']);

  test('restores incomplete and invalid input after a restart', async () => {
    const user = await openForm(app);
    await pressRadio('PG');
    await enterText('Maximum budget', 'not sure');
    await app.waitForStoredText(user, 'requirementDraft', 'not sure');

    await restartAndOpenForm();

    expect(await screen.findByDisplayValue('not sure')).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'PG' })).toBeChecked();
  });

  test('is removed by a publish', async () => {
    const user = await createCompleteDraft();

    await pressButton('Publish');

    await screen.findByText('1 of 3 active');
    await waitForDraftRemoval(user);
  });

  test('is removed by Start over, which empties the form', async () => {
    const user = await createDraft();
    await restartAndOpenForm();

    await pressButton('Start over');
    await pressButton('Discard draft');

    await waitForDraftRemoval(user);
    expect(await screen.findByLabelText('Note (optional)')).toHaveDisplayValue('');
  });

  test('offers no Start over while it is being published', async () => {
    await createCompleteDraft();
    await restartAndOpenForm();
    const startOverButton = await screen.findByRole('button', { name: 'Start over' });
    stallNetwork();

    await pressButton('Publish');

    await waitFor(() => expect(startOverButton).not.toBeOnTheScreen());
  });

  test('is removed by Discard, also with no edit since the restart', async () => {
    const user = await createDraft();
    await app.restart(['MyRequirements', 'PostRequirement']);
    await screen.findByDisplayValue(NOTE);

    await pressButton('Go back');
    await pressButton('Discard changes');

    await waitForDraftRemoval(user);
  });

  test('is removed when the only change is undone', async () => {
    const user = await openForm(app);
    await enterText('Note (optional)', NOTE);
    await app.waitForStoredText(user, 'requirementDraft', NOTE);

    await enterText('Note (optional)', '');

    await waitForDraftRemoval(user);
  });

  test('does not open when its requirement is already published', async () => {
    const user = await createDraft();
    const { requirementId } = await readDraft(user);
    await app.seedRequirement({ id: requirementId, userId: user.id });
    await app.restart(['Flatmates']);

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

  test('is replaced by the limit message after Start over', async () => {
    const user = await createDraft();
    await Promise.all(
      ACTIVE_REQUIREMENTS_AT_LIMIT.map(() => app.seedRequirement({ userId: user.id })),
    );
    await restartAndOpenForm();

    await pressButton('Start over');
    await pressButton('Discard draft');

    expect(await screen.findByText(LIMIT_MESSAGE)).toBeOnTheScreen();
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
    await app.restart(['Me']);
    await pressButton('My Requirements');

    await pressButton('Edit');
    await screen.findByDisplayValue('Published note');
    await enterText('Note (optional)', 'Edited note');
    await pressButton('Save');
    await pressButton('Post a requirement');

    expect(await screen.findByDisplayValue(NOTE)).toBeOnTheScreen();
  });

  test('makes sign-out ask first', async () => {
    await createDraft();
    await app.restart(['Me']);

    await pressButton('Sign out');

    expect(await screen.findByText('This discards your draft requirement.')).toBeOnTheScreen();
  });
});
