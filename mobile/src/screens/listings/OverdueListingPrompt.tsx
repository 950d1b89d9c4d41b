import { needsConfirmation } from '@barsati/domain';
import type { ReactElement } from 'react';

import { AvailabilityPrompt } from '../../components/listings/AvailabilityPrompt';
import { useCurrentTime } from '../../hooks/clock';
import { useGetOwnListingsQuery } from '../../hooks/listings';

/** Asks "Still available?" about the user's own listings, one at a time. */
export function OverdueListingPrompt(): ReactElement | null {
  const currentTime = useCurrentTime();
  const listing = useGetOwnListingsQuery().data?.find((ownListing) =>
    needsConfirmation(ownListing, currentTime),
  );
  return listing === undefined ? null : <AvailabilityPrompt key={listing.id} listing={listing} />;
}
