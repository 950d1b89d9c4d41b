import { normalizeText } from '../text/normalize';
import { splitSentences } from '../text/sentences';
import * as phrases from './scamPhrases';

export type ScamSignal = 'advance_payment' | 'qr_code' | 'code_request' | 'absent_owner';

interface ScamPattern {
  signal: ScamSignal;
  /** All of these must match. */
  required: RegExp[];
  /** None of these may match. */
  excluded: RegExp[];
}

function compilePhrase(source: string, flags = ''): RegExp {
  return new RegExp(`\\b(?:${source})\\b`, flags);
}

function createPattern(
  signal: ScamSignal,
  required: string[],
  excluded: string[] = [],
): ScamPattern {
  return {
    signal,
    required: required.map((source) => compilePhrase(source)),
    excluded: excluded.map((source) => compilePhrase(source)),
  };
}

const SCAM_PATTERNS = [
  createPattern('advance_payment', [phrases.MONEY_BEFORE_VISIT]),
  createPattern(
    'advance_payment',
    [phrases.BEFORE_VISIT, phrases.PAYMENT_TERM],
    [phrases.ORDINARY_PAYMENT],
  ),
  createPattern('advance_payment', [phrases.VISIT_FEE]),
  createPattern('advance_payment', [phrases.VISIT_REFUSED, phrases.WITHOUT_PAYMENT]),
  createPattern('advance_payment', [phrases.VISIT_REFUSED, phrases.PAYMENT_COMMAND]),
  createPattern('advance_payment', [phrases.PAYMENT_THEN_VISIT], [phrases.ORDINARY_PAYMENT]),
  createPattern('advance_payment', [phrases.PAYMENT_FOR_VISIT], [phrases.ORDINARY_PAYMENT]),
  createPattern('advance_payment', [phrases.PAYMENT_COMMAND], [phrases.ORDINARY_PAYMENT]),
  createPattern('advance_payment', [phrases.URGENT_PAYMENT], [phrases.ORDINARY_PAYMENT]),
  createPattern('qr_code', [phrases.QR_CODE, phrases.RECEIVE_MONEY], [phrases.ON_PREMISES]),
  createPattern('qr_code', [phrases.SCAN_REQUEST], [phrases.ON_PREMISES, phrases.ORDINARY_PAYMENT]),
  createPattern('code_request', [phrases.SECRET_CODE], [phrases.ON_PREMISES, phrases.OWN_CODE]),
  createPattern(
    'code_request',
    [phrases.ANY_CODE, phrases.CODE_DELIVERY, phrases.SHARE_REQUEST],
    [phrases.ON_PREMISES, phrases.OWN_CODE, phrases.QR_CODE],
  ),
  createPattern('absent_owner', [phrases.KEYS_BY_POST]),
  createPattern('absent_owner', [phrases.AWAY, phrases.REMOTE_DEAL], [phrases.VISIT_OFFERED]),
  createPattern('absent_owner', [phrases.AWAY, phrases.VISIT_REFUSED], [phrases.VISIT_OFFERED]),
  createPattern(
    'absent_owner',
    [phrases.AWAY, phrases.PAYMENT_COMMAND],
    [phrases.VISIT_OFFERED, phrases.ORDINARY_PAYMENT],
  ),
];

/** Apostrophes, digit separators, currency words, and a "just" that starts no request. */
const IGNORED_TEXT =
  /['’]|(?<=\d),(?=\d)|(?<![a-z])(?:rs|inr)(?![a-z])|\bjust (?!pay|send|transfer|scan|share|tell)/g;
const CLAUSE_END = /[,;:()–—]| - |\b(?:but|lekin|magar|just|bas|so)\b/;
const harmlessClausePattern = compilePhrase(phrases.HARMLESS_CLAUSE);
const visitRefusedPattern = compilePhrase(phrases.VISIT_REFUSED);
const paymentCommandPattern = compilePhrase(phrases.PAYMENT_COMMAND, 'g');
const paymentTermPattern = compilePhrase(phrases.PAYMENT_TERM, 'g');

/** Reduces each clause to words and single spaces: "Don't pay Rs.2,000/-" is "dont pay 2000". */
function splitClauses(sentence: string): string[] {
  return normalizeText(sentence)
    .replace(IGNORED_TEXT, '')
    .split(CLAUSE_END)
    .map((clause) => clause.replace(/\W+/g, ' ').trim());
}

/** "No token needed" negates the payment, whereas "no visit without a token" demands it. */
function isRelevantClause(clause: string): boolean {
  return clause !== '' && (!harmlessClausePattern.test(clause) || visitRefusedPattern.test(clause));
}

/** The kinds of rental fraud that `text`, in English or romanised Hindi, resembles. */
export function detectScamSignals(text: string): ScamSignal[] {
  const relevantText = splitSentences(text)
    .map((sentence) => splitClauses(sentence).filter(isRelevantClause).join(', '))
    .join('. ');
  const taggedText = relevantText
    .replace(paymentCommandPattern, phrases.PAYMENT_TAG)
    .replace(paymentTermPattern, phrases.PAYMENT_TAG);
  const signals = SCAM_PATTERNS.filter(
    ({ required, excluded }) =>
      required.every((pattern) => pattern.test(relevantText) || pattern.test(taggedText)) &&
      !excluded.some((pattern) => pattern.test(relevantText)),
  ).map((pattern) => pattern.signal);
  return [...new Set(signals)];
}
