import type { DocumentData, DocumentReference, Firestore } from 'firebase-admin/firestore';

async function listDocumentRefs(
  parent: Firestore | DocumentReference,
): Promise<DocumentReference[]> {
  const collections = await parent.listCollections();
  // Unlike a query, listDocuments includes deleted documents that still have subcollections.
  const refs = (
    await Promise.all(collections.map((collection) => collection.listDocuments()))
  ).flat();
  const descendantRefs = await Promise.all(refs.map(listDocumentRefs));
  return [...refs, ...descendantRefs.flat()];
}

/** The data of every document at any depth, by path. */
export async function readAllDocuments({ firestore }): Promise<Record<string, DocumentData>> {
  const refs = await listDocumentRefs(firestore);
  const snapshots = refs.length === 0 ? [] : await firestore.getAll(...refs);
  return Object.fromEntries(
    snapshots
      .filter(({ exists }) => exists)
      .map((snapshot) => [snapshot.ref.path, snapshot.data()]),
  );
}

export async function readDocument({ firestore }, path: string): Promise<DocumentData | undefined> {
  return (await firestore.doc(path).get()).data();
}
