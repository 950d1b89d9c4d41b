import { fireEvent, screen } from '@testing-library/react-native';

type Name = string | RegExp;

/** Waits for the control to exist and be enabled, and presses it. */
export async function pressControl(role: string, name: Name) {
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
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
