import { parsePhoneNumberFromString } from 'libphonenumber-js/min';
import { z } from 'zod';

import { CODE_LENGTH, MAX_CONTACT_LENGTH } from '../limits';
import { normalizeText } from '../text/normalize';

export interface Contact {
  type: 'email' | 'phone';
  /** A lower-case email address or an E.164 phone number. */
  value: string;
}

const emailSchema = z.email();

function parseEmail(text: string): Contact | null {
  // Mail apps copy "Name <address>", and keyboards add a space after a full stop, or a final one.
  const value = (/^[^<]*<([^<>]+)>$/.exec(text)?.[1] ?? text)
    .replace(/ ?@ ?/, '@')
    .replace(/@.*/, (domain) => domain.replace(/\. /g, '.'))
    .replace(/\.$/, '');
  return emailSchema.safeParse(value).success ? { type: 'email', value } : null;
}

export function parseContact(text: string): Contact | null {
  const value = normalizeText(text).replace(/^(?:mailto|tel): ?/, '');
  if (value.length > MAX_CONTACT_LENGTH) return null;
  if (value.includes('@')) return parseEmail(value);

  const phoneNumber = parsePhoneNumberFromString(value.replace(/[()]/g, ''), {
    defaultCountry: 'IN',
    extract: false,
  });
  // The library reads the digits after a comma as an extension, and `number` omits them.
  if (!phoneNumber?.isValid() || phoneNumber.ext !== undefined) return null;
  return { type: 'phone', value: phoneNumber.number };
}

export function isIndianMobileNumber(phoneNumber: string): boolean {
  return /^\+91[6-9]\d{9}$/.test(phoneNumber);
}

function describeInvalidContact(text: string): string {
  if (text.trim() === '') return 'Enter your phone number or email';
  return /[a-z@]/i.test(text)
    ? 'Enter the whole email, like name@example.com'
    : 'Enter a 10-digit mobile number';
}

export const contactSchema = z.string().transform((text, context) => {
  const contact = parseContact(text);
  if (contact !== null) return contact;
  context.addIssue({ code: 'custom', message: describeInvalidContact(text) });
  return z.NEVER;
});

const WHOLE_CODE = new RegExp(`\\b\\d{${CODE_LENGTH}}\\b`);

/** Extracts the digits of a code from partly typed text or from a whole pasted message. */
export function extractCodeDigits(text: string): string {
  const normalizedText = normalizeText(text).replace(/\b(\d{3})[ -](\d{3})\b/, '$1$2');
  return (
    WHOLE_CODE.exec(normalizedText)?.[0] ?? normalizedText.replace(/\D/g, '').slice(0, CODE_LENGTH)
  );
}

export const codeSchema = z
  .string()
  .overwrite((text) => normalizeText(text).replace(/[ -]/g, ''))
  .regex(new RegExp(`^\\d{${CODE_LENGTH}}$`), `Enter the ${CODE_LENGTH}-digit code`);
