import { call, type SagaGenerator } from 'typed-redux-saga';

/** Runs an async function or a saga. An uncaught error would abort every saga above it. */
export function* runAndLogError(description: string, runTask: () => unknown): SagaGenerator<void> {
  try {
    yield* call(runTask);
  } catch (error) {
    console.error(`${description} failed`, error);
  }
}
