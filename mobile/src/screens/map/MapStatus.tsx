import type { ReactElement } from 'react';

import { StaleContentBanner } from '../../components/states/StaleContentBanner';
import { useIsOffline } from '../../hooks/device';
import type { MapResults } from '../../hooks/mapListings';
import { formatCount } from '../../text/formats';
import { StatusPill } from './StatusPill';

function describeTruncation(listingCount: number): string {
  return listingCount === 0
    ? 'No match among the newest places. Zoom in to check older ones.'
    : `Newest ${formatCount(listingCount, 'place')}. Zoom in for more.`;
}

/** Says why the pins may not be every match in the viewport. */
export function MapStatus({ results }: { results: MapResults }): ReactElement | null {
  const isOffline = useIsOffline();
  const { listings, error, isFetching, isTruncated } = results;

  if (isOffline || error !== undefined) {
    const offlineMessage =
      listings.length > 0 ? 'Showing places loaded earlier.' : 'Connect to see places here.';
    return <StaleContentBanner query={results} offlineMessage={offlineMessage} />;
  }
  if (isFetching) return <StatusPill text="Finding places" isBusy />;
  return isTruncated ? <StatusPill text={describeTruncation(listings.length)} /> : null;
}
