import {
  computeDistanceKm,
  formatRupees,
  getRentUnitLabel,
  type Coordinates,
  type Listing,
} from '@barsati/domain';

import { formatDistance } from './formats';
import { formatBedroomCount, OCCUPANCY_LABELS, PROPERTY_TYPE_LABELS } from './labels';

/** "Room", "2 BHK flat" or "Room in 3 BHK". */
export function describePropertyType({ propertyType, bedroomCount }: Listing): string {
  if (bedroomCount === null || propertyType === 'pg')
    return PROPERTY_TYPE_LABELS[propertyType].label;
  const size = formatBedroomCount(bedroomCount);
  return propertyType === 'flat' ? `${size} flat` : `Room in ${size}`;
}

/** "Single", "Shared" or "Shared by 3". */
export function describeOccupancy({ occupancy, peoplePerRoom }: Listing): string {
  return peoplePerRoom === null ? OCCUPANCY_LABELS[occupancy].label : `Shared by ${peoplePerRoom}`;
}

/** The locality with its distance from `center`, or with its city when there is no centre. */
export function describeLocation(listing: Listing, center?: Coordinates): string {
  if (center !== undefined)
    return `${listing.locality} · ${formatDistance(computeDistanceKm(center, listing))}`;
  return listing.locality === listing.city ? listing.city : `${listing.locality}, ${listing.city}`;
}

/** What a screen reader says for a card. */
export function describeListing(listing: Listing, center?: Coordinates): string {
  const rent = `${formatRupees(listing.rent)} ${getRentUnitLabel(listing)}`;
  return [
    listing.title,
    rent,
    describePropertyType(listing),
    describeOccupancy(listing),
    describeLocation(listing, center),
  ].join(', ');
}
