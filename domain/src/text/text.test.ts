import { normalizeText } from './normalize';
import { splitSentences } from './sentences';
import { createTextSchema } from './textSchema';

describe('normalizeText', () => {
  test('folds case, width and white space, and removes invisible marks', () => {
    expect(normalizeText('\u202A Ｒent\u200B\u00A0\n DUE ')).toBe('rent due');
  });

  test.each(['deva', 'beng', 'guru', 'gujr', 'orya', 'tamldec', 'telu', 'knda', 'mlym'])(
    'converts %s digits',
    (numberingSystem) => {
      const digits = (9_876_543_210).toLocaleString('en', { numberingSystem, useGrouping: false });

      expect(normalizeText(digits)).toBe('9876543210');
    },
  );
});

describe('createTextSchema', () => {
  const schema = createTextSchema('Name', 12);

  test.each(['अनन्या', 'க்ஷேமா', 'क्\u200Dष', '👩‍👩‍👧', "D'Souza", '<b>Asha</b>', 'a\n\nb'])(
    'trims around %j and keeps it intact',
    (text) => {
      expect(schema.parse(` \n${text}\u00A0`)).toBe(text);
    },
  );

  test.each([' \t\n', '\u3000', '\u200B \uFEFF', '\u2800', '\u3164'])(
    'reads %j as empty',
    (text) => {
      expect(schema.parse(text)).toBe('');
    },
  );

  test('counts UTF-16 units', () => {
    expect(schema.safeParse('🏠'.repeat(6)).success).toBe(true);
    expect(schema.safeParse(`${'🏠'.repeat(6)}a`).error.issues).toMatchObject([
      { message: 'Name can have at most 12 characters' },
    ]);
  });
});

test.each([
  ['Hello! Is it free?\nCall me.', ['Hello', 'Is it free', 'Call me']],
  ['Rs. 5000 or 1.5 months. 2 rooms', ['Rs. 5000 or 1.5 months', '2 rooms']],
  ['कमरा खाली है। कल आइए', ['कमरा खाली है', 'कल आइए']],
  [' ... ', []],
])('splitSentences splits %j', (text, expected) => {
  expect(splitSentences(text)).toEqual(expected);
});
