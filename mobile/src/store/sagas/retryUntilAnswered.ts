import { SECOND_MS } from '@barsati/domain';
import { call, delay, race, select, take, type SagaGenerator } from 'typed-redux-saga';

import { toFailure, type Failure, type FailureReason } from '../../api/failure';
import { connectionRenewed, offlineChanged, selectIsOffline } from '../slices/device';

const MIN_RETRY_DELAY_MS = SECOND_MS / 2;
const MAX_RETRY_DELAY_MS = 30 * SECOND_MS;
// The Functions SDK sends no ID token when a network failure prevents its refresh.
const TEMPORARY_REASONS: FailureReason[] = ['network', 'not_signed_in'];

type Outcome<Result> = { result: Result } | { failure: Failure };

export function* attemptRequest<Result>(
  sendRequest: () => Promise<Result>,
): SagaGenerator<Outcome<Result>> {
  try {
    return yield* call(async () => ({ result: await sendRequest() }));
  } catch (error) {
    const failure = toFailure(error);
    if (failure.reason === 'unknown') console.error('Unexpected request error', error);
    return { failure };
  }
}

export function* waitUntilOnline(): SagaGenerator<void> {
  while (yield* select(selectIsOffline)) yield* take(offlineChanged);
}

/** Repeats an idempotent request, with exponential backoff, until the server accepts or refuses it. */
export function* retryUntilAnswered<Result>(
  sendRequest: () => Promise<Result>,
): SagaGenerator<Outcome<Result>> {
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  while (true) {
    yield* waitUntilOnline();
    const outcome = yield* attemptRequest(sendRequest);
    if ('result' in outcome || !TEMPORARY_REASONS.includes(outcome.failure.reason)) return outcome;
    yield* race([delay(retryDelayMs), take(connectionRenewed)]);
    retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
  }
}
