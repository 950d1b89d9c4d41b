import { getInstant } from '@barsati/domain';

import { formatActivityTime, formatVisitTime } from './chatText';

test.each([
  ['2027-03-05', '12:10 am'],
  ['2027-03-04', 'Yesterday'],
  ['2027-02-27', 'Sat'],
  ['2027-02-26', '26 Feb'],
  ['2026-12-31', '31 Dec 2026'],
])('activity on %s reads "%s" on 5 March 2027', (date, expectedText) => {
  const currentTime = getInstant('2027-03-05', '00:30');

  expect(formatActivityTime(getInstant(date, '00:10'), currentTime)).toBe(expectedText);
});

test('a visit reads in Indian time', () => {
  expect(formatVisitTime(Date.parse('2027-01-15T19:00:00Z'))).toBe('Sat 16 Jan, 12:30 am');
});
