import type { Requirement } from '@barsati/domain';
import { useState, type ReactElement, type ReactNode } from 'react';

import { ChatButton } from '../../components/people/ChatButton';
import { RequirementActions } from '../../components/people/RequirementActions';
import { ReportSheet } from '../../components/safety/ReportSheet';
import { StaleContentBanner } from '../../components/states/StaleContentBanner';
import { IconButton, Screen, ScreenHeader } from '../../components/ui';
import { useRequirementDetail } from '../../hooks/requirements';
import { useOwnProfile } from '../../hooks/session';
import type { ScreenProps } from '../../navigation/routes';
import { RequirementFallback } from './RequirementFallback';
import { RequirementSections } from './RequirementSections';

function renderFooter(requirement: Requirement, isOwn: boolean): ReactNode {
  const { id, status } = requirement;
  if (isOwn) return status !== 'hidden' && <RequirementActions requirement={requirement} />;
  return status === 'active' && <ChatButton post={{ postType: 'requirement', postId: id }} />;
}

export function RequirementDetailScreen({ route }: ScreenProps<'RequirementDetail'>): ReactElement {
  const detail = useRequirementDetail(route.params.requirementId);
  const { requirement } = detail;
  const isOwn = useOwnProfile().id === requirement?.userId;
  const [isReportOpen, setIsReportOpen] = useState(false);
  const openReport = (): void => setIsReportOpen(true);

  if (!requirement) {
    return (
      <Screen isScrollable header={<ScreenHeader />}>
        <RequirementFallback detail={detail} />
      </Screen>
    );
  }

  const header = isOwn ? (
    <ScreenHeader title="Your requirement" />
  ) : (
    <ScreenHeader
      right={<IconButton icon="flag-outline" label="Report this post" onPress={openReport} />}
    />
  );

  return (
    <Screen
      isScrollable
      header={header}
      footer={renderFooter(requirement, isOwn)}
      className="gap-3"
    >
      <StaleContentBanner
        query={detail}
        offlineMessage={isOwn ? 'Connect to make changes.' : 'These details may have changed.'}
      />
      <RequirementSections requirement={requirement} isOwn={isOwn} onReport={openReport} />
      <ReportSheet
        isOpen={isReportOpen}
        target={{ targetType: 'requirement', targetId: requirement.id }}
        onClose={() => setIsReportOpen(false)}
      />
    </Screen>
  );
}
