import { Timestamp, type Query } from 'firebase-admin/firestore';

import { readPages } from '../core/pagination';
import { catchConflict } from '../core/preconditions';

/** Sets `status` on each result of `query`. A post that changes meanwhile is left to the next run. */
export async function expirePosts(
  query: Query,
  status: 'expired' | 'closed',
  currentTime: number,
): Promise<void> {
  const fields = { status, updatedAt: Timestamp.fromMillis(currentTime) };
  for await (const page of readPages(query)) {
    // Waiting for each page already limits the writes in flight.
    const writer = query.firestore.bulkWriter({ throttling: false });
    const writes = page.map(({ ref, updateTime }) =>
      catchConflict(writer.update(ref, fields, { lastUpdateTime: updateTime })),
    );
    await Promise.all([...writes, writer.close()]);
  }
}
