import { SECOND_MS } from '@barsati/domain';

import { RequestError } from './failure';

export const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

/** Rejects with a `network` failure after `timeoutMs`. Offline, a Firestore write never settles. */
export function applyTimeout<Result>(
  request: Promise<Result>,
  timeoutMs: number = REQUEST_TIMEOUT_MS,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new RequestError({ reason: 'network' }, `No reply within ${timeoutMs} ms`)),
      timeoutMs,
    );
    request.finally(() => clearTimeout(timer)).then(resolve, reject);
  });
}
