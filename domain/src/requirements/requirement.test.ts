import { buildRequirementInput } from '../../../dev/factories/values';
import { MAX_NOTE_LENGTH, MAX_RENT, MAX_REQUIREMENT_LOCALITIES } from '../limits';
import { requirementInputSchema } from './requirement';

const INPUT = buildRequirementInput({ budgetMin: 8000 });

const buildLocalities = (localityCount: number) => Array(localityCount).fill(INPUT.localities[0]);

test.each([
  ['budgetMax', 'below budgetMin', '8k', '7,999'],
  ['budgetMax', 'above the limit', MAX_RENT, MAX_RENT + 1],
  ['localities', 'that are empty', buildLocalities(1), []],
  [
    'localities',
    'above the limit',
    buildLocalities(MAX_REQUIREMENT_LOCALITIES),
    buildLocalities(MAX_REQUIREMENT_LOCALITIES + 1),
  ],
  ['note', 'above the limit', 'a'.repeat(MAX_NOTE_LENGTH), 'a'.repeat(MAX_NOTE_LENGTH + 1)],
])('rejects %s %s', (field, _, validValue, invalidValue) => {
  const parseValue = (value) => requirementInputSchema.safeParse({ ...INPUT, [field]: value });

  expect(parseValue(validValue).success).toBe(true);
  expect(parseValue(invalidValue).error.issues).toMatchObject([{ path: [field] }]);
});
