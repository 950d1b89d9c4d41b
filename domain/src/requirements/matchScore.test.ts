import fc from 'fast-check';

import { LIFESTYLE_TAGS } from '../account/lifestyle';
import { MAX_RENT } from '../limits';
import { computeMatchFactors, computeMatchScore, type MatchPost } from './matchScore';

const VIEWER: MatchPost = { tags: ['veg', 'early_sleeper'], budget: { min: 6000, max: 9000 } };
const POST: MatchPost = { tags: ['veg', 'wfh'], budget: { min: 8000, max: 10_000 } };

test.each<[string, Partial<MatchPost>, number]>([
  ['one of three tags and overlapping budgets', {}, 60],
  ['the same tags', { tags: VIEWER.tags }, 100],
  ['a repeated tag', { tags: ['veg', 'veg', 'wfh'] }, 60],
  ['budgets that touch', { budget: { min: 9000, max: 9000 } }, 60],
  ['a post above the budget', { budget: { min: 13_500, max: 13_500 } }, 40],
  ['a post below the budget', { budget: { min: 500, max: 1500 } }, 40],
  ['nothing in common', { tags: [], budget: { min: 50_000, max: 50_000 } }, 0],
])('scores %s', (_, overrides, expected) => {
  expect(computeMatchScore(VIEWER, { ...POST, ...overrides })).toBe(expected);
});

test('scores 24 with no tags on either side and no viewer budget', () => {
  expect(computeMatchScore({ tags: [], budget: null }, { ...POST, tags: [] })).toBe(24);
});

test('the score is always a whole number from 0 to 100', () => {
  const tags = fc.subarray([...LIFESTYLE_TAGS]);
  const budget = fc
    .tuple(fc.nat(MAX_RENT), fc.nat(MAX_RENT))
    .map((amounts) => ({ min: Math.min(...amounts), max: Math.max(...amounts) }));
  const property = fc.property(
    fc.record({ tags, budget: fc.option(budget) }),
    fc.record({ tags, budget }),
    (viewer, post) => {
      const score = computeMatchScore(viewer, post);

      expect(Number.isInteger(score)).toBe(true);
      expect(score).toBeGreaterThanOrEqual(0);
      expect(score).toBeLessThanOrEqual(100);
    },
  );

  fc.assert(property, { seed: 1, numRuns: 500 });
});

test.each([
  [VIEWER.budget, 0],
  [{ min: 0, max: 7000 }, 1000],
  [null, null],
])('computeMatchFactors gives the viewer budget %j a gap of %s', (budget, budgetGap) => {
  expect(computeMatchFactors({ ...VIEWER, budget }, POST)).toEqual({
    sharedTags: ['veg'],
    totalTagCount: 3,
    budgetGap,
  });
});
