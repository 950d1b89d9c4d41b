import { DAY_MS, getCalendarDate, HOUR_MS, MAX_NOTE_LENGTH, MAX_RENT } from '@barsati/domain';

import { seedRequirement, seedUser } from '../../../dev/factories/documents';
import { buildStableId } from '../../../dev/factories/values';
import { admin } from '../../support/admin';

export const VIEWER = {
  lifestyleTags: ['veg', 'early_sleeper', 'non_smoker'],
  settings: { budgetMin: 9000, budgetMax: 14_000 },
};

const LONGEST_REQUIREMENT = {
  budgetMin: MAX_RENT - 1,
  budgetMax: MAX_RENT,
  gender: 'other',
  localityNames: [
    'Maddilapalem, behind the Andhra University north campus',
    'Siripuram',
    'MVP Colony',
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
  [
    { name: "Tara D'Souza" },
    {
      gender: 'female',
      propertyType: 'flat',
      budgetMin: 15_000,
      budgetMax: 22_000,
      lifestyleTags: ['non_smoker', 'pet_lover'],
    },
  ],
  [{ name: 'Venkatanarasimharajuvaripeta Subramaniam' }, LONGEST_REQUIREMENT],
];

/** Seeds SEEKERS at the centre of `city`, replacing those of an earlier call. */
export function seedSeekers(city: { name: string; lat: number; lng: number }) {
  return Promise.all(
    SEEKERS.map(
      async ([profile, { localityNames = ['MVP Colony', 'Siripuram'], ...overrides }], index) =>
        seedRequirement(admin, {
          id: buildStableId(`flatmate ${index} in ${city.name}`),
          userId: (await seedUser(admin, { city: city.name, ...profile })).id,
          localities: localityNames.map((name) => ({ name, lat: city.lat, lng: city.lng })),
          moveInDate: getCalendarDate(Date.now() + (index + 2) * 7 * DAY_MS),
          publishedAt: Date.now() - (index + 1) * HOUR_MS,
          ...overrides,
        }),
    ),
  );
}
