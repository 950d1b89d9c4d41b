import type { SagaGenerator } from 'typed-redux-saga';

import type { Services } from '../../services/services';

type AccountSaga = (userId: string, services: Services) => SagaGenerator<void>;

/** The sagas of one feature over the life of a session. Each handles its own errors. */
export interface AccountFeature {
  /** Loads stored state before the first screen renders. It makes no request. */
  restore?: AccountSaga;
  /** Runs until sign-out cancels it. */
  run: AccountSaga;
  /** Removes what the feature keeps outside the account's storage. It awaits no request. */
  cleanUp?: AccountSaga;
}
