import type { NotificationToggle } from '@barsati/domain';
import type { ReactElement } from 'react';

import { FailureBanner } from '../../components/states/FailureBanner';
import { OfflineBanner } from '../../components/states/OfflineBanner';
import { Card, Screen, ScreenHeader, SwitchRow, Text, type IconName } from '../../components/ui';
import { useIsOffline } from '../../hooks/device';
import { useSetNotificationToggleMutation } from '../../hooks/profiles';
import { useSettings } from '../../hooks/session';
import { PushPermissionCard } from './PushPermissionCard';

interface ToggleRow {
  toggle: NotificationToggle;
  icon: IconName;
  label: string;
  description: string;
}

const TOGGLE_ROWS: ToggleRow[] = [
  {
    toggle: 'notifyMessages',
    icon: 'chatbubbles-outline',
    label: 'Messages',
    description: 'Replies and visit updates',
  },
  {
    toggle: 'notifyResponses',
    icon: 'mail-unread-outline',
    label: 'Responses',
    description: 'New chats about your posts',
  },
  {
    toggle: 'notifySearchAlerts',
    icon: 'search-outline',
    label: 'Search alerts',
    description: 'New places that match',
  },
];

export function NotificationSettingsScreen(): ReactElement {
  const settings = useSettings();
  const isOffline = useIsOffline();
  const [setToggle, { error }] = useSetNotificationToggleMutation();

  return (
    <Screen header={<ScreenHeader title="Notification settings" />} isScrollable className="gap-3">
      <OfflineBanner message="Connect to change these." />
      <FailureBanner error={error} />
      <PushPermissionCard />
      <Card padding="rows">
        {TOGGLE_ROWS.map(({ toggle, ...rowProps }) => (
          <SwitchRow
            key={toggle}
            value={settings[toggle]}
            isDisabled={isOffline}
            onChange={(isEnabled) => setToggle({ toggle, isEnabled })}
            {...rowProps}
          />
        ))}
      </Card>
      <Text variant="caption" color="muted" className="px-4">
        We also remind you of a confirmed visit, and ask if your listing is still available. We
        never send promotions.
      </Text>
    </Screen>
  );
}
