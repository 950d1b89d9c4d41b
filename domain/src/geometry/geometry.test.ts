import fc from 'fast-check';

import { MAX_MAP_SPAN_DEGREES, MAX_RADIUS_KM, MIN_RADIUS_KM } from '../limits';
import {
  APPROXIMATE_AREA_RADIUS_KM,
  computeAreaIndex,
  computeCircleBounds,
  computeCoveringCells,
  computeDistanceKm,
  computeGeohash3,
  coordinatesSchema,
  snapToGrid,
} from './geometry';

const interpolateRange = (min: number, max: number, fraction: number) =>
  min + (max - min) * fraction;

const fractionArbitrary = fc.nat(1_000_000).map((value) => value / 1_000_000);
const pointArbitrary = fc.record({
  lat: fractionArbitrary.map((fraction) => interpolateRange(6, 38, fraction)),
  lng: fractionArbitrary.map((fraction) => interpolateRange(68, 98, fraction)),
});

test('computeDistanceKm measures 1,148 km from Delhi to Mumbai', () => {
  expect(
    computeDistanceKm({ lat: 28.6139, lng: 77.209 }, { lat: 19.076, lng: 72.8777 }),
  ).toBeCloseTo(1148, 0);
});

test('no edge of computeCircleBounds enters its circle', () => {
  const radiusArbitrary = fc.integer({ min: MIN_RADIUS_KM, max: MAX_RADIUS_KM });
  const property = fc.property(
    pointArbitrary,
    radiusArbitrary,
    fractionArbitrary,
    (center, radiusKm, fraction) => {
      const { minLat, maxLat, minLng, maxLng } = computeCircleBounds(center, radiusKm);
      const lat = interpolateRange(minLat, maxLat, fraction);
      const lng = interpolateRange(minLng, maxLng, fraction);
      const edgePoints = [
        { lat: minLat, lng },
        { lat: maxLat, lng },
        { lat, lng: minLng },
        { lat, lng: maxLng },
      ];

      const distances = edgePoints.map((point) => computeDistanceKm(center, point));

      expect(Math.min(...distances)).toBeGreaterThanOrEqual(radiusKm);
    },
  );

  fc.assert(property, {
    seed: 1,
    numRuns: 500,
    examples: [[{ lat: 38, lng: 77 }, MAX_RADIUS_KM, 0.5]],
  });
});

test('computeCoveringCells includes the cell of every point in the widest viewport', () => {
  const property = fc.property(
    pointArbitrary,
    fractionArbitrary,
    fractionArbitrary,
    ({ lat: minLat, lng: minLng }, latFraction, lngFraction) => {
      const maxLat = minLat + MAX_MAP_SPAN_DEGREES;
      const maxLng = minLng + MAX_MAP_SPAN_DEGREES;
      const point = {
        lat: interpolateRange(minLat, maxLat, latFraction),
        lng: interpolateRange(minLng, maxLng, lngFraction),
      };

      expect(computeCoveringCells({ minLat, maxLat, minLng, maxLng })).toContain(
        computeGeohash3(point),
      );
    },
  );

  fc.assert(property, { seed: 1, numRuns: 500 });
});

test('snapToGrid rounds to the nearest 0.0025 degrees', () => {
  expect(snapToGrid({ lat: 12.93624, lng: 77.62626 })).toEqual({ lat: 12.935, lng: 77.6275 });
});

test('the approximate area around a snapped point contains the exact point', () => {
  const property = fc.property(pointArbitrary, (point) => {
    expect(computeDistanceKm(point, snapToGrid(point))).toBeLessThan(APPROXIMATE_AREA_RADIUS_KM);
  });

  fc.assert(property, { seed: 1 });
});

test('computeAreaIndex gives the bounding box and each cell once', () => {
  const points = [
    { lat: 12.9, lng: 77.6 },
    { lat: 13, lng: 77.7 },
    { lat: 18.5, lng: 73.8 },
  ];

  expect(computeAreaIndex(points)).toEqual({
    geohash3Cells: ['tdr', 'tek'],
    minLat: 12.9,
    maxLat: 18.5,
    minLng: 73.8,
    maxLng: 77.7,
  });
});

test.each([
  [77.6, 12.9],
  [0, 0],
  [NaN, 77.6],
  [12.9, undefined],
])('coordinatesSchema rejects %s, %s', (lat, lng) => {
  expect(coordinatesSchema.safeParse({ lat, lng }).success).toBe(false);
});
