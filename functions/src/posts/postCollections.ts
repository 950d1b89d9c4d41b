import {
  listingSchema,
  MAX_ACTIVE_LISTINGS,
  MAX_ACTIVE_REQUIREMENTS,
  requirementSchema,
  type Listing,
  type RefusalReason,
  type Requirement,
} from '@barsati/domain';
import type { z } from 'zod';

/** What differs between listings and requirements in the logic that they share. */
export interface PostCollection<Post> {
  path: string;
  schema: z.ZodType<Post>;
  ownerField: keyof Post & string;
  maxActiveCount: number;
  limitReason: RefusalReason;
}

export const LISTINGS: PostCollection<Listing> = {
  path: 'listings',
  schema: listingSchema,
  ownerField: 'ownerId',
  maxActiveCount: MAX_ACTIVE_LISTINGS,
  limitReason: 'listing_limit_reached',
};

export const REQUIREMENTS: PostCollection<Requirement> = {
  path: 'requirements',
  schema: requirementSchema,
  ownerField: 'userId',
  maxActiveCount: MAX_ACTIVE_REQUIREMENTS,
  limitReason: 'requirement_limit_reached',
};
