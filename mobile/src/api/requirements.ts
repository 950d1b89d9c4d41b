import {
  collectPage,
  computeCircleBounds,
  computeCoveringCells,
  getRequirementPath,
  matchesRequirementSearch,
  PAGE_SIZE,
  requirementSchema,
  type Page,
  type Requirement,
  type RequirementSearch,
} from '@barsati/domain';
import { collection, doc, orderBy, query, where, type Firestore } from 'firebase/firestore';

import type { FirebaseClients } from './clients';
import { fetchDocuments, fetchVisiblePost } from './reads';
import { fetchSearchCandidates, type SearchCursor, type SearchQuery } from './searchQuery';

export type RequirementPage = Page<Requirement, SearchCursor>;

export interface RequirementsApi {
  fetchRequirement: (requirementId: string) => Promise<Requirement | null>;
  fetchOwnRequirements: (userId: string) => Promise<Requirement[]>;
  searchRequirements: (
    search: RequirementSearch,
    excludedUserIds: string[],
    cursor: SearchCursor | null,
  ) => Promise<RequirementPage>;
}

/** Selects the requirements whose localities have a bounding box that overlaps that of the search. */
function buildSearchQuery(
  firestore: Firestore,
  { center, radiusKm }: RequirementSearch,
): SearchQuery<Requirement> {
  const bounds = computeCircleBounds(center, radiusKm);
  return {
    filteredQuery: query(
      collection(firestore, 'requirements'),
      where('status', '==', 'active'),
      where('geohash3Cells', 'array-contains-any', computeCoveringCells(bounds)),
      where('minLat', '<=', bounds.maxLat),
      where('maxLat', '>=', bounds.minLat),
      where('minLng', '<=', bounds.maxLng),
      where('maxLng', '>=', bounds.minLng),
    ),
    rangeFields: ['minLat', 'maxLat', 'minLng', 'maxLng'],
    schema: requirementSchema,
  };
}

export function createRequirementsApi({ firestore }: FirebaseClients): RequirementsApi {
  return {
    fetchRequirement: (requirementId) =>
      fetchVisiblePost(doc(firestore, getRequirementPath(requirementId)), requirementSchema),
    fetchOwnRequirements: (userId) =>
      fetchDocuments(
        query(
          collection(firestore, 'requirements'),
          where('userId', '==', userId),
          orderBy('createdAt', 'desc'),
        ),
        requirementSchema,
      ),
    searchRequirements(search, excludedUserIds, cursor) {
      const searchQuery = buildSearchQuery(firestore, search);
      return collectPage({
        fetchCandidates: (after, batchSize) => fetchSearchCandidates(searchQuery, after, batchSize),
        isMatch: (requirement) =>
          matchesRequirementSearch(requirement, search) &&
          !excludedUserIds.includes(requirement.userId),
        pageSize: PAGE_SIZE,
        cursor,
      });
    },
  };
}
