const LETTER_PATTERN = /[\p{L}\p{N}]/u;
/** A flag, or one code point with its skin tone, variation selector and joined code points. */
const SYMBOL_PATTERN = /[\u{1F1E6}-\u{1F1FF}]{2}|\S(?:[\u{1F3FB}-\u{1F3FF}]|\uFE0F|\u200D\S)*/u;

/**
 * Returns the base letters of the first and last words of `name`, or its first symbol when it has
 * no letter. Hermes has no Intl.Segmenter.
 */
export function getInitials(name: string): string {
  const [firstLetter, ...otherLetters] = name
    .split(/\s+/)
    .flatMap((word) => LETTER_PATTERN.exec(word)?.[0] ?? []);
  if (firstLetter === undefined) return SYMBOL_PATTERN.exec(name)?.[0] ?? '';
  return `${firstLetter}${otherLetters.at(-1) ?? ''}`.toUpperCase();
}
