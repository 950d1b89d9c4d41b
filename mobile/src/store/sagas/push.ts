import type { SagaGenerator } from 'typed-redux-saga';
import type { Services } from '../../services/services';
import type { AccountFeature } from './accountFeature';

export const pushFeature: AccountFeature = { *run() {} };

/** Runs for the life of the app, signed in or not. */
export function* watchPendingTokenRemoval(services: Services): SagaGenerator<void> {}
