const MAX_TEXT_LENGTH = 240;
/** A span stores its words as bits of a 32-bit integer. */
const MAX_WORD_COUNT = 30;

const ABBREVIATIONS = new Map(
  Object.entries({
    bk: 'budruk',
    e: 'east',
    ext: 'extension',
    extn: 'extension',
    first: '1st',
    gr: 'greater',
    jn: 'junction',
    ngr: 'nagar',
    ph: 'phase',
    rd: 'road',
    saint: 'st',
    sec: 'sector',
    second: '2nd',
    sect: 'sector',
    stn: 'station',
    third: '3rd',
    w: 'west',
  }),
);
const ROMAN_NUMERALS = ['i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix'];
const NUMBERED_UNITS = new Set(['block', 'phase', 'sector', 'stage']);
const NUMBER_LABELS = new Set(['no', 'number', 'part']);
const LETTER_VARIANTS = new Map(
  Object.entries({ ck: 'k', ee: 'i', oo: 'u', ph: 'f', q: 'k', w: 'v', x: 'ks', y: 'i', z: 'j' }),
);
const LETTER_VARIANT_PATTERN = new RegExp([...LETTER_VARIANTS.keys()].join('|'), 'g');
/** The blocks from Greek to Vedic and from CJK to Hangul, which include every Indian script. */
const NON_LATIN_PATTERN = /[\u0370-\u1cff\u2e80-\ud7ff]/;

export function hasNonLatinScript(text: string): boolean {
  return NON_LATIN_PATTERN.test(text);
}

export function isDigit(character: string): boolean {
  return character >= '0' && character <= '9';
}

export function isNumber(word: string): boolean {
  return isDigit(word.charAt(0));
}

/** Returns the lowercase Latin words, numbers and ordinals of `text`. Other scripts are ignored. */
export function splitWords(text: string): string[] {
  const words = text
    .slice(0, MAX_TEXT_LENGTH)
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f'’]/g, '')
    .match(/[a-z]+|\d+(?:(?:st|nd|rd|th)\b)?/g);
  return words?.slice(0, MAX_WORD_COUNT) ?? [];
}

function expandWord(word: string, index: number): string {
  const romanValue = ROMAN_NUMERALS.indexOf(word) + 1;
  if (romanValue > 0 && index > 0) return String(romanValue);
  return ABBREVIATIONS.get(word) ?? word;
}

/** True for the letters of "C V Raman Nagar" and "E City", which are not numerals or directions. */
function isInitial(words: string[], index: number): boolean {
  const isLetter = (word = ''): boolean => word.length === 1 && !isNumber(word);
  return isLetter(words[index]) && (index === 0 || isLetter(words[index - 1]));
}

/** Rewrites "ph VII", "phase no 07" and "7th phase" as "phase 7". */
export function normalizeWords(words: string[]): string[] {
  const expandedWords = words
    .map((word, index) => (isInitial(words, index) ? word : expandWord(word, index)))
    .filter((word, index, all) => !(NUMBER_LABELS.has(word) && isNumber(all[index + 1] ?? '')));

  const normalizedWords: string[] = [];
  let followsOrdinal = false;
  for (const word of expandedWords) {
    if (followsOrdinal && NUMBERED_UNITS.has(word)) {
      normalizedWords.splice(-1, 0, word);
    } else {
      normalizedWords.push(isNumber(word) ? word.replace(/^0+(?=\d)|\D/g, '') : word);
    }
    // In a two-word text, a plain number is an ordinal too: "62 sector".
    followsOrdinal = isNumber(word) && (!isDigit(word.slice(-1)) || expandedWords.length === 2);
  }
  return normalizedWords;
}

/** Maps romanisations of one sound to the same letters: Laxmi and Lakshmi, Hoodi and Hudi. */
export function foldSpelling(word: string): string {
  return (
    word
      .replace(/i?y+/g, 'y')
      .replace(LETTER_VARIANT_PATTERN, (letters) => LETTER_VARIANTS.get(letters) ?? letters)
      .replace(/([^aeiou])h/g, '$1')
      // A repeated i stays, because IIT and IIIT are different colleges.
      .replace(/([a-hj-z])\1+/g, '$1')
  );
}

/** Removes the optional ending of -pura, -puram and -nagara from a folded key. */
export function foldEnding(key: string): string {
  if (key.length < 6) return key;
  if (key.endsWith('ram')) return key.slice(0, -2);
  return key.endsWith('ra') ? key.slice(0, -1) : key;
}
