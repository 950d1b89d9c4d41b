import { MAX_PHOTO_BYTES, MAX_PHOTO_PIXELS, MAX_PHOTO_WIDTH_PX } from '@barsati/domain';
import sharp from 'sharp';

import { encodePhoto } from './encodePhoto';

function createImage(width, height, noise?) {
  return sharp({ create: { width, height, channels: 3, background: 'teal', noise } });
}

function createNoise(width, height) {
  return createImage(width, height, { type: 'gaussian', mean: 128, sigma: 60 });
}

async function getDimensions(image) {
  const { width, height } = await sharp(image).metadata();
  return [width, height];
}

test('scales a photo to the three sizes', async () => {
  const { full, card, thumbnail } = await encodePhoto(
    await createImage(1600, 1200).jpeg().toBuffer(),
  );

  expect(await getDimensions(full)).toEqual([1600, 1200]);
  expect(await getDimensions(card)).toEqual([700, 525]);
  expect(await getDimensions(thumbnail)).toEqual([440, 330]);
});

test('never enlarges a photo', async () => {
  const { card } = await encodePhoto(await createImage(200, 100).jpeg().toBuffer());

  expect(await getDimensions(card)).toEqual([200, 100]);
});

test('applies the EXIF orientation before checking the width', async () => {
  const jpeg = await createImage(2000, 100).withMetadata({ orientation: 6 }).jpeg().toBuffer();

  const { full } = await encodePhoto(jpeg);

  expect(await getDimensions(full)).toEqual([100, 2000]);
});

test('drops GPS metadata from every size', async () => {
  const exif = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '12/1 56/1 6/1' } };
  const jpeg = await createImage(40, 30).withExif(exif).jpeg().toBuffer();
  expect((await sharp(jpeg).metadata()).exif).toBeDefined();

  for (const image of Object.values(await encodePhoto(jpeg))) {
    expect((await sharp(image).metadata()).exif).toBeUndefined();
  }
});

test('makes the card of a detailed photo at least 5 times smaller than the upload', async () => {
  // Enlarged noise keeps its detail when scaled down, unlike per-pixel noise.
  const texture = await createNoise(800, 600).png().toBuffer();
  const jpeg = await sharp(texture).resize(1600).jpeg({ quality: 80 }).toBuffer();

  const { card } = await encodePhoto(jpeg);

  expect(jpeg.length / card.length).toBeGreaterThanOrEqual(5);
});

test('lowers the quality when re-encoding would exceed MAX_PHOTO_BYTES', async () => {
  const jpeg = await createNoise(1600, 2000).jpeg({ quality: 40 }).toBuffer();
  expect((await sharp(jpeg).jpeg({ quality: 80 }).toBuffer()).length).toBeGreaterThan(
    MAX_PHOTO_BYTES,
  );

  const { full } = await encodePhoto(jpeg);

  expect(full.length).toBeLessThanOrEqual(MAX_PHOTO_BYTES);
});

test.each([
  ['a PNG', 'photo_invalid', () => createImage(40, 30).png().toBuffer()],
  ['a JPEG signature alone', 'photo_invalid', () => Buffer.from([0xff, 0xd8, 0xff])],
  [
    'a truncated JPEG',
    'photo_invalid',
    async () => (await createNoise(200, 200).jpeg().toBuffer()).subarray(0, 2000),
  ],
  ['a body over the byte limit', 'photo_too_large', () => Buffer.alloc(MAX_PHOTO_BYTES + 1)],
  [
    'a JPEG over the width limit',
    'photo_too_large',
    () =>
      createImage(MAX_PHOTO_WIDTH_PX + 1, 10)
        .jpeg()
        .toBuffer(),
  ],
  [
    'a JPEG over the pixel limit',
    'photo_too_large',
    () =>
      createImage(1000, MAX_PHOTO_PIXELS / 1000 + 1)
        .jpeg()
        .toBuffer(),
  ],
])('refuses %s with %s', async (_description, reason, createBody) => {
  await expect(encodePhoto(await createBody())).rejects.toMatchObject({ details: { reason } });
});
