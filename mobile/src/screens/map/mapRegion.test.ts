import { computeCoveringCells, MAX_MAP_SPAN_DEGREES } from '@barsati/domain';

import { areRegionsNearlyEqual, computeRegionBounds, isSearchableRegion } from './mapRegion';

const REGION = { lat: 13, lng: 77, latSpan: 0.1, lngSpan: 0.05 };

test.each([
  [{ lat: 13.001, lngSpan: 0.0501 }, true],
  [{ lat: 13.01 }, false],
  [{ lng: 76.995 }, false],
  [{ latSpan: 0.08, lngSpan: 0.04 }, false],
])('a change of %j is nearly equal: %s', (changes, expectedResult) => {
  expect(areRegionsNearlyEqual(REGION, { ...REGION, ...changes })).toBe(expectedResult);
});

test.each(['latSpan', 'lngSpan'])('%s is searchable up to MAX_MAP_SPAN_DEGREES', (key) => {
  expect(isSearchableRegion({ ...REGION, [key]: MAX_MAP_SPAN_DEGREES })).toBe(true);
  expect(isSearchableRegion({ ...REGION, [key]: MAX_MAP_SPAN_DEGREES + 0.001 })).toBe(false);
});

test('a region across the antimeridian has bounds that can be geohashed', () => {
  const bounds = computeRegionBounds({ ...REGION, lng: 179.99 });

  expect(computeCoveringCells(bounds)).toHaveLength(1);
});
