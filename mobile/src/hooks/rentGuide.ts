import {
  computeRentGuide,
  isComparableListing,
  snapToGrid,
  type RentGuide,
  type RentGuideSubject,
} from '@barsati/domain';

import { useGetComparableListingsQuery } from '../store/endpoints/rentGuide';

/** Null while it loads, after a failed request, and with too few comparable listings. */
export function useRentGuide(
  subject: RentGuideSubject,
  excludedListingId?: string,
): RentGuide | null {
  // On the public grid, a draft and its published listing share one cache entry and one result.
  const area = { ...snapToGrid(subject), propertyType: subject.propertyType };
  const { currentData: candidates = [] } = useGetComparableListingsQuery(area, {
    refetchOnMountOrArgChange: false,
    refetchOnReconnect: false,
  });
  const rents = candidates
    .filter((listing) => listing.id !== excludedListingId)
    .filter((listing) => isComparableListing(listing, { ...subject, ...area }))
    .map((listing) => listing.rent);
  return computeRentGuide(rents);
}
