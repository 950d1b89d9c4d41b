import { initializeApp } from 'firebase-admin/app';

import { createDevContext } from '../devContext';
import { DEV_PROJECT_ID } from '../emulators';
import { seedUser } from '../factories/documents';
import { writeActivity } from './activity';
import { buildSampleListings, buildSampleRequirements } from './posts';
import { writeReports } from './reports';
import { TEST_LOGINS } from './users';
import { writeListings, writeRequirement } from './writePosts';

// Stops the Admin SDK from probing for a Google Cloud metadata server.
process.env.METADATA_SERVER_DETECTION = 'none';

async function seedEmulators(): Promise<void> {
  if (!process.env.FIRESTORE_EMULATOR_HOST)
    throw new Error('FIRESTORE_EMULATOR_HOST is not set: the seed runs only on the emulators');
  const context = createDevContext(initializeApp({ projectId: DEV_PROJECT_ID }), 'dev/.data');

  const sampleListings = buildSampleListings();
  const sampleRequirements = buildSampleRequirements();
  const owners = [...sampleListings, ...sampleRequirements].map((post) => post.owner);
  const usersById = new Map(
    [...Object.values(TEST_LOGINS), ...owners].map((user) => [user.id, user]),
  );

  await Promise.all([...usersById.values()].map((user) => seedUser(context, user)));
  await Promise.all(sampleRequirements.map((sample) => writeRequirement(context, sample)));
  const listings = await writeListings(context, sampleListings);
  await writeActivity(context, listings);
  await writeReports(context, listings);

  console.log(
    `\nSeeded ${listings.length} listings and ${sampleRequirements.length} requirements. Test logins:`,
  );
  for (const [role, { email, name }] of Object.entries(TEST_LOGINS))
    console.log(`  ${email} (${name}, ${role})`);
  console.log('Each sign-in code is printed here when the app asks for it.\n');
}

void seedEmulators();
