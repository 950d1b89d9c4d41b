import type { ShareService } from '../../mobile/src/services/share/shareService';

export function createFakeShareService(): ShareService {
  return {};
}
