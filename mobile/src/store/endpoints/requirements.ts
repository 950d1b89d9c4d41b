import type { CallableInput, Requirement, RequirementSearch } from '@barsati/domain';
import type { BaseQueryApi } from '@reduxjs/toolkit/query/react';

import type { RequirementPage } from '../../api/requirements';
import type { SearchCursor } from '../../api/searchQuery';
import type { RootState } from '../rootReducer';
import { baseApi, createCallableQueryFn, createQueryFn, CURSOR_PAGING } from './baseApi';

interface SearchArgument {
  search: RequirementSearch;
  excludedUserIds: string[];
}

interface PublishArgument extends CallableInput<'publishRequirement'> {
  isRetry: boolean;
}

interface MutationLifecycle {
  dispatch: BaseQueryApi['dispatch'];
  queryFulfilled: Promise<unknown>;
}

const requirementsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    searchRequirements: build.infiniteQuery<RequirementPage, SearchArgument, SearchCursor | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      queryFn: createQueryFn(({ backend }, { queryArg, pageParam }) =>
        backend.requirements.searchRequirements(
          queryArg.search,
          queryArg.excludedUserIds,
          pageParam,
        ),
      ),
      providesTags: ['Requirements'],
    }),
    getRequirement: build.query<Requirement | null, string>({
      queryFn: createQueryFn(({ backend }, requirementId) =>
        backend.requirements.fetchRequirement(requirementId),
      ),
      providesTags: ['Requirements'],
    }),
    getEditableRequirement: build.query<Requirement | null, string>({
      queryFn: createQueryFn(({ backend }, requirementId) =>
        backend.requirements.fetchRequirement(requirementId),
      ),
      // A form reads its default values once, so a cached copy would undo a later edit.
      keepUnusedDataFor: 0,
    }),
    getOwnRequirements: build.query<Requirement[], void>({
      queryFn: createQueryFn(({ backend, getUserId }) =>
        backend.requirements.fetchOwnRequirements(getUserId()),
      ),
      providesTags: ['Requirements'],
    }),
    publishRequirement: build.mutation<void, PublishArgument>({
      queryFn: createQueryFn(async ({ backend }, { isRetry, ...payload }) => {
        await backend.callFunction('publishRequirement', payload);
        // The server ignores a repeated requirementId, and with it any edit since a lost response.
        if (isRetry) await backend.callFunction('updateRequirement', payload);
      }),
      invalidatesTags: ['Requirements'],
    }),
    updateRequirement: build.mutation<unknown, CallableInput<'updateRequirement'>>({
      queryFn: createCallableQueryFn('updateRequirement'),
      onQueryStarted: ({ requirementId, requirement }, lifecycle) =>
        updateCacheOnSuccess(requirementId, requirement, lifecycle),
      invalidatesTags: ['Requirements'],
    }),
    setRequirementStatus: build.mutation<unknown, CallableInput<'setRequirementStatus'>>({
      queryFn: createCallableQueryFn('setRequirementStatus'),
      onQueryStarted: ({ requirementId, status }, lifecycle) =>
        updateCacheOnSuccess(requirementId, { status }, lifecycle),
      invalidatesTags: ['Requirements'],
    }),
  }),
});

/** Shows saved `changes` without waiting for the refetch. */
async function updateCacheOnSuccess(
  requirementId: string,
  changes: Partial<Requirement>,
  { dispatch, queryFulfilled }: MutationLifecycle,
): Promise<void> {
  const isSaved = await queryFulfilled.then(
    () => true,
    () => false,
  );
  if (!isSaved) return;

  function applyChanges(requirement: Requirement | null): void {
    if (requirement?.id === requirementId) Object.assign(requirement, changes);
  }
  const { updateQueryData } = requirementsApi.util;
  dispatch(updateQueryData('getRequirement', requirementId, applyChanges));
  dispatch(
    updateQueryData('getOwnRequirements', undefined, (requirements) =>
      requirements.forEach(applyChanges),
    ),
  );
}

/** The copy of a requirement in My Requirements or in the pages of any cached search. */
export function selectListedRequirement(
  state: RootState,
  requirementId: string,
): Requirement | undefined {
  const { endpoints, util } = requirementsApi;
  const ownRequirements = endpoints.getOwnRequirements.select()(state).data ?? [];
  const searchResults = util
    .selectCachedArgsForQuery(state, 'searchRequirements')
    .flatMap((argument) => endpoints.searchRequirements.select(argument)(state).data?.pages ?? [])
    .flatMap((page) => page.items);
  return [...ownRequirements, ...searchResults].find(({ id }) => id === requirementId);
}

export const requirementEndpoints = requirementsApi.endpoints;
export const {
  useSearchRequirementsInfiniteQuery,
  useGetRequirementQuery,
  useGetEditableRequirementQuery,
  useGetOwnRequirementsQuery,
  usePublishRequirementMutation,
  useUpdateRequirementMutation,
  useSetRequirementStatusMutation,
} = requirementsApi;
