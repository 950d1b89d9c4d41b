import {
  AMENITIES,
  EMPTY_LISTING_FILTERS,
  FURNISHINGS,
  getSavedListingPath,
  getSavedSearchPath,
  MAX_LOCALITY_NAME_LENGTH,
  MAX_RADIUS_KM,
  MAX_RENT,
  MAX_SAVED_SEARCHES,
  MIN_RADIUS_KM,
  MIN_RENT,
  OCCUPANCIES,
  PROPERTY_TYPES,
} from '@barsati/domain';
import { deleteDoc, doc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore/lite';

import { buildSavedListingData, buildSavedSearchData, SEARCH_CENTER } from './clientDocuments';
import { buildText, getOutcome, setUpRulesProject, type RulesUser } from './rulesProject';

const CLIENT_TIME = new Date('2020-01-01');

const project = setUpRulesProject();
let user: RulesUser;

beforeEach(async () => {
  user = await project.createUser();
});

const getSavedListingRef = () => doc(user.client, getSavedListingPath(user.id, 'listing-1'));
const getSavedSearchRef = (index = 0) => doc(user.client, getSavedSearchPath(user.id, index));

test.each([
  ['listing', getSavedListingRef],
  ['search', getSavedSearchRef],
])('allows deleting a saved %s that is already missing', async (_, getRef) => {
  expect(await getOutcome(deleteDoc(getRef()))).toBe('allowed');
});

test.each([
  ['userId', 'user-2'],
  ['listingId', 'listing-2'],
  ['createdAt', CLIENT_TIME],
  ['unknownField', 1],
])('denies a saved listing whose %s is %j', async (field, value) => {
  const data = buildSavedListingData(user.id, 'listing-1');

  expect(await getOutcome(setDoc(getSavedListingRef(), { ...data, [field]: value }))).toBe(
    'denied',
  );
  expect(await getOutcome(setDoc(getSavedListingRef(), data))).toBe('allowed');
});

describe('creating a saved search', () => {
  function tryCreate({ search = {}, fields = {}, index = 0 } = {}) {
    const data = { ...buildSavedSearchData(user.id, search), ...fields };
    return getOutcome(setDoc(getSavedSearchRef(index), data));
  }

  const tryFilters = (filters) =>
    tryCreate({ search: { filters: { ...EMPTY_LISTING_FILTERS, ...filters } } });
  const tryCenter = (center) =>
    tryCreate({ search: { center: { ...SEARCH_CENTER, ...center }, radiusKm: MAX_RADIUS_KM } });

  test.each([MAX_SAVED_SEARCHES, -1, '00', '0_1'])('denies the index %j', async (index) => {
    expect(await tryCreate({ index })).toBe('denied');
    expect(await tryCreate({ index: MAX_SAVED_SEARCHES - 1 })).toBe('allowed');
  });

  test.each([
    ['userId', 'user-2'],
    ['createdAt', CLIENT_TIME],
    ['lastViewedAt', CLIENT_TIME],
    ['lastNotifiedAt', null],
    ['unknownField', 1],
    ['filters', {}],
    ['geohash3Cells', []],
    ['geohash3Cells', ['tdr', 'tdq', 'tdp', 'tdn', 'tdm']],
    ['minLat', 6],
    ['maxLat', 38],
    ['minLng', 68],
    ['maxLng', 98],
  ])('denies a %s of %j', async (field, value) => {
    expect(await tryCreate({ fields: { [field]: value } })).toBe('denied');
    expect(await tryCreate()).toBe('allowed');
  });

  test.each([
    [MIN_RADIUS_KM, MIN_RADIUS_KM - 1],
    [MAX_RADIUS_KM, MAX_RADIUS_KM + 1],
    [2, 2.5],
  ])('radiusKm accepts %d and rejects %d', async (validValue, invalidValue) => {
    expect(await tryCreate({ search: { radiusKm: invalidValue } })).toBe('denied');
    expect(await tryCreate({ search: { radiusKm: validValue } })).toBe('allowed');
  });

  test.each([
    ['lat', 6, 5.9],
    ['lat', 38, 38.1],
    ['lng', 68, 67.9],
    ['lng', 98, 98.1],
    ['city', 'Pune', ''],
  ])('center.%s accepts %j and rejects %j', async (field, validValue, invalidValue) => {
    expect(await tryCenter({ [field]: invalidValue })).toBe('denied');
    expect(await tryCenter({ [field]: validValue })).toBe('allowed');
  });

  test('limits the length of center.name', async () => {
    expect(await tryCenter({ name: buildText('कि', MAX_LOCALITY_NAME_LENGTH + 1) })).toBe('denied');
    expect(await tryCenter({ name: buildText('कि', MAX_LOCALITY_NAME_LENGTH) })).toBe('allowed');
  });

  test('allows a centre on the corner of four geohash cells', async () => {
    expect(await tryCenter({ lat: 12.65625, lng: 77.34375 })).toBe('allowed');
  });

  test.each([
    [{ propertyTypes: PROPERTY_TYPES }, { propertyTypes: ['villa'] }],
    [{ occupancies: OCCUPANCIES }, { occupancies: ['single', 'single'] }],
    [{ furnishings: FURNISHINGS }, { furnishings: 'full' }],
    [{ amenities: AMENITIES }, { amenities: ['pool'] }],
    [{ minRent: 0 }, { minRent: -1 }],
    [{ maxRent: MIN_RENT }, { maxRent: MIN_RENT - 1 }],
    [{ maxRent: MAX_RENT }, { maxRent: MAX_RENT + 1 }],
    [
      { minRent: 900, maxRent: 900 },
      { minRent: 901, maxRent: 900 },
    ],
    [{ includesExtras: true }, { includesExtras: 1 }],
    [{ gender: 'female' }, { gender: 'any' }],
    [
      { gender: 'male', isGenderExclusive: true },
      { gender: 'male', isGenderExclusive: null },
    ],
    [{ availableBy: '2027-02-01' }, { availableBy: '01/02/2027' }],
    [{}, { unknownField: 1 }],
  ])('filters accept %j and reject %j', async (validFilters, invalidFilters) => {
    expect(await tryFilters(invalidFilters)).toBe('denied');
    expect(await tryFilters(validFilters)).toBe('allowed');
  });
});

test.each([
  ['lastViewedAt', CLIENT_TIME],
  ['lastNotifiedAt', null],
  ['radiusKm', 10],
  ['userId', 'user-2'],
])('denies a saved search update that sets %s to %j', async (field, value) => {
  const searchRef = getSavedSearchRef();
  await setDoc(searchRef, buildSavedSearchData(user.id));
  await project.firestore.doc(searchRef.path).update({ lastNotifiedAt: new Date() });
  const changes = { lastViewedAt: serverTimestamp() };

  expect(await getOutcome(updateDoc(searchRef, { ...changes, [field]: value }))).toBe('denied');
  expect(await getOutcome(updateDoc(searchRef, changes))).toBe('allowed');
});
