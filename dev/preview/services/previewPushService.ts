import type { PushService } from '../../../mobile/src/services/push/pushService';
import { createFakePhonePushService } from '../../fakes/fakePhonePushService';

/** With `?pushPermission=denied` in the URL, the system has notifications off. */
export function createPreviewPushService(): PushService {
  const pushService = createFakePhonePushService();
  if (new URLSearchParams(location.search).get('pushPermission') === 'denied')
    pushService.state.permission = 'denied';
  return pushService;
}
