import { listingInputSchema, MAX_ACTIVE_LISTINGS, requirementInputSchema } from '@barsati/domain';
import { existsSync } from 'node:fs';

import { buildPhotoKey } from '../factories/values';
import { buildSampleListings, buildSampleRequirements } from './posts';

const listings = buildSampleListings();

test('every sample listing passes the listing schema', () => {
  const invalidListings = listings.filter(
    ({ input, owner }) =>
      !listingInputSchema.safeParse({ ...input, photos: [buildPhotoKey(owner.id)] }).success,
  );

  expect(invalidListings).toEqual([]);
});

test('every sample requirement passes the requirement schema', () => {
  const invalidRequirements = buildSampleRequirements().filter(
    ({ input }) => !requirementInputSchema.safeParse(input).success,
  );

  expect(invalidRequirements).toEqual([]);
});

test('no sample poster exceeds the listing limit', () => {
  const listingCounts = listings.map(
    ({ owner }) => listings.filter((listing) => listing.owner.id === owner.id).length,
  );

  expect(Math.max(...listingCounts)).toBeLessThanOrEqual(MAX_ACTIVE_LISTINGS);
});

test('sample titles are distinct', () => {
  expect(new Set(listings.map(({ input }) => input.title)).size).toBe(listings.length);
});

test('every sample photo exists', () => {
  const missingNames = listings
    .flatMap(({ photoNames }) => photoNames)
    .filter((name) => !existsSync(`dev/seed/photos/${name}.jpg`));

  expect(missingNames).toEqual([]);
});
