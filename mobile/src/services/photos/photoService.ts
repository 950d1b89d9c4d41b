import type { UploadTarget } from '../../api/photos';

export type PhotoSource = 'camera' | 'gallery';

export interface UploadRequest extends UploadTarget {
  /** `progress` is from 0 to 1. */
  onProgress: (progress: number) => void;
  signal: AbortSignal;
}

export interface UploadResponse {
  status: number;
  body: string;
}

/** A local file is addressed by its photo key, so no stored value contains an absolute path. */
export interface PhotoService {
  /** Resolves to temporary URIs, and to none when the user cancels. */
  pickPhotos: (source: PhotoSource, maxCount: number) => Promise<string[] | 'denied'>;
  /** The URIs of a pick during which Android killed the app. Each is returned once. */
  getPendingPhotos: () => Promise<string[]>;
  /** Compresses `sourceUri` to the upload limits, and stores it as the local file of `photoKey`. */
  importPhoto: (sourceUri: string, photoKey: string) => Promise<void>;
  /** Null when `photoKey` has no local file. */
  getLocalUri: (photoKey: string) => string | null;
  listLocalKeys: (userId: string) => string[];
  /** Does nothing when `photoKey` has no local file. */
  removeLocalFile: (photoKey: string) => void;
  /** Resolves for any HTTP status, and rejects when no response arrives. */
  uploadFile: (photoKey: string, request: UploadRequest) => Promise<UploadResponse>;
}
