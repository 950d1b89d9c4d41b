import { useState, type ReactElement } from 'react';

import { BlockSheet } from '../../components/safety/BlockSheet';
import { ReportSheet } from '../../components/safety/ReportSheet';
import { Card, MenuRow } from '../../components/ui';
import { useBlockedUserIds } from '../../hooks/blocks';

export function ProfileSafetyActions({ userId }: { userId: string }): ReactElement {
  const isBlocked = useBlockedUserIds().includes(userId);
  const [openSheet, setOpenSheet] = useState<'block' | 'report' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Card padding="rows">
      <MenuRow
        icon="hand-left-outline"
        tone={isBlocked ? 'primary' : 'danger'}
        label={isBlocked ? 'Unblock' : 'Block'}
        description={isBlocked ? 'You blocked this user' : undefined}
        hasChevron={false}
        onPress={() => setOpenSheet('block')}
      />
      <MenuRow
        icon="flag-outline"
        tone="danger"
        label="Report"
        hasChevron={false}
        onPress={() => setOpenSheet('report')}
      />
      <BlockSheet isOpen={openSheet === 'block'} userId={userId} onClose={closeSheet} />
      <ReportSheet
        isOpen={openSheet === 'report'}
        target={{ targetType: 'user', targetId: userId }}
        onClose={closeSheet}
      />
    </Card>
  );
}
