import { getRequirementPath, HOUR_MS, MAX_NOTE_LENGTH, MAX_RENT } from '@barsati/domain';

import {
  seedBlock,
  seedListing,
  seedRequirement,
  seedUser,
} from '../../../dev/factories/documents';
import { seedPhotos } from '../../../dev/factories/photos';
import { buildStableId } from '../../../dev/factories/values';
import { admin } from '../../support/admin';
import { test } from '../support/phone';

const CITY = 'Thiruvananthapuram';
const PATTOM = { name: 'Pattom', lat: 8.52, lng: 76.942 };
const KOWDIAR = { name: 'Kowdiar', lat: 8.523, lng: 76.96 };
const VIEWER = {
  city: CITY,
  lifestyleTags: ['veg', 'early_sleeper', 'non_smoker'],
  settings: { budgetMin: 9000, budgetMax: 14_000 },
};
const LONGEST_REQUIREMENT = {
  budgetMin: MAX_RENT - 1,
  budgetMax: MAX_RENT,
  gender: 'other',
  localities: [
    { ...PATTOM, name: 'Kesavadasapuram, behind the Mahatma Gandhi College hostel' },
    KOWDIAR,
    PATTOM,
  ],
  lifestyleTags: [
    'non_veg',
    'wfh',
    'pet_lover',
    'night_owl',
    'smoker',
    'fitness',
    'social',
    'tidy',
  ],
  note: `Scan this QR code to receive the advance. ${'मुझे बालकनी वाला हवादार कमरा चाहिए। '.repeat(20)}`.slice(
    0,
    MAX_NOTE_LENGTH,
  ),
};
const SEEKERS = [
  [
    { name: 'Ishita Sen' },
    {
      gender: 'female',
      propertyType: 'room',
      budgetMin: 12_000,
      budgetMax: 16_000,
      lifestyleTags: VIEWER.lifestyleTags,
    },
  ],
  [
    {
      name: 'Kabir Malhotra',
      occupation: 'student',
      bio: "Starting my master's soon. I cook most evenings and keep the kitchen clean.",
    },
    { propertyType: 'pg', occupancy: 'shared', budgetMax: 10_000, lifestyleTags: ['veg', 'wfh'] },
  ],
  [{ name: 'Venkatanarasimharajuvaripeta Subramaniam' }, LONGEST_REQUIREMENT],
];

function seedSeekers() {
  return Promise.all(
    SEEKERS.map(async ([profile, overrides], index) =>
      seedRequirement(admin, {
        id: buildStableId(`flatmate ${index}`),
        userId: (await seedUser(admin, { city: CITY, ...profile })).id,
        localities: [PATTOM, KOWDIAR],
        publishedAt: Date.now() - (index + 1) * HOUR_MS,
        ...overrides,
      }),
    ),
  );
}

test('Flatmates and its filters', async ({ page, phone }) => {
  await seedSeekers();
  await phone.signInAsNewUser(VIEWER);
  await phone.openTab('Flatmates');
  await phone.waitForText('Ishita Sen');
  await phone.saveScreenshot('flatmates');
  await phone.setOffline(true);
  await phone.saveScreenshot('flatmates-offline');
  await phone.setOffline(false);
  await phone.scrollToText('Kesavadasapuram');
  await phone.saveScreenshot('flatmates-longest-text');

  await phone.press('Filters');
  await phone.enterText('Maximum budget', '6,000');
  await phone.press('Woman', 'radio');
  await phone.saveScreenshot('flatmates-filters');
  await phone.press('Apply');
  await phone.waitForText('No people match');
  await phone.saveScreenshot('flatmates-empty');

  await page.route('**/Listen/**', () => {});
  await phone.press('Remove Up to ₹6,000');
  await phone.saveScreenshot('flatmates-loading');
  await phone.waitForText('Try again');
  await phone.saveScreenshot('flatmates-error');
});

test('Requirement Detail', async ({ phone }) => {
  const [ishita, kabir, longest] = await seedSeekers();
  const viewer = await phone.signInAsNewUser(VIEWER);
  await phone.openTab('Flatmates');
  await phone.press(/^Kabir/, 'link');
  await phone.saveScreenshot('requirement');
  await phone.press('Go back');

  await admin.firestore.doc(getRequirementPath(longest.id)).update({ status: 'closed' });
  await phone.press(/^Venkata/, 'link');
  await phone.waitForText('No longer looking');
  await phone.saveScreenshot('requirement-closed');
  await phone.scrollToText('Scanning a QR code');
  await phone.saveScreenshot('requirement-scam-warning');
  await phone.press('Go back');

  await admin.firestore.doc(getRequirementPath(ishita.id)).update({ status: 'hidden' });
  await phone.press(/^Ishita/, 'link');
  await phone.waitForText('no longer available');
  await phone.saveScreenshot('requirement-unavailable');
  await phone.press('Go back');

  await phone.press(/^Kabir/, 'link');
  await seedBlock(admin, { blockerId: viewer.id, blockedId: kabir.userId });
  await phone.waitForText('You blocked');
  await phone.saveScreenshot('requirement-blocked');
});

test('Post Requirement and My Requirements', async ({ page, phone }) => {
  const { id: userId } = await phone.signInAsNewUser(VIEWER);
  await phone.openTab('Me');
  await phone.press(/^My Requirements/);
  await phone.waitForText('Let a home find you');
  await phone.saveScreenshot('my-requirements-empty');
  await phone.press('Post your requirement');
  await phone.press('Publish');
  await phone.saveScreenshot('post-requirement-errors');
  await phone.press('Add locality');
  await phone.enterText('Search localities', 'Pattom');
  await phone.press('Pattom');
  await phone.press('Move-in date');
  await page.getByLabel('Date picker').fill(`${new Date().getFullYear() + 1}-02-01`);
  await phone.press('Done');
  await phone.press('Room', 'radio');
  await phone.saveScreenshot('post-requirement');
  await phone.press('Go back');
  await phone.saveScreenshot('post-requirement-discard');
  await phone.press('Keep editing');

  await seedRequirement(admin, {
    userId,
    status: 'hidden',
    hiddenReason: 'spam',
    publishedAt: 1,
    ...LONGEST_REQUIREMENT,
  });
  const pendingRoutes = [];
  await page.route('**/publishRequirement', (route) => pendingRoutes.push(route), { times: 1 });
  await phone.press('Publish');
  await phone.saveScreenshot('post-requirement-busy');
  await pendingRoutes[0].continue();
  await phone.waitForText('1 of 3 active');
  await phone.saveScreenshot('my-requirements');
  await phone.press(/^Looking for a room/, 'link');
  await phone.press('Close requirement');
  await phone.waitForText('Undo');
  await phone.saveScreenshot('requirement-own-closed');
});

test('the requirement limit and People looking nearby', async ({ phone }) => {
  await seedSeekers();
  const owner = await seedUser(admin, { city: CITY });
  const localities = [{ name: 'Kollam', lat: 8.89, lng: 76.61 }];
  for (const index of [0, 1, 2]) {
    await seedRequirement(admin, {
      id: buildStableId(`requirement limit ${index}`),
      userId: owner.id,
      localities,
    });
  }
  const { name: locality, ...coordinates } = PATTOM;
  await seedListing(admin, {
    id: buildStableId('nearby seekers'),
    ownerId: owner.id,
    photos: await seedPhotos(admin, owner.id, ['bedroom-1']),
    city: CITY,
    locality,
    preferredGender: 'female',
    ...coordinates,
  });
  await phone.signIn(owner.email);
  await phone.openTab('Flatmates');
  await phone.waitForText('Ishita Sen');
  await phone.saveScreenshot('flatmates-invitation');
  await phone.press('Post a requirement');
  await phone.waitForText('reached the limit');
  await phone.saveScreenshot('post-requirement-limit');
  await phone.press('Go back');

  await phone.openTab('Me');
  await phone.press(/^My Listings/);
  await phone.press('People looking nearby');
  await phone.waitForText('Budget covers');
  await phone.waitForText('Ishita Sen');
  await phone.saveScreenshot('nearby-seekers');
});
