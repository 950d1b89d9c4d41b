import {
  MAX_PHOTO_BYTES,
  MAX_PHOTO_PIXELS,
  MAX_PHOTO_WIDTH_PX,
  type PhotoSize,
} from '@barsati/domain';
import sharp, { type ResizeOptions } from 'sharp';

import { RefusalError } from '../core/refusal';

interface Encoding {
  resize: ResizeOptions;
  maxQuality: number;
  /** Smaller and slower, which suits the sizes that lists download in bulk. */
  mozjpeg: boolean;
}

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const QUALITY_STEP = 15;

const ENCODINGS: Record<PhotoSize, Encoding> = {
  full: { resize: { width: MAX_PHOTO_WIDTH_PX }, maxQuality: 80, mozjpeg: false },
  // 2 px per point of a card's width.
  card: { resize: { width: 700 }, maxQuality: 65, mozjpeg: true },
  // 3 px per point of a 110 pt square.
  thumbnail: { resize: { width: 330, height: 330, fit: 'outside' }, maxQuality: 65, mozjpeg: true },
};

function refuseInvalidJpeg(): never {
  throw new RefusalError('photo_invalid', 'The request body is not a decodable JPEG');
}

async function assertJpegWithinLimits(jpeg: Buffer): Promise<void> {
  if (jpeg.length > MAX_PHOTO_BYTES) {
    throw new RefusalError(
      'photo_too_large',
      `A photo has at most ${MAX_PHOTO_BYTES} bytes, received ${jpeg.length}`,
    );
  }
  // sharp selects a decoder by signature, so this keeps input away from its other decoders.
  if (!jpeg.subarray(0, JPEG_SIGNATURE.length).equals(JPEG_SIGNATURE)) refuseInvalidJpeg();

  const { width, height } = (await sharp(jpeg).metadata().catch(refuseInvalidJpeg)).autoOrient;
  if (width > MAX_PHOTO_WIDTH_PX || width * height > MAX_PHOTO_PIXELS) {
    throw new RefusalError(
      'photo_too_large',
      `A photo is at most ${MAX_PHOTO_WIDTH_PX} px wide with ${MAX_PHOTO_PIXELS} pixels, received ${width}x${height}`,
    );
  }
}

async function encodeSize(jpeg: Buffer, size: PhotoSize): Promise<Buffer> {
  const { resize, maxQuality, mozjpeg } = ENCODINGS[size];
  // Re-encoding can grow a file.
  for (let quality = maxQuality; quality > 0; quality -= QUALITY_STEP) {
    const image = await sharp(jpeg, { autoOrient: true })
      .resize({ ...resize, withoutEnlargement: true })
      .jpeg({ quality, mozjpeg })
      .toBuffer()
      .catch(refuseInvalidJpeg);
    if (image.length <= MAX_PHOTO_BYTES) return image;
  }
  throw new RefusalError(
    'photo_too_large',
    `Size ${size} exceeds ${MAX_PHOTO_BYTES} bytes at every quality`,
  );
}

/** Validates an upload and re-encodes it in every size, which drops its EXIF and GPS metadata. */
export async function encodePhoto(jpeg: Buffer): Promise<Record<PhotoSize, Buffer>> {
  await assertJpegWithinLimits(jpeg);
  const [full, card, thumbnail] = await Promise.all([
    encodeSize(jpeg, 'full'),
    encodeSize(jpeg, 'card'),
    encodeSize(jpeg, 'thumbnail'),
  ]);
  return { full, card, thumbnail };
}
