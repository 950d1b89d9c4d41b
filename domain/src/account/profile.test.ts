import { MAX_BIO_LENGTH, MAX_NAME_LENGTH } from '../limits';
import { getBudgetRange } from './budget';
import { profileInputSchema } from './profile';
import { settingsSchema } from './settings';

const FORM_VALUES = {
  name: 'Asha',
  gender: null,
  occupation: 'student',
  city: 'Pune',
  bio: '',
  lifestyleTags: [],
  budgetMin: '',
  budgetMax: '',
};

const parseForm = (overrides) => profileInputSchema.safeParse({ ...FORM_VALUES, ...overrides });

test.each([
  ['a one-letter name', { name: ' A ' }, ['name']],
  ['a long name', { name: 'a'.repeat(MAX_NAME_LENGTH + 1) }, ['name']],
  ['a long bio', { bio: 'a'.repeat(MAX_BIO_LENGTH + 1) }, ['bio']],
  ['a blank city', { city: ' ' }, ['city']],
  ['a minimum budget alone', { budgetMin: '5k' }, ['budgetMax']],
  ['an unreadable minimum', { budgetMin: '5-6k' }, ['budgetMin']],
  [
    'a reversed budget in an incomplete form',
    { occupation: null, budgetMin: '9k', budgetMax: '8k' },
    ['occupation', 'budgetMax'],
  ],
])('the profile form rejects %s', (_, overrides, expectedFields) => {
  expect(parseForm(overrides).error.issues.map(({ path }) => path[0])).toEqual(expectedFields);
});

test('the profile form drops fields that the server owns', () => {
  expect(parseForm({ isModerator: true }).data).not.toHaveProperty('isModerator');
});

test.each([
  ['', '', null],
  ['', '9k', { min: 0, max: 9000 }],
  ['9,000', '9k', { min: 9000, max: 9000 }],
])('a budget from %j to %j is the range %j', (budgetMin, budgetMax, expected) => {
  expect(getBudgetRange(parseForm({ budgetMin, budgetMax }).data)).toEqual(expected);
});

test.each([
  ['veg', 'non_veg'],
  ['night_owl', 'early_sleeper'],
  ['smoker', 'non_smoker'],
  ['social', 'quiet'],
])('the tag %s is cleared by a later %s', (earlierTag, laterTag) => {
  const { data } = parseForm({ lifestyleTags: [earlierTag, 'wfh', laterTag] });

  expect(data.lifestyleTags).toEqual(['wfh', laterTag]);
});

test('a repeated tag is kept once', () => {
  expect(parseForm({ lifestyleTags: ['wfh', 'wfh'] }).data.lifestyleTags).toEqual(['wfh']);
});

test('a notification toggle that is absent from the stored settings is on', () => {
  expect(settingsSchema.parse({ notifyMessages: false })).toMatchObject({
    notifyMessages: false,
    notifyResponses: true,
    notifySearchAlerts: true,
  });
});
