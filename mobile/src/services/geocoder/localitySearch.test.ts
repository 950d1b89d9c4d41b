import fc from 'fast-check';

import { createBundledGeocoder } from './bundledGeocoder';
import { LOCALITY_TABLES } from './data/localityTables';
import { getLocalities, toLocalityResult } from './localityData';

const PROPERTY_OPTIONS = { seed: 62, numRuns: 400 };
const geocoder = createBundledGeocoder();
const localities = LOCALITY_TABLES.flatMap(getLocalities).map(toLocalityResult);
const localityArbitrary = fc.constantFrom(...localities);

function searchNames(query: string, cityName: string): string[] {
  return geocoder.searchLocalities(query, cityName).map((result) => result.name);
}

describe('matching', () => {
  test.each([
    ['a prefix', 'kora', 'Bengaluru', 'Koramangala'],
    ['a prefix that ends inside a long vowel', 'gre', 'Delhi', 'Green Park'],
    ['a prefix that is also an abbreviation', 'sec', 'Hyderabad', 'Secunderabad'],
    ['a later word', 'saudagar', 'Pune', 'Pimple Saudagar'],
    ['punctuated initials', 'C.V. Raman Nagar', 'Bengaluru', 'CV Raman Nagar'],
    ['a split word', 'Indira Nagar', 'Bengaluru', 'Indiranagar'],
    ['joined words', 'vimannagar', 'Pune', 'Viman Nagar'],
    ['a misspelling', 'kormangala', 'Bengaluru', 'Koramangala'],
    ['another romanisation', 'Maaratahally', 'Bengaluru', 'Marathahalli'],
    ['-puram for -pura', 'Mahadevapuram', 'Bengaluru', 'Mahadevapura'],
    ['an alias', 'BKC', 'Mumbai', 'Bandra Kurla Complex'],
    ['an abbreviated direction', 'Andheri (E)', 'Mumbai', 'Andheri East'],
    ['a roman numeral', 'DLF Phase III', 'Gurugram', 'DLF Phase 3'],
    ['an ordinal', '7th phase JP Nagar', 'Bengaluru', 'JP Nagar Phase 7'],
    ['reordered words', 'Sector 12, Pocket 3, Dwarka', 'Delhi', 'Dwarka Sector 12'],
    ['a trailing old city name', 'Whitefield Bangalore', 'Bengaluru', 'Whitefield'],
    ['a road named after another city', 'Mysore Road', 'Bengaluru', 'Mysore Road'],
    ['a college named after its city', 'IIT Bombay', 'Mumbai', 'IIT Bombay'],
    ['unknown extra words', 'Lakeview Towers Powai gate 2', 'Mumbai', 'Powai'],
  ])('accepts %s', (_description, query, cityName, expectedName) => {
    expect(searchNames(query, cityName)[0]).toBe(expectedName);
  });

  test('prefers the most specific part of a whole address', () => {
    const address =
      'Flat 302, 5th Cross, Kasavanahalli, Sarjapur Road, Bangalore, Karnataka 560035';

    expect(searchNames(address, 'Bengaluru')[0]).toBe('Kasavanahalli');
  });

  test('does not match on a generic word alone', () => {
    expect(searchNames('Xyzzy Nagar', 'Delhi')).toEqual([]);
  });

  test('ranks every row first for its own name', () => {
    const missedRows = localities.filter(({ name, city }) => searchNames(name, city)[0] !== name);

    expect(missedRows).toEqual([]);
  });

  test('ignores case and separators', () => {
    const separatorArbitrary = fc.constantFrom('-', '  ', ', ', '.');
    const property = fc.property(localityArbitrary, separatorArbitrary, (locality, separator) => {
      const query = locality.name.toUpperCase().replaceAll(' ', separator);

      expect(geocoder.searchLocalities(query, locality.city)[0]).toEqual(locality);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('numbers', () => {
  test.each(['Sec 62', 'Sector-62', 'sector62', 'sectr 62', '62', '62 sector', 'H 12, Sector 62'])(
    'reads "%s" as Sector 62',
    (query) => {
      expect(searchNames(query, 'Noida')[0]).toBe('Sector 62');
    },
  );

  test('never returns a sector with another number', () => {
    const property = fc.property(fc.integer({ min: 1, max: 200 }), (sectorNumber) => {
      const numbers = searchNames(`Sector ${sectorNumber}`, 'Noida').flatMap(
        (name) => name.match(/\d+/) ?? [],
      );

      expect(numbers.filter((number) => Number(number) !== sectorNumber)).toEqual([]);
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });

  test.each([
    ['Sector 20 Kamothe', 'Mumbai', 'Kamothe'],
    ['Sector 30, Rohini', 'Delhi', 'Rohini'],
  ])('falls back to the parent of the unlisted "%s"', (query, cityName, expectedName) => {
    expect(searchNames(query, cityName)[0]).toBe(expectedName);
  });
});

describe('cities', () => {
  test('ranks the current city above a namesake', () => {
    const cityNames = geocoder.searchLocalities('Sector 62', 'Noida').map(({ city }) => city);

    expect(cityNames).toEqual(['Noida', 'Gurugram']);
  });

  test('reaches a locality of another city', () => {
    expect(geocoder.searchLocalities('Hinjewadi', 'Delhi')[0]).toMatchObject({ city: 'Pune' });
  });

  test.each(['Gurgaon Sector 56', 'Flat 4, Tower B, Sector 56, Gurgaon, Haryana 122011'])(
    'prefers the city named in "%s" to the current city',
    (query) => {
      expect(geocoder.searchLocalities(query, 'Noida')[0]).toMatchObject({
        name: 'Sector 56',
        city: 'Gurugram',
      });
    },
  );

  test('reads a trailing name as a locality when the current city has it', () => {
    expect(geocoder.searchLocalities('2nd Cross, Gandhinagar', 'Bengaluru')[0]).toMatchObject({
      name: 'Gandhi Nagar',
      city: 'Bengaluru',
    });
  });

  test('does not read Kalyan Nagar as a search in Kalyan', () => {
    expect(searchNames('Kalyan Nagar', 'Bengaluru')).not.toContain('Tilak Nagar');
  });

  test('searches the metropolitan table from a satellite city', () => {
    expect(searchNames('near Majiwada', 'Thane')[0]).toBe('Majiwada');
  });

  test('returns a town that has no localities', () => {
    expect(geocoder.searchLocalities('Solan', 'Shimla')[0]).toMatchObject({
      name: 'Solan',
      kind: 'city',
    });
  });

  test('searches without a known current city', () => {
    expect(searchNames('Powai', '')[0]).toBe('Powai');
  });
});

describe('an empty query', () => {
  test('lists the main localities of the city', () => {
    expect(searchNames(' ', 'Bengaluru').slice(0, 2)).toEqual(['Koramangala', 'HSR Layout']);
  });

  test('lists the localities around a satellite city', () => {
    expect(searchNames('', 'Navi Mumbai')).toContain('Nerul');
  });

  test('lists the town itself when it has no localities', () => {
    expect(searchNames('', 'Shimla')).toEqual(['Shimla']);
  });
});

describe('unusual input', () => {
  test.each(['🏠🏠🏠', 'कोरमंगला', '.*[(\\', '\u0000'])('returns nothing for %j', (query) => {
    expect(searchNames(query, 'Bengaluru')).toEqual([]);
  });

  test('reads only the start of a 10,000-character query', () => {
    const query = `Powai ${'xq '.repeat(3400)}Juhu`;

    expect(searchNames(query, 'Mumbai')).toEqual(['Powai']);
  });

  test('returns at most 20 distinct results for any text', () => {
    const textArbitrary = fc.oneof(fc.string(), fc.string({ unit: 'binary' }));
    const property = fc.property(textArbitrary, (query) => {
      const keys = geocoder
        .searchLocalities(query, 'Pune')
        .map(({ name, city }) => `${name},${city}`);

      expect(keys).toEqual([...new Set(keys)].slice(0, 20));
    });

    fc.assert(property, PROPERTY_OPTIONS);
  });
});
