/** Batches grow, so that a narrow filter needs few round trips and a wide one reads few documents. */
const BATCH_SIZES = [40, 40, 80, 160, 320];

export interface Page<Item, Cursor> {
  items: Item[];
  /** Null only when no candidate remains. A short or empty page can still have a cursor. */
  nextCursor: Cursor | null;
}

export interface Candidate<Item, Cursor> {
  item: Item;
  cursor: Cursor;
}

interface PageRequest<Item, Cursor> {
  fetchCandidates: (after: Cursor | null, batchSize: number) => Promise<Candidate<Item, Cursor>[]>;
  isMatch: (item: Item) => boolean;
  pageSize: number;
  cursor: Cursor | null;
}

/** Reads candidates after `cursor` until `pageSize` of them match, or the batches run out. */
export async function collectPage<Item, Cursor>({
  fetchCandidates,
  isMatch,
  pageSize,
  cursor,
}: PageRequest<Item, Cursor>): Promise<Page<Item, Cursor>> {
  const items: Item[] = [];
  let nextCursor = cursor;

  for (const batchSize of BATCH_SIZES) {
    const candidates = await fetchCandidates(nextCursor, batchSize);
    for (const candidate of candidates) {
      if (isMatch(candidate.item)) {
        if (items.length === pageSize) return { items, nextCursor };
        items.push(candidate.item);
      }
      nextCursor = candidate.cursor;
    }
    if (candidates.length < batchSize) return { items, nextCursor: null };
    if (items.length === pageSize) break;
  }
  return { items, nextCursor };
}
