import type { UnknownAction } from '@reduxjs/toolkit';
import { call, delay, put, select, take, type SagaGenerator } from 'typed-redux-saga';
import type { z } from 'zod';

import type { RootState } from '../rootReducer';
import { loadValue, saveValue } from '../storage';

const SAVE_DELAY_MS = 300;

/** A part of the state that is kept in the account's storage. */
export interface StoredState<Value> {
  key: string;
  schema: z.ZodType<Value>;
  /** Must return the same reference while the value is unchanged. */
  selectValue: (state: RootState) => Value;
  createRestoreAction: (value: Value) => UnknownAction;
}

export function* restoreState<Value>(
  userId: string,
  { key, schema, createRestoreAction }: StoredState<Value>,
): SagaGenerator<void> {
  const value = yield* call(() => loadValue(userId, key, schema));
  if (value !== undefined) yield* put(createRestoreAction(value));
}

/** Saves a cache shortly after each change, until cancelled. A failed save is only logged. */
export function* persistCache<Value>(
  userId: string,
  { key, selectValue }: StoredState<Value>,
): SagaGenerator<void> {
  let savedValue = yield* select(selectValue);
  while (true) {
    while ((yield* select(selectValue)) === savedValue) yield* take('*');
    yield* delay(SAVE_DELAY_MS);
    savedValue = yield* select(selectValue);
    try {
      yield* call(saveValue, userId, key, savedValue);
    } catch (error) {
      console.warn(`Could not save the cache of key "${key}"`, error);
    }
  }
}
