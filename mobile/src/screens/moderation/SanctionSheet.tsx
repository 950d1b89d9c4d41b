import type { ReactElement } from 'react';

import { OfflineBanner } from '../../components/states/OfflineBanner';
import { Banner, ConfirmationSheet } from '../../components/ui';
import { useIsOffline } from '../../hooks/device';
import { usePublicProfile } from '../../hooks/profiles';
import type { ReportResolution } from '../../hooks/reports';
import { MODERATION_ACTION_LABELS } from '../../text/reportText';

const SANCTION_CONTENT = {
  hide_post: {
    title: 'Hide this post?',
    message:
      "It leaves search, and its owner can't edit or reopen it. Every open report on it is resolved.",
  },
  suspend_user: {
    title: 'Suspend this user?',
    message:
      "All their posts are hidden, and they can't post or send messages. Every open report on them is resolved.",
  },
};

export function SanctionSheet({
  resolution,
}: {
  resolution: ReportResolution;
}): ReactElement | null {
  const { pendingSanction, resolvingReportId, confirmSanction, cancelSanction } = resolution;
  const isOffline = useIsOffline();
  const { displayName } = usePublicProfile(pendingSanction?.report.targetUserId);
  if (pendingSanction === null) return null;

  const { report, action } = pendingSanction;
  return (
    <ConfirmationSheet
      {...SANCTION_CONTENT[action]}
      isOpen
      confirmLabel={MODERATION_ACTION_LABELS[action].label}
      isBusy={resolvingReportId === report.id}
      isConfirmDisabled={isOffline}
      onConfirm={() => confirmSanction(pendingSanction)}
      onClose={cancelSanction}
    >
      {action === 'hide_post' ? (
        <Banner tone="neutral" icon="home-outline" title={report.evidence.title} />
      ) : (
        <Banner tone="neutral" icon="person-outline" title={displayName} />
      )}
      <OfflineBanner message="Connect to act on this report." />
    </ConfirmationSheet>
  );
}
