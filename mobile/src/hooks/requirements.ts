import {
  getBudgetRange,
  type MatchViewer,
  type Requirement,
  type RequirementSearch,
} from '@barsati/domain';
import { useMemo } from 'react';

import {
  selectListedRequirement,
  useGetOwnRequirementsQuery,
  useGetRequirementQuery,
  useSearchRequirementsInfiniteQuery,
} from '../store/endpoints/requirements';
import { selectExcludedUserIds } from '../store/slices/blocks';
import type { QueryError } from '../text/failureMessages';
import { useBlockedUserIds } from './blocks';
import { FIRST_PAGE_ONLY, getPaging, type Paging } from './paging';
import { useOwnProfile, useSettings } from './session';
import { useAppSelector } from './store';

export {
  useGetEditableRequirementQuery,
  useGetOwnRequirementsQuery,
  usePublishRequirementMutation,
  useSetRequirementStatusMutation,
  useUpdateRequirementMutation,
} from '../store/endpoints/requirements';

/** Undefined until the user's requirements have loaded. */
export function useActiveRequirementCount(): number | undefined {
  return useGetOwnRequirementsQuery().data?.filter(({ status }) => status === 'active').length;
}

/** The signed-in user's side of every match score. */
export function useMatchViewer(): MatchViewer {
  return { tags: useOwnProfile().lifestyleTags, budget: getBudgetRange(useSettings()) };
}

interface RequestState {
  error: QueryError | undefined;
  refetch: () => Promise<unknown>;
}

interface RequirementResults extends RequestState {
  /** Undefined until this search has a server reply. */
  requirements: Requirement[] | undefined;
  paging: Paging;
}

/** Leaves out the user's own requirements, and those behind a block. */
export function useRequirementResults(search: RequirementSearch): RequirementResults {
  const excludedUserIds = [useOwnProfile().id, ...useAppSelector(selectExcludedUserIds)];
  const query = useSearchRequirementsInfiniteQuery({ search, excludedUserIds });
  const pages = query.currentData?.pages;
  return {
    requirements: useMemo(() => pages?.flatMap((page) => page.items), [pages]),
    paging: getPaging(query),
    error: query.isError ? query.error : undefined,
    refetch: () => query.refetch(FIRST_PAGE_ONLY),
  };
}

export interface RequirementDetail extends RequestState {
  /** Undefined while it loads. Null when it is deleted, hidden or behind a block. */
  requirement: Requirement | null | undefined;
  /** True only for the viewer's own block. A block against the viewer is not revealed. */
  isAuthorBlocked: boolean;
}

/** Returns a list's copy of the requirement at once, and replaces it with the server's reply. */
export function useRequirementDetail(requirementId: string): RequirementDetail {
  const listedRequirement = useAppSelector((state) =>
    selectListedRequirement(state, requirementId),
  );
  const { currentData: requirement = listedRequirement, ...query } =
    useGetRequirementQuery(requirementId);
  const isAuthor = (userId: string): boolean => userId === requirement?.userId;
  const isExcluded = useAppSelector(selectExcludedUserIds).some(isAuthor);
  return {
    requirement: isExcluded ? null : requirement,
    isAuthorBlocked: useBlockedUserIds().some(isAuthor),
    error: query.isError ? query.error : undefined,
    refetch: query.refetch,
  };
}
