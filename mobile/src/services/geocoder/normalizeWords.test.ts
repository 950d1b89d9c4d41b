import { foldSpelling, hasNonLatinScript, normalizeWords, splitWords } from './normalizeWords';

test('splitWords removes diacritics and apostrophes', () => {
  expect(splitWords('St. Xavier’s, Thāne')).toEqual(['st', 'xaviers', 'thane']);
});

test.each(['कोरमंगला', 'சென்னை', 'حیدرآباد', 'ꯏꯝꯐꯥꯜ', 'HSR लेआउट'])(
  'hasNonLatinScript is true for "%s"',
  (text) => {
    expect(hasNonLatinScript(text)).toBe(true);
  },
);

test.each(['St. Xavier’s, Thāne', 'Koṭa – ₹62', '🏠'])(
  'hasNonLatinScript is false for "%s"',
  (text) => {
    expect(hasNonLatinScript(text)).toBe(false);
  },
);

test.each(['ph VII', 'Phase No. 07', '7th phase', 'phase7'])(
  'normalizeWords reads "%s" as phase 7',
  (text) => {
    expect(normalizeWords(splitWords(text))).toEqual(['phase', '7']);
  },
);

test.each([
  ['laxmi', 'lakshmi'],
  ['hoodi', 'hudi'],
  ['wadgaon', 'vadgaon'],
  ['thirumala', 'tirumaala'],
  ['kukatpally', 'kukatpalli'],
])('foldSpelling equates %s and %s', (word, variant) => {
  expect(foldSpelling(word)).toBe(foldSpelling(variant));
});

test('foldSpelling keeps iit and iiit apart', () => {
  expect(foldSpelling('iit')).not.toBe(foldSpelling('iiit'));
});
