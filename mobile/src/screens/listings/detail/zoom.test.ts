import fc from 'fast-check';

import { clampTranslation, IDENTITY_ZOOM, MAX_ZOOM_SCALE, scaleAroundPoint } from './zoom';

const VIEWPORT = { width: 400, height: 800 };
const pointArbitrary = fc.record({ x: fc.nat(VIEWPORT.width), y: fc.nat(VIEWPORT.height) });

test('zooming in keeps the content under the focal point in position', () => {
  const factorArbitrary = fc.double({ min: 1, max: 10, noNaN: true });
  fc.assert(
    fc.property(pointArbitrary, factorArbitrary, (point, factor) => {
      const { scale, x, y } = scaleAroundPoint(IDENTITY_ZOOM, factor, point, VIEWPORT);

      expect(scale).toBeLessThanOrEqual(MAX_ZOOM_SCALE);
      expect(200 + (point.x - 200) * scale + x).toBeCloseTo(point.x);
      expect(400 + (point.y - 400) * scale + y).toBeCloseTo(point.y);
    }),
    { seed: 1 },
  );
});

test('zooming out stops at scale 1 with the content centred', () => {
  const zoom = scaleAroundPoint({ scale: 3, x: 250, y: -90 }, 0.1, { x: 10, y: 10 }, VIEWPORT);

  expect(zoom.scale).toBe(1);
  expect(Math.hypot(zoom.x, zoom.y)).toBe(0);
});

test('panning stops at the edges of the content', () => {
  const zoom = clampTranslation({ scale: 2, x: 999, y: -999 }, VIEWPORT);

  expect(zoom).toEqual({ scale: 2, x: 200, y: -400 });
});
