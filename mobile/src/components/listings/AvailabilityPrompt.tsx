import type { Listing } from '@barsati/domain';

export function AvailabilityPrompt(_props: { listing: Listing }): null {
  return null;
}
