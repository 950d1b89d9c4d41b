import { MAX_RENT } from '../limits';
import { getBudgetFilterFields, requirementFilterFormSchema } from './requirementFilterForm';

const budgetFilterSchema = requirementFilterFormSchema.shape.budget;

test.each([
  ['', '', null],
  ['8k', '', { min: 8000, max: MAX_RENT }],
  ['', '12,000', { min: 0, max: 12_000 }],
  ['8000', '12000', { min: 8000, max: 12_000 }],
])(
  'parses the budget "%s" to "%s", and round-trips it through the fields',
  (budgetMin, budgetMax, expectedRange) => {
    expect(budgetFilterSchema.parse({ budgetMin, budgetMax })).toEqual(expectedRange);
    expect(budgetFilterSchema.parse(getBudgetFilterFields(expectedRange))).toEqual(expectedRange);
  },
);

test('reports a reversed budget on the maximum', () => {
  const { error } = budgetFilterSchema.safeParse({ budgetMin: '9000', budgetMax: '8000' });

  expect(error?.issues).toMatchObject([
    { path: ['budgetMax'], message: 'Maximum must be at least the minimum' },
  ]);
});
