import type { ShareService } from './shareService';

export function createDeviceShareService(): ShareService {
  return {};
}
