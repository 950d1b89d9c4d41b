import type { PushService } from './pushService';

export function createDevicePushService(): PushService {
  return {};
}
