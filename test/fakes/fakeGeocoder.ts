import { computeDistanceKm } from '@barsati/domain';

import type { Geocoder } from '../../mobile/src/services/geocoder/geocoder';
import type { TestCity } from '../support/testCity';

export function createFakeGeocoder(city: TestCity): Geocoder {
  const cities = [{ ...city.center, state: 'Karnataka' }];
  const localities = Object.values(city).map((locality) => ({
    ...locality,
    kind: locality === city.center ? 'city' : 'locality',
  }));
  const filterByPrefix = (rows, query) =>
    rows.filter(({ name }) => name.toLowerCase().startsWith(query.trim().toLowerCase()));

  return {
    searchCities: (query) => filterByPrefix(cities, query),
    findCity: (cityName) => cities.find(({ name }) => name === cityName),
    searchLocalities: (query) => filterByPrefix(localities, query),
    findNearestLocality: (point) =>
      localities.toSorted(
        (first, second) => computeDistanceKm(point, first) - computeDistanceKm(point, second),
      )[0],
  };
}
