import type { Report, ReportTarget } from '@barsati/domain';
import {
  Timestamp,
  type DocumentReference,
  type Firestore,
  type Query,
  type Transaction,
} from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';

import type { ServerContext } from '../core/context';

type ReportFields = Omit<
  Report,
  'id' | 'status' | 'createdAt' | 'action' | 'resolvedBy' | 'resolvedAt'
>;

export function getReportRef(firestore: Firestore, reportId: string): DocumentReference {
  return firestore.collection('reports').doc(reportId);
}

/** The open reports on the user and on the user's posts. */
export function queryOpenUserReports(firestore: Firestore, userId: string): Query {
  return firestore
    .collection('reports')
    .where('targetUserId', '==', userId)
    .where('status', '==', 'open');
}

export function queryTargetReports(
  firestore: Firestore,
  { targetType, targetId }: ReportTarget,
): Query {
  return firestore
    .collection('reports')
    .where('targetType', '==', targetType)
    .where('targetId', '==', targetId);
}

export function openReport(
  { firestore, getCurrentTime }: ServerContext,
  transaction: Transaction,
  fields: ReportFields,
): void {
  transaction.create(getReportRef(firestore, randomUUID()), {
    ...fields,
    status: 'open',
    createdAt: Timestamp.fromMillis(getCurrentTime()),
    action: null,
    resolvedBy: null,
    resolvedAt: null,
  });
}
