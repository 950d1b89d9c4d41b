import { normalizeText } from '../text/normalize';
import { splitSentences } from '../text/sentences';
import {
  AWAY,
  BEFORE_VISIT,
  CODE_REQUEST,
  FOR_VISIT,
  HARMLESS_CLAUSE,
  KEYS_BY_POST,
  KEYS_SENT,
  MONEY,
  ON_PREMISES,
  ORDINARY_PAYMENT,
  PAYMENT_REQUEST,
  PAYMENT_THEN_VISIT,
  PRESSURE,
  QR_CODE,
  RECEIVE_MONEY,
  SCAN_REQUEST,
  VISIT_FEE,
  VISIT_OFFERED,
  VISIT_REFUSED,
  WITHOUT_PAYMENT,
} from './scamPhrases';

export type ScamSignal = 'advance_payment' | 'qr_code' | 'code_request' | 'absent_owner';

interface ScamPattern {
  signal: ScamSignal;
  /** All of these must match. */
  required: RegExp[];
  /** None of these may match. */
  excluded: RegExp[];
}

function createPattern(
  signal: ScamSignal,
  required: string[],
  excluded: string[] = [],
): ScamPattern {
  return {
    signal,
    required: required.map((source) => new RegExp(source)),
    excluded: excluded.map((source) => new RegExp(source)),
  };
}

const SCAM_PATTERNS = [
  createPattern('advance_payment', [`${MONEY}[^.]{0,60}${BEFORE_VISIT}`]),
  createPattern('advance_payment', [BEFORE_VISIT, PAYMENT_REQUEST]),
  createPattern('advance_payment', [VISIT_FEE]),
  createPattern('advance_payment', [VISIT_REFUSED, WITHOUT_PAYMENT]),
  createPattern('advance_payment', [PAYMENT_THEN_VISIT], [ORDINARY_PAYMENT]),
  createPattern('advance_payment', [PAYMENT_REQUEST, FOR_VISIT], [ORDINARY_PAYMENT]),
  createPattern('advance_payment', [PAYMENT_REQUEST, PRESSURE], [ORDINARY_PAYMENT]),
  createPattern('qr_code', [QR_CODE, RECEIVE_MONEY], [ON_PREMISES]),
  createPattern('qr_code', [SCAN_REQUEST, MONEY], [ON_PREMISES, ORDINARY_PAYMENT]),
  createPattern('code_request', [CODE_REQUEST], [ON_PREMISES]),
  createPattern('absent_owner', [KEYS_BY_POST]),
  createPattern('absent_owner', [AWAY, `${VISIT_REFUSED}|${KEYS_SENT}`], [VISIT_OFFERED]),
  createPattern('absent_owner', [AWAY, PAYMENT_REQUEST], [VISIT_OFFERED, ORDINARY_PAYMENT]),
];

const CLAUSE_END = /[,;:()–—]| - |\b(?:but|lekin|magar|just|bas|so)\b/;
const harmlessClausePattern = new RegExp(HARMLESS_CLAUSE);
const visitRefusedPattern = new RegExp(VISIT_REFUSED);

/** Reduces each clause to words and single spaces: "Don't pay Rs.2,000/-" is "dont pay 2000". */
function splitClauses(sentence: string): string[] {
  return normalizeText(sentence)
    .replace(/['’]|(?<=\d),(?=\d)|(?<![a-z])(?:rs|inr)(?![a-z])|(?<=\b(?:you|u|i|that) )just/g, '')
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
  const isMatch = (pattern: RegExp): boolean => pattern.test(relevantText);
  const signals = SCAM_PATTERNS.filter(
    ({ required, excluded }) => required.every(isMatch) && !excluded.some(isMatch),
  ).map((pattern) => pattern.signal);
  return [...new Set(signals)];
}
