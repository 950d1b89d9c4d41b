import fc from 'fast-check';

import { PAGE_SIZE } from '../limits';
import { collectPage } from './pager';

/** Each row is its own index and cursor. */
function createSource(rowCount: number) {
  const rows = Array.from({ length: rowCount }, (_, index) => index);
  const fetchCandidates = jest.fn(async (after: number | null, batchSize: number) => {
    const startIndex = (after ?? -1) + 1;
    return rows
      .slice(startIndex, startIndex + batchSize)
      .map((row) => ({ item: row, cursor: row }));
  });
  const fetchPage = (isMatch, cursor = null, pageSize = PAGE_SIZE) =>
    collectPage({ fetchCandidates, isMatch, pageSize, cursor });
  return { rows, fetchCandidates, fetchPage };
}

test('the pages together equal a brute-force filter', async () => {
  const property = fc.asyncProperty(
    fc.nat(1500),
    fc.uniqueArray(fc.nat(1500), { maxLength: 200, size: 'max' }),
    fc.integer({ min: 1, max: 60 }),
    async (rowCount, matchingRows, pageSize) => {
      const { rows, fetchPage } = createSource(rowCount);
      const isMatch = (row: number) => matchingRows.includes(row);
      const items = [];
      let cursor = null;

      do {
        const page = await fetchPage(isMatch, cursor, pageSize);
        expect(page.items.length).toBeLessThanOrEqual(pageSize);
        items.push(...page.items);
        cursor = page.nextCursor;
      } while (cursor !== null);

      expect(items).toEqual(rows.filter(isMatch));
    },
  );

  await fc.assert(property, { seed: 1 });
});

test('reads one batch when every row matches', async () => {
  const { fetchCandidates, fetchPage } = createSource(1000);

  const page = await fetchPage(() => true);

  expect(page.items).toHaveLength(PAGE_SIZE);
  expect(fetchCandidates).toHaveBeenCalledTimes(1);
});

test('returns an empty page with a cursor when the batches run out', async () => {
  const { fetchCandidates, fetchPage } = createSource(1000);

  expect(await fetchPage(() => false)).toEqual({ items: [], nextCursor: 639 });
  expect(fetchCandidates.mock.calls.map(([, batchSize]) => batchSize)).toEqual([
    40, 40, 80, 160, 320,
  ]);
});

test.each([0, PAGE_SIZE])('returns no cursor for a source of %i rows', async (rowCount) => {
  const { rows, fetchPage } = createSource(rowCount);

  expect(await fetchPage(() => true)).toEqual({ items: rows, nextCursor: null });
});
