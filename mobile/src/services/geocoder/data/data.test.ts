import { computeDistanceKm, localitySchema } from '@barsati/domain';

import { findCityEntry, getMainCities, loadTowns } from '../cityData';
import { getLocalities, toLocalityEntry } from '../localityData';
import { MAX_TABLE_RADIUS_KM } from '../nearest';
import { LOCALITY_TABLES } from './localityTables';

const ROW_PATTERN = /^[A-Za-z0-9' |]+,\d+(\.\d{1,3})?,\d+(\.\d{1,3})?$/;
const cities = [...getMainCities(), ...loadTowns(() => true)];
const localities = LOCALITY_TABLES.flatMap(getLocalities);

function findDuplicates(names: string[]): string[] {
  const sortedNames = names.map((name) => name.toLowerCase()).sort();
  return sortedNames.filter((name, index) => name === sortedNames[index - 1]);
}

describe.each(LOCALITY_TABLES)('the table of $city', (table) => {
  test('has only well-formed rows', () => {
    const rows = [...table.locality, ...table.college, ...table.tech_park, ...table.station];

    expect(rows.filter((row) => !ROW_PATTERN.test(row))).toEqual([]);
  });

  test(`has every row within ${MAX_TABLE_RADIUS_KM} km of the city`, () => {
    const city = findCityEntry(table.city);

    const distantRows = getLocalities(table).filter(
      (row) => !city || computeDistanceKm(city, row) > MAX_TABLE_RADIUS_KM,
    );

    expect(distantRows).toEqual([]);
  });

  test('uses each name and alias once', () => {
    const names = getLocalities(table).flatMap(({ name, aliases }) => [name, ...aliases]);

    expect(findDuplicates(names)).toEqual([]);
  });
});

test('city names are unique across India', () => {
  expect(findDuplicates(cities.map((city) => city.name))).toEqual([]);
});

test('every city has a state', () => {
  expect(cities.filter((city) => city.state === '')).toEqual([]);
});

test('every row passes the schema that the server applies to a locality', () => {
  const rows = [...localities, ...cities.map(toLocalityEntry)];

  expect(rows.filter((row) => !localitySchema.safeParse(row).success)).toEqual([]);
});

test.each(LOCALITY_TABLES.slice(0, 10))('$city has at least 150 localities', (table) => {
  expect(table.locality.length).toBeGreaterThanOrEqual(150);
});

test('at least 30 cities have localities', () => {
  expect(LOCALITY_TABLES.length).toBeGreaterThanOrEqual(30);
});

test('there are at least 300 colleges, tech parks and stations', () => {
  expect(localities.filter(({ kind }) => kind !== 'locality').length).toBeGreaterThanOrEqual(300);
});
