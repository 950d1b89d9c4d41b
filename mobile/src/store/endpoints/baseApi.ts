import type { CallableName, CallablePayload, CallableResult, Page } from '@barsati/domain';
import { createApi, fakeBaseQuery, type BaseQueryApi } from '@reduxjs/toolkit/query/react';

import { toFailure, type Failure } from '../../api/failure';
import type { Services } from '../../services/services';

/** A screen that opens on older data shows it at once and refreshes it in the background. */
const FRESH_DATA_SECONDS = 30;

export const baseApi = createApi({
  baseQuery: fakeBaseQuery<Failure>(),
  tagTypes: ['Listings', 'Requirements', 'Profiles', 'SavedSearches', 'Reports'],
  refetchOnMountOrArgChange: FRESH_DATA_SECONDS,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});

/** The store's thunk argument. */
export interface RequestContext extends Services {
  /** Throws when nobody is signed in. */
  getUserId: () => string;
}

type QueryFn<Result, Argument> = (
  argument: Argument,
  api: BaseQueryApi,
) => Promise<{ data: Result } | { error: Failure }>;

/** Turns a request into a `queryFn` whose error is always a `Failure`. */
export function createQueryFn<Result, Argument>(
  sendRequest: (context: RequestContext, argument: Argument) => Promise<Result>,
): QueryFn<Result, Argument> {
  return async (argument, { extra, signal }) => {
    try {
      // RTK Query types the thunk argument as unknown.
      const result = await sendRequest(extra as RequestContext, argument);
      // RTK Query reports undefined data as a mistake, so a request with no result yields null.
      return { data: (result ?? null) as Result };
    } catch (error) {
      const failure = toFailure(error);
      if (failure.reason === 'unknown' && !signal.aborted) {
        console.error('Unexpected request error', error);
      }
      return { error: failure };
    }
  };
}

export function createCallableQueryFn<Name extends CallableName>(
  name: Name,
): QueryFn<CallableResult<Name>, CallablePayload<Name>> {
  return createQueryFn(({ backend }, payload) => backend.callFunction(name, payload));
}

/** The options of an infinite query over cursor pages. */
export const CURSOR_PAGING = {
  initialPageParam: null,
  getNextPageParam: <Cursor>(lastPage: Page<unknown, Cursor>): Cursor | null => lastPage.nextCursor,
};
