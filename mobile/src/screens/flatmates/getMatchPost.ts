import type { MatchPost, Requirement } from '@barsati/domain';

export function getMatchPost({ lifestyleTags, budgetMin, budgetMax }: Requirement): MatchPost {
  return { tags: lifestyleTags, budget: { min: budgetMin, max: budgetMax } };
}
