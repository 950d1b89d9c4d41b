import { normalizeText } from '../text/normalize';
import { splitSentences } from '../text/sentences';
import { romanizeWords } from './devanagariWords';
import { SCAM_TERMS, type ScamTerm } from './scamTerms';

export type ScamSignal = 'advance_payment' | 'qr_code' | 'code_request' | 'absent_owner';

interface ScamPattern {
  signal: ScamSignal;
  /** The text has every one of these terms. */
  all: ScamTerm[];
  /** The text has none of these terms. */
  none?: ScamTerm[];
}

const SCAM_PATTERNS: ScamPattern[] = [
  { signal: 'advance_payment', all: ['money', 'beforeVisit'], none: ['visitFirst'] },
  { signal: 'advance_payment', all: ['money', 'visitRefused'], none: ['visitOffered'] },
  { signal: 'advance_payment', all: ['money', 'visitFee'] },
  { signal: 'advance_payment', all: ['afterPayment', 'access'], none: ['visitFirst'] },
  {
    signal: 'advance_payment',
    all: ['paymentDemand', 'pressure'],
    none: ['visitFirst', 'tenancy'],
  },
  { signal: 'advance_payment', all: ['paymentDemand', 'access'], none: ['visitFirst', 'tenancy'] },
  { signal: 'advance_payment', all: ['amountDemand'], none: ['visitFirst', 'tenancy'] },
  { signal: 'qr_code', all: ['scanRequest'], none: ['onPremises', 'tenancy'] },
  { signal: 'qr_code', all: ['qrCode', 'receiveMoney'], none: ['onPremises'] },
  { signal: 'qr_code', all: ['qrCode', 'money'], none: ['onPremises', 'visitFirst', 'tenancy'] },
  { signal: 'code_request', all: ['secretCode', 'shareRequest'], none: ['onPremises'] },
  { signal: 'absent_owner', all: ['keys', 'courier'] },
  { signal: 'absent_owner', all: ['away', 'keys'], none: ['visitOffered'] },
  { signal: 'absent_owner', all: ['away', 'remoteDeal'], none: ['visitOffered', 'tenancy'] },
  { signal: 'absent_owner', all: ['away', 'visitRefused'], none: ['visitOffered'] },
  { signal: 'absent_owner', all: ['away', 'paymentDemand'], none: ['visitOffered', 'visitFirst'] },
];

const CLAUSE_END = /[,;:()–—]| - |\b(?:but|lekin|just|bas|so)\b/;
/** Apostrophes, digit separators and currency words: "Don't pay Rs.2,000" becomes "dont pay 2000". */
const IGNORED_TEXT = /['’]|,(?=\d)|\b(?:rs|inr)(?![a-z])/g;

function splitClauses(sentence: string): string[] {
  return romanizeWords(normalizeText(sentence))
    .replace(IGNORED_TEXT, '')
    .split(CLAUSE_END)
    .map((clause) => clause.replace(/\W+/g, ' ').trim());
}

/** "No token needed" asks for nothing, whereas "no visit without a token" does. */
function isHarmlessClause(clause: string): boolean {
  const { negation, nonRequest, visitRefused } = SCAM_TERMS;
  return nonRequest.test(clause) || (negation.test(clause) && !visitRefused.test(clause));
}

/** The kinds of rental fraud that `text`, in English or Hindi, resembles. */
export function detectScamSignals(text: string): ScamSignal[] {
  const clauses = splitSentences(text).flatMap(splitClauses);
  const relevantText = clauses.filter((clause) => !isHarmlessClause(clause)).join(', ');
  const hasTerm = (term: ScamTerm): boolean => SCAM_TERMS[term].test(relevantText);

  const matchedPatterns = SCAM_PATTERNS.filter(
    ({ all, none = [] }) => all.every(hasTerm) && !none.some(hasTerm),
  );
  return [...new Set(matchedPatterns.map((pattern) => pattern.signal))];
}
