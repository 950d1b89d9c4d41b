import { CODE_RESEND_INTERVAL_MS, MAX_CODE_ATTEMPTS } from '@barsati/domain';
import { screen } from '@testing-library/react-native';
import { Timestamp } from 'firebase-admin/firestore';
import { randomInt } from 'node:crypto';

import { DEV_HMAC_SECRET } from '../../../dev/emulators';
import { hashContact } from '../../../functions/src/auth/hashes';
import { admin } from '../../support/admin';
import { enterText, pressButton } from '../../support/interactions';
import { setNetworkDown } from '../../support/network';
import { readSentCode } from '../../support/sentRecords';
import { buildEmailAddress, requestCode } from '../../support/signIn';
import { setUpTestApp } from '../../support/testApp';

const app = setUpTestApp();
let emailAddress;

beforeEach(async () => {
  emailAddress = buildEmailAddress();
  await app.launch();
});

afterEach(() => jest.spyOn(Date, 'now').mockRestore());

const enterWrongCode = () =>
  enterText('6-digit code', readSentCode(emailAddress) === '000000' ? '111111' : '000000');

test('signs in with a phone number typed with a space', async () => {
  const digits = String(randomInt(9_000_000_000, 9_999_999_999));
  await requestCode(`${digits.slice(0, 5)} ${digits.slice(5)}`);

  await enterText('6-digit code', readSentCode(`+91${digits}`));

  expect(await screen.findByText('Profile Setup')).toBeOnTheScreen();
});

test('accepts a whole pasted message as the code', async () => {
  await requestCode(emailAddress);

  await enterText(
    '6-digit code',
    `Valid for 10 minutes: ${readSentCode(emailAddress)} is your code`,
  );

  expect(await screen.findByText('Profile Setup')).toBeOnTheScreen();
});

test.each([
  ['98765', 'Enter a 10-digit mobile number'],
  ['seeker@example', 'Enter the whole email, like name@example.com'],
])('says what is missing from the contact %s', async (contact, expectedMessage) => {
  await enterText('Phone number or email', contact);
  await pressButton('Send code');

  expect(await screen.findByRole('alert', { name: expectedMessage })).toBeOnTheScreen();
});

test('keeps the contact under a retry message when the server is unreachable', async () => {
  await enterText('Phone number or email', emailAddress);
  setNetworkDown(true);

  await pressButton('Send code');

  expect(await screen.findByText(/Check your connection and try again/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Phone number or email')).toHaveDisplayValue(emailAddress);
});

test('counts down the tries and then invalidates the code', async () => {
  await requestCode(emailAddress);
  for (let remainingCount = MAX_CODE_ATTEMPTS - 1; remainingCount > 0; remainingCount -= 1) {
    await enterWrongCode();
    await screen.findByText(new RegExp(`That code isn't right. ${remainingCount} tr`));
  }

  await enterWrongCode();

  expect(await screen.findByText('Too many wrong tries. Ask for a new code.')).toBeOnTheScreen();
});

test('says when the code has expired', async () => {
  await requestCode(emailAddress);
  const contactHash = hashContact({ getHmacSecret: () => DEV_HMAC_SECRET }, emailAddress);
  await admin.firestore
    .doc(`signInCodes/${contactHash}`)
    .update({ expiresAt: Timestamp.fromMillis(0) });

  await enterText('6-digit code', readSentCode(emailAddress));

  expect(await screen.findByText('That code has expired. Ask for a new one.')).toBeOnTheScreen();
});

test('enables Resend only after the countdown', async () => {
  await requestCode(emailAddress);
  expect(screen.getByRole('button', { name: /^Resend code in \d+ s$/ })).toBeDisabled();

  jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime() + CODE_RESEND_INTERVAL_MS);

  expect(await screen.findByRole('button', { name: 'Resend code' })).toBeEnabled();
});

test('says how long to wait after a second request in a row', async () => {
  await requestCode(emailAddress);
  await pressButton('Go back');

  await pressButton('Send code');

  expect(await screen.findByText(/Try again in \d+ seconds/)).toBeOnTheScreen();
});
