import { findCityEntry, toCity } from './cityData';
import { createCityIndex, searchCityEntries } from './citySearch';
import type { Geocoder } from './geocoder';
import { toLocalityResult } from './localityData';
import { createLocalitySearch } from './localitySearch';
import { findNearestEntry } from './nearest';

/** Runs at app start, so it parses and indexes nothing until a method needs it. */
export function createBundledGeocoder(): Geocoder {
  const cityIndex = createCityIndex();
  const searchLocalityEntries = createLocalitySearch(cityIndex);

  return {
    searchCities: (query) => searchCityEntries(cityIndex, query).map(toCity),
    findCity(cityName) {
      const entry = findCityEntry(cityName);
      return entry && toCity(entry);
    },
    searchLocalities: (query, cityName) =>
      searchLocalityEntries(query, cityName).map(toLocalityResult),
    findNearestLocality(coordinates) {
      const entry = findNearestEntry(coordinates);
      return entry && toLocalityResult(entry);
    },
  };
}
