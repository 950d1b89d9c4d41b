import { parseDocument, reportSchema, type Report } from '@barsati/domain';
import type { Firestore } from 'firebase-admin/firestore';

import { readPages } from '../core/pagination';

/** The note goes in both cases: the user either wrote it or is its subject. */
function buildPurgedFields(
  { reporterId, targetUserId, evidence }: Report,
  userId: string,
): Pick<Report, 'reporterId' | 'note' | 'evidence'> {
  return {
    reporterId: reporterId === userId ? null : reporterId,
    note: '',
    evidence: {
      ...(targetUserId === userId ? { title: '', text: '', matchedPhrases: [] } : evidence),
      messages: evidence.messages.filter(({ senderId }) => senderId !== userId),
    },
  };
}

/** Keeps each report as a record of moderation, without the user's text. */
export async function purgeReports(firestore: Firestore, userId: string): Promise<void> {
  for (const userField of ['targetUserId', 'reporterId']) {
    const query = firestore.collection('reports').where(userField, '==', userId);
    for await (const page of readPages(query)) {
      const batch = firestore.batch();
      for (const report of page) {
        batch.update(report.ref, buildPurgedFields(parseDocument(reportSchema, report), userId));
      }
      await batch.commit();
    }
  }
}
