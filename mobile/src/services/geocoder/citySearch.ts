import { getMainCities, loadTowns, type CityEntry } from './cityData';
import { createLazyGetter } from './memoize';
import { createNameIndex, rankEntries, type NameIndex } from './nameIndex';
import { parsePhrase } from './phrase';
import { createShardedIndex } from './shardedIndex';

const MAX_RESULT_COUNT = 20;
/** Ranks a main city's prefix above a town's, and a town's exact name above a misspelled main city. */
const TOWN_PENALTY = 0.15;

/** Matches the main cities and the towns. Nothing is indexed before the first query. */
export function createCityIndex(): NameIndex<CityEntry> {
  const getMainCityIndex = createLazyGetter(() => createNameIndex(getMainCities()));
  const townIndex = createShardedIndex((rowPattern) => loadTowns((row) => rowPattern.test(row)));
  return {
    findMatches: (query) => [
      ...getMainCityIndex().findMatches(query),
      ...townIndex
        .findMatches(query)
        .map(({ entry, score }) => ({ entry, score: score - TOWN_PENALTY })),
    ],
  };
}

export function searchCityEntries(cityIndex: NameIndex<CityEntry>, query: string): CityEntry[] {
  const cities =
    query.trim() === '' ? getMainCities() : rankEntries(cityIndex.findMatches(parsePhrase(query)));
  return cities.slice(0, MAX_RESULT_COUNT);
}
