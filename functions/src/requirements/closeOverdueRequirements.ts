import { DAY_MS, getCalendarDate, REQUIREMENT_GRACE_DAYS } from '@barsati/domain';

import type { ServerContext } from '../core/context';
import { expirePosts } from '../posts/expirePosts';
import { REQUIREMENTS } from '../posts/postCollections';

/** A requirement is overdue when its `moveInDate` is this date or earlier. */
export function getOverdueCutoffDate(currentTime: number): string {
  return getCalendarDate(currentTime - REQUIREMENT_GRACE_DAYS * DAY_MS);
}

export async function closeOverdueRequirements(
  { firestore }: ServerContext,
  currentTime: number,
): Promise<void> {
  const query = firestore
    .collection(REQUIREMENTS.path)
    .where('status', '==', 'active')
    .where('moveInDate', '<=', getOverdueCutoffDate(currentTime));
  await expirePosts(query, 'closed', currentTime);
}
