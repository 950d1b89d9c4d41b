import { pushTokenSchema, SECOND_MS, type Settings } from '@barsati/domain';
import { createAction, isAnyOf, type Action } from '@reduxjs/toolkit';
import { buffers } from 'redux-saga';
import {
  actionChannel,
  call,
  delay,
  put,
  race,
  select,
  take,
  takeLatest,
  takeLeading,
  type SagaGenerator,
} from 'typed-redux-saga';
import { z } from 'zod';

import { toFailure } from '../../api/failure';
import { applyTimeout } from '../../api/timeout';
import type { Services } from '../../services/services';
import { pushEndpoints } from '../endpoints/push';
import { connectionRenewed, selectIsForeground, selectIsOffline } from '../slices/device';
import {
  profileReceived,
  selectSessionStage,
  selectSettings,
  selectUserId,
  sessionEnded,
  sessionStarted,
  settingsReceived,
} from '../slices/session';
import { DEVICE_SCOPE, loadValue, saveValue } from '../storage';
import type { AccountFeature } from './accountFeature';
import { forwardSubscription } from './consumeSubscription';
import { runAndLogError } from './runAndLogError';

const REGISTRATION_KEY = 'pushRegistration';
const HAS_PROMPTED_KEY = 'hasPromptedForPush';
const RETRY_DELAY_MS = 30 * SECOND_MS;

const registrationSchema = z.object({ userId: z.string(), token: pushTokenSchema });

interface Registration extends z.infer<typeof registrationSchema> {
  /** Settings from before the registration, which the store holds until the listener delivers it. */
  outdatedSettings: Settings;
}

export const pushPromptRequested = createAction('push/promptRequested');
const pushPromptAnswered = createAction('push/promptAnswered');
const pushTokenChanged = createAction('push/tokenChanged');
const settingsRefreshed = createAction('push/settingsRefreshed');

const isRegistrationEvent = isAnyOf(
  sessionStarted,
  sessionEnded,
  profileReceived,
  connectionRenewed,
  settingsRefreshed,
  pushTokenChanged,
  pushPromptAnswered,
  pushEndpoints.requestPushPermission.matchFulfilled,
);

/**
 * Settings also arrive with each renewal of the open-thread lease, which needs no registration.
 * Another phone's token is no trigger either: two phones would replace each other's in a loop.
 */
function isSyncTrigger(action: Action): boolean {
  if (settingsReceived.match(action)) return action.payload.pushToken === null;
  return isRegistrationEvent(action);
}

/** A stored registration of any account other than `userId` is a pending removal. */
function* removeStaleRegistration(
  userId: string | null,
  { backend }: Services,
): SagaGenerator<void> {
  const registration = yield* call(() =>
    loadValue(DEVICE_SCOPE, REGISTRATION_KEY, registrationSchema.nullable()),
  );
  if (!registration || registration.userId === userId) return;
  yield* call(() => backend.callFunction('removePushToken', { token: registration.token }));
  yield* call(saveValue, DEVICE_SCOPE, REGISTRATION_KEY, null);
}

/** Returns the registration that the server has confirmed, which the next call takes as `confirmed`. */
function* syncRegistration(
  confirmed: Registration | null,
  services: Services,
): SagaGenerator<Registration | null> {
  const { backend, pushService } = services;
  const stage = yield* select(selectSessionStage);
  const userId = yield* select(selectUserId);
  if (stage === 'starting' || (yield* select(selectIsOffline))) return confirmed;

  yield* removeStaleRegistration(userId, services);
  if (userId === null || stage !== 'ready') return null;
  if ((yield* call(pushService.getPermission)) !== 'granted') return null;

  // iOS does not settle this request while APNs is unreachable.
  const token = yield* call(() => applyTimeout(pushService.register()));
  const settings = yield* select(selectSettings);
  const hasServerToken =
    settings.pushToken?.value === token.value || settings === confirmed?.outdatedSettings;
  if (hasServerToken && confirmed?.userId === userId && confirmed.token.value === token.value)
    return confirmed;

  // Stored first: the server can apply a request whose reply is lost.
  yield* call(saveValue, DEVICE_SCOPE, REGISTRATION_KEY, { userId, token });
  yield* call(() => backend.callFunction('setPushToken', { token }));
  // A null pushToken that arrived during the request can be a later removal.
  const latestSettings = yield* select(selectSettings);
  const outdatedSettings = latestSettings.pushToken === null ? settings : latestSettings;
  return { userId, token, outdatedSettings };
}

/**
 * Runs for the life of the app, signed in or not. Accounts on one phone share a token, so this one
 * loop sends removals and registrations in sequence.
 */
export function* watchPushRegistration(services: Services): SagaGenerator<void> {
  const triggers = yield* actionChannel(isSyncTrigger, buffers.sliding(1));
  let confirmed: Registration | null = null;
  while (true) {
    try {
      confirmed = yield* syncRegistration(confirmed, services);
      yield* take(triggers);
    } catch (error) {
      if (toFailure(error).reason === 'unknown') console.warn('Push registration failed', error);
      yield* race([take(triggers), delay(RETRY_DELAY_MS)]);
    }
  }
}

/** Android allows a second prompt after a refusal, which is left for Notification settings. */
function* showFirstPrompt({ pushService }: Services): SagaGenerator<void> {
  if (yield* call(() => loadValue(DEVICE_SCOPE, HAS_PROMPTED_KEY, z.boolean()))) return;
  if ((yield* call(pushService.getPermission)) !== 'requestable') return;
  yield* call(pushService.requestPermission);
  yield* call(saveValue, DEVICE_SCOPE, HAS_PROMPTED_KEY, true);
  yield* put(pushPromptAnswered());
}

/** A token that changed while the app was in the background arrives after `connectionRenewed`. */
function* reportRefreshedSettings(): SagaGenerator<void> {
  yield* take(settingsReceived);
  if (yield* select(selectIsForeground)) yield* put(settingsRefreshed());
}

export const pushFeature: AccountFeature = {
  *run(_userId, services) {
    yield* takeLeading(pushPromptRequested, () =>
      runAndLogError('The notification prompt', () => showFirstPrompt(services)),
    );
    yield* takeLatest(connectionRenewed, reportRefreshedSettings);
    yield* forwardSubscription(services.pushService.watchToken, () => pushTokenChanged());
  },
  *cleanUp(_userId, { pushService }) {
    yield* call(pushService.dismissNotifications);
  },
};
