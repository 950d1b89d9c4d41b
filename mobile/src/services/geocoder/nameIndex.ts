import SearchableMap from 'minisearch/SearchableMap';

import { memoizeByKey } from './memoize';
import { isDigit, isNumber } from './normalizeWords';
import { parsePhrase, type Phrase, type Span } from './phrase';
import { scoreName, type SpanMatch } from './scoreName';

export interface NamedEntry {
  name: string;
  aliases: string[];
}

export interface Match<Entry> {
  entry: Entry;
  score: number;
}

export interface NameIndex<Entry> {
  /** Returns the matching entries in their original order. */
  findMatches(query: Phrase): Match<Entry>[];
}

interface IndexedName {
  entryIndex: number;
  phrase: Phrase;
}

interface Posting {
  name: IndexedName;
  nameSpan: Span;
}

interface TermMatch {
  postings: Posting[];
  similarity: number;
}

type TermMap = SearchableMap<Posting[]>;

const LITERAL_SIMILARITY = { exact: 1, prefix: 0.95 };
const FOLDED_SIMILARITY = { exact: 0.97, prefix: 0.88, fuzzy: 0.9 };
const MIN_LENGTH_FOR_ONE_EDIT = 5;
const MIN_LENGTH_FOR_TWO_EDITS = 8;
const MAX_FUZZY_KEY_LENGTH = 20;
const FUZZY_CACHE_SIZE = 300;

function addPosting(terms: TermMap, name: IndexedName, nameSpan: Span): void {
  terms.fetch(nameSpan.key, () => []).push({ name, nameSpan });
}

function findExactTerms(terms: TermMap, key: string, similarity: number): TermMatch[] {
  const postings = terms.get(key);
  return postings ? [{ postings, similarity }] : [];
}

function findPrefixTerms(terms: TermMap, key: string, similarity: number): TermMatch[] {
  const endsWithDigit = isDigit(key.slice(-1));
  const termMatches: TermMatch[] = [];
  terms.atPrefix(key).forEach((term, postings) => {
    const extendsNumber = endsWithDigit && isDigit(term.charAt(key.length));
    if (term === key || extendsNumber) return;
    // A prefix completes one word: "dwarka" must not cover the number of "Dwarka Sector 1".
    const completions = postings.filter(({ nameSpan }) => key.length > nameSpan.lastWordOffset);
    termMatches.push({ postings: completions, similarity });
  });
  return termMatches;
}

function extractNumbers(key: string): string {
  return key.match(/\d+/g)?.join() ?? '';
}

function findFuzzyTerms(terms: TermMap, key: string): TermMatch[] {
  if (key.length < MIN_LENGTH_FOR_ONE_EDIT || key.length > MAX_FUZZY_KEY_LENGTH) return [];
  const maxEditCount = key.length < MIN_LENGTH_FOR_TWO_EDITS ? 1 : 2;
  const numbers = extractNumbers(key);
  const termMatches: TermMatch[] = [];
  terms.fuzzyGet(key, maxEditCount).forEach(([postings, editCount], term) => {
    if (editCount === 0 || extractNumbers(term) !== numbers) return;
    termMatches.push({ postings, similarity: FOLDED_SIMILARITY.fuzzy - editCount / key.length });
  });
  return termMatches;
}

export function createNameIndex<Entry extends NamedEntry>(entries: Entry[]): NameIndex<Entry> {
  const literalTerms: TermMap = new SearchableMap();
  const foldedTerms: TermMap = new SearchableMap();
  entries.forEach((entry, entryIndex) => {
    for (const text of [entry.name, ...entry.aliases]) {
      const name = { entryIndex, phrase: parsePhrase(text) };
      addPosting(literalTerms, name, name.phrase.literalSpan);
      for (const span of name.phrase.spans) addPosting(foldedTerms, name, span);
    }
  });

  // A keystroke changes only the trailing spans, so the other fuzzy lookups repeat.
  const getFuzzyTerms = memoizeByKey(
    (key: string) => findFuzzyTerms(foldedTerms, key),
    FUZZY_CACHE_SIZE,
  );

  function findLiteralTerms({ key }: Span): TermMatch[] {
    return [
      ...findExactTerms(literalTerms, key, LITERAL_SIMILARITY.exact),
      ...findPrefixTerms(literalTerms, key, LITERAL_SIMILARITY.prefix),
    ];
  }

  function findFoldedTerms({ key, position, isDistinctive, isTrailing }: Span): TermMatch[] {
    // Inside an address, a number that no matching word precedes is a flat or a house number.
    const isWholeQuery = position === 0 && isTrailing;
    if (isNumber(key) && !isWholeQuery) return [];
    const isPrefix = isWholeQuery || (isTrailing && isDistinctive);
    return [
      ...findExactTerms(foldedTerms, key, FOLDED_SIMILARITY.exact),
      ...(isPrefix ? findPrefixTerms(foldedTerms, key, FOLDED_SIMILARITY.prefix) : []),
      ...(isDistinctive ? getFuzzyTerms(key) : []),
    ];
  }

  function collectSpanMatches(query: Phrase): Map<IndexedName, SpanMatch[]> {
    const spanMatchesByName = new Map<IndexedName, SpanMatch[]>();
    function addSpanMatches(querySpan: Span, termMatches: TermMatch[]): void {
      for (const { postings, similarity } of termMatches) {
        for (const { name, nameSpan } of postings) {
          const spanMatches = spanMatchesByName.get(name) ?? [];
          spanMatches.push({ querySpan, nameSpan, similarity });
          spanMatchesByName.set(name, spanMatches);
        }
      }
    }
    addSpanMatches(query.literalSpan, findLiteralTerms(query.literalSpan));
    for (const span of query.spans) addSpanMatches(span, findFoldedTerms(span));
    return spanMatchesByName;
  }

  function findMatches(query: Phrase): Match<Entry>[] {
    if (query.spans.length === 0) return [];
    const scores = new Array<number>(entries.length).fill(0);
    collectSpanMatches(query).forEach((spanMatches, { entryIndex, phrase }) => {
      scores[entryIndex] = Math.max(scores[entryIndex] ?? 0, scoreName(query, phrase, spanMatches));
    });
    return entries
      .map((entry, entryIndex) => ({ entry, score: scores[entryIndex] ?? 0 }))
      .filter((match) => match.score > 0);
  }

  return { findMatches };
}

/** Returns the entries by descending score. Equal scores keep their order. */
export function rankEntries<Entry>(matches: Match<Entry>[]): Entry[] {
  return [...matches].sort((left, right) => right.score - left.score).map((match) => match.entry);
}
