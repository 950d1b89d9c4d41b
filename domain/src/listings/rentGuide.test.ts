import { buildListing } from '../../../dev/factories/values';
import type { Listing } from './listing';
import { computeRentGuide, isComparableListing, MIN_RENT_GUIDE_SAMPLES } from './rentGuide';

test.each<[Partial<Listing>, Partial<Listing>, boolean]>([
  [{ lat: 13 }, { lat: 13.0269 }, true],
  [{ lat: 13 }, { lat: 13.0271 }, false],
  [{}, { status: 'filled' }, false],
  [{ propertyType: 'room' }, { propertyType: 'pg' }, false],
  [{ occupancy: 'single' }, { occupancy: 'shared' }, false],
  [{ occupancy: 'single', peoplePerRoom: 2 }, { peoplePerRoom: null }, true],
  [{ occupancy: 'shared', peoplePerRoom: 2 }, {}, true],
  [{ occupancy: 'shared', peoplePerRoom: 2 }, { peoplePerRoom: 3 }, false],
  [{ propertyType: 'room', bedroomCount: 2 }, { bedroomCount: 3 }, true],
  [{ propertyType: 'flat', bedroomCount: 2 }, {}, true],
  [{ propertyType: 'flat', bedroomCount: 2 }, { bedroomCount: 3 }, false],
  [{ propertyType: 'flat', bedroomCount: 0 }, { bedroomCount: null }, false],
])(
  'isComparableListing for %j and a listing that differs by %j is %s',
  (fields, differences, expected) => {
    const subject = buildListing(fields);

    expect(isComparableListing({ ...subject, ...differences }, subject)).toBe(expected);
  },
);

describe('computeRentGuide', () => {
  const rents = Object.freeze([12_000, 9000, 100_000, 8000, 10_501, 7000, 11_000, 10_000]);

  test('needs MIN_RENT_GUIDE_SAMPLES rents', () => {
    expect(computeRentGuide(Array(MIN_RENT_GUIDE_SAMPLES - 1).fill(9000))).toBeNull();
    expect(computeRentGuide(Array(MIN_RENT_GUIDE_SAMPLES).fill(9000))).not.toBeNull();
  });

  test('rounds the mean of the two middle rents of an even count', () => {
    expect(computeRentGuide(rents)).toEqual({
      min: 7000,
      median: 10_251,
      max: 100_000,
      sampleCount: 8,
    });
  });

  test('takes the middle rent of an odd count', () => {
    expect(computeRentGuide([...rents, 500]).median).toBe(10_000);
  });
});
