import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { RequestError } from '../../api/failure';
import { applyTimeout } from '../../api/timeout';
import type { ShareService } from './shareService';

/** Each share overwrites this file, which bounds the cache. */
const SHARED_PHOTO_FILE_NAME = 'barsati-photo.jpg';

async function downloadPhoto(photoUrl: string): Promise<File> {
  const destination = new File(Paths.cache, SHARED_PHOTO_FILE_NAME);
  try {
    return await File.downloadFileAsync(photoUrl, destination, { idempotent: true });
  } catch (error) {
    throw new RequestError(
      { reason: 'network' },
      `Download of ${photoUrl} failed: ${String(error)}`,
    );
  }
}

export function createDeviceShareService(): ShareService {
  return {
    async shareText(message) {
      // Android drops the `url` option, so a link must be part of `message`.
      await Share.share({ message });
    },
    async sharePhoto(photoUrl) {
      // expo-sharing accepts only file: URLs.
      const { uri } = await applyTimeout(downloadPhoto(photoUrl));
      await shareAsync(uri, { mimeType: 'image/jpeg', UTI: 'public.jpeg' });
    },
  };
}
