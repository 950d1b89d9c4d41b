import type { Phrase, Span } from './phrase';

/** A span of the query that matches a span of a name. */
export interface SpanMatch {
  querySpan: Span;
  nameSpan: Span;
  /** 1 for the same spelling, and less for a variant, a prefix or a misspelling. */
  similarity: number;
}

const NAME_COVERAGE_WEIGHT = 0.7;
const FIRST_WORD_BONUS = 0.1;
/** An address runs from the specific to the general, so its earlier words rank higher. */
const POSITION_PENALTY = 0.2;
const FRAGMENT_PENALTY = 0.03;

function scoreSpanMatch({ querySpan, nameSpan, similarity }: SpanMatch): number {
  return similarity * (querySpan.coverage + NAME_COVERAGE_WEIGHT * nameSpan.coverage);
}

/** Scores the best disjoint subset of `spanMatches`, which it sorts. Returns 0 to reject `name`. */
export function scoreName(query: Phrase, name: Phrase, spanMatches: SpanMatch[]): number {
  let score = 0;
  let queryMask = 0;
  let nameMask = 0;
  let position = 1;
  let isDistinctive = false;

  spanMatches.sort((left, right) => scoreSpanMatch(right) - scoreSpanMatch(left));
  for (const spanMatch of spanMatches) {
    const { querySpan, nameSpan } = spanMatch;
    if (queryMask & querySpan.wordMask || nameMask & nameSpan.wordMask) continue;
    score += scoreSpanMatch(spanMatch) - FRAGMENT_PENALTY;
    queryMask |= querySpan.wordMask;
    nameMask |= nameSpan.wordMask;
    position = Math.min(position, querySpan.position);
    isDistinctive ||= querySpan.isDistinctive && nameSpan.isDistinctive;
  }

  const coversQuery = queryMask === query.literalSpan.wordMask;
  const coversName = nameMask === name.literalSpan.wordMask;
  const coversFirstWord = (nameMask & 1) !== 0;
  const hasOtherNumber = query.numberMask !== 0 && (name.numberMask & ~nameMask) !== 0;
  // "Sector 20 Kamothe" shares only its number with "Kharghar Sector 20".
  const hasOtherParent = name.numberMask !== 0 && !coversFirstWord && !coversQuery;
  const isGenericOnly = !isDistinctive && !coversQuery && !coversName;
  if (hasOtherNumber || hasOtherParent || isGenericOnly) return 0;

  return score + (coversFirstWord ? FIRST_WORD_BONUS : 0) - position * POSITION_PENALTY;
}
