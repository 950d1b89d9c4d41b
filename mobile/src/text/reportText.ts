import type { ModerationAction, ReportReason, ReportTarget } from '@barsati/domain';

import type { IconName } from '../components/ui';

export const REPORT_REASON_LABELS: Record<ReportReason, { label: string; icon: IconName }> = {
  fake: { label: 'Fake or a scam', icon: 'warning-outline' },
  broker: { label: 'Broker', icon: 'cash-outline' },
  offensive: { label: 'Offensive', icon: 'sad-outline' },
  spam: { label: 'Spam', icon: 'megaphone-outline' },
  other: { label: 'Other', icon: 'help-circle-outline' },
};

export const REPORT_TARGET_LABELS: Record<ReportTarget['targetType'], string> = {
  listing: 'Listing',
  requirement: 'Requirement',
  user: 'User',
};

export const MODERATION_ACTION_LABELS: Record<
  ModerationAction,
  { label: string; successMessage: string }
> = {
  hide_post: { label: 'Hide post', successMessage: 'Post hidden' },
  suspend_user: { label: 'Suspend user', successMessage: 'User suspended' },
  dismiss: { label: 'Dismiss', successMessage: 'Report dismissed' },
};
