/** Zero-width marks, direction marks and fillers, which come with text pasted from other apps. */
const INVISIBLE_CHARACTERS =
  /[\u0085\u00AD\u200B-\u200F\u202A-\u202E\u2060-\u2069\u2800\u3164\uFEFF]/g;
/** The digits of nine Indic scripts. In each script, the code point of zero ends in 0x6. */
const INDIC_DIGITS = /[०-९০-৯੦-੯૦-૯୦-୯௦-௯౦-౯೦-೯൦-൯]/g;
/** Half of an emoji that was cut in two. Firestore rejects a string that has one. */
const LONE_SURROGATES = /[\uD800-\uDFFF]/gu;

/** Prepares text for a parser or a pattern match. The result is never stored as the user's text. */
export function normalizeText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(INDIC_DIGITS, (digit) => String((digit.charCodeAt(0) % 16) - 6))
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

/** Removes outer white space. Text with no visible character becomes empty. */
export function trimText(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').trim() === ''
    ? ''
    : text.trim().replace(LONE_SURROGATES, '\uFFFD');
}
