import fc from 'fast-check';

import { MAX_CONTACT_LENGTH } from '../limits';
import {
  codeSchema,
  contactSchema,
  extractCodeDigits,
  isIndianMobileNumber,
  parseContact,
} from './contact';

describe('parseContact', () => {
  test.each([
    '98765 43210',
    '098765-43210',
    '+91 98765 43210',
    '919876543210',
    '0091 98765 43210',
    '(+91) 9876543210',
    '+91 098765 43210',
    '98765–43210',
    '९८७६५४३२१०',
    '\u202A+91 98765 43210\u202C',
    'Tel: +919876543210',
  ])('reads %j as a phone number', (text) => {
    expect(parseContact(text)).toEqual({ type: 'phone', value: '+919876543210' });
  });

  test.each([
    ' Seeker@Example.COM ',
    'mailto:seeker@example.com',
    'Asha Rao <seeker@example.com>',
    'seeker@example.com.',
    'seeker @example. com',
    'seeker＠example.com',
  ])('reads %j as an email address', (text) => {
    expect(parseContact(text)).toEqual({ type: 'email', value: 'seeker@example.com' });
  });

  test.each([
    '',
    '98765',
    '98765432101',
    '9876543210,1',
    '9876543210, 9876543211',
    'seeker@example',
    'seeker@example,com',
    'asha rao@example.com',
    'a@example.com b@example.com',
    'A <a@example.com>, B <b@example.com>',
  ])('returns null for %j', (text) => {
    expect(parseContact(text)).toBeNull();
  });

  test('accepts at most MAX_CONTACT_LENGTH characters', () => {
    expect(parseContact('@example.com'.padStart(MAX_CONTACT_LENGTH, 'a'))).not.toBeNull();
    expect(parseContact('@example.com'.padStart(MAX_CONTACT_LENGTH + 1, 'a'))).toBeNull();
  });

  test('reads any Indian mobile number with any prefix and separator', () => {
    const property = fc.property(
      fc.stringMatching(/^[6-9]\d{9}$/),
      fc.constantFrom('', '0', '91', '+91', '0091'),
      fc.constantFrom('', ' ', '-'),
      (digits, prefix, separator) => {
        const text = [prefix, digits.slice(0, 5), digits.slice(5)].join(separator);

        expect(parseContact(text)).toEqual({ type: 'phone', value: `+91${digits}` });
      },
    );

    fc.assert(property, { seed: 1, numRuns: 500, examples: [['9198765432', '', '']] });
  });
});

test.each([
  [' ', 'Enter your phone number or email'],
  ['98765', 'Enter a 10-digit mobile number'],
  ['seeker@example', 'Enter the whole email, like name@example.com'],
])('contactSchema rejects %j with "%s"', (text, message) => {
  expect(contactSchema.safeParse(text).error.issues).toMatchObject([{ message }]);
});

test.each([
  ['+916000000000', true],
  ['+911123456789', false],
  ['+14155552671', false],
])('isIndianMobileNumber(%s) is %s', (phoneNumber, expected) => {
  expect(isIndianMobileNumber(phoneNumber)).toBe(expected);
});

test.each([
  ['01', '01'],
  ['012 345', '012345'],
  ['0123456', '012345'],
  ['०१२३४५', '012345'],
  ['Valid for 10 minutes: 012345.', '012345'],
  ['Valid for 10 minutes: 012-345', '012345'],
])('extractCodeDigits reads %j as %s', (text, expected) => {
  expect(extractCodeDigits(text)).toBe(expected);
});

test('codeSchema keeps a leading zero and removes separators', () => {
  expect(codeSchema.parse(' 012-345 ')).toBe('012345');
});

test.each(['01234', '0123456', '01234a'])('codeSchema rejects %j', (text) => {
  expect(codeSchema.safeParse(text).success).toBe(false);
});
