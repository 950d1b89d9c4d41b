import { findCityEntry, getMainCities, type CityEntry } from './cityData';
import { LOCALITY_TABLES, type LocalityTable } from './data/localityTables';
import { getLocalities, loadLocalities, toLocalityEntry, type LocalityEntry } from './localityData';
import { memoizeByKey } from './memoize';
import { createNameIndex, rankEntries, type Match, type NameIndex } from './nameIndex';
import { findLocalitiesWithin, findTablesWithin, MAX_TABLE_RADIUS_KM } from './nearest';
import { parsePhrase, type Phrase } from './phrase';
import { createShardedIndex } from './shardedIndex';
import { splitAddress } from './splitAddress';

type LocalityMatch = Match<LocalityEntry>;
type LocalitySearch = (query: string, cityName: string) => LocalityEntry[];

const MAX_RESULT_COUNT = 20;
/** Leaves room for other cities below a long list from the current one. */
const MAX_RESULT_COUNT_PER_TABLE = 15;
const SUGGESTION_RADIUS_KM = 8;
const NEARBY_CITY_PENALTY = 0.45;
const DISTANT_CITY_PENALTY = 0.6;
/** Below this score, a match in another city shares too little with the query to be listed. */
const MIN_OTHER_CITY_SCORE = 1.05;
/** Keeps a name that includes its city, such as IIT Bombay, only when the query is that name. */
const MIN_WHOLE_QUERY_SCORE = 1.4;
/** Ranks "Mysore Road" in the current city above a road of Mysuru. */
const ADDRESS_PENALTY = 0.05;

function removeDuplicates(entries: LocalityEntry[]): LocalityEntry[] {
  return [...new Map(entries.map((entry) => [`${entry.name},${entry.city}`, entry])).values()];
}

/** A satellite city such as Thane has no table, and uses that of its metropolitan area. */
function findNearbyTables(cityName: string): LocalityTable[] {
  const city = findCityEntry(cityName);
  return city ? findTablesWithin(city, MAX_TABLE_RADIUS_KM) : [];
}

function listMainLocalities(cityName: string): LocalityEntry[] {
  const city = findCityEntry(cityName);
  if (!city) return getMainCities().map(toLocalityEntry);
  const table = LOCALITY_TABLES.find((candidate) => candidate.city === city.name);
  if (table) return getLocalities(table);
  const localities = findLocalitiesWithin(city, SUGGESTION_RADIUS_KM);
  return [toLocalityEntry(city), ...localities.filter(({ name }) => name !== city.name)];
}

export function createLocalitySearch(cityIndex: NameIndex<CityEntry>): LocalitySearch {
  const getNearbyTables = memoizeByKey(findNearbyTables);
  const getTableIndex = memoizeByKey((table: LocalityTable) =>
    createNameIndex(getLocalities(table)),
  );
  const nationalIndex = createShardedIndex((rowPattern) =>
    LOCALITY_TABLES.flatMap((table) => loadLocalities(table, (row) => rowPattern.test(row))),
  );

  function findMatchesInCity(query: Phrase, cityName: string): LocalityMatch[] {
    const [table] = getNearbyTables(cityName);
    if (!table) return [];
    return getTableIndex(table)
      .findMatches(query)
      .sort((left, right) => right.score - left.score)
      .slice(0, MAX_RESULT_COUNT_PER_TABLE);
  }

  function findMatchesElsewhere(query: Phrase, cityName: string): LocalityMatch[] {
    const nearbyCityNames = getNearbyTables(cityName).map((table) => table.city);
    const cityMatches = cityIndex
      .findMatches(query)
      .map(({ entry, score }) => ({ entry: toLocalityEntry(entry), score }));
    const localityMatches = nationalIndex
      .findMatches(query)
      .filter(({ entry }) => entry.city !== nearbyCityNames[0]);

    return [...cityMatches, ...localityMatches].flatMap(({ entry, score }) => {
      if (entry.city === cityName) return { entry, score };
      if (score < MIN_OTHER_CITY_SCORE) return [];
      const isNearby = nearbyCityNames.includes(entry.city);
      return { entry, score: score - (isNearby ? NEARBY_CITY_PENALTY : DISTANT_CITY_PENALTY) };
    });
  }

  function findMatchesEverywhere(query: string, cityName: string): LocalityMatch[] {
    const phrase = parsePhrase(query);
    return [...findMatchesInCity(phrase, cityName), ...findMatchesElsewhere(phrase, cityName)];
  }

  function findMatches(query: string, cityName: string): LocalityMatch[] {
    const address = splitAddress(query);
    if (!address) return findMatchesEverywhere(query, cityName);

    const { city, localityText, isCityTrailing } = address;
    const addressMatches = findMatchesInCity(parsePhrase(localityText), city.name).map(
      ({ entry, score }) => ({ entry, score: score - ADDRESS_PENALTY }),
    );
    // A trailing city replaces the current one, unless it is all that matches: Gandhinagar is
    // also a locality of Bengaluru.
    const wholeQueryMatches =
      isCityTrailing && addressMatches.length > 0
        ? findMatchesEverywhere(query, city.name).filter(
            ({ score }) => score >= MIN_WHOLE_QUERY_SCORE,
          )
        : findMatchesEverywhere(query, cityName);
    return [...wholeQueryMatches, ...addressMatches, { entry: toLocalityEntry(city), score: 0 }];
  }

  return (query, cityName) => {
    const entries =
      query.trim() === ''
        ? listMainLocalities(cityName)
        : removeDuplicates(rankEntries(findMatches(query, cityName)));
    return entries.slice(0, MAX_RESULT_COUNT);
  };
}
