import { DAY_MS, PURGE_DELAY_DAYS } from '@barsati/domain';
import { Timestamp } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import type { ServerContext } from '../core/context';
import { readPages } from '../core/pagination';
import { describeError } from '../services/describeError';
import { finishDeletion } from './finishDeletion';
import { purgeAccount } from './purgeAccount';

/**
 * Finishes interrupted deletions, and purges the accounts that are due. An account that fails does
 * not delay the others; the job rejects at the end, so that the scheduler records the failure.
 */
export async function processDeletions(context: ServerContext, currentTime: number): Promise<void> {
  const deletions = context.firestore.collection('deletions');
  const purgeCutoff = Timestamp.fromMillis(currentTime - PURGE_DELAY_DAYS * DAY_MS);
  const phases = [
    { query: deletions.where('isFinished', '==', false), processAccount: finishDeletion },
    { query: deletions.where('deletedAt', '<=', purgeCutoff), processAccount: purgeAccount },
  ];

  const failedUserIds = new Set<string>();
  for (const { query, processAccount } of phases) {
    for await (const page of readPages(query)) {
      for (const { id: userId } of page) {
        await processAccount(context, userId).catch((error: unknown) => {
          logger.error('Account deletion failed', { userId, cause: describeError(error) });
          failedUserIds.add(userId);
        });
      }
    }
  }
  if (failedUserIds.size > 0) {
    throw new Error(`processDeletions failed for ${failedUserIds.size} account(s)`);
  }
}
