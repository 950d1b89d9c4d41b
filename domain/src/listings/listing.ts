import { z } from 'zod';

import { computeGeohash3, coordinatesSchema, snapToGrid } from '../geometry/geometry';
import { LISTING_CONFIRMATION_AGE_MS } from '../limits';
import { hiddenReasonSchema } from '../moderation/report';
import { instantSchema } from '../time/instant';
import { basicsStepSchema, termsStepSchema, type ListingInput } from './listingInput';

const listingStatusSchema = z.enum(['active', 'filled', 'expired', 'hidden']);
export type ListingStatus = z.infer<typeof listingStatusSchema>;

/** The public document. Its coordinates are approximate, and it has no address. */
export const listingSchema = z.object({
  ...basicsStepSchema.shape,
  ...termsStepSchema.shape,
  ...coordinatesSchema.shape,
  id: z.string(),
  ownerId: z.string(),
  title: z.string(),
  description: z.string(),
  locality: z.string(),
  city: z.string(),
  photos: z.array(z.string()),
  status: listingStatusSchema,
  hiddenReason: hiddenReasonSchema,
  createdAt: instantSchema,
  updatedAt: instantSchema,
  /** The sort key of search. */
  publishedAt: instantSchema,
  /** When the poster last said that the listing is available. */
  confirmedAt: instantSchema,
});
export type Listing = z.infer<typeof listingSchema>;

/** The private document, which only the owner reads. */
export const listingLocationSchema = coordinatesSchema.extend({ address: z.string() });
export type ListingLocation = z.infer<typeof listingLocationSchema>;

interface ListingParts {
  publicFields: Omit<ListingInput, 'address'> & { geohash3: string };
  privateLocation: ListingLocation;
}

export function splitListingInput({ address, lat, lng, ...fields }: ListingInput): ListingParts {
  const publicCoordinates = snapToGrid({ lat, lng });
  return {
    publicFields: { ...fields, ...publicCoordinates, geohash3: computeGeohash3(publicCoordinates) },
    privateLocation: { address, lat, lng },
  };
}

export function needsConfirmation(
  { status, confirmedAt }: Pick<Listing, 'status' | 'confirmedAt'>,
  currentTime: number,
): boolean {
  return status === 'active' && currentTime - confirmedAt >= LISTING_CONFIRMATION_AGE_MS;
}
