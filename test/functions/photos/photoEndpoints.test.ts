import { DAILY_LIMITS, getProfilePath, PHOTO_SIZES } from '@barsati/domain';
import { Timestamp } from 'firebase-admin/firestore';

import { seedUser } from '../../../dev/factories/documents';
import { buildPhotoKey } from '../../../dev/factories/values';
import { getDailyCounterRef } from '../../../functions/src/core/dailyLimits';
import { countDocuments } from '../../support/readDocuments';
import { setUpTestServer } from '../../support/testServer';
import { fetchFunction } from '../support/fetchFunction';
import { createJpeg, hasImage, storeTestPhoto } from '../support/photos';

const server = setUpTestServer();
let owner;
let photoKey;

beforeEach(async () => {
  owner = await seedUser(server);
  photoKey = buildPhotoKey(owner.id);
});

/** An unsigned token, as the Auth emulator issues them. */
function createIdToken(user) {
  const { projectId } = server.auth.app.options;
  const issuedAt = Math.floor(Date.now() / 1000);
  const claims = {
    sub: user.id,
    aud: projectId,
    iss: `https://securetoken.google.com/${projectId}`,
    iat: issuedAt,
    auth_time: issuedAt,
    exp: issuedAt + 3600,
  };
  const encodePart = (part) => Buffer.from(JSON.stringify(part)).toString('base64url');
  return `${encodePart({ alg: 'none', typ: 'JWT' })}.${encodePart(claims)}.`;
}

async function putPhoto(key, options = {}) {
  const { status, body } = await fetchFunction(server.functions.uploadPhoto, `/${key}`, {
    method: 'PUT',
    headers: { Authorization: `Bearer ${createIdToken(owner)}` },
    body: await createJpeg(),
    ...options,
  });
  return { status, ...(body.length > 0 && JSON.parse(body.toString())) };
}

function fetchPhoto(path) {
  return fetchFunction(server.functions.getPhoto, path);
}

describe('uploadPhoto', () => {
  test('stores the photo of its owner', async () => {
    expect(await putPhoto(photoKey)).toEqual({ status: 204 });
    expect(await hasImage(server, photoKey)).toBe(true);
  });

  test('accepts a repeat without overwriting or counting it', async () => {
    await putPhoto(photoKey);
    const storedImage = await server.mediaStore.download(photoKey, 'full');

    const result = await putPhoto(photoKey, { body: await createJpeg({ background: 'red' }) });

    expect(result).toEqual({ status: 204 });
    expect(await server.mediaStore.download(photoKey, 'full')).toEqual(storedImage);
    expect((await getDailyCounterRef(server, owner.id, 'uploads').get()).get('count')).toBe(1);
  });

  test.each([
    ['no token', { headers: {} }, 401, 'not_signed_in'],
    ['a malformed token', { headers: { Authorization: 'Bearer x.y.z' } }, 401, 'not_signed_in'],
    ['a POST', { method: 'POST' }, 405, 'invalid_input'],
    ['an empty body', { body: undefined }, 400, 'photo_invalid'],
    ['a body that is not an image', { body: 'text' }, 400, 'photo_invalid'],
  ])('refuses %s and records no upload', async (_description, options, status, reason) => {
    expect(await putPhoto(photoKey, options)).toEqual({ status, reason });
    expect(await countDocuments(server.firestore.collection('uploads'))).toBe(0);
  });

  test('refuses a malformed key', async () => {
    expect(await putPhoto(`${owner.id}/cover.jpg`)).toEqual({
      status: 400,
      reason: 'invalid_input',
    });
  });

  test("refuses a key under another user's id", async () => {
    expect(await putPhoto(buildPhotoKey('other-user'))).toEqual({
      status: 403,
      reason: 'not_allowed',
    });
  });

  test.each([
    ['suspendedAt', 'account_suspended'],
    ['deletedAt', 'account_deleted'],
  ])('refuses an account with %s', async (fieldName, reason) => {
    await server.firestore.doc(getProfilePath(owner.id)).update({ [fieldName]: Timestamp.now() });

    expect(await putPhoto(photoKey)).toEqual({ status: 403, reason });
  });

  test('accepts uploads up to the daily limit', async () => {
    await getDailyCounterRef(server, owner.id, 'uploads').set({ count: DAILY_LIMITS.uploads - 1 });

    expect(await putPhoto(photoKey)).toEqual({ status: 204 });
    expect(await putPhoto(buildPhotoKey(owner.id))).toEqual({
      status: 429,
      reason: 'daily_limit_reached',
    });
  });
});

describe('getPhoto', () => {
  test('serves each size as a cacheable JPEG without sign-in', async () => {
    await putPhoto(photoKey, { body: await createJpeg({ width: 800, height: 600 }) });

    for (const size of PHOTO_SIZES) {
      expect(await fetchPhoto(`/${photoKey}?size=${size}`)).toMatchObject({
        status: 200,
        headers: {
          'content-type': 'image/jpeg',
          'cache-control': expect.stringContaining('immutable'),
        },
        body: await server.mediaStore.download(photoKey, size),
      });
    }
  });

  test('returns an uncached 404 for an unknown key', async () => {
    expect(await fetchPhoto(`/${photoKey}?size=card`)).toMatchObject({
      status: 404,
      headers: { 'cache-control': 'no-store' },
    });
  });

  test('refuses an unknown size', async () => {
    await storeTestPhoto(server, owner, photoKey);

    expect(await fetchPhoto(`/${photoKey}?size=original`)).toMatchObject({ status: 400 });
  });

  test('refuses a malformed key', async () => {
    expect(await fetchPhoto('/cover.jpg?size=card')).toMatchObject({ status: 400 });
  });
});
