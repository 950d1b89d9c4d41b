import { MAX_PHOTO_BYTES, PHOTO_SIZES } from '@barsati/domain';
import { randomBytes } from 'node:crypto';

import { buildPhotoKey } from '../../../dev/factories/values';
import { createDiskMediaStore } from '../../../dev/fakes/diskMediaStore';
import { createFirestoreMediaStore } from '../../../functions/src/services/firestoreMediaStore';
import { setUpTestServer } from '../../support/testServer';

const FUNCTIONS_URL = 'https://functions.example.com';
const PHOTO_KEY = buildPhotoKey('owner');
const NO_IMAGES = { full: null, card: null, thumbnail: null };

const server = setUpTestServer();

function buildImages() {
  return { full: randomBytes(64), card: randomBytes(32), thumbnail: randomBytes(16) };
}

async function downloadImages(mediaStore, photoKey) {
  const entries = PHOTO_SIZES.map(async (size) => [
    size,
    await mediaStore.download(photoKey, size),
  ]);
  return Object.fromEntries(await Promise.all(entries));
}

describe.each([
  ['Firestore', () => createFirestoreMediaStore(server.firestore, () => FUNCTIONS_URL)],
  ['disk', () => createDiskMediaStore(server.mediaDirectory, FUNCTIONS_URL)],
])('the %s MediaStore', (_name, createMediaStore) => {
  let mediaStore;

  beforeEach(() => {
    mediaStore = createMediaStore();
  });

  test('returns the bytes of each size', async () => {
    const images = buildImages();

    await mediaStore.upload(images, PHOTO_KEY);

    expect(await downloadImages(mediaStore, PHOTO_KEY)).toEqual(images);
  });

  test('holds an image of MAX_PHOTO_BYTES', async () => {
    const full = randomBytes(MAX_PHOTO_BYTES);

    await mediaStore.upload({ ...buildImages(), full }, PHOTO_KEY);

    expect(full.equals(await mediaStore.download(PHOTO_KEY, 'full'))).toBe(true);
  });

  test('never overwrites a key', async () => {
    const images = buildImages();
    await mediaStore.upload(images, PHOTO_KEY);

    await mediaStore.upload(buildImages(), PHOTO_KEY);

    expect(await downloadImages(mediaStore, PHOTO_KEY)).toEqual(images);
  });

  test('removes every size of one key', async () => {
    const otherKey = buildPhotoKey('owner');
    const images = buildImages();
    await mediaStore.upload(images, PHOTO_KEY);
    await mediaStore.upload(images, otherKey);

    await mediaStore.remove(PHOTO_KEY);

    expect(await downloadImages(mediaStore, PHOTO_KEY)).toEqual(NO_IMAGES);
    expect(await downloadImages(mediaStore, otherKey)).toEqual(images);
  });

  test('accepts the removal of an unknown key', async () => {
    await expect(mediaStore.remove(PHOTO_KEY)).resolves.toBeUndefined();
  });

  test('returns the getPhoto URL of a size', () => {
    expect(mediaStore.getUrl(PHOTO_KEY, 'card')).toBe(
      `${FUNCTIONS_URL}/getPhoto/${PHOTO_KEY}?size=card`,
    );
  });
});
