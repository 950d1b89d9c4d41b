import { SECOND_MS } from '@barsati/domain';
import type { UnknownAction } from '@reduxjs/toolkit';
import { buffers, eventChannel } from 'redux-saga';
import { call, delay, put, take, type SagaGenerator } from 'typed-redux-saga';

import type { Subscription } from '../../api/reads';

const RESUBSCRIBE_DELAY_MS = 5 * SECOND_MS;

type SubscriptionEvent<Value> = { value: Value } | { error: unknown };

function* consumeUntilError<Value>(
  subscription: Subscription<Value>,
  handleValue: (value: Value) => SagaGenerator<unknown>,
): SagaGenerator<unknown> {
  const channel = eventChannel<SubscriptionEvent<Value>>(
    (emit) =>
      subscription(
        (value) => emit({ value }),
        (error) => emit({ error }),
      ),
    buffers.expanding(),
  );
  try {
    while (true) {
      const event = yield* take(channel);
      if ('error' in event) return event.error;
      yield* call(handleValue, event.value);
    }
  } finally {
    channel.close();
  }
}

/**
 * Handles the values of `subscription` one at a time until cancelled. A Firestore listener never
 * recovers from an error, so after one this subscribes again.
 */
export function* consumeSubscription<Value>(
  subscription: Subscription<Value>,
  handleValue: (value: Value) => SagaGenerator<unknown>,
): SagaGenerator<void> {
  while (true) {
    const error = yield* consumeUntilError(subscription, handleValue);
    console.warn(`A listener failed; resubscribing in ${RESUBSCRIBE_DELAY_MS} ms`, error);
    yield* delay(RESUBSCRIBE_DELAY_MS);
  }
}

/** Dispatches an action for each value of `subscription` until cancelled. */
export function* forwardSubscription<Value>(
  subscription: Subscription<Value>,
  createAction: (value: Value) => UnknownAction,
): SagaGenerator<void> {
  yield* consumeSubscription(subscription, (value) => put(createAction(value)));
}
