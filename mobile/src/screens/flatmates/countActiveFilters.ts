import type { RequirementFilters } from '@barsati/domain';

export function countActiveFilters({ tags, budget, gender }: RequirementFilters): number {
  return [...tags, budget, gender].filter((filter) => filter !== null).length;
}
