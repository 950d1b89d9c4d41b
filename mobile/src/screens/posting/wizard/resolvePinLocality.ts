import { computeDistanceKm, type Coordinates, type Locality } from '@barsati/domain';

import type { Geocoder } from '../../../services/geocoder/geocoder';

const SAME_LOCALITY_RADIUS_KM = 1;

/** Names `pin` after the nearest locality, unless it is still close to the one that the user chose. */
export function resolvePinLocality(
  geocoder: Geocoder,
  start: Locality,
  pin: Coordinates,
): Locality {
  const isNearChosenLocality =
    start.name !== start.city && computeDistanceKm(start, pin) <= SAME_LOCALITY_RADIUS_KM;
  const { name, city } = isNearChosenLocality
    ? start
    : (geocoder.findNearestLocality(pin) ?? start);
  return { name, city, lat: pin.lat, lng: pin.lng };
}
