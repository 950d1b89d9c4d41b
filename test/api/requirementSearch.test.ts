import {
  computeDistanceKm,
  EMPTY_REQUIREMENT_FILTERS,
  GENDERS,
  getRequirementPath,
  MAX_RADIUS_KM,
  MIN_RADIUS_KM,
  PAGE_SIZE,
  PROPERTY_TYPES,
} from '@barsati/domain';
import fc from 'fast-check';

import { toRequirementData } from '../../dev/factories/documentData';
import { seedUser } from '../../dev/factories/documents';
import { buildRequirement } from '../../dev/factories/values';
import { closeAllBackends, connectToServerAs } from '../support/clients';
import { setUpTestServer } from '../support/testServer';

const SEED = 20_270_108;
const server = setUpTestServer();
const EXCLUDED_USER_ID = 'excluded-user';
const MAX_OFFSET_MILLIDEGREES = 100;

function createPointArbitrary(center) {
  const offsetArbitrary = fc.integer({
    min: -MAX_OFFSET_MILLIDEGREES,
    max: MAX_OFFSET_MILLIDEGREES,
  });
  return fc.tuple(offsetArbitrary, offsetArbitrary).map(([latOffset, lngOffset]) => ({
    name: 'Locality',
    lat: center.lat + latOffset / 1000,
    lng: center.lng + lngOffset / 1000,
  }));
}

const budgetArbitrary = fc
  .tuple(fc.integer({ min: 4, max: 20 }), fc.nat(10))
  .map(([start, width]) => ({ min: start * 1000, max: (start + width) * 1000 }));

function createRequirementArbitrary(center) {
  return fc
    .record({
      userId: fc.constantFrom('seeker-a', 'seeker-b', 'seeker-c', EXCLUDED_USER_ID),
      status: fc.constantFrom('active', 'active', 'active', 'active', 'closed', 'hidden'),
      localities: fc.array(createPointArbitrary(center), { minLength: 1, maxLength: 3 }),
      budget: budgetArbitrary,
      lifestyleTags: fc.subarray(['veg', 'wfh', 'tidy']),
      gender: fc.constantFrom(null, ...GENDERS),
      propertyType: fc.constantFrom(null, ...PROPERTY_TYPES),
      // Few distinct instants, so that page boundaries fall inside ties.
      publishedAt: fc.integer({ min: 1, max: 30 }),
    })
    .map(({ budget, ...fields }) =>
      buildRequirement({ ...fields, budgetMin: budget.min, budgetMax: budget.max }),
    );
}

function createSearchArbitrary(center) {
  const filterArbitraries = {
    tags: fc.subarray(['veg', 'wfh']),
    budget: budgetArbitrary,
    gender: fc.constantFrom(null, ...GENDERS),
    propertyType: fc.constantFrom(null, ...PROPERTY_TYPES),
  };
  return fc.record({
    center: createPointArbitrary(center),
    radiusKm: fc.integer({ min: MIN_RADIUS_KM, max: MAX_RADIUS_KM }),
    filters: fc.oneof(fc.constant(EMPTY_REQUIREMENT_FILTERS), fc.record(filterArbitraries)),
  });
}

/** The oracle. It does not call the app's predicate, so it checks that too. */
function searchByBruteForce(requirements, { center, radiusKm, filters }) {
  const { tags, budget, gender, propertyType } = filters;
  return requirements
    .filter((post) => post.status === 'active' && post.userId !== EXCLUDED_USER_ID)
    .filter((post) => post.localities.some((point) => computeDistanceKm(center, point) <= radiusKm))
    .filter((post) => tags.every((tag) => post.lifestyleTags.includes(tag)))
    .filter(
      (post) =>
        !budget || Math.max(budget.min, post.budgetMin) <= Math.min(budget.max, post.budgetMax),
    )
    .filter((post) => !gender || post.gender === gender)
    .filter((post) => !propertyType || [null, propertyType].includes(post.propertyType))
    .sort((first, second) => second.publishedAt - first.publishedAt);
}

async function fetchAllResults(backend, search, cursor = null) {
  const { items, nextCursor } = await backend.requirements.searchRequirements(
    search,
    [EXCLUDED_USER_ID],
    cursor,
  );
  expect(items.length).toBeLessThanOrEqual(PAGE_SIZE);
  return nextCursor === null
    ? items
    : [...items, ...(await fetchAllResults(backend, search, nextCursor))];
}

const getSortedIds = (posts) => posts.map((post) => post.id).sort();
const getPublishTimes = (posts) => posts.map((post) => post.publishedAt);

afterEach(closeAllBackends);

test('paged search equals brute force: the same requirements, newest first, each once', async () => {
  const center = { name: 'Bengaluru', city: 'Bengaluru', lat: 12.97, lng: 77.59 };
  const backend = connectToServerAs(server, await seedUser(server));
  const requirements = fc.sample(fc.noBias(createRequirementArbitrary(center)), {
    seed: SEED,
    numRuns: 200,
  });
  const batch = server.firestore.batch();
  for (const requirement of requirements) {
    batch.set(
      server.firestore.doc(getRequirementPath(requirement.id)),
      toRequirementData(requirement),
    );
  }
  await batch.commit();
  const widestSearch = { center, radiusKm: MAX_RADIUS_KM, filters: EMPTY_REQUIREMENT_FILTERS };
  expect(searchByBruteForce(requirements, widestSearch).length).toBeGreaterThan(4 * PAGE_SIZE);

  const property = fc.asyncProperty(fc.noBias(createSearchArbitrary(center)), async (search) => {
    const expectedPosts = searchByBruteForce(requirements, search);

    const actualPosts = await fetchAllResults(backend, search);

    expect(getSortedIds(actualPosts)).toEqual(getSortedIds(expectedPosts));
    expect(getPublishTimes(actualPosts)).toEqual(getPublishTimes(expectedPosts));
  });
  await fc.assert(property, { seed: SEED, numRuns: 10, examples: [[widestSearch]] });
});
