import { buildListingInput, buildPhotoKey } from '../../../dev/factories/values';
import {
  LISTING_CONFIRMATION_AGE_MS,
  MAX_DEPOSIT_MULTIPLE,
  MAX_EXTRA_CHARGES,
  MAX_LISTING_PHOTOS,
  MAX_RENT,
  MAX_TITLE_LENGTH,
  MIN_RENT,
} from '../limits';
import { computeListingCost, getRentUnitLabel } from './cost';
import { needsConfirmation, splitListingInput } from './listing';
import { listingInputSchema, termsStepSchema } from './listingInput';

const FOOD_CHARGE = { type: 'food', amount: 2000, frequency: 'monthly' } as const;

const buildPhotos = (length: number) => Array.from({ length }, () => buildPhotoKey('user-1'));
const parseInput = (overrides) =>
  listingInputSchema.safeParse(
    buildListingInput({ rent: 1000, photos: buildPhotos(1), ...overrides }),
  );

describe('listing input', () => {
  test.each([
    ['rent', 'below the limit', MIN_RENT, MIN_RENT - 1],
    ['rent', 'above the limit', MAX_RENT, MAX_RENT + 1],
    ['deposit', 'above the limit', 1000 * MAX_DEPOSIT_MULTIPLE, 1000 * MAX_DEPOSIT_MULTIPLE + 1],
    ['title', 'that is blank', 'A', ' '],
    ['title', 'above the limit', 'a'.repeat(MAX_TITLE_LENGTH), 'a'.repeat(MAX_TITLE_LENGTH + 1)],
    ['lat', 'that is missing', 13, undefined],
    ['photos', 'that are empty', buildPhotos(1), []],
    ['photos', 'that repeat', buildPhotos(2), Array(2).fill(buildPhotoKey('user-1'))],
    [
      'photos',
      'above the limit',
      buildPhotos(MAX_LISTING_PHOTOS),
      buildPhotos(MAX_LISTING_PHOTOS + 1),
    ],
    [
      'extraCharges',
      'above the limit',
      Array(MAX_EXTRA_CHARGES).fill(FOOD_CHARGE),
      Array(MAX_EXTRA_CHARGES + 1).fill(FOOD_CHARGE),
    ],
  ])('rejects %s %s', (field, _, validValue, invalidValue) => {
    expect(parseInput({ [field]: validValue }).success).toBe(true);
    expect(parseInput({ [field]: invalidValue }).error.issues).toMatchObject([{ path: [field] }]);
  });

  test('reports an excessive deposit while other fields of the step are missing', () => {
    const { error } = termsStepSchema.safeParse({ rent: '10k', deposit: '2 lakh' });

    expect(error.issues.map(({ message }) => message)).toContain(
      'Deposit can be at most 10 times the rent',
    );
  });

  test.each([
    ['shared', 2],
    ['single', null],
  ])('%s occupancy turns 2 people per room into %s', (occupancy, expected) => {
    expect(parseInput({ occupancy, peoplePerRoom: 2 }).data.peoplePerRoom).toBe(expected);
  });
});

test('splitListingInput keeps the address and the exact pin out of the public fields', () => {
  const location = { address: '12, 4th Cross', lat: 12.9361, lng: 77.6241 };

  const { publicFields, privateLocation } = splitListingInput(buildListingInput(location));

  expect(privateLocation).toEqual(location);
  expect(publicFields).toMatchObject({ lat: 12.935, lng: 77.625, geohash3: 'tdr' });
  expect(publicFields).not.toHaveProperty('address');
});

test.each([
  ['active', LISTING_CONFIRMATION_AGE_MS - 1, false],
  ['active', LISTING_CONFIRMATION_AGE_MS, true],
  ['filled', LISTING_CONFIRMATION_AGE_MS, false],
] as const)('needsConfirmation with status %s after %i ms is %s', (status, ageMs, expected) => {
  expect(needsConfirmation({ status, confirmedAt: 0 }, ageMs)).toBe(expected);
});

describe('cost', () => {
  const terms = { rent: 10_000, deposit: 30_000 };

  test('counts a one-time charge only in the move-in total', () => {
    const extraCharges = [
      FOOD_CHARGE,
      { type: 'setup', amount: 500, frequency: 'one_time' } as const,
    ];

    expect(computeListingCost({ ...terms, extraCharges })).toEqual({
      monthlyExtras: 2000,
      monthlyTotal: 12_000,
      moveInTotal: 42_500,
    });
  });

  test('counts unstated charges as 0', () => {
    expect(computeListingCost({ ...terms, extraCharges: null })).toEqual({
      monthlyExtras: 0,
      monthlyTotal: 10_000,
      moveInTotal: 40_000,
    });
  });

  test.each([
    ['shared', 'room', '/month per person'],
    ['shared', 'pg', '/month per person'],
    ['shared', 'flat', '/month'],
    ['single', 'pg', '/month'],
  ] as const)('labels the rent of a %s %s "%s"', (occupancy, propertyType, expected) => {
    expect(getRentUnitLabel({ occupancy, propertyType })).toBe(expected);
  });
});
