import { parseDocument, timestampSchema, type Candidate } from '@barsati/domain';
import {
  documentId,
  limit,
  orderBy,
  query,
  startAfter,
  Timestamp,
  type Query,
} from 'firebase/firestore';
import type { z } from 'zod';

import { fetchSnapshots } from './reads';

/** The position of a post in search order. It keeps nanoseconds, since posts can be 1 µs apart. */
export interface SearchCursor {
  seconds: number;
  nanoseconds: number;
  rangeValues: number[];
  id: string;
}

export interface SearchQuery<Post> {
  filteredQuery: Query;
  /** The numeric fields on which `filteredQuery` has a range, in the order of its index. */
  rangeFields: string[];
  schema: z.ZodType<Post>;
}

/** Fetches one batch of a search, newest first. */
export async function fetchSearchCandidates<Post>(
  { filteredQuery, rangeFields, schema }: SearchQuery<Post>,
  after: SearchCursor | null,
  batchSize: number,
): Promise<Candidate<Post, SearchCursor>[]> {
  const ordering = ['publishedAt', ...rangeFields, documentId()].map((field) =>
    orderBy(field, 'desc'),
  );
  const start =
    after === null
      ? []
      : [
          startAfter(
            new Timestamp(after.seconds, after.nanoseconds),
            ...after.rangeValues,
            after.id,
          ),
        ];
  const snapshots = await fetchSnapshots(
    query(filteredQuery, ...ordering, ...start, limit(batchSize)),
  );

  return snapshots.map((snapshot) => ({
    item: parseDocument(schema, snapshot),
    cursor: {
      ...timestampSchema.parse(snapshot.get('publishedAt')),
      rangeValues: rangeFields.map((field) => Number(snapshot.get(field))),
      id: snapshot.id,
    },
  }));
}
