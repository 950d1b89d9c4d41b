import type { Query } from 'firebase-admin/firestore';

import { readPages } from '../core/pagination';

export async function deleteDocuments(query: Query): Promise<void> {
  for await (const page of readPages(query.select())) {
    const batch = query.firestore.batch();
    for (const { ref } of page) batch.delete(ref);
    await batch.commit();
  }
}
