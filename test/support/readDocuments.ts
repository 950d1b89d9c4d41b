import { parseDocument } from '@barsati/domain';
import type { DocumentData } from 'firebase-admin/firestore';

/** One query over all collections at any depth, which the Admin SDK cannot express. */
async function listDocumentPaths(projectId: string): Promise<string[]> {
  const rootName = `projects/${projectId}/databases/(default)/documents`;
  const url = `http://${process.env.FIRESTORE_EMULATOR_HOST}/v1/${rootName}:runQuery`;
  const response = await fetch(url, {
    method: 'POST',
    // The emulator applies no rules to the token "owner".
    headers: { Authorization: 'Bearer owner', 'Content-Type': 'application/json' },
    body: JSON.stringify({ structuredQuery: { from: [{ allDescendants: true }] } }),
  });
  const results = await response.json();
  return results.flatMap(({ document }) => document?.name.replace(`${rootName}/`, '') ?? []);
}

/** The data of every document at any depth, by path. */
export async function readAllDocuments({ auth, firestore }): Promise<Record<string, DocumentData>> {
  const paths = await listDocumentPaths(auth.app.options.projectId);
  const snapshots = await firestore.getAll(...paths.map((path) => firestore.doc(path)));
  return Object.fromEntries(snapshots.map((snapshot) => [snapshot.ref.path, snapshot.data()]));
}

export async function readDocument({ firestore }, path: string): Promise<DocumentData | undefined> {
  return (await firestore.doc(path).get()).data();
}

export async function readParsedDocument({ firestore }, schema, path: string) {
  return parseDocument(schema, await firestore.doc(path).get());
}

export async function countDocuments(query): Promise<number> {
  return (await query.get()).size;
}
