import { MAX_PHOTO_BYTES, MAX_PHOTO_PIXELS, MAX_PHOTO_WIDTH_PX } from '@barsati/domain';

const JPEG_QUALITIES = [0.8, 0.65, 0.5, 0.35, 0.2];

interface Dimensions {
  width: number;
  height: number;
}

/** The largest dimensions within the upload limits. They never exceed the original's. */
export function computeUploadDimensions({ width, height }: Dimensions): Dimensions {
  const widthAtPixelLimit = Math.sqrt((MAX_PHOTO_PIXELS * width) / height);
  const scaledWidth = Math.floor(Math.min(width, MAX_PHOTO_WIDTH_PX, widthAtPixelLimit));
  return { width: scaledWidth, height: Math.max(1, Math.floor((height * scaledWidth) / width)) };
}

/** Lowers the quality until `encodeJpeg` returns at most MAX_PHOTO_BYTES. */
export async function encodeWithinByteLimit<Jpeg extends { size: number }>(
  encodeJpeg: (quality: number) => Promise<Jpeg>,
): Promise<Jpeg> {
  for (const quality of JPEG_QUALITIES) {
    const jpeg = await encodeJpeg(quality);
    if (jpeg.size <= MAX_PHOTO_BYTES) return jpeg;
  }
  throw new RangeError(`The JPEG exceeds ${MAX_PHOTO_BYTES} bytes at every quality`);
}
