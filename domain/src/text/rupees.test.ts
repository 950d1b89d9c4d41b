import fc from 'fast-check';

import {
  createOptionalRupeeSchema,
  createRupeeSchema,
  formatRupeeRange,
  formatRupees,
  formatShortRupees,
  formatTypedAmount,
  parseRupeeAmount,
} from './rupees';

const amountArbitrary = fc.nat(10_000_000);

describe('parseRupeeAmount', () => {
  test.each([
    '12000',
    '12,000',
    '₹ 12,000',
    'Rs. 12000/-',
    '12k',
    ' 12 K ',
    '12 000',
    'INR 12,000.00',
    'Rs:12000',
    '12000rs',
    '12,000.',
    '12000/- per month only',
    '12k p.m.',
    '12000 per person',
    '12 thousand',
    '12 hazar',
    '१२ हज़ार',
    'रु. १२,०००',
    '௧௨௦௦௦',
    '１２０００',
    '\u200E₹\u00A012,000',
  ])('reads %j as 12000', (text) => {
    expect(parseRupeeAmount(text)).toBe(12_000);
  });

  test.each(['1,50,000', '150,000', '1.5 lakh', '1.50 Lac', '1.5L', '1.5 लाख', '150k'])(
    'reads %j as 150000',
    (text) => {
      expect(parseRupeeAmount(text)).toBe(150_000);
    },
  );

  test.each([
    '',
    '  ',
    '₹',
    '-500',
    'Rs -500',
    '12-15k',
    '12 to 15k',
    '12.5',
    '12.000',
    '1.2345k',
    '12,00',
    '1,5 lakh',
    '.5 lakh',
    '12k5',
    '12m',
    '1e4',
    '$500',
    '₹12₹500',
    '12rs500',
    '12000/year',
    '9'.repeat(20),
  ])('returns null for %j', (text) => {
    expect(parseRupeeAmount(text)).toBeNull();
  });

  test.each<[string, (amount: number) => string]>([
    ['Indian grouping', formatRupees],
    ['Western grouping', (amount) => `Rs. ${amount.toLocaleString('en-US')}/-`],
    ['thousands', (amount) => `${(amount / 1000).toFixed(3)}k`],
    ['lakhs', (amount) => `${(amount / 100_000).toFixed(5)} lakh`],
  ])('reads any amount written in %s', (_, formatAmount) => {
    const property = fc.property(amountArbitrary, (amount) => {
      expect(parseRupeeAmount(formatAmount(amount))).toBe(amount);
    });

    fc.assert(property, { seed: 1 });
  });

  test('never joins two amounts', () => {
    const separatorArbitrary = fc.constantFrom('-', ' to ', '/', '+', '₹', 'rs', ' or ', 'k ');
    const property = fc.property(fc.nat(999), separatorArbitrary, fc.nat(999), (...parts) => {
      expect(parseRupeeAmount(parts.join(''))).toBeNull();
    });

    fc.assert(property, { seed: 1 });
  });
});

test.each([
  [8000, 150_000, '₹8,000 – ₹1,50,000'],
  [8000, 8000, '₹8,000'],
])('formatRupeeRange writes %i to %i as %s', (min, max, expected) => {
  expect(formatRupeeRange(min, max)).toBe(expected);
});

test.each([
  [999, '₹999'],
  [1000, '₹1k'],
  [14_500, '₹14.5k'],
  [99_949, '₹99.9k'],
  [99_950, '₹1L'],
  [120_000, '₹1.2L'],
])('formatShortRupees writes %i as %s', (amount, expected) => {
  expect(formatShortRupees(amount)).toBe(expected);
});

describe('rupee schemas', () => {
  const schema = createRupeeSchema('Rent', 500, 100_000);
  const optionalSchema = createOptionalRupeeSchema('Rent', 500, 100_000);

  test('accepts both limits, as a number or as text', () => {
    expect([schema.parse(500), schema.parse('1 lakh')]).toEqual([500, 100_000]);
  });

  test.each([
    ['499', 'Rent must be at least 500'],
    [100_001, 'Rent must be at most 1,00,000'],
    ['', 'Rent must be one amount in rupees, like 12,000'],
    [500.5, 'Rent must be one amount in rupees, like 12,000'],
  ])('rejects %j with "%s"', (value, message) => {
    expect(schema.safeParse(value).error.issues).toMatchObject([{ message }]);
  });

  test.each(['', '  ', null])('an optional amount reads %j as null', (value) => {
    expect(optionalSchema.parse(value)).toBeNull();
  });

  test('an optional amount rejects unreadable text', () => {
    expect(optionalSchema.safeParse('12-15k').success).toBe(false);
  });
});

describe('formatTypedAmount', () => {
  test.each([
    ['125000', '1,25,000'],
    ['12k', '12,000'],
    ['12-15k', '12-15k'],
    ['', ''],
  ])('shows %j as %j', (text, expectedText) => {
    expect(formatTypedAmount(text)).toBe(expectedText);
  });
});
