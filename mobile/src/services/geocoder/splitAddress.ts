import { getMainCities, type CityEntry } from './cityData';
import { createLazyGetter } from './memoize';
import { splitWords } from './normalizeWords';

export interface Address {
  city: CityEntry;
  /** The words before a trailing city name, or after a leading one. */
  localityText: string;
}

/** Longest first, so that Navi Mumbai is not read as Mumbai. */
const CITY_WORD_COUNTS = [2, 1];

function normalizeName(name: string): string {
  return splitWords(name).join(' ');
}

const getCitiesByName = createLazyGetter(() => {
  const citiesByName = new Map<string, CityEntry>();
  for (const city of getMainCities()) {
    for (const name of [city.name, ...city.aliases]) citiesByName.set(normalizeName(name), city);
  }
  return citiesByName;
});

const getRegionWords = createLazyGetter(() => {
  const states = new Set(getMainCities().map((city) => city.state));
  return new Set(['india', 'ncr', ...[...states].flatMap(splitWords)]);
});

/** True for a word that follows the city in an address: a state, the country or a PIN code. */
function isAddressSuffix(word: string): boolean {
  return /^\d+$/.test(word) || (getRegionWords().has(word) && !getCitiesByName().has(word));
}

/** Splits "Sector 62, Noida, Uttar Pradesh 201309" or "Noida Sector 62" at the name of a main city. */
export function splitAddress(query: string): Address | undefined {
  const words = splitWords(query);
  const endIndex = words.findLastIndex((word) => !isAddressSuffix(word)) + 1;
  const trailingSplits = CITY_WORD_COUNTS.map((wordCount) => {
    const startIndex = Math.max(endIndex - wordCount, 0);
    return {
      cityWords: words.slice(startIndex, endIndex),
      localityWords: words.slice(0, startIndex),
    };
  });
  const leadingSplits = CITY_WORD_COUNTS.map((wordCount) => ({
    cityWords: words.slice(0, wordCount),
    localityWords: words.slice(wordCount),
  }));

  for (const { cityWords, localityWords } of [...trailingSplits, ...leadingSplits]) {
    const city = getCitiesByName().get(cityWords.join(' '));
    if (city) return { city, localityText: localityWords.join(' ') };
  }
  return undefined;
}
