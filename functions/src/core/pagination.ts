import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { Readable } from 'node:stream';

export const QUERY_PAGE_SIZE = 100;

/**
 * Runs `query` once and yields its results in pages. The stream pauses while the caller processes a
 * page, so memory use does not grow with the data.
 */
export async function* readPages(query: Query): AsyncGenerator<QueryDocumentSnapshot[]> {
  const snapshots: AsyncIterable<QueryDocumentSnapshot> = Readable.from(query.stream());
  let page: QueryDocumentSnapshot[] = [];
  for await (const snapshot of snapshots) {
    page.push(snapshot);
    if (page.length < QUERY_PAGE_SIZE) continue;
    yield page;
    page = [];
  }
  if (page.length > 0) yield page;
}
