import { getMainCities, type CityEntry } from './cityData';
import { createLazyGetter } from './memoize';
import { splitWords } from './normalizeWords';
import { parsePhrase } from './phrase';

export interface Address {
  city: CityEntry;
  /** The words before a trailing city name, or after a leading one. */
  localityText: string;
  isCityTrailing: boolean;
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

/** Matches what follows the city in an address: a state, the country and a PIN code. */
const getSuffixPattern = createLazyGetter(() => {
  const states = [...new Set(getMainCities().map((city) => city.state))]
    .map(normalizeName)
    .filter((state) => !getCitiesByName().has(state));
  return new RegExp(`(?: (?:${states.join('|')}|india|ncr|\\d{3} ?\\d{3}))+$`);
});

function findCity(words: string[]): CityEntry | undefined {
  return getCitiesByName().get(words.join(' '));
}

function hasDistinctiveWord(text: string): boolean {
  return parsePhrase(text).spans.some((span) => span.isDistinctive);
}

/** Splits "Sector 62, Noida, Uttar Pradesh 201309" or "Noida Sector 62" at a main city's name. */
export function splitAddress(query: string): Address | undefined {
  const words = normalizeName(query).replace(getSuffixPattern(), '').split(' ');
  for (const wordCount of CITY_WORD_COUNTS) {
    const city = findCity(words.slice(-wordCount));
    const localityText = words.slice(0, -wordCount).join(' ');
    if (city) return { city, localityText, isCityTrailing: true };
  }
  for (const wordCount of CITY_WORD_COUNTS) {
    const city = findCity(words.slice(0, wordCount));
    const localityText = words.slice(wordCount).join(' ');
    // Only generic words follow the city in Kalyan Nagar and Hosur Road, which are whole names.
    if (city && hasDistinctiveWord(localityText))
      return { city, localityText, isCityTrailing: false };
  }
  return undefined;
}
