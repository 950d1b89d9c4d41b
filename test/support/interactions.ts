import { fireEvent, screen } from '@testing-library/react-native';

import { findUnlabelledControls } from './accessibility';

type Name = string | RegExp;

/** Presses the control once it is enabled, after checking that every control has a role and a label. */
async function pressControl(role: string, name: Name) {
  const control = await screen.findByRole(role, { name, disabled: false });
  expect(findUnlabelledControls()).toEqual([]);
  fireEvent.press(control);
}

export const pressButton = (name: Name) => pressControl('button', name);
export const pressLink = (name: Name) => pressControl('link', name);
export const pressCheckbox = (name: Name) => pressControl('checkbox', name);
export const pressRadio = (name: Name) => pressControl('radio', name);
export const openTab = (name: string) => pressControl('tab', new RegExp(`^${name}`));

/** Replaces the text of the input that has `label`. */
export async function enterText(label: Name, text: string) {
  const input = await screen.findByLabelText(label);
  fireEvent.changeText(input, text);
  fireEvent(input, 'blur');
}

export async function openMeRow(name: string) {
  await openTab('Me');
  await pressButton(name);
}

export async function searchLocality(localityName: string) {
  await pressButton('Search by locality');
  await enterText('Search localities', localityName);
  await pressButton(localityName);
}
