import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

import { enterText, pressButton } from './interactions';
import { readSentCode } from './sentRecords';

export const buildEmailAddress = () => `${randomUUID()}@example.com`;

export async function requestCode(typedContact: string) {
  await enterText('Phone number or email', typedContact);
  await pressButton('Send code');
  await screen.findByText('Enter your code');
}

export async function signInWithCode(emailAddress: string) {
  await requestCode(emailAddress);
  await enterText('6-digit code', readSentCode(emailAddress));
}
