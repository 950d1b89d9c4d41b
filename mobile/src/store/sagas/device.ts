import { all, delay, put, select, take, type SagaGenerator } from 'typed-redux-saga';

import type { Services } from '../../services/services';
import { baseApi } from '../endpoints/baseApi';
import type { RootState } from '../rootReducer';
import {
  connectionRenewed,
  foregroundChanged,
  offlineChanged,
  selectIsForeground,
  selectIsOffline,
} from '../slices/device';
import { forwardSubscription } from './consumeSubscription';
import { runAndLogError } from './runAndLogError';

const selectCanConnect = (state: RootState): boolean =>
  selectIsForeground(state) && !selectIsOffline(state);

function* waitForCanConnect(expectedValue: boolean): SagaGenerator<void> {
  while ((yield* select(selectCanConnect)) !== expectedValue)
    yield* take([offlineChanged, foregroundChanged]);
}

function* reconnectOnReturn({ backend }: Services): SagaGenerator<void> {
  while (true) {
    yield* waitForCanConnect(false);
    yield* waitForCanConnect(true);
    yield* runAndLogError('Reconnecting to Firestore', backend.reconnect);
    // The SDK rejects the reads in flight from a timer, and RTK Query refetches no pending query.
    yield* delay(0);
    yield* put(connectionRenewed());
    yield* put(baseApi.internalActions.onOnline());
  }
}

export function* watchDevice(services: Services): SagaGenerator<void> {
  yield* all([
    reconnectOnReturn(services),
    forwardSubscription(services.deviceStatus.watchIsOffline, offlineChanged),
    forwardSubscription(services.deviceStatus.watchIsForeground, foregroundChanged),
  ]);
}
