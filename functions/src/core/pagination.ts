import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';

export const QUERY_PAGE_SIZE = 100;

/** Yields the results of `query` in pages, so that memory use does not grow with the data. */
export async function* readPages(query: Query): AsyncGenerator<QueryDocumentSnapshot[]> {
  const firstPageQuery = query.limit(QUERY_PAGE_SIZE);
  let { docs } = await firstPageQuery.get();
  while (docs.length > 0) {
    yield docs;
    if (docs.length < QUERY_PAGE_SIZE) return;
    ({ docs } = await firstPageQuery.startAfter(docs.at(-1)).get());
  }
}
