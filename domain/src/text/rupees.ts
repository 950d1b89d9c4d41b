import { z } from 'zod';

import { normalizeText } from './normalize';

const THOUSAND = 1000;
const LAKH = 100_000;

const CURRENCY = '₹|rupees?|rupa?ye|rs|inr|रुप(?:ये|ए)|रु|रू';
const PERIOD = '(?:/|per|a ) ?(?:month|mth|mo|m|person|head)|monthly|p[./]?m';
// Both are anchored, so that "₹12 ₹500" cannot become one amount.
const PREFIX = new RegExp(`^(?:(?:${CURRENCY})[.: ]{0,3}){1,2}`);
const SUFFIX = new RegExp(`(?: ?(?:${CURRENCY}|${PERIOD}|only|/[-=]?|\\.)){1,6}$`);
const AMOUNT =
  /^([\d, ]*\d)(?:\.(\d+))? ?(?:(k|thousand|ha[zj]aa?r|हज\u093C?ार)|(l|lakhs?|lacs?|लाख))?$/;
/** Ungrouped digits, Indian grouping (1,50,000) or Western grouping (150,000). */
const DIGIT_GROUPS = /^(?:\d+|\d{1,3}(?:[, ]\d{2,3})*[, ]\d{3})$/;

const indianNumberFormat = new Intl.NumberFormat('en-IN');

/** Returns whole rupees, or null when `text` does not name exactly one such amount. */
export function parseRupeeAmount(text: string): number | null {
  const amountText = normalizeText(text).replace(PREFIX, '').replace(SUFFIX, '');
  const match = AMOUNT.exec(amountText);
  if (match === null) return null;

  const [, integerPart = '', fraction = '0', thousandUnit, lakhUnit] = match;
  if (!DIGIT_GROUPS.test(integerPart)) return null;

  let exponent = 0;
  if (thousandUnit !== undefined) exponent = 3;
  if (lakhUnit !== undefined) exponent = 5;
  // "12.000" can mean twelve or twelve thousand.
  if (exponent === 0 && fraction.length > 2) return null;

  // Exponent notation is exact where multiplication is not: 1.1 * 100000 is 110000.00000000001.
  const amount = Number(`${integerPart.replace(/\D/g, '')}.${fraction}e${exponent}`);
  return Number.isSafeInteger(amount) ? amount : null;
}

export function formatRupees(amount: number): string {
  return `₹${indianNumberFormat.format(amount)}`;
}

/** Regroups a typed amount, such as "12k" as "12,000". Any other text is returned unchanged. */
export function formatTypedAmount(text: string): string {
  const amount = parseRupeeAmount(text);
  return amount === null ? text : indianNumberFormat.format(amount);
}

export function formatRupeeRange(min: number, max: number): string {
  return min === max ? formatRupees(min) : `${formatRupees(min)} – ${formatRupees(max)}`;
}

/** The label of a map pin, such as ₹14.5k or ₹1.2L. Hermes has no compact notation on iOS. */
export function formatShortRupees(amount: number): string {
  if (amount < THOUSAND) return `₹${amount}`;
  const thousands = Math.round((amount * 10) / THOUSAND) / 10;
  return thousands < 100 ? `₹${thousands}k` : `₹${Math.round((amount * 10) / LAKH) / 10}L`;
}

/** Whole rupees from `min` to `max`, given as typed text by a form or as a number by a payload. */
export function createRupeeSchema(
  label: string,
  min: number,
  max: number,
): z.ZodType<number, string | number> {
  return z
    .union([z.string(), z.number()])
    .transform((value) => (typeof value === 'string' ? parseRupeeAmount(value) : value))
    .pipe(
      z
        .int(`${label} must be one amount in rupees, like 12,000`)
        .min(min, `${label} must be at least ${indianNumberFormat.format(min)}`)
        .max(max, `${label} must be at most ${indianNumberFormat.format(max)}`),
    );
}

/** As `createRupeeSchema`, and an empty field is null. */
export function createOptionalRupeeSchema(
  label: string,
  min: number,
  max: number,
): z.ZodType<number | null, string | number | null> {
  return z
    .union([z.string(), z.number(), z.null()])
    .transform((value) => (typeof value === 'string' && value.trim() === '' ? null : value))
    .pipe(createRupeeSchema(label, min, max).nullable());
}
