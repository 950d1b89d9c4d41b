import fc from 'fast-check';

import {
  calendarDateSchema,
  createAllowedDateSchema,
  getCalendarDate,
  getInstant,
  isAllowedDate,
} from './calendarDate';
import { DAY_MS } from './durations';
import { instantSchema, optionalInstantSchema } from './instant';

const AFTER_MIDNIGHT = Date.parse('2027-01-01T00:30:00+05:30');

afterEach(() => jest.restoreAllMocks());

test('00:30 IST belongs to the new day, while UTC is still on the previous one', () => {
  expect(getCalendarDate(AFTER_MIDNIGHT)).toBe('2027-01-01');
  expect(getInstant('2027-01-01', '00:30')).toBe(AFTER_MIDNIGHT);
});

test('getCalendarDate agrees with the time zone database', () => {
  const dateFormat = new Intl.DateTimeFormat('sv-SE', { timeZone: 'Asia/Kolkata' });
  const midnight = Date.parse('2028-02-29T00:00:00+05:30');
  const property = fc.property(fc.integer({ min: 0, max: Date.parse('2100-01-01') }), (instant) => {
    expect(getCalendarDate(instant)).toBe(dateFormat.format(instant));
  });

  fc.assert(property, { seed: 1, examples: [[midnight - 1], [midnight]] });
});

test.each([
  ['2027-01-01', undefined, true],
  ['2026-12-31', undefined, false],
  ['2026-06-01', '2026-06-01', true],
  ['2026-06-02', '2026-06-01', false],
])(
  'at 00:30 IST on 2027-01-01, isAllowedDate(%s) with stored date %s is %s',
  (date, storedDate, expected) => {
    expect(isAllowedDate(date, AFTER_MIDNIGHT, storedDate)).toBe(expected);
  },
);

test('createAllowedDateSchema reads the clock at each validation', () => {
  const clock = jest.spyOn(Date, 'now').mockReturnValue(AFTER_MIDNIGHT);
  const schema = createAllowedDateSchema();
  expect(schema.safeParse('2027-01-01').success).toBe(true);

  clock.mockReturnValue(AFTER_MIDNIGHT + DAY_MS);

  expect(schema.safeParse('2027-01-01').success).toBe(false);
});

test.each(['', '2027-02-29', '2027-1-5', '05/01/2027'])('calendarDateSchema rejects %j', (text) => {
  expect(calendarDateSchema.safeParse(text).success).toBe(false);
});

test('instantSchema rounds a timestamp down to milliseconds', () => {
  expect(instantSchema.parse({ seconds: 2, nanoseconds: 999_999_000 })).toBe(2999);
});

test.each([
  [undefined, null],
  [0, 0],
])('optionalInstantSchema reads %s as %s', (value, expected) => {
  expect(optionalInstantSchema.parse(value)).toBe(expected);
});
