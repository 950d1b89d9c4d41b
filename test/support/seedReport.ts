import type { Listing, Report } from '@barsati/domain';
import { randomUUID } from 'node:crypto';

import { toDocumentData } from '../../dev/factories/documentData';
import { admin } from './admin';

/** An open user report on `listing`. */
export function buildReport(listing: Listing, { evidence = {}, ...overrides } = {}): Report {
  return {
    id: randomUUID(),
    source: 'user',
    reporterId: randomUUID(),
    targetType: 'listing',
    targetId: listing.id,
    targetUserId: listing.ownerId,
    reason: 'fake',
    note: '',
    conversationId: null,
    evidence: {
      title: listing.title,
      text: listing.description,
      matchedPhrases: [],
      messages: [],
      ...evidence,
    },
    status: 'open',
    createdAt: Date.now(),
    action: null,
    resolvedBy: null,
    resolvedAt: null,
    ...overrides,
  };
}

export async function seedReport(listing: Listing, overrides = {}) {
  const report = buildReport(listing, overrides);
  await admin.firestore.doc(`reports/${report.id}`).set(toDocumentData(report));
  return report;
}
