import { memoizeByKey } from './memoize';
import {
  foldEnding,
  foldSpelling,
  isDigit,
  isNumber,
  normalizeWords,
  splitWords,
} from './normalizeWords';

/** Consecutive words joined into one key, so that "Indira Nagar" matches "Indiranagar". */
export interface Span {
  key: string;
  /** Bit n is set when the span includes word n. */
  wordMask: number;
  /** The index in `key` at which the span's last word starts. */
  lastWordOffset: number;
  /** The share of the phrase's weight that precedes the span, from 0 to 1. */
  position: number;
  /** The span's share of the phrase's weight, from 0 to 1. */
  coverage: number;
  /** False when the span has only generic words, such as "main road". */
  isDistinctive: boolean;
  isTrailing: boolean;
}

/** A name or a query, prepared for matching. */
export interface Phrase {
  spans: Span[];
  /** The whole text as it is spelled, without case, spaces or punctuation. */
  literalSpan: Span;
  /** Bit n is set when word n is a number. */
  numberMask: number;
}

const MAX_SPAN_WORD_COUNT = 4;
const NUMBER_WEIGHT = 1.5;
const GENERIC_WORD_WEIGHT = 0.15;
const GENERIC_WORDS = new Set(
  `and apartment apartments area avenue bagh bazar behind block campus chowk circle city college
  colony complex cross east enclave estate extension flat floor garden gardens gate heights highway
  house institute junction layout main marg market metro nagar near new north of old opp opposite
  park peth phase pocket puram railway residency road sector society south stage station street
  the tower town township university vihar village west`.split(/\s+/),
);

const getFoldedWord = memoizeByKey(foldSpelling, 2000);

function getWordWeight(word: string): number {
  if (isNumber(word)) return NUMBER_WEIGHT;
  return GENERIC_WORDS.has(word) || word.length === 1 ? GENERIC_WORD_WEIGHT : 1;
}

/** Keeps adjacent numbers apart, so that "sector 6 2" is not "sector 62". */
function appendWord(key: string, word: string): string {
  return isNumber(word) && isDigit(key.slice(-1)) ? `${key} ${word}` : key + word;
}

/** Collapses a letter repeated across the boundary, as `foldSpelling` does inside a word. */
function appendFoldedWord(key: string, word: string): string {
  const isRepeated = !isNumber(word) && key.endsWith(word.charAt(0));
  return isRepeated ? key + word.slice(1) : appendWord(key, word);
}

function createSpans(words: string[]): Span[] {
  const tokens = words.map((word) => ({ key: getFoldedWord(word), weight: getWordWeight(word) }));
  const totalWeight = tokens.reduce((total, token) => total + token.weight, 0);
  const spans: Span[] = [];
  let precedingWeight = 0;
  for (const [startIndex, firstToken] of tokens.entries()) {
    let key = '';
    let weight = 0;
    let wordMask = 0;
    tokens.slice(startIndex, startIndex + MAX_SPAN_WORD_COUNT).forEach((token, offset) => {
      const lastWordOffset = key.length;
      key = appendFoldedWord(key, token.key);
      weight += token.weight;
      wordMask |= 1 << (startIndex + offset);
      spans.push({
        key: foldEnding(key),
        wordMask,
        lastWordOffset,
        position: precedingWeight / totalWeight,
        coverage: weight / totalWeight,
        isDistinctive: weight >= 1,
        isTrailing: startIndex + offset === tokens.length - 1,
      });
    });
    precedingWeight += firstToken.weight;
  }
  return spans;
}

export function parsePhrase(text: string): Phrase {
  const literalWords = splitWords(text);
  const words = normalizeWords(literalWords);
  return {
    spans: createSpans(words),
    literalSpan: {
      key: literalWords.reduce(appendWord, ''),
      wordMask: (1 << words.length) - 1,
      lastWordOffset: 0,
      position: 0,
      coverage: 1,
      isDistinctive: true,
      isTrailing: true,
    },
    numberMask: words.reduce(
      (mask, word, index) => (isNumber(word) ? mask | (1 << index) : mask),
      0,
    ),
  };
}
