import fc from 'fast-check';

import { buildListing } from '../../../dev/factories/values';
import { MIN_RENT } from '../limits';
import type { Listing } from '../listings/listing';
import {
  EMPTY_LISTING_FILTERS,
  getCandidateRentRange,
  listingFiltersSchema,
  matchesListingFilters,
  matchesListingSearch,
  type ListingFilters,
} from './listingSearch';
import { computeSearchAreaIndex } from './savedSearch';

const CURRENT_TIME = Date.parse('2027-01-10T12:00:00+05:30');
const SEARCH = {
  center: { name: 'Koramangala', city: 'Bengaluru', lat: 12.935, lng: 77.625 },
  radiusKm: 5,
  filters: EMPTY_LISTING_FILTERS,
};

const buildFilters = (overrides: Partial<ListingFilters>) => ({
  ...EMPTY_LISTING_FILTERS,
  ...overrides,
});
const buildCharges = (amount, frequency) => [{ type: 'maintenance' as const, amount, frequency }];

test.each<[Partial<ListingFilters>, Partial<Listing>, Partial<Listing>]>([
  [{ propertyTypes: ['flat', 'pg'] }, { propertyType: 'pg' }, { propertyType: 'room' }],
  [{ occupancies: ['shared'] }, { occupancy: 'shared' }, { occupancy: 'single' }],
  [{ furnishings: ['full'] }, { furnishing: 'full' }, { furnishing: 'semi' }],
  [{ amenities: ['wifi', 'ac'] }, { amenities: ['ac', 'lift', 'wifi'] }, { amenities: ['wifi'] }],
  [{ minRent: 9000 }, { rent: 9000 }, { rent: 8999 }],
  [{ maxRent: 9000 }, { rent: 9000, extraCharges: buildCharges(1, 'monthly') }, { rent: 9001 }],
  [
    { maxRent: 9000, includesExtras: true },
    { rent: 9000, extraCharges: buildCharges(1, 'one_time') },
    { rent: 9000, extraCharges: buildCharges(1, 'monthly') },
  ],
  [{ gender: 'female' }, { preferredGender: 'any' }, { preferredGender: 'male' }],
  [{ gender: 'male' }, { preferredGender: 'male' }, { preferredGender: 'female' }],
  [
    { gender: 'female', isGenderExclusive: true },
    { preferredGender: 'female' },
    { preferredGender: 'any' },
  ],
  [{ availableBy: '2027-01-31' }, { availableFrom: '2027-01-31' }, { availableFrom: '2027-02-01' }],
])('the filter %j matches %j and not %j', (overrides, matchingFields, otherFields) => {
  const filters = buildFilters(overrides);

  expect(matchesListingFilters(buildListing(matchingFields), filters, CURRENT_TIME)).toBe(true);
  expect(matchesListingFilters(buildListing(otherFields), filters, CURRENT_TIME)).toBe(false);
});

test.each([
  ['2027-01-10', true],
  ['2027-01-11', false],
])(
  'a past availableBy means today: for availableFrom %s the match is %s',
  (availableFrom, expected) => {
    const filters = buildFilters({ availableBy: '2027-01-05' });

    expect(matchesListingFilters(buildListing({ availableFrom }), filters, CURRENT_TIME)).toBe(
      expected,
    );
  },
);

test.each<[Partial<Listing>, boolean]>([
  [{ lat: 12.9799 }, true],
  [{ lat: 12.9801 }, false],
  [{ lat: 12.975, lng: 77.665 }, false],
  [{ status: 'filled' }, false],
  [{ status: 'expired' }, false],
  [{ status: 'hidden' }, false],
])('matchesListingSearch at 5 km for %j is %s', (fields, expected) => {
  expect(matchesListingSearch(buildListing(fields), SEARCH, CURRENT_TIME)).toBe(expected);
});

test('getCandidateRentRange contains the rent of every matching listing', () => {
  const amountArbitrary = fc.integer({ min: MIN_RENT, max: 20_000 });
  const filtersArbitrary = fc
    .record({
      minRent: fc.option(amountArbitrary),
      maxRent: fc.option(amountArbitrary),
      includesExtras: fc.boolean(),
    })
    .map(buildFilters);
  const property = fc.property(
    amountArbitrary,
    amountArbitrary,
    filtersArbitrary,
    (rent, charge, filters) => {
      const listing = buildListing({ rent, extraCharges: buildCharges(charge, 'monthly') });
      fc.pre(matchesListingFilters(listing, filters, CURRENT_TIME));

      const { min, max } = getCandidateRentRange(filters);

      expect(rent).toBeGreaterThanOrEqual(min);
      expect(rent).toBeLessThanOrEqual(max);
    },
  );

  fc.assert(property, { seed: 1 });
});

test('listingFiltersSchema rejects a minRent above maxRent', () => {
  const result = listingFiltersSchema.safeParse({
    ...EMPTY_LISTING_FILTERS,
    minRent: '10k',
    maxRent: '9,000',
  });

  expect(result.error.issues).toMatchObject([{ path: ['maxRent'] }]);
});

test('computeSearchAreaIndex includes a neighbouring cell that the radius reaches', () => {
  const center = { ...SEARCH.center, lng: 77.36 };

  expect(computeSearchAreaIndex(SEARCH).geohash3Cells).toEqual(['tdr']);
  expect(computeSearchAreaIndex({ ...SEARCH, center }).geohash3Cells).toEqual(['tdq', 'tdr']);
});
