import {
  findBrokeragePhrases,
  normalizeText,
  parseDocument,
  reportSchema,
  type Listing,
} from '@barsati/domain';

import type { ServerContext } from '../core/context';
import { openReport, queryTargetReports } from './reports';

/** Edits are unlimited, and a report at Firestore's 1 MiB limit could no longer be resolved. */
export const MAX_FLAG_PHRASES = 50;

/**
 * Reports the brokerage phrases of `listing` that no earlier flag contains, and leaves the listing
 * live. A listing has at most one open flag, which collects the phrases of later edits.
 */
export async function flagBrokerage(context: ServerContext, listing: Listing): Promise<void> {
  const { id, ownerId, title, description, status } = listing;
  const phrases = [...new Set([title, description].flatMap(findBrokeragePhrases))];
  if (phrases.length === 0 || status === 'hidden') return;

  const { firestore } = context;
  const target = { targetType: 'listing', targetId: id } as const;
  await firestore.runTransaction(async (transaction) => {
    const { docs: flags } = await transaction.get(
      queryTargetReports(firestore, target).where('source', '==', 'automatic'),
    );
    const flaggedPhrases = flags
      .flatMap((flag) => parseDocument(reportSchema, flag).evidence.matchedPhrases)
      .map(normalizeText);
    const newPhrases = phrases.filter((phrase) => !flaggedPhrases.includes(normalizeText(phrase)));
    if (newPhrases.length === 0) return;

    const openFlag = flags.find((flag) => flag.get('status') === 'open');
    if (openFlag !== undefined) {
      const { matchedPhrases } = parseDocument(reportSchema, openFlag).evidence;
      if (matchedPhrases.length >= MAX_FLAG_PHRASES) return;
      transaction.update(openFlag.ref, {
        'evidence.matchedPhrases': [...matchedPhrases, ...newPhrases],
      });
      return;
    }
    openReport(context, transaction, {
      ...target,
      source: 'automatic',
      reporterId: null,
      targetUserId: ownerId,
      reason: 'broker',
      note: '',
      conversationId: null,
      evidence: { title, text: description, matchedPhrases: newPhrases, messages: [] },
    });
  });
}
