import type { PushService } from '../../mobile/src/services/push/pushService';

export function createFakePhonePushService(): PushService {
  return {};
}
