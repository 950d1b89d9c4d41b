import type { PhotoService } from '../../../mobile/src/services/photos/photoService';

export function createPreviewPhotoService(): PhotoService {
  return {};
}
