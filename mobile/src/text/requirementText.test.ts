import {
  describeAuthor,
  describeBudgetMatch,
  describeTagMatch,
  formatMoveIn,
} from './requirementText';

const budget = { min: 6000, max: 9000 };

test.each([
  ['female', 'student', 'Woman, student'],
  ['female', 'other', 'Woman'],
  [null, 'professional', 'Professional'],
  [null, null, ''],
] as const)(
  'describes an author with gender %s and occupation %s',
  (gender, occupation, expectedText) => {
    expect(describeAuthor({ gender }, { occupation })).toBe(expectedText);
  },
);

test.each([
  [['veg', 'early_sleeper'], ['veg', 'wfh'], '1 of 3 habits in common'],
  [['veg'], ['veg'], '1 of 1 habit in common'],
  [['veg'], ['wfh'], 'No habits in common'],
  [[], ['wfh'], "You haven't added your habits"],
  [['veg'], [], "They haven't added their habits"],
] as const)(
  'describes viewer tags %j against post tags %j',
  (viewerTags, postTags, expectedText) => {
    expect(
      describeTagMatch({ tags: [...viewerTags], budget }, { tags: [...postTags], budget }),
    ).toBe(expectedText);
  },
);

test.each([
  [9000, 12_000, 'Your budgets overlap'],
  [7000, 7000, 'Within your budget'],
  [11_000, 12_000, '₹2,000 above your budget'],
  [3000, 5500, '₹500 below your budget'],
])('describes a post budget of %d to %d against 6000 to 9000', (min, max, expectedText) => {
  expect(describeBudgetMatch({ tags: [], budget }, { tags: [], budget: { min, max } })).toBe(
    expectedText,
  );
});

test.each([
  ['active', '2027-02-02', '2 Feb'],
  ['active', '2027-02-01', 'Now'],
  ['active', '2028-01-31', '31 Jan'],
  ['active', '2028-02-10', '10 Feb 2028'],
  ['closed', '2027-01-15', '15 Jan'],
] as const)(
  'formats the move-in of a requirement that is %s with date %s on 1 Feb',
  (status, moveInDate, expectedText) => {
    expect(formatMoveIn({ status, moveInDate }, '2027-02-01')).toBe(expectedText);
  },
);
