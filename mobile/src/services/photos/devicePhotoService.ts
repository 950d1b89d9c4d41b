import type { PhotoService } from './photoService';

export function createDevicePhotoService(): PhotoService {
  return {};
}
