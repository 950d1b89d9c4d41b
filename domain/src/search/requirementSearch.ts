import type { RupeeRange } from '../account/budget';
import type { LifestyleTag } from '../account/lifestyle';
import type { Gender } from '../account/profile';
import { computeDistanceKm, type Coordinates } from '../geometry/geometry';
import { LOCALITY_RADIUS_KM } from '../limits';
import type { PropertyType } from '../listings/attributes';
import type { Listing } from '../listings/listing';
import type { Requirement } from '../requirements/requirement';

/** An empty list or a null does not restrict the results. */
export interface RequirementFilters {
  /** A requirement must have all of these. */
  tags: LifestyleTag[];
  /** A requirement's budget must overlap this range. */
  budget: RupeeRange | null;
  gender: Gender | null;
  /** A requirement must ask for this type, or for any type. */
  propertyType: PropertyType | null;
}

export interface RequirementSearch {
  center: Coordinates;
  radiusKm: number;
  filters: RequirementFilters;
}

export const EMPTY_REQUIREMENT_FILTERS: RequirementFilters = {
  tags: [],
  budget: null,
  gender: null,
  propertyType: null,
};

export function matchesRequirementSearch(
  requirement: Requirement,
  { center, radiusKm, filters }: RequirementSearch,
): boolean {
  const { tags, budget, gender, propertyType } = filters;
  return (
    requirement.status === 'active' &&
    requirement.localities.some((locality) => computeDistanceKm(center, locality) <= radiusKm) &&
    tags.every((tag) => requirement.lifestyleTags.includes(tag)) &&
    (budget === null ||
      (requirement.budgetMin <= budget.max && requirement.budgetMax >= budget.min)) &&
    (gender === null || requirement.gender === gender) &&
    (propertyType === null ||
      requirement.propertyType === null ||
      requirement.propertyType === propertyType)
  );
}

/** The search for people near `listing` whose budget covers its rent and who fit its type and gender. */
export function buildSeekerSearch({
  lat,
  lng,
  rent,
  propertyType,
  preferredGender,
}: Listing): RequirementSearch {
  return {
    center: { lat, lng },
    radiusKm: LOCALITY_RADIUS_KM,
    filters: {
      tags: [],
      budget: { min: rent, max: rent },
      gender: preferredGender === 'any' ? null : preferredGender,
      propertyType,
    },
  };
}
