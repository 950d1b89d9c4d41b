import { cancel, fork, select, take, type SagaGenerator } from 'typed-redux-saga';

import type { RootState } from '../../rootReducer';

/** Runs `saga` with the selected value, and cancels and restarts it whenever that value changes. */
export function* runOnChange<Value>(
  selectValue: (state: RootState) => Value,
  saga: (value: Value) => SagaGenerator<void>,
): SagaGenerator<void> {
  while (true) {
    const value = yield* select(selectValue);
    const task = yield* fork(() => saga(value));
    while ((yield* select(selectValue)) === value) yield* take('*');
    yield* cancel(task);
  }
}
