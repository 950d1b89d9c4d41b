import type { ModerationAction, Report } from '@barsati/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Banner, Button, Card, IconTile, Text } from '../../components/ui';
import { useIsOffline } from '../../hooks/device';
import { useCountOpenReportsQuery } from '../../hooks/reports';
import { useOwnProfile } from '../../hooks/session';
import { formatAge, formatCount, joinDetails } from '../../text/formats';
import {
  MODERATION_ACTION_LABELS,
  REPORT_REASON_LABELS,
  REPORT_TARGET_LABELS,
} from '../../text/reportText';
import { ReportEvidence } from './ReportEvidence';
import { ReportLinks } from './ReportLinks';

const USER_ACTIONS: ModerationAction[] = ['suspend_user', 'dismiss'];
const POST_ACTIONS: ModerationAction[] = ['hide_post', ...USER_ACTIONS];

interface ReportCardProps {
  report: Report;
  isDismissing: boolean;
  onAction: (report: Report, action: ModerationAction) => void;
}

export function ReportCard({ report, isDismissing, onAction }: ReportCardProps): ReactElement {
  const { targetType, targetId, note } = report;
  const { currentData: reportCount } = useCountOpenReportsQuery({ targetType, targetId });
  const isOffline = useIsOffline();
  const isAboutModerator = useOwnProfile().id === report.targetUserId;
  const isAutomatic = report.source === 'automatic';
  const reason = REPORT_REASON_LABELS[report.reason];

  return (
    <Card className="mb-3 gap-3">
      <View className="flex-row items-center gap-3">
        <IconTile icon={reason.icon} tone={isAutomatic ? 'warning' : 'danger'} />
        <View className="flex-1">
          <Text role="heading" variant="heading">
            {isAutomatic ? 'Mentions brokerage' : reason.label}
          </Text>
          <Text variant="caption" color="muted">
            {joinDetails([
              REPORT_TARGET_LABELS[targetType],
              formatAge(report.createdAt),
              reportCount !== undefined && formatCount(reportCount, 'open report'),
            ])}
          </Text>
        </View>
      </View>
      {note !== '' && <Text>“{note}”</Text>}
      <ReportEvidence report={report} />
      <ReportLinks report={report} />
      {isAboutModerator ? (
        <Banner tone="neutral" message="This is about you, so another moderator must review it." />
      ) : (
        <View className="flex-row flex-wrap gap-2">
          {(targetType === 'user' ? USER_ACTIONS : POST_ACTIONS).map((action) => (
            <Button
              key={action}
              label={MODERATION_ACTION_LABELS[action].label}
              variant={action === 'dismiss' ? 'text' : 'secondary'}
              size="small"
              isBusy={action === 'dismiss' && isDismissing}
              isDisabled={isOffline}
              className="grow"
              onPress={() => onAction(report, action)}
            />
          ))}
        </View>
      )}
    </Card>
  );
}
