import { DAY_MS } from '@barsati/domain';

import type { UserOverrides } from '../factories/documents';
import { buildStableId } from '../factories/values';

export type SampleUser = UserOverrides & { id: string; name: string; email: string };

export function buildSampleUser(name: string, overrides: UserOverrides): SampleUser {
  return {
    id: buildStableId(name),
    name,
    email: `${name.toLowerCase().replace(/\W+/g, '.')}@example.com`,
    createdAt: Date.now() - name.length * 20 * DAY_MS,
    ...overrides,
  };
}

export const TEST_LOGINS = {
  seeker: buildSampleUser('Ananya Rao', {
    email: 'seeker@example.com',
    gender: 'female',
    bio: 'Analyst at a climate start-up. Up early, and happiest with filter coffee and a book.',
    lifestyleTags: ['veg', 'early_sleeper', 'non_smoker'],
    settings: { budgetMin: 10_000, budgetMax: 16_000 },
  }),
  poster: buildSampleUser('Meera Nair', {
    email: 'poster@example.com',
    gender: 'female',
    bio: 'Architect, and in Koramangala for six years. I also look after my family’s two properties.',
    lifestyleTags: ['veg', 'non_smoker', 'tidy'],
  }),
  moderator: buildSampleUser('Imran Qureshi', {
    email: 'moderator@example.com',
    isModerator: true,
  }),
};

const FEMALE_NAMES = ['Farah', 'Lakshmi', 'Priya', 'Sneha', 'Divya', 'Neha', 'Ritu'];
const MALE_NAMES = ['Rohan', 'Arjun', 'Vikram', 'Sameer', 'Karthik', 'Aditya', 'Nikhil'];
const SURNAMES = [
  'Verma',
  'Iyer',
  'Prasad',
  'Kulkarni',
  'Shah',
  'Menon',
  'Bose',
  'Thomas',
  'Kapoor',
];

export function getRotatingEntry<Entry>(entries: readonly Entry[], index: number): Entry {
  const entry = entries[index % entries.length];
  if (entry === undefined) throw new RangeError('entries is empty');
  return entry;
}

/** Each `posterIndex` under 126 yields a different name. */
export function buildPoster(posterIndex: number, city: string): SampleUser {
  const gender = posterIndex % 2 === 0 ? 'female' : 'male';
  const firstName = getRotatingEntry(gender === 'female' ? FEMALE_NAMES : MALE_NAMES, posterIndex);
  return buildSampleUser(`${firstName} ${getRotatingEntry(SURNAMES, posterIndex)}`, {
    gender,
    city,
  });
}
