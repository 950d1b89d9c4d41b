import { normalizeText } from '../text/normalize';
import { splitSentences } from '../text/sentences';

/** "brokerage" and "commission", with their common misspellings, synonyms and Hindi forms. */
const BROKERAGE_TERMS = [
  /bro+c?k[aeo]?r+[aei]?d?g/,
  /(?<![a-z])comm?iss?i?ons?(?![a-z])/,
  /\b(?:broker|agent)['’]?s? (?:fee|charge)s?\b/,
  /\bdalaa?li\b|ब्रोकरेज|कमीशन|कमिशन|दलाली/,
];

export function containsBrokerageTerms(text: string): boolean {
  const normalizedText = normalizeText(text);
  return BROKERAGE_TERMS.some((term) => term.test(normalizedText));
}

/** Returns whole sentences, because "no brokerage" and "15 days brokerage" match the same term. */
export function findBrokeragePhrases(text: string): string[] {
  return splitSentences(text).filter(containsBrokerageTerms);
}
