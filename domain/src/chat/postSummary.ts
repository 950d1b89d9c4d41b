import { z } from 'zod';

import type { PropertyType } from '../listings/attributes';
import { getRentUnitLabel } from '../listings/cost';
import type { Listing } from '../listings/listing';
import type { Requirement } from '../requirements/requirement';
import { formatRupeeRange, formatRupees } from '../text/rupees';

/** A conversation's copy of its post, which lets the thread outlive the post. */
export const postSummarySchema = z.object({
  title: z.string(),
  /** The rent or the budget, and the locality. */
  subtitle: z.string(),
  photoKey: z.string().nullable(),
  /** `removed` stands for both a hidden and a deleted post. */
  status: z.enum(['active', 'filled', 'closed', 'expired', 'removed']),
});
export type PostSummary = z.infer<typeof postSummarySchema>;

const PROPERTY_NOUNS: Record<PropertyType, string> = { flat: 'a flat', room: 'a room', pg: 'a PG' };

export function getPropertyNoun(propertyType: PropertyType | null): string {
  return propertyType === null ? 'a place' : PROPERTY_NOUNS[propertyType];
}

export function summarizeListing(listing: Listing): PostSummary {
  const { title, rent, locality, photos, status } = listing;
  return {
    title,
    subtitle: `${formatRupees(rent)} ${getRentUnitLabel(listing)} · ${locality}`,
    photoKey: status === 'hidden' ? null : (photos[0] ?? null),
    status: status === 'hidden' ? 'removed' : status,
  };
}

export function summarizeRequirement(requirement: Requirement): PostSummary {
  const { propertyType, budgetMin, budgetMax, localities, status } = requirement;
  const localityNames = localities.map((locality) => locality.name).join(', ');
  return {
    title: `Looking for ${getPropertyNoun(propertyType)}`,
    subtitle: `${formatRupeeRange(budgetMin, budgetMax)} · ${localityNames}`,
    photoKey: null,
    status: status === 'hidden' ? 'removed' : status,
  };
}
