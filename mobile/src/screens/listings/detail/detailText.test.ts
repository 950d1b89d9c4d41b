import type { Listing } from '@barsati/domain';

import { buildListing } from '../../../../../dev/factories/values';
import { buildShareMessage, describeTerms } from './detailText';

const PAGE_URL = 'https://example.com/getListingPage/1';

test('the share message has the title, rent, type, locality, date and link', () => {
  const listing = buildListing({
    title: 'Twin room',
    rent: 9500,
    occupancy: 'shared',
    peoplePerRoom: 2,
    preferredGender: 'female',
    extraCharges: [{ type: 'food', amount: 3000, frequency: 'monthly' }],
    availableFrom: '2027-02-01',
  });

  expect(buildShareMessage(listing, PAGE_URL, '2027-01-31').split('\n')).toEqual([
    'Twin room',
    '₹9,500 /month per person + ₹3,000 extras',
    'Room · Shared by 2 · Semi-furnished · Women only',
    'Koramangala, Bengaluru',
    'Available from 1 Feb 2027',
    '',
    `See it on Barsati: ${PAGE_URL}`,
  ]);
});

test('the share message says "Available now" from availableFrom on', () => {
  const listing = buildListing({ availableFrom: '2027-02-01' });

  expect(buildShareMessage(listing, PAGE_URL, '2027-02-01')).toContain('Available now');
});

test('the terms omit the fields that are null', () => {
  const labels = describeTerms(buildListing()).map(({ label }) => label);

  expect(labels).toEqual(['Preferred tenant', 'Sharing']);
});

test.each<[Partial<Listing>, string, string]>([
  [{ occupancy: 'shared', peoplePerRoom: 3 }, 'Sharing', '3 people per room'],
  [{ occupancy: 'shared', propertyType: 'pg' }, 'Sharing', 'Shared room, ask how many'],
  [{ occupancy: 'single', propertyType: 'flat' }, 'Sharing', 'The flat is all yours'],
  [{ bedroomCount: 0 }, 'Home size', '1 RK'],
  [{ hasAttachedBathroom: false }, 'Bathroom', 'Not attached'],
  [{ noticePeriodDays: 30 }, 'Notice period', '30 days'],
  [{ lockInMonths: 0 }, 'Lock-in', 'None'],
])('the terms of %j include %s: %s', (overrides, label, value) => {
  expect(describeTerms(buildListing(overrides))).toContainEqual({ label, value });
});
