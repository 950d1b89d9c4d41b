import { parseDocument } from '@barsati/domain';
import {
  getDocFromServer,
  getDocsFromServer,
  onSnapshot,
  type DocumentReference,
  type DocumentSnapshot,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';
import type { z } from 'zod';

import { toFailure } from './failure';
import { applyTimeout } from './timeout';

// Offline, the SDK answers from its empty cache as if the documents did not exist. Every read in
// this file therefore accepts only the server's answer.

/** Starts a listener and returns the function that stops it. After `onError` it emits nothing. */
export type Subscription<Value> = (
  onValue: (value: Value) => void,
  onError: (error: unknown) => void,
) => () => void;

function parseOptionalDocument<Document>(
  schema: z.ZodType<Document>,
  snapshot: DocumentSnapshot,
): Document | null {
  return snapshot.exists() ? parseDocument(schema, snapshot) : null;
}

export async function fetchDocument<Document>(
  reference: DocumentReference,
  schema: z.ZodType<Document>,
): Promise<Document | null> {
  return parseOptionalDocument(schema, await applyTimeout(getDocFromServer(reference)));
}

/** As `fetchDocument`, and a hidden post, which the rules deny, is null like a deleted one. */
export async function fetchVisiblePost<Post>(
  reference: DocumentReference,
  schema: z.ZodType<Post>,
): Promise<Post | null> {
  try {
    return await fetchDocument(reference, schema);
  } catch (error) {
    if (toFailure(error).reason === 'not_allowed') return null;
    throw error;
  }
}

export async function fetchSnapshots(query: Query): Promise<QueryDocumentSnapshot[]> {
  return (await applyTimeout(getDocsFromServer(query))).docs;
}

export async function fetchDocuments<Document>(
  query: Query,
  schema: z.ZodType<Document>,
): Promise<Document[]> {
  return (await fetchSnapshots(query)).map((snapshot) => parseDocument(schema, snapshot));
}

/** The SDK calls a listener from a timer, where an uncaught parse error would crash the app. */
function forwardErrors<Snapshot>(
  onError: (error: unknown) => void,
  handleSnapshot: (snapshot: Snapshot) => void,
): (snapshot: Snapshot) => void {
  return (snapshot) => {
    try {
      handleSnapshot(snapshot);
    } catch (error) {
      onError(error);
    }
  };
}

/** With `isOptimistic`, a local write shows at once, and the SDK reverts it if the server refuses. */
export function watchDocument<Document>(
  reference: DocumentReference,
  schema: z.ZodType<Document>,
  { isOptimistic = false }: { isOptimistic?: boolean } = {},
): Subscription<Document | null> {
  return (onValue, onError) =>
    onSnapshot(
      reference,
      { includeMetadataChanges: true },
      forwardErrors(onError, (snapshot) => {
        const { fromCache, hasPendingWrites } = snapshot.metadata;
        if (fromCache || (hasPendingWrites && !isOptimistic)) return;
        onValue(parseOptionalDocument(schema, snapshot));
      }),
      onError,
    );
}

/** A local write shows at once, with null for each server timestamp. */
export function watchQuery<Value>(
  query: Query,
  parseSnapshots: (snapshots: QueryDocumentSnapshot[]) => Value,
): Subscription<Value> {
  return (onValue, onError) =>
    onSnapshot(
      query,
      { includeMetadataChanges: true },
      forwardErrors(onError, ({ docs, metadata }) => {
        if (!metadata.fromCache) onValue(parseSnapshots(docs));
      }),
      onError,
    );
}

export function watchDocuments<Document>(
  query: Query,
  schema: z.ZodType<Document>,
): Subscription<Document[]> {
  return watchQuery(query, (snapshots) =>
    snapshots.map((snapshot) => parseDocument(schema, snapshot)),
  );
}
