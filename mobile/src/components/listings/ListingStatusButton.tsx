import type { Listing } from '@barsati/domain';

export function ListingStatusButton(_props: { listing: Listing; className?: string }): null {
  return null;
}
