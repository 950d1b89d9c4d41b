import { z } from 'zod';

import { computeCircleBounds, computeCoveringCells, type AreaIndex } from '../geometry/geometry';
import { instantSchema, optionalInstantSchema } from '../time/instant';
import { listingSearchSchema, type ListingSearch } from './listingSearch';

/** The document also stores the fields of `computeSearchAreaIndex`. */
export const savedSearchSchema = listingSearchSchema.extend({
  /** `{userId}_{index}` */
  id: z.string(),
  userId: z.string(),
  createdAt: instantSchema,
  /** Listings published after this instant count as new. */
  lastViewedAt: instantSchema,
  /** Absent until the server sends the first alert. */
  lastNotifiedAt: optionalInstantSchema,
});
export type SavedSearch = z.infer<typeof savedSearchSchema>;

export function computeSearchAreaIndex({ center, radiusKm }: ListingSearch): AreaIndex {
  const bounds = computeCircleBounds(center, radiusKm);
  return { ...bounds, geohash3Cells: computeCoveringCells(bounds) };
}
