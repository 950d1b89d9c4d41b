import { uploadPhotos, type PhotoUpload } from './uploadPhotos';

const STORED_RESPONSE = { status: 204, body: '' };

async function runUploads(uploadFile: jest.Mock, photoKeys = ['first'], concurrency?: number) {
  const photos = { getUploadTarget: async (photoKey: string) => ({ url: photoKey, headers: {} }) };
  const uploads: Record<string, PhotoUpload> = {};
  const startTime = Date.now();
  const errorPromise = uploadPhotos(
    { backend: { photos }, photoService: { uploadFile } },
    photoKeys,
    (upload) => (uploads[upload.photoKey] = upload),
    concurrency,
  ).catch((error: unknown) => error);
  await jest.runAllTimersAsync();
  return { uploads, error: await errorPromise, durationMs: Date.now() - startTime };
}

const respondAfter = (delayMs: number) =>
  new Promise((resolve) => setTimeout(resolve, delayMs, STORED_RESPONSE));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('ten photos at 200 ms latency take at most half the time of serial uploads', async () => {
  const photoKeys = Array.from({ length: 10 }, (_, index) => `photo-${index}`);
  const uploadFile = jest.fn(() => respondAfter(200));

  const serial = await runUploads(uploadFile, photoKeys, 1);
  const concurrent = await runUploads(uploadFile, photoKeys);

  expect(concurrent.durationMs).toBeLessThanOrEqual(serial.durationMs / 2);
});

test('fails a photo after 3 retries, and still uploads the others', async () => {
  const uploadFile = jest.fn(async (photoKey) => {
    if (photoKey === 'first') throw new Error('The connection was reset');
    return STORED_RESPONSE;
  });

  const { uploads, error } = await runUploads(uploadFile, ['first', 'second'], 1);

  expect(uploadFile.mock.calls.filter(([photoKey]) => photoKey === 'first')).toHaveLength(4);
  expect(uploads).toMatchObject({ first: { status: 'failed' }, second: { status: 'uploaded' } });
  expect(error).toMatchObject({ failure: { reason: 'network' } });
});

test.each([
  ['a server error', { status: 503, body: '' }],
  ["a captive portal's page", { status: 200, body: '<html>' }],
])('retries after %s', async (_description, response) => {
  const uploadFile = jest.fn().mockResolvedValueOnce(response).mockResolvedValue(STORED_RESPONSE);

  const { error } = await runUploads(uploadFile);

  expect(uploadFile).toHaveBeenCalledTimes(2);
  expect(error).toBeUndefined();
});

test('does not retry a refusal', async () => {
  const uploadFile = jest
    .fn()
    .mockResolvedValue({ status: 400, body: '{"reason":"photo_invalid"}' });

  const { error } = await runUploads(uploadFile);

  expect(uploadFile).toHaveBeenCalledTimes(1);
  expect(error).toMatchObject({ failure: { reason: 'photo_invalid' } });
});

test.each([
  ['aborts an upload that has stalled', [], true],
  ['does not abort a slow upload that reports progress', [20_000, 40_000], false],
])('%s', async (_description, progressTimesMs, isAbortExpected) => {
  const uploadFile = jest.fn((_photoKey, { onProgress }) => {
    for (const timeMs of progressTimesMs) setTimeout(onProgress, timeMs, 0.5);
    return respondAfter(60_000);
  });

  await runUploads(uploadFile);

  expect(uploadFile.mock.lastCall?.[1].signal.aborted).toBe(isAbortExpected);
});
