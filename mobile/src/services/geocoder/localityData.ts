import type { CityEntry } from './cityData';
import type { LocalityTable } from './data/localityTables';
import type { LocalityResult } from './geocoder';
import { memoizeByKey } from './memoize';
import type { NamedEntry } from './nameIndex';
import { parseRow } from './rows';

export type LocalityEntry = LocalityResult & NamedEntry;

const TABLE_KINDS = ['locality', 'college', 'tech_park', 'station'] as const;

export function toLocalityResult({ name, city, lat, lng, kind }: LocalityEntry): LocalityResult {
  return { name, city, lat, lng, kind };
}

export function toLocalityEntry({ name, aliases, lat, lng }: CityEntry): LocalityEntry {
  return { name, aliases, city: name, lat, lng, kind: 'city' };
}

/** Parses the rows of `table` that pass `isIncluded`. */
export function loadLocalities(
  table: LocalityTable,
  isIncluded: (row: string) => boolean,
): LocalityEntry[] {
  return TABLE_KINDS.flatMap((kind) =>
    table[kind].filter(isIncluded).map((row) => {
      const { name, aliases, lat, lng } = parseRow(row);
      return { name, aliases, city: table.city, lat, lng, kind };
    }),
  );
}

export const getLocalities = memoizeByKey((table: LocalityTable) =>
  loadLocalities(table, () => true),
);
