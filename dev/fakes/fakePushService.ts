import type { PushData, PushToken } from '@barsati/domain';

import type { PushService } from '../../functions/src/services/services';

export interface SentPush {
  token: PushToken;
  title: string;
  body: string;
  data: PushData;
}

export interface FakePushService extends PushService {
  sentPushes: SentPush[];
  /** What later calls to `send` do. */
  outcome: 'sent' | 'token_expired' | 'failure';
}

export function createFakePushService(onSend?: (push: SentPush) => Promise<void>): FakePushService {
  const pushService: FakePushService = {
    sentPushes: [],
    outcome: 'sent',
    async send(token, title, body, data) {
      if (pushService.outcome === 'failure')
        throw new Error('FakePushService.outcome is "failure"');
      if (pushService.outcome === 'token_expired') return 'token_expired';
      const push = { token, title, body, data };
      pushService.sentPushes.push(push);
      await onSend?.(push);
      return 'sent';
    },
  };
  return pushService;
}
