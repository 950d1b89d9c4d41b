import type { RupeeRange } from '../account/budget';
import type { LifestyleTag } from '../account/lifestyle';

const TAG_WEIGHT = 60;
const BUDGET_WEIGHT = 40;
const UNKNOWN_BUDGET_FIT = 0.6;

export interface MatchViewer {
  tags: LifestyleTag[];
  budget: RupeeRange | null;
}

export interface MatchPost {
  tags: LifestyleTag[];
  budget: RupeeRange;
}

export interface MatchFactors {
  sharedTags: LifestyleTag[];
  /** The size of the union of both tag sets. */
  totalTagCount: number;
  /** Rupees between the two ranges: 0 when they overlap, and null when the viewer has no budget. */
  budgetGap: number | null;
}

function computeBudgetGap(first: RupeeRange, second: RupeeRange): number {
  return Math.max(0, first.min - second.max, second.min - first.max);
}

function computeBudgetFit(viewerBudget: RupeeRange | null, postBudget: RupeeRange): number {
  if (viewerBudget === null) return UNKNOWN_BUDGET_FIT;
  const gap = computeBudgetGap(viewerBudget, postBudget);
  return gap === 0 ? 1 : Math.max(0, 1 - gap / viewerBudget.max);
}

export function computeMatchFactors(viewer: MatchViewer, post: MatchPost): MatchFactors {
  return {
    sharedTags: [...new Set(post.tags)].filter((tag) => viewer.tags.includes(tag)),
    totalTagCount: new Set([...viewer.tags, ...post.tags]).size,
    budgetGap: viewer.budget === null ? null : computeBudgetGap(viewer.budget, post.budget),
  };
}

/** A whole percentage from 0 to 100. */
export function computeMatchScore(viewer: MatchViewer, post: MatchPost): number {
  const { sharedTags, totalTagCount } = computeMatchFactors(viewer, post);
  const jaccardIndex = totalTagCount === 0 ? 0 : sharedTags.length / totalTagCount;
  return Math.round(
    TAG_WEIGHT * jaccardIndex + BUDGET_WEIGHT * computeBudgetFit(viewer.budget, post.budget),
  );
}
