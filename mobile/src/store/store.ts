import {
  configureStore,
  type Store,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import createSagaMiddleware, { type Task } from 'redux-saga';

import { RequestError } from '../api/failure';
import type { Services } from '../services/services';
import { baseApi, type RequestContext } from './endpoints/baseApi';
import { rootReducer, type RootState } from './rootReducer';
import { runRootSaga } from './sagas/root';
import { selectUserId } from './slices/session';

export type AppDispatch = ThunkDispatch<RootState, RequestContext, UnknownAction>;
export type AppStore = Store<RootState> & { dispatch: AppDispatch };

/** Creates the store and starts its sagas, which run until `rootTask` is cancelled. */
export function startStore(services: Services): { store: AppStore; rootTask: Task } {
  function getUserId(): string {
    const userId = selectUserId(store.getState());
    if (userId === null)
      throw new RequestError({ reason: 'not_signed_in' }, 'session.userId is null');
    return userId;
  }

  const requestContext: RequestContext = { ...services, getUserId };
  const sagaMiddleware = createSagaMiddleware();
  const store: AppStore = configureStore({
    reducer: rootReducer,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument: requestContext },
        // Both checks walk every cached page on each action.
        immutableCheck: false,
        serializableCheck: false,
      }).concat(baseApi.middleware, sagaMiddleware),
  });
  return { store, rootTask: sagaMiddleware.run(runRootSaga, services) };
}
