import { computeDistanceKm } from '@barsati/domain';
import fc from 'fast-check';
import SearchableMap from 'minisearch/SearchableMap';

import { createBundledGeocoder } from './bundledGeocoder';
import { LOCALITY_TABLES } from './data/localityTables';
import { getLocalities } from './localityData';

const geocoder = createBundledGeocoder();

afterEach(() => jest.restoreAllMocks());

test('builds no index before the first search', () => {
  const insertSpy = jest.spyOn(SearchableMap.prototype, 'fetch');
  const freshGeocoder = createBundledGeocoder();

  freshGeocoder.findCity('Solan');
  expect(insertSpy).not.toHaveBeenCalled();

  freshGeocoder.searchCities('Solan');
  expect(insertSpy).toHaveBeenCalled();
});

describe('searchCities', () => {
  test.each([
    ['an empty query', '', 'Bengaluru'],
    ['an old name', 'Gurgaon', 'Gurugram'],
    ['a misspelling', 'hydrabad', 'Hyderabad'],
    ['a prefix that towns share', 'kot', 'Kota'],
    ['a town', 'nadiad', 'Nadiad'],
  ])('ranks the expected city first for %s', (_description, query, expectedName) => {
    expect(geocoder.searchCities(query)[0]?.name).toBe(expectedName);
  });

  test('lists a smaller namesake second, with its state', () => {
    const names = geocoder.searchCities('Aurangabad').map((city) => city.name);

    expect(names.slice(0, 2)).toEqual(['Chhatrapati Sambhajinagar', 'Aurangabad (Bihar)']);
  });
});

describe('findCity', () => {
  test.each([
    ['Pune', 'Maharashtra'],
    ['Bangalore', 'Karnataka'],
    ['Solan', 'Himachal Pradesh'],
    ['Aurangabad (Bihar)', 'Bihar'],
  ])('finds %s in %s', (cityName, state) => {
    expect(geocoder.findCity(cityName)).toMatchObject({ state });
  });

  test.each(['', 'Bengal', 'Atlantis'])('returns undefined for "%s"', (cityName) => {
    expect(geocoder.findCity(cityName)).toBeUndefined();
  });
});

describe('findNearestLocality', () => {
  test('agrees with brute force near any locality', () => {
    const localities = LOCALITY_TABLES.flatMap(getLocalities).filter(
      ({ kind }) => kind === 'locality',
    );
    const offsetArbitrary = fc.integer({ min: -200, max: 200 }).map((offset) => offset / 10_000);
    const pinArbitrary = fc
      .tuple(fc.constantFrom(...localities), offsetArbitrary, offsetArbitrary)
      .map(([{ lat, lng }, latOffset, lngOffset]) => ({
        lat: lat + latOffset,
        lng: lng + lngOffset,
      }));
    const property = fc.property(pinArbitrary, (pin) => {
      const expectedKm = Math.min(
        ...localities.map((locality) => computeDistanceKm(pin, locality)),
      );

      const nearest = geocoder.findNearestLocality(pin);

      expect(nearest && computeDistanceKm(pin, nearest)).toBe(expectedKm);
    });

    fc.assert(property, { seed: 62, numRuns: 100 });
  });

  test('returns the town where there are no localities', () => {
    expect(geocoder.findNearestLocality({ lat: 30.91, lng: 77.1 })).toMatchObject({
      name: 'Solan',
      city: 'Solan',
      kind: 'city',
    });
  });

  test.each([
    { lat: 51.5, lng: -0.12 },
    { lat: NaN, lng: NaN },
  ])('returns undefined for %p', (coordinates) => {
    expect(geocoder.findNearestLocality(coordinates)).toBeUndefined();
  });
});
