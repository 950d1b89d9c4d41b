import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { Readable } from 'node:stream';
import { finished } from 'node:stream/promises';

export const QUERY_PAGE_SIZE = 100;

/**
 * Runs `query` once and yields its results in pages. The stream reads one page ahead of the caller
 * and then pauses, so memory use does not grow with the data.
 */
export async function* readPages(query: Query): AsyncGenerator<QueryDocumentSnapshot[]> {
  const stream = Readable.from(query.stream(), { highWaterMark: QUERY_PAGE_SIZE });
  const snapshots: AsyncIterable<QueryDocumentSnapshot> = stream.iterator({
    destroyOnReturn: false,
  });
  let page: QueryDocumentSnapshot[] = [];
  try {
    for await (const snapshot of snapshots) {
      page.push(snapshot);
      if (page.length < QUERY_PAGE_SIZE) continue;
      yield page;
      page = [];
    }
  } finally {
    // The SDK cannot cancel the request, which would stay open after the caller throws.
    await finished(stream.resume());
  }
  if (page.length > 0) yield page;
}
