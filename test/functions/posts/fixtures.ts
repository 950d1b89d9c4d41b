import { parseDocument } from '@barsati/domain';
import { Query } from 'firebase-admin/firestore';
import sharp from 'sharp';

import { buildPhotoKey } from '../../../dev/factories/values';
import { storePhoto } from '../../../functions/src/photos/storePhoto';

export function createImage({ width = 40, height = 30, background = 'teal' } = {}) {
  return sharp({ create: { width, height, channels: 3, background } });
}

export function createJpeg(options = {}) {
  return createImage(options).jpeg().toBuffer();
}

/** Stores an image with its upload record, and returns its key. */
export async function storeTestPhoto(server, owner, photoKey = buildPhotoKey(owner.id)) {
  await storePhoto(server, owner.id, photoKey, await createJpeg());
  return photoKey;
}

export async function hasImage(server, photoKey) {
  return (await server.mediaStore.download(photoKey, 'full')) !== null;
}

export async function readDocument(server, schema, path) {
  return parseDocument(schema, await server.firestore.doc(path).get());
}

export async function countDocuments(query) {
  return (await query.get()).size;
}

export function buildRefusal(reason, details = {}) {
  return { details: { reason, ...details } };
}

/** The refusal reason, or the message of any other error, of each call that rejects. */
export async function collectRejectionReasons(calls) {
  return (await Promise.allSettled(calls))
    .filter(({ status }) => status === 'rejected')
    .map(({ reason: error }) => error.details?.reason ?? error.message);
}

/** Runs `action` after the next query has read its results and before its caller receives them. */
export function runAfterNextQuery(action) {
  const getSpy = jest.spyOn(Query.prototype, 'get').mockImplementation(async function () {
    getSpy.mockRestore();
    const snapshot = await this.get();
    await action();
    return snapshot;
  });
}
