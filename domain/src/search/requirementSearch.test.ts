import { buildListing, buildRequirement } from '../../../dev/factories/values';
import { LOCALITY_RADIUS_KM } from '../limits';
import type { Requirement } from '../requirements/requirement';
import {
  buildSeekerSearch,
  EMPTY_REQUIREMENT_FILTERS,
  matchesRequirementSearch,
  type RequirementFilters,
} from './requirementSearch';

const KORAMANGALA = { name: 'Koramangala', lat: 12.935, lng: 77.625 };
const WHITEFIELD = { name: 'Whitefield', lat: 12.97, lng: 77.75 };

test.each<[Partial<RequirementFilters>, Partial<Requirement>, Partial<Requirement>]>([
  [{}, { status: 'active' }, { status: 'closed' }],
  [{}, { localities: [WHITEFIELD, KORAMANGALA] }, { localities: [WHITEFIELD] }],
  [{ tags: ['veg', 'wfh'] }, { lifestyleTags: ['wfh', 'tidy', 'veg'] }, { lifestyleTags: ['veg'] }],
  [{ budget: { min: 6000, max: 9000 } }, { budgetMin: 9000 }, { budgetMin: 9001 }],
  [{ budget: { min: 9000, max: 9500 } }, { budgetMax: 9000 }, { budgetMax: 8999 }],
  [{ gender: 'female' }, { gender: 'female' }, { gender: null }],
  [{ propertyType: 'pg' }, { propertyType: 'pg' }, { propertyType: 'flat' }],
  [{ propertyType: 'pg' }, { propertyType: null }, { propertyType: 'room' }],
])('the filter %j matches %j and not %j', (filters, matchingFields, otherFields) => {
  const search = {
    center: KORAMANGALA,
    radiusKm: 5,
    filters: { ...EMPTY_REQUIREMENT_FILTERS, ...filters },
  };

  expect(matchesRequirementSearch(buildRequirement(matchingFields), search)).toBe(true);
  expect(matchesRequirementSearch(buildRequirement(otherFields), search)).toBe(false);
});

test.each([
  ['any', null],
  ['female', 'female'],
] as const)(
  'buildSeekerSearch turns a listing for %s into the gender filter %s',
  (preferredGender, gender) => {
    const listing = buildListing({
      lat: 13,
      lng: 77,
      rent: 9000,
      propertyType: 'pg',
      preferredGender,
    });

    expect(buildSeekerSearch(listing)).toEqual({
      center: { lat: 13, lng: 77 },
      radiusKm: LOCALITY_RADIUS_KM,
      filters: { tags: [], budget: { min: 9000, max: 9000 }, gender, propertyType: 'pg' },
    });
  },
);
