import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';
import { z } from 'zod';

import { computeUploadDimensions, encodeWithinByteLimit } from './compression';
import type { PhotoService } from './photoService';

const DIRECTORY_NAME = 'photos';
const FILE_EXTENSION = '.jpg';

const permissionErrorSchema = z.object({ code: z.string().includes('PERMISSION') });

// The OS can clear the cache directory, and iOS moves the document directory at each app update.
function getLocalFile(photoKey: string): File {
  return new File(Paths.document, DIRECTORY_NAME, `${photoKey}${FILE_EXTENSION}`);
}

function getAssetUris({ assets }: ImagePickerResult): string[] {
  return assets?.map((asset) => asset.uri) ?? [];
}

async function takePhoto(): Promise<string[] | 'denied'> {
  const { granted } = await requestCameraPermissionsAsync();
  return granted ? getAssetUris(await launchCameraAsync({ mediaTypes: 'images' })) : 'denied';
}

/** The system picker needs no permission, so none is requested, but the OS can still refuse it. */
async function pickFromGallery(maxCount: number): Promise<string[] | 'denied'> {
  try {
    const result = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    });
    return getAssetUris(result);
  } catch (error) {
    if (permissionErrorSchema.safeParse(error).success) return 'denied';
    throw error;
  }
}

async function compressPhoto(sourceUri: string): Promise<File> {
  const context = ImageManipulator.manipulate(sourceUri);
  const original = await context.renderAsync();
  const resized = await context.resize(computeUploadDimensions(original)).renderAsync();
  try {
    return await encodeWithinByteLimit(async (quality) => {
      const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: quality });
      return new File(uri);
    });
  } finally {
    // Each holds a decoded bitmap, which would otherwise stay in memory until garbage collection.
    for (const sharedObject of [context, original, resized]) sharedObject.release();
  }
}

export function createDevicePhotoService(): PhotoService {
  return {
    pickPhotos: (source, maxCount) =>
      source === 'camera' ? takePhoto() : pickFromGallery(maxCount),
    async getPendingPhotos() {
      const result = await getPendingResultAsync();
      return result && 'assets' in result ? getAssetUris(result) : [];
    },
    async importPhoto(sourceUri, photoKey) {
      const compressedFile = await compressPhoto(sourceUri);
      const localFile = getLocalFile(photoKey);
      localFile.parentDirectory.create({ intermediates: true, idempotent: true });
      await compressedFile.move(localFile);
    },
    getLocalUri(photoKey) {
      const file = getLocalFile(photoKey);
      return file.exists ? file.uri : null;
    },
    listLocalKeys(userId) {
      const directory = new Directory(Paths.document, DIRECTORY_NAME, userId);
      if (!directory.exists) return [];
      return directory.list().map(({ name }) => `${userId}/${name.replace(FILE_EXTENSION, '')}`);
    },
    removeLocalFile(photoKey) {
      const file = getLocalFile(photoKey);
      if (file.exists) file.delete();
    },
    uploadFile: (photoKey, { url, headers, signal, onProgress }) =>
      getLocalFile(photoKey).upload(url, {
        httpMethod: 'PUT',
        headers,
        signal,
        // An iOS background session waits for a connection instead of failing.
        sessionType: 'foreground',
        onProgress: ({ bytesSent, totalBytes }) =>
          onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0),
      }),
  };
}
