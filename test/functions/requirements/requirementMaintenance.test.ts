import {
  DAY_MS,
  getInstant,
  getProfilePath,
  getRequirementPath,
  requirementSchema,
} from '@barsati/domain';

import { seedRequirement, seedUser } from '../../../dev/factories/documents';
import { closeOverdueRequirements } from '../../../functions/src/requirements/closeOverdueRequirements';
import { syncRequirementGender } from '../../../functions/src/requirements/syncRequirementGender';
import { readParsedDocument } from '../../support/readDocuments';
import { setUpTestServer } from '../../support/testServer';
import { captureChange } from '../support/captureChange';

const server = setUpTestServer();

function readRequirement({ id }) {
  return readParsedDocument(server, requirementSchema, getRequirementPath(id));
}

describe('closeOverdueRequirements', () => {
  const moveInDate = '2027-03-01';
  const closingTime = getInstant('2027-03-31', '00:00');

  test('closes a requirement 30 days after its moveInDate, at midnight in India', async () => {
    const requirement = await seedRequirement(server, { moveInDate });

    await closeOverdueRequirements(server, closingTime - 1);
    expect(await readRequirement(requirement)).toMatchObject({ status: 'active' });

    await closeOverdueRequirements(server, closingTime);
    expect(await readRequirement(requirement)).toMatchObject({ status: 'closed' });
  });

  test('changes nothing in a second run', async () => {
    const requirement = await seedRequirement(server, { moveInDate });

    await closeOverdueRequirements(server, closingTime);
    await closeOverdueRequirements(server, closingTime + DAY_MS);

    expect(await readRequirement(requirement)).toMatchObject({ updatedAt: closingTime });
  });

  test('ignores a hidden requirement', async () => {
    const requirement = await seedRequirement(server, { moveInDate, status: 'hidden' });

    await closeOverdueRequirements(server, closingTime);

    expect(await readRequirement(requirement)).toEqual(requirement);
  });
});

describe('syncRequirementGender', () => {
  let seeker;

  beforeEach(async () => {
    seeker = await seedUser(server);
  });

  function updateProfile(fields) {
    const profileRef = server.firestore.doc(getProfilePath(seeker.id));
    return captureChange(profileRef, () => profileRef.update(fields));
  }

  test("copies a new gender to the user's requirements of any status", async () => {
    const requirements = await Promise.all([
      seedRequirement(server, { userId: seeker.id }),
      seedRequirement(server, { userId: seeker.id, status: 'closed' }),
      seedRequirement(server, { userId: 'other-user' }),
    ]);

    await syncRequirementGender(server, await updateProfile({ gender: 'female' }));

    expect(await Promise.all(requirements.map(readRequirement))).toMatchObject([
      { gender: 'female' },
      { gender: 'female' },
      { gender: null },
    ]);
  });

  test('keeps the latest gender when events arrive out of order', async () => {
    const requirement = await seedRequirement(server, { userId: seeker.id });
    const firstChange = await updateProfile({ gender: 'male' });
    const secondChange = await updateProfile({ gender: 'other' });

    await syncRequirementGender(server, secondChange);
    await syncRequirementGender(server, firstChange);

    expect(await readRequirement(requirement)).toMatchObject({ gender: 'other' });
  });

  test('runs no query when another field changes', async () => {
    const change = await updateProfile({ bio: 'Early riser' });
    const collectionSpy = jest.spyOn(server.firestore, 'collection');

    await syncRequirementGender(server, change);

    expect(collectionSpy).not.toHaveBeenCalled();
  });
});
