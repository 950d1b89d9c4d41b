import type { ShareService } from '../../mobile/src/services/share/shareService';

export function createFakeShareService(): jest.Mocked<ShareService> {
  return {
    shareText: jest.fn().mockResolvedValue(undefined),
    sharePhoto: jest.fn().mockResolvedValue(undefined),
  };
}
