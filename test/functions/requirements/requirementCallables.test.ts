import {
  computeAreaIndex,
  DAILY_LIMITS,
  DAY_MS,
  getCalendarDate,
  getRequirementPath,
  MAX_ACTIVE_REQUIREMENTS,
  REQUIREMENT_GRACE_DAYS,
  requirementSchema,
} from '@barsati/domain';
import { randomUUID } from 'node:crypto';

import { seedRequirement, seedUser } from '../../../dev/factories/documents';
import { buildRequirement, buildRequirementInput } from '../../../dev/factories/values';
import { getDailyCounterRef } from '../../../functions/src/core/dailyLimits';
import { readParsedDocument } from '../../support/readDocuments';
import { setUpTestServer } from '../../support/testServer';
import { expectRefusal } from '../support/refusals';

const CURRENT_TIME = Date.now();
const PUNE_LOCALITIES = [
  { name: 'Baner', lat: 18.56, lng: 73.7875 },
  { name: 'Kharadi', lat: 18.55, lng: 73.935 },
];

const server = setUpTestServer();
let seeker;

beforeEach(async () => {
  server.setCurrentTime(CURRENT_TIME);
  seeker = await seedUser(server, { gender: 'female' });
});

function getPastDate(dayCount) {
  return getCalendarDate(CURRENT_TIME - dayCount * DAY_MS);
}

function seedOwnRequirement(overrides = {}) {
  return seedRequirement(server, {
    userId: seeker.id,
    publishedAt: CURRENT_TIME - DAY_MS,
    ...overrides,
  });
}

function readRequirement({ id }) {
  return readParsedDocument(server, requirementSchema.loose(), getRequirementPath(id));
}

async function publishRequirement({ id = randomUUID(), ...fields } = {}) {
  const requirement = buildRequirementInput(fields);
  await server.callAs(seeker, 'publishRequirement', { requirementId: id, requirement });
  return { id, ...requirement };
}

function updateRequirement({ id }, changes = {}) {
  const requirement = buildRequirementInput(changes);
  return server.callAs(seeker, 'updateRequirement', { requirementId: id, requirement });
}

function setStatus({ id }, status) {
  return server.callAs(seeker, 'setRequirementStatus', { requirementId: id, status });
}

describe('publishRequirement', () => {
  test("stores an active requirement with its area index and the profile's gender", async () => {
    const requirement = await publishRequirement({ localities: PUNE_LOCALITIES });

    expect(await readRequirement(requirement)).toMatchObject({
      ...requirement,
      ...computeAreaIndex(PUNE_LOCALITIES),
      userId: seeker.id,
      gender: 'female',
      status: 'active',
      publishedAt: CURRENT_TIME,
    });
  });

  test('does not reopen a requirement when repeated', async () => {
    const requirement = await publishRequirement();
    await setStatus(requirement, 'closed');

    await publishRequirement(requirement);

    expect(await readRequirement(requirement)).toMatchObject({ status: 'closed' });
  });

  test('refuses a post over the daily limit', async () => {
    await getDailyCounterRef(server, seeker.id, 'posts').set({ count: DAILY_LIMITS.posts });

    await expectRefusal(publishRequirement(), 'daily_limit_reached');
  });

  test('refuses a past moveInDate', async () => {
    await expectRefusal(publishRequirement({ moveInDate: getPastDate(1) }), 'date_in_past');
  });

  test("refuses the id of another user's requirement", async () => {
    const { id } = await seedRequirement(server);

    await expectRefusal(publishRequirement({ id }), 'not_allowed');
  });
});

describe.each([
  ['updateRequirement', updateRequirement],
  ['setRequirementStatus', (requirement) => setStatus(requirement, 'active')],
])('the guards of %s', (_name, callFunction) => {
  test.each([
    ["another user's requirement", 'not_allowed', () => seedRequirement(server)],
    ['a hidden requirement', 'post_hidden', () => seedOwnRequirement({ status: 'hidden' })],
    ['an unknown requirement', 'post_not_found', () => buildRequirement()],
  ])('refuse %s with %s', async (_description, reason, createRequirement) => {
    await expectRefusal(callFunction(await createRequirement()), reason);
  });
});

describe('updateRequirement', () => {
  test('recomputes the area index and keeps the search position', async () => {
    const requirement = await seedOwnRequirement();

    await updateRequirement(requirement, { localities: PUNE_LOCALITIES });

    expect(await readRequirement(requirement)).toEqual({
      ...requirement,
      ...computeAreaIndex(PUNE_LOCALITIES),
      localities: PUNE_LOCALITIES,
      updatedAt: CURRENT_TIME,
    });
  });

  test('accepts a past moveInDate only while it is unchanged', async () => {
    const requirement = await seedOwnRequirement({ moveInDate: getPastDate(2) });

    await expect(
      updateRequirement(requirement, { moveInDate: getPastDate(2) }),
    ).resolves.toBeUndefined();
    await expectRefusal(
      updateRequirement(requirement, { moveInDate: getPastDate(1) }),
      'date_in_past',
    );
  });
});

describe('setRequirementStatus', () => {
  test('reopens a requirement 29 days after its moveInDate, also when repeated', async () => {
    const moveInDate = getPastDate(REQUIREMENT_GRACE_DAYS - 1);
    const requirement = await seedOwnRequirement({ status: 'closed', moveInDate });

    await setStatus(requirement, 'active');
    await setStatus(requirement, 'active');

    expect(await readRequirement(requirement)).toMatchObject({
      status: 'active',
      publishedAt: requirement.publishedAt,
    });
  });

  test('refuses to reopen a requirement 30 days after its moveInDate', async () => {
    const moveInDate = getPastDate(REQUIREMENT_GRACE_DAYS);
    const requirement = await seedOwnRequirement({ status: 'closed', moveInDate });

    await expectRefusal(setStatus(requirement, 'active'), 'date_in_past');
  });

  test('refuses to reopen a fourth active requirement', async () => {
    await Promise.all(Array.from({ length: MAX_ACTIVE_REQUIREMENTS }, () => seedOwnRequirement()));
    const requirement = await seedOwnRequirement({ status: 'closed' });

    await expectRefusal(setStatus(requirement, 'active'), 'requirement_limit_reached');
  });
});

describe('an exact position', () => {
  const localities = [{ name: 'Baner', lat: 18.5591234, lng: 73.7871234 }];
  const expectedFields = { localities: [PUNE_LOCALITIES[0]], minLat: 18.56, maxLng: 73.7875 };

  test('is published on the public grid', async () => {
    const requirement = await publishRequirement({ localities });

    expect(await readRequirement(requirement)).toMatchObject(expectedFields);
  });

  test('is updated on the public grid', async () => {
    const requirement = await seedOwnRequirement();

    await updateRequirement(requirement, { localities });

    expect(await readRequirement(requirement)).toMatchObject(expectedFields);
  });
});
