import { onDocumentCreated } from 'firebase-functions/firestore';

import { defineCallable, definePublicCallable } from '../core/callables';
import type { FunctionExports, ServerContext } from '../core/context';
import { buildTriggerOptions } from '../core/triggers';
import { removePushToken, setPushToken } from './pushTokens';
import { sendSearchAlerts } from './sendSearchAlerts';

/** The maximum for a trigger, since an area can have many pages of saved searches. */
const SEARCH_ALERT_TIMEOUT_SECONDS = 540;

export function createNotificationFunctions(context: ServerContext): FunctionExports {
  return {
    setPushToken: defineCallable(context, 'setPushToken', setPushToken),
    removePushToken: definePublicCallable('removePushToken', ({ token }) =>
      removePushToken(context, token),
    ),
    sendSearchAlerts: onDocumentCreated(
      {
        ...buildTriggerOptions('listings/{listingId}', context.secretNames.push),
        timeoutSeconds: SEARCH_ALERT_TIMEOUT_SECONDS,
      },
      ({ params }) => sendSearchAlerts(context, params.listingId),
    ),
  };
}
