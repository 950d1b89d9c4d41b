import type { ModerationAction, Report } from '@barsati/domain';
import { useState } from 'react';

import { useToast } from '../components/ui';
import { useResolveReportMutation } from '../store/endpoints/reports';
import { getFailureMessage } from '../text/failureMessages';
import { MODERATION_ACTION_LABELS } from '../text/reportText';

export {
  useCountOpenReportsQuery,
  useCreateReportMutation,
  useGetOpenReportsInfiniteQuery,
} from '../store/endpoints/reports';

interface Sanction {
  report: Report;
  action: Exclude<ModerationAction, 'dismiss'>;
}

export interface ReportResolution {
  /** Dismisses at once. Any other action becomes `pendingSanction`, which needs confirmation. */
  requestAction: (report: Report, action: ModerationAction) => void;
  pendingSanction: Sanction | null;
  confirmSanction: (sanction: Sanction) => void;
  cancelSanction: () => void;
  /** The report whose request is in flight. */
  resolvingReportId: string | undefined;
}

export function useReportResolution(): ReportResolution {
  const showToast = useToast();
  const [resolveReport, { isLoading, originalArgs }] = useResolveReportMutation();
  const [pendingSanction, setPendingSanction] = useState<Sanction | null>(null);

  async function sendAction(report: Report, action: ModerationAction): Promise<void> {
    const { error } = await resolveReport({ reportId: report.id, action });
    if (error) showToast({ tone: 'danger', message: getFailureMessage(error) });
    else showToast({ message: MODERATION_ACTION_LABELS[action].successMessage });
  }

  return {
    async requestAction(report, action) {
      if (action === 'dismiss') await sendAction(report, action);
      else setPendingSanction({ report, action });
    },
    pendingSanction,
    async confirmSanction({ report, action }) {
      await sendAction(report, action);
      setPendingSanction(null);
    },
    cancelSanction: () => setPendingSanction(null),
    resolvingReportId: isLoading ? originalArgs?.reportId : undefined,
  };
}
