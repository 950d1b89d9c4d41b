import { all, call, cancel, fork, put, takeLeading, type SagaGenerator } from 'typed-redux-saga';
import { z } from 'zod';

import type { Services } from '../../services/services';
import { baseApi } from '../endpoints/baseApi';
import { sessionEnded, sessionStarted, signOutRequested } from '../slices/session';
import { clearAccountStorage, DEVICE_SCOPE, loadValue, saveValue } from '../storage';
import type { AccountFeature } from './accountFeature';
import { blocksFeature } from './blocks';
import { chatFeature } from './chat';
import { postingFeature } from './posting';
import { profileFeature } from './profile';
import { pushFeature } from './push';
import { requirementDraftFeature } from './requirementDraft';
import { runAndLogError } from './runAndLogError';
import { savedListingsFeature } from './savedListings';
import { searchFeature } from './search';

const ACCOUNT_FEATURES = [
  profileFeature,
  blocksFeature,
  searchFeature,
  savedListingsFeature,
  postingFeature,
  requirementDraftFeature,
  chatFeature,
  pushFeature,
];
const USER_ID_KEY = 'userId';

/** Runs one phase of every feature concurrently. An error in one feature does not stop the others. */
function* runPhase(
  phase: keyof AccountFeature,
  userId: string,
  services: Services,
): SagaGenerator<void> {
  yield* all(
    ACCOUNT_FEATURES.map((feature) =>
      runAndLogError(`The ${phase} phase of a feature`, () => feature[phase]?.(userId, services)),
    ),
  );
}

function* runSession(userId: string, services: Services): SagaGenerator<void> {
  yield* runPhase('restore', userId, services);
  yield* put(sessionStarted(userId));
  yield* all([
    runAndLogError('Storing the user id', () => saveValue(DEVICE_SCOPE, USER_ID_KEY, userId)),
    runPhase('run', userId, services),
  ]);
}

function* removeAccountData(userId: string, services: Services): SagaGenerator<void> {
  yield* runPhase('cleanUp', userId, services);
  yield* call(clearAccountStorage, userId);
  // Last, so that the next start repeats an interrupted removal.
  yield* call(saveValue, DEVICE_SCOPE, USER_ID_KEY, null);
}

/** Runs the session of `userId` until Firebase Auth reports another user, and returns that user's id. */
function* runUntilUserChange(
  userId: string | null,
  services: Services,
): SagaGenerator<string | null> {
  const { waitForUserChange } = services.backend.auth;
  if (userId === null) {
    yield* put(sessionEnded());
    return yield* call(waitForUserChange, null);
  }

  const sessionTask = yield* fork(runSession, userId, services);
  const nextUserId = yield* call(waitForUserChange, userId);
  yield* cancel(sessionTask);
  yield* put(sessionEnded());
  yield* put(baseApi.util.resetApiState());
  yield* runAndLogError('Removing the account data', () => removeAccountData(userId, services));
  return nextUserId;
}

export function* watchSession(services: Services): SagaGenerator<void> {
  yield* takeLeading(signOutRequested, () =>
    runAndLogError('Sign-out', services.backend.auth.signOut),
  );

  // Firebase Auth reports a stored user only after a request to the server, so the first session
  // starts from the app's own copy of the user id.
  let userId =
    (yield* call(() => loadValue(DEVICE_SCOPE, USER_ID_KEY, z.string().nullable()))) ?? null;
  while (true) userId = yield* runUntilUserChange(userId, services);
}
