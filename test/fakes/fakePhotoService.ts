import type { PhotoService } from '../../mobile/src/services/photos/photoService';

export function createFakePhotoService(): PhotoService {
  return {};
}
