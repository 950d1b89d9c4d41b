import { DAY_MS, getInstant, HOUR_MS, MINUTE_MS } from '@barsati/domain';

import {
  formatAge,
  formatContact,
  formatDistance,
  formatList,
  formatWaitDuration,
  getFirstName,
} from './formats';

const CURRENT_TIME = getInstant('2027-03-10', '12:00');

test.each([
  [-MINUTE_MS, 'Just now'],
  [59 * MINUTE_MS, '59 min ago'],
  [HOUR_MS, '1 hour ago'],
  [DAY_MS, 'Yesterday'],
  [40 * HOUR_MS, '2 days ago'],
  [30 * DAY_MS, '8 Feb'],
])('formats an age of %d ms as %s', (ageMs, expectedText) => {
  expect(formatAge(CURRENT_TIME - ageMs, CURRENT_TIME)).toBe(expectedText);
});

test.each([
  [['A'], 'A'],
  [['A', 'B'], 'A and B'],
  [['A', 'B', 'C'], 'A, B and C'],
])('formats the list %j as %s', (items, expectedText) => {
  expect(formatList(items)).toBe(expectedText);
});

test.each([
  [0.84, '0.8 km'],
  [12.6, '13 km'],
])('formats a distance of %d km as %s', (distanceKm, expectedText) => {
  expect(formatDistance(distanceKm)).toBe(expectedText);
});

test.each([
  [1, '1 second'],
  [61, '2 minutes'],
  [3601, '2 hours'],
])('rounds a wait of %d s up to %s', (seconds, expectedText) => {
  expect(formatWaitDuration(seconds)).toBe(expectedText);
});

test.each([
  ['+919876543210', '+91 98765 43210'],
  ['seeker@example.com', 'seeker@example.com'],
])('formats the contact %s as %s', (contact, expectedText) => {
  expect(formatContact(contact)).toBe(expectedText);
});

test.each([
  ['Ananya Rao', 'Ananya'],
  ['अनन्या राव', 'अनन्या'],
  ['K. S. Chithra', 'Chithra'],
  ['R Ashwin', 'Ashwin'],
  ['A.R. Rahman', 'Rahman'],
  ['A B', 'A B'],
])('greets %s as %s', (name, expectedName) => {
  expect(getFirstName(name)).toBe(expectedName);
});
