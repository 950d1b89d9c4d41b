import { computeBarPercent } from './rentGuideScale';

test.each([
  [500, 0],
  [8000, 0],
  [9000, 25],
  [10_000, 50],
  [30_000, 75],
  [50_000, 100],
  [90_000, 100],
])('a rent of %i is at %i percent of a skewed range', (rent, expectedPercent) => {
  const guide = { min: 8000, median: 10_000, max: 50_000, sampleCount: 8 };

  expect(computeBarPercent(rent, guide)).toBe(expectedPercent);
});

test.each([
  [7999, 0],
  [8000, 50],
  [8001, 100],
])('a rent of %i is at %i percent when every sample is 8000', (rent, expectedPercent) => {
  const guide = { min: 8000, median: 8000, max: 8000, sampleCount: 8 };

  expect(computeBarPercent(rent, guide)).toBe(expectedPercent);
});
