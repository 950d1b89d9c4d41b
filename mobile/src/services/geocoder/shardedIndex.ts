import { memoizeByKey } from './memoize';
import { createNameIndex, type NamedEntry, type NameIndex } from './nameIndex';
import { createRowPrefixPattern } from './rows';

const SHARD_PREFIX_LENGTH = 3;
const SHARD_CACHE_SIZE = 30;

/**
 * Indexes only the rows that share the query's first letters, because an index of all of India
 * would block the JavaScript thread for many frames.
 */
export function createShardedIndex<Entry extends NamedEntry>(
  loadEntries: (rowPattern: RegExp) => Entry[],
): NameIndex<Entry> {
  const getShard = memoizeByKey(
    (prefix: string) => createNameIndex(loadEntries(createRowPrefixPattern(prefix))),
    SHARD_CACHE_SIZE,
  );
  return {
    findMatches(query) {
      const prefix = query.literalSpan.key.slice(0, SHARD_PREFIX_LENGTH);
      return prefix.length < SHARD_PREFIX_LENGTH ? [] : getShard(prefix).findMatches(query);
    },
  };
}
