import { computeCircleBounds, computeDistanceKm, type Coordinates } from '@barsati/domain';

import { findCityEntry, getMainCities, loadTowns } from './cityData';
import { LOCALITY_TABLES, type LocalityTable } from './data/localityTables';
import { getLocalities, toLocalityEntry, type LocalityEntry } from './localityData';
import { createLazyGetter } from './memoize';

/** No row is farther than this from the centre of its city. */
export const MAX_TABLE_RADIUS_KM = 50;
const NEAREST_LOCALITY_RADIUS_KM = 4;
const NEAREST_TOWN_RADIUS_KM = 100;

const getAllCities = createLazyGetter(() => [...getMainCities(), ...loadTowns(() => true)]);

const getTableCenters = createLazyGetter(() =>
  LOCALITY_TABLES.flatMap((table) => {
    const city = findCityEntry(table.city);
    return city ? [{ table, lat: city.lat, lng: city.lng }] : [];
  }),
);

/** Returns the `points` within `radiusKm` of `center`, nearest first. */
function findPointsWithin<Point extends Coordinates>(
  points: Point[],
  center: Coordinates,
  radiusKm: number,
): Point[] {
  const { minLat, maxLat, minLng, maxLng } = computeCircleBounds(center, radiusKm);
  return points
    .filter(({ lat, lng }) => lat >= minLat && lat <= maxLat && lng >= minLng && lng <= maxLng)
    .map((point) => ({ point, distanceKm: computeDistanceKm(center, point) }))
    .filter(({ distanceKm }) => distanceKm <= radiusKm)
    .sort((left, right) => left.distanceKm - right.distanceKm)
    .map(({ point }) => point);
}

/** Returns the tables whose city is within `radiusKm` of `center`, nearest first. */
export function findTablesWithin(center: Coordinates, radiusKm: number): LocalityTable[] {
  return findPointsWithin(getTableCenters(), center, radiusKm).map(({ table }) => table);
}

/** Returns the residential localities within `radiusKm` of `center`, nearest first. */
export function findLocalitiesWithin(center: Coordinates, radiusKm: number): LocalityEntry[] {
  const entries = findTablesWithin(center, MAX_TABLE_RADIUS_KM + radiusKm).flatMap(getLocalities);
  return findPointsWithin(entries, center, radiusKm).filter(({ kind }) => kind === 'locality');
}

export function findNearestEntry(coordinates: Coordinates): LocalityEntry | undefined {
  const [locality] = findLocalitiesWithin(coordinates, NEAREST_LOCALITY_RADIUS_KM);
  if (locality) return locality;
  const [city] = findPointsWithin(getAllCities(), coordinates, NEAREST_TOWN_RADIUS_KM);
  return city && toLocalityEntry(city);
}
