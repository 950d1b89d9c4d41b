import { MAX_PHOTO_BYTES, MAX_PHOTO_PIXELS, MAX_PHOTO_WIDTH_PX } from '@barsati/domain';
import fc from 'fast-check';

import { computeUploadDimensions, encodeWithinByteLimit } from './compression';

test('upload dimensions are within the limits and never exceed the original', () => {
  const lengthArbitrary = fc.integer({ min: 1, max: 30_000 });
  fc.assert(
    fc.property(lengthArbitrary, lengthArbitrary, (width, height) => {
      const result = computeUploadDimensions({ width, height });
      expect(result.width).toBeLessThanOrEqual(Math.min(width, MAX_PHOTO_WIDTH_PX));
      expect(result.height).toBeLessThanOrEqual(height);
      expect(result.width * result.height).toBeGreaterThan(0);
      expect(result.width * result.height).toBeLessThanOrEqual(MAX_PHOTO_PIXELS);
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('rejects a photo that exceeds the byte limit at every quality', async () => {
  const encodeJpeg = async () => ({ size: MAX_PHOTO_BYTES + 1 });

  await expect(encodeWithinByteLimit(encodeJpeg)).rejects.toThrow(RangeError);
});
