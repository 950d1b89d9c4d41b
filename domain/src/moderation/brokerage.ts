import { normalizeText } from '../text/normalize';

/** "brokerage" and "commission", with their common misspellings and Hindi forms. */
const BROKERAGE_TERMS =
  /bro+c?k[aeo]?r+[aei]?d?ge|\bcomm?iss?ions?\b|\bdalali\b|ब्रोकरेज|कमीशन|दलाली/;
/** A full stop before a digit, as in "Rs. 5000" or "1.5 months", does not end a sentence. */
const SENTENCE_END = /[!?।\n]|\.(?! ?\d)/;

export function containsBrokerageTerms(text: string): boolean {
  return BROKERAGE_TERMS.test(normalizeText(text));
}

/** Returns whole sentences, because "no brokerage" and "15 days brokerage" match the same term. */
export function findBrokeragePhrases(text: string): string[] {
  return text
    .split(SENTENCE_END)
    .filter(containsBrokerageTerms)
    .map((sentence) => sentence.trim());
}
