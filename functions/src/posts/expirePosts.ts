import { Timestamp, type Query } from 'firebase-admin/firestore';

import { readPages } from '../core/pagination';
import { updateIfUnchanged } from '../core/preconditions';

/** Sets `status` on each result of `query`. A post that changes meanwhile is left to the next run. */
export async function expirePosts(
  query: Query,
  status: 'expired' | 'closed',
  currentTime: number,
): Promise<void> {
  const fields = { status, updatedAt: Timestamp.fromMillis(currentTime) };
  for await (const page of readPages(query)) {
    await Promise.all(page.map((snapshot) => updateIfUnchanged(snapshot, fields)));
  }
}
