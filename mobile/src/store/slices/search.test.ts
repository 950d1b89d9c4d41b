import { centerChanged, radiusChanged, searchSlice, userLocated } from './search';

const PUNE = { name: 'Pune', city: 'Pune', lat: 18.52, lng: 73.86 };

test.each([
  ["the profile's city", null, null],
  ['a whole city', null, PUNE],
  ['a locality', 2, { ...PUNE, name: 'Baner' }],
])('after a change to %s, a radiusKm of 2 is %s', (_description, expectedRadiusKm, center) => {
  const state = searchSlice.reducer(undefined, radiusChanged(2));

  const { criteria } = searchSlice.reducer(state, centerChanged(center));

  expect(criteria.radiusKm).toBe(expectedRadiusKm);
});

test("a user's position that has its town's name keeps radiusKm", () => {
  const state = searchSlice.reducer(undefined, radiusChanged(2));

  const { criteria } = searchSlice.reducer(state, userLocated(PUNE));

  expect(criteria).toMatchObject({ center: PUNE, radiusKm: 2 });
});
