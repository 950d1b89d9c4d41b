import { MAX_PHOTO_BYTES } from '@barsati/domain';
import * as ImagePicker from 'expo-image-picker';

import appConfig from '../../../app.config';
import { createDevicePhotoService } from './devicePhotoService';

const PHOTO_KEY = 'user/photo';
const LOCAL_URI = 'documents/photos/user/photo.jpg';

const mockSizesByUri = new Map<string, number>();
const mockUpload = jest.fn();
const mockImage = { width: 0, height: 0, saveAsync: jest.fn(), release: jest.fn() };
const mockContext = { resize: jest.fn(), renderAsync: async () => mockImage, release: jest.fn() };
let mockDocumentUri = '';

jest.mock('expo-image-picker', () => ({
  getPendingResultAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: () => mockContext },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-file-system', () => {
  function Entry(...segments: string[]) {
    const uri = segments.join('/');
    const listUris = () => [...mockSizesByUri.keys()].filter((other) => other.startsWith(uri));
    return {
      uri,
      exists: listUris().length > 0,
      size: mockSizesByUri.get(uri),
      parentDirectory: { create: jest.fn() },
      upload: mockUpload,
      list: () => listUris().map((childUri) => ({ name: childUri.slice(uri.length + 1) })),
      delete: () => mockSizesByUri.delete(uri),
      move(destination: { uri: string }) {
        mockSizesByUri.set(destination.uri, mockSizesByUri.get(uri) ?? 0).delete(uri);
      },
    };
  }
  return {
    File: Entry,
    Directory: Entry,
    Paths: {
      get document() {
        return mockDocumentUri;
      },
    },
  };
});

const picker = jest.mocked(ImagePicker);
const service = createDevicePhotoService();

function mockSourcePhoto({ width = 4000, height = 3000, fullQualityBytes = 500_000 } = {}) {
  Object.assign(mockImage, { width, height });
  mockImage.saveAsync.mockImplementation(async ({ compress }) => {
    const uri = `cache/${compress}.jpg`;
    mockSizesByUri.set(uri, fullQualityBytes * compress);
    return { uri };
  });
}

beforeEach(() => {
  jest.resetAllMocks();
  mockSizesByUri.clear();
  mockDocumentUri = 'documents';
  mockContext.resize.mockReturnValue(mockContext);
  mockSourcePhoto();
});

test('saves a large HEIC photo in the document directory as a JPEG within the limits', async () => {
  mockSourcePhoto({ fullQualityBytes: 1_900_000 });

  await service.importPhoto('cache/picked.heic', PHOTO_KEY);

  expect(mockContext.resize).toHaveBeenCalledWith({ width: 1600, height: 1200 });
  expect(mockImage.saveAsync).toHaveBeenLastCalledWith({ format: 'jpeg', compress: 0.5 });
  expect(mockSizesByUri.get(LOCAL_URI)).toBeLessThanOrEqual(MAX_PHOTO_BYTES);
});

test('does not upscale a small photo', async () => {
  mockSourcePhoto({ width: 800, height: 600 });

  await service.importPhoto('cache/picked.png', PHOTO_KEY);

  expect(mockContext.resize).toHaveBeenCalledWith({ width: 800, height: 600 });
});

test('resolves a photo after the document directory has moved', async () => {
  await service.importPhoto('cache/picked.jpg', PHOTO_KEY);
  expect(service.getLocalUri(PHOTO_KEY)).toBe(LOCAL_URI);

  mockDocumentUri = 'moved-documents';
  mockSizesByUri.set(`moved-${LOCAL_URI}`, 1).delete(LOCAL_URI);

  expect(service.getLocalUri(PHOTO_KEY)).toBe(`moved-${LOCAL_URI}`);
});

test("lists and removes one user's files", async () => {
  await service.importPhoto('cache/picked.jpg', PHOTO_KEY);
  await service.importPhoto('cache/picked.jpg', 'other/photo');

  service.listLocalKeys('user').forEach(service.removeLocalFile);

  expect(service.getLocalUri(PHOTO_KEY)).toBeNull();
  expect(service.listLocalKeys('other')).toEqual(['other/photo']);
});

test('opens the gallery without a permission request', async () => {
  picker.launchImageLibraryAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'picked' }],
  });

  expect(await service.pickPhotos('gallery', 3)).toEqual(['picked']);
  expect(picker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test('does not open the camera without its permission', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  expect(await service.pickPhotos('camera', 1)).toBe('denied');
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();
});

test('the picker plugin adds no microphone permission', () => {
  expect(appConfig.plugins).toContainEqual([
    'expo-image-picker',
    expect.objectContaining({ microphonePermission: false }),
  ]);
});

test.each([
  [{ canceled: false, assets: [{ uri: 'pending' }] }, ['pending']],
  [{ canceled: true, assets: null }, []],
  [{ code: 'ERR_FAILED_TO_READ_FILE', message: '' }, []],
  [null, []],
])('maps the pending result %j to %j', async (pendingResult, expectedUris) => {
  picker.getPendingResultAsync.mockResolvedValue(pendingResult);

  expect(await service.getPendingPhotos()).toEqual(expectedUris);
});

test('uploads with PUT, reports progress and returns the status', async () => {
  mockUpload.mockImplementation(async (_url, options) => {
    options.onProgress({ bytesSent: 25, totalBytes: 100 });
    return { status: 400, body: '' };
  });
  const request = {
    url: 'upload-url',
    headers: {},
    signal: new AbortController().signal,
    onProgress: jest.fn(),
  };

  const response = await service.uploadFile(PHOTO_KEY, request);

  expect(mockUpload).toHaveBeenCalledWith(
    'upload-url',
    expect.objectContaining({ httpMethod: 'PUT' }),
  );
  expect(request.onProgress).toHaveBeenCalledWith(0.25);
  expect(response.status).toBe(400);
});
