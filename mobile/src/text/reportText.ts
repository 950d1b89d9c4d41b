import type { ReportReason } from '@barsati/domain';

import type { IconName } from '../components/ui';

export const REPORT_REASON_LABELS: Record<ReportReason, { label: string; icon: IconName }> = {
  fake: { label: 'Fake or a scam', icon: 'warning-outline' },
  broker: { label: 'Broker', icon: 'cash-outline' },
  offensive: { label: 'Offensive', icon: 'sad-outline' },
  spam: { label: 'Spam', icon: 'megaphone-outline' },
  other: { label: 'Something else', icon: 'help-circle-outline' },
};
