import { DAY_MS, getProfilePath, profileSchema, UNUSED_UPLOAD_LIFETIME_MS } from '@barsati/domain';
import { randomUUID } from 'node:crypto';

import { seedUser } from '../../../dev/factories/documents';
import { buildListingInput, buildPhotoKey } from '../../../dev/factories/values';
import { removeUnusedUploads, removeUserPhotos } from '../../../functions/src/photos/removePhotos';
import { REMOVAL_LEASE_MS } from '../../../functions/src/photos/uploads';
import { countDocuments, readParsedDocument } from '../../support/readDocuments';
import { setUpTestServer } from '../../support/testServer';
import { hasImage, storeTestPhoto } from '../support/photos';
import { expectRefusal } from '../support/refusals';
import { runAfterNextQuery } from '../support/runAfterNextQuery';

const UPLOAD_TIME = Date.now();
const EXPIRY_TIME = UPLOAD_TIME + UNUSED_UPLOAD_LIFETIME_MS;

const server = setUpTestServer();
let owner;
let photoKey;

beforeEach(async () => {
  server.setCurrentTime(UPLOAD_TIME);
  owner = await seedUser(server);
  photoKey = await storeTestPhoto(server, owner);
});

function runCleanup(currentTime) {
  server.setCurrentTime(currentTime);
  return removeUnusedUploads(server, currentTime);
}

function publishWithPhoto(key) {
  const listing = buildListingInput({ photos: [key] });
  return server.callAs(owner, 'publishListing', { listingId: randomUUID(), listing });
}

function setProfilePhoto(key) {
  return server.callAs(owner, 'setProfilePhoto', { photoKey: key });
}

function readProfile() {
  return readParsedDocument(server, profileSchema, getProfilePath(owner.id));
}

function countUploads() {
  return countDocuments(server.firestore.collection('uploads'));
}

/** Replaces the next call of a MediaStore method with `interceptor`, which receives the real call. */
function interceptNextCall(methodName, interceptor) {
  const method = server.mediaStore[methodName];
  jest
    .spyOn(server.mediaStore, methodName)
    .mockImplementationOnce((...parameters) => interceptor(() => method(...parameters)));
}

function interruptAfterNextCall(methodName) {
  interceptNextCall(methodName, async (runCall) => {
    await runCall();
    throw new Error('Interrupted');
  });
}

describe('setProfilePhoto', () => {
  test('sets and removes the photo', async () => {
    await setProfilePhoto(photoKey);
    expect(await readProfile()).toMatchObject({ photoKey });

    await setProfilePhoto(null);
    expect(await readProfile()).toMatchObject({ photoKey: null });
  });

  test('claims the new photo and releases the previous one, also when repeated', async () => {
    const nextKey = await storeTestPhoto(server, owner);
    for (const key of [photoKey, nextKey, nextKey]) await setProfilePhoto(key);

    await runCleanup(EXPIRY_TIME);

    expect(await hasImage(server, photoKey)).toBe(false);
    expect(await hasImage(server, nextKey)).toBe(true);
  });

  test("refuses another user's photo", async () => {
    const otherKey = await storeTestPhoto(server, { id: 'other-user' });

    await expectRefusal(setProfilePhoto(otherKey), 'not_allowed');
  });
});

describe('storePhoto', () => {
  test('keeps a claim made while a duplicate upload of the key runs', async () => {
    const key = buildPhotoKey(owner.id);
    interceptNextCall('upload', async (runCall) => {
      await storeTestPhoto(server, owner, key);
      await publishWithPhoto(key);
      await runCall();
    });
    await storeTestPhoto(server, owner, key);

    await runCleanup(EXPIRY_TIME);

    expect(await hasImage(server, key)).toBe(true);
  });

  test('makes an interrupted upload usable only after its retry', async () => {
    const key = buildPhotoKey(owner.id);
    interceptNextCall('upload', () => Promise.reject(new Error('Interrupted')));
    await expect(storeTestPhoto(server, owner, key)).rejects.toThrow('Interrupted');
    await expectRefusal(publishWithPhoto(key), 'photo_missing');

    await storeTestPhoto(server, owner, key);

    await expect(publishWithPhoto(key)).resolves.toBeUndefined();
    expect(await hasImage(server, key)).toBe(true);
  });

  test('stores a key again after its clean-up', async () => {
    await runCleanup(EXPIRY_TIME);

    await storeTestPhoto(server, owner, photoKey);

    await expect(publishWithPhoto(photoKey)).resolves.toBeUndefined();
    expect(await hasImage(server, photoKey)).toBe(true);
  });

  test('is unavailable for a key until the lease of its interrupted removal expires', async () => {
    interruptAfterNextCall('remove');
    await expect(runCleanup(EXPIRY_TIME)).rejects.toThrow('Interrupted');
    await expect(storeTestPhoto(server, owner, photoKey)).rejects.toMatchObject({
      code: 'unavailable',
    });

    server.setCurrentTime(EXPIRY_TIME + REMOVAL_LEASE_MS);
    await storeTestPhoto(server, owner, photoKey);

    expect(await hasImage(server, photoKey)).toBe(true);
  });
});

describe('removeUnusedUploads', () => {
  test('removes an upload at the age of one day, also when run twice', async () => {
    await runCleanup(EXPIRY_TIME - 1);
    expect(await hasImage(server, photoKey)).toBe(true);

    await runCleanup(EXPIRY_TIME);
    await runCleanup(EXPIRY_TIME);

    expect(await hasImage(server, photoKey)).toBe(false);
    expect(await countUploads()).toBe(0);
  });

  test('counts the day from the release of the last claim', async () => {
    await setProfilePhoto(photoKey);
    server.setCurrentTime(UPLOAD_TIME + DAY_MS / 2);
    await setProfilePhoto(null);

    await runCleanup(EXPIRY_TIME);

    expect(await hasImage(server, photoKey)).toBe(true);
  });

  test('keeps a photo that is published after the job has read its record', async () => {
    runAfterNextQuery(() => publishWithPhoto(photoKey));

    await runCleanup(EXPIRY_TIME);

    expect(await hasImage(server, photoKey)).toBe(true);
  });

  test('makes a publish during the removal fail with photo_missing', async () => {
    let publishError;
    interceptNextCall('remove', async (runCall) => {
      publishError = await publishWithPhoto(photoKey).catch((error) => error);
      await runCall();
    });

    await runCleanup(EXPIRY_TIME);

    expect(publishError.details).toEqual({ reason: 'photo_missing', photoKeys: [photoKey] });
  });

  test('finishes an interrupted removal', async () => {
    interruptAfterNextCall('remove');
    await expect(runCleanup(EXPIRY_TIME)).rejects.toThrow('Interrupted');
    expect(await countUploads()).toBe(1);

    await runCleanup(EXPIRY_TIME + REMOVAL_LEASE_MS);

    expect(await countUploads()).toBe(0);
  });

  test('removes the image of an interrupted upload', async () => {
    const key = buildPhotoKey(owner.id);
    interruptAfterNextCall('upload');
    await expect(storeTestPhoto(server, owner, key)).rejects.toThrow('Interrupted');

    await runCleanup(EXPIRY_TIME);

    expect(await hasImage(server, key)).toBe(false);
  });
});

describe('removeUserPhotos', () => {
  test("removes the user's used and unused photos, and no other user's", async () => {
    const unusedKey = await storeTestPhoto(server, owner);
    const otherKey = await storeTestPhoto(server, { id: 'other-user' });
    await publishWithPhoto(photoKey);

    await removeUserPhotos(server, owner.id);

    expect(await hasImage(server, photoKey)).toBe(false);
    expect(await hasImage(server, unusedKey)).toBe(false);
    expect(await hasImage(server, otherKey)).toBe(true);
    expect(await countUploads()).toBe(1);
  });

  test('finishes an interrupted call', async () => {
    interceptNextCall('remove', () => Promise.reject(new Error('Interrupted')));
    await expect(removeUserPhotos(server, owner.id)).rejects.toThrow('Interrupted');

    await removeUserPhotos(server, owner.id);

    expect(await hasImage(server, photoKey)).toBe(false);
  });

  test('leaves the record of a running upload to the clean-up', async () => {
    const key = buildPhotoKey(owner.id);
    interceptNextCall('upload', async (runCall) => {
      await removeUserPhotos(server, owner.id);
      await runCall();
      throw new Error('Interrupted');
    });
    await expect(storeTestPhoto(server, owner, key)).rejects.toThrow('Interrupted');

    await runCleanup(EXPIRY_TIME);

    expect(await hasImage(server, key)).toBe(false);
  });
});
