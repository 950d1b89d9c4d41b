import {
  listingInputSchema,
  requirementInputSchema,
  snapToGrid,
  type Listing,
  type Requirement,
  type RequirementInput,
} from '@barsati/domain';

import { seedListing, seedRequirement, type AdminClients } from '../factories/documents';
import { seedPhotos } from '../factories/photos';
import { buildStableId } from '../factories/values';
import type { SampleListing, SamplePost } from './posts';

export async function writeListings(
  admin: AdminClients,
  samples: SampleListing[],
): Promise<Listing[]> {
  // All photos first: two listings can share one, and storing it again would drop the first claim.
  const photoKeySets = await Promise.all(
    samples.map(({ owner, photoNames }) => seedPhotos(admin, owner.id, photoNames)),
  );
  return Promise.all(
    samples.map(({ owner, input, publishedAt }, index) =>
      seedListing(admin, {
        ...listingInputSchema.parse({ ...input, photos: photoKeySets[index] }),
        ...snapToGrid(input),
        id: buildStableId(input.title),
        ownerId: owner.id,
        publishedAt,
      }),
    ),
  );
}

export function writeRequirement(
  admin: AdminClients,
  { owner, input, publishedAt }: SamplePost<RequirementInput>,
): Promise<Requirement> {
  return seedRequirement(admin, {
    ...requirementInputSchema.parse(input),
    id: buildStableId(input.note),
    userId: owner.id,
    gender: owner.gender ?? null,
    publishedAt,
  });
}
