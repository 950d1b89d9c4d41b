import {
  PAGE_SIZE,
  reportSchema,
  type Page,
  type Report,
  type ReportTarget,
} from '@barsati/domain';
import {
  collection,
  documentId,
  getCountFromServer,
  limit,
  orderBy,
  query,
  startAfter,
  Timestamp,
  where,
} from 'firebase/firestore';

import type { FirebaseClients } from './clients';
import { fetchDocuments } from './reads';
import { applyTimeout } from './timeout';

/** The server writes a report's `createdAt` in whole milliseconds, so this position is exact. */
export type ReportCursor = Pick<Report, 'createdAt' | 'id'>;
export type ReportPage = Page<Report, ReportCursor>;

export interface ReportsApi {
  /** Oldest first, so that new reports cannot delay an earlier one. */
  fetchOpenReports: (source: Report['source'], cursor: ReportCursor | null) => Promise<ReportPage>;
  countOpenReports: (target: ReportTarget) => Promise<number>;
}

export function createReportsApi({ firestore }: FirebaseClients): ReportsApi {
  const openReports = query(collection(firestore, 'reports'), where('status', '==', 'open'));

  return {
    async fetchOpenReports(source, cursor) {
      const start =
        cursor === null ? [] : [startAfter(Timestamp.fromMillis(cursor.createdAt), cursor.id)];
      const reports = await fetchDocuments(
        query(
          openReports,
          where('source', '==', source),
          orderBy('createdAt'),
          orderBy(documentId()),
          ...start,
          limit(PAGE_SIZE),
        ),
        reportSchema,
      );
      const lastReport = reports[PAGE_SIZE - 1];
      return {
        items: reports,
        nextCursor: lastReport ? { createdAt: lastReport.createdAt, id: lastReport.id } : null,
      };
    },
    async countOpenReports({ targetType, targetId }) {
      const targetReports = query(
        openReports,
        where('targetType', '==', targetType),
        where('targetId', '==', targetId),
      );
      return (await applyTimeout(getCountFromServer(targetReports))).data().count;
    },
  };
}
