import {
  listingSchema,
  parseDocument,
  requirementSchema,
  summarizeListing,
  summarizeRequirement,
  type PostSummary,
  type PostType,
} from '@barsati/domain';
import type { DocumentSnapshot } from 'firebase-admin/firestore';

export interface VisiblePost {
  posterId: string;
  summary: PostSummary;
}

/** Null for a hidden or deleted post. */
export function parseVisiblePost(
  postType: PostType,
  snapshot: DocumentSnapshot,
): VisiblePost | null {
  if (!snapshot.exists || snapshot.get('status') === 'hidden') return null;
  if (postType === 'listing') {
    const listing = parseDocument(listingSchema, snapshot);
    return { posterId: listing.ownerId, summary: summarizeListing(listing) };
  }
  const requirement = parseDocument(requirementSchema, snapshot);
  return { posterId: requirement.userId, summary: summarizeRequirement(requirement) };
}
