import { all, type SagaGenerator } from 'typed-redux-saga';

import type { Services } from '../../services/services';
import { watchDevice } from './device';
import { watchPushRegistration } from './push';
import { watchSession } from './session';

export function* runRootSaga(services: Services): SagaGenerator<void> {
  yield* all([watchDevice(services), watchSession(services), watchPushRegistration(services)]);
}
