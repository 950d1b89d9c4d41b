import mainCityRows from './data/cities.json';
import townTables from './data/towns.json';
import type { City } from './geocoder';
import { createLazyGetter } from './memoize';
import type { NamedEntry } from './nameIndex';
import { parseRow } from './rows';

export type CityEntry = City & NamedEntry;

function parseCityRow(row: string, tableState = ''): CityEntry {
  const { name, aliases, lat, lng, state = tableState } = parseRow(row);
  const [unqualifiedName = name] = name.split(' (');
  return { name, aliases: unqualifiedName === name ? aliases : [unqualifiedName], lat, lng, state };
}

export function toCity({ name, state, lat, lng }: CityEntry): City {
  return { name, state, lat, lng };
}

/** The large cities and the student and job cities, in rank order. */
export const getMainCities = createLazyGetter(() => mainCityRows.map((row) => parseCityRow(row)));

/** Parses the towns whose row passes `isIncluded`. District seats come first. */
export function loadTowns(isIncluded: (row: string) => boolean): CityEntry[] {
  return townTables.flatMap(({ state, rows }) =>
    rows.filter(isIncluded).map((row) => parseCityRow(row, state)),
  );
}

/** Finds a city by its exact name or old name, without an index. */
export function findCityEntry(cityName: string): CityEntry | undefined {
  const hasName = (city: CityEntry): boolean =>
    city.name === cityName || city.aliases.includes(cityName);
  const rowPrefix = `${cityName},`;
  return (
    getMainCities().find(hasName) ?? loadTowns((row) => row.startsWith(rowPrefix)).find(hasName)
  );
}
