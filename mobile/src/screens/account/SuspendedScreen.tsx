import type { ReactElement } from 'react';

import { Card, EmptyState, MenuRow, Screen } from '../../components/ui';
import type { ScreenProps } from '../../navigation/routes';
import { SignOutRow } from './SignOutRow';
import { SupportRow } from './SupportRow';

export function SuspendedScreen({ navigation }: ScreenProps<'Suspended'>): ReactElement {
  return (
    <Screen isScrollable>
      <EmptyState
        illustration="error"
        title="Your account is suspended"
        message="A moderator suspended it after reviewing a report. Your posts are hidden, and you can't post or send messages. If this is a mistake, write to us."
      />
      <Card padding="rows">
        <SupportRow subject="My suspended account" />
        <SignOutRow />
        <MenuRow
          icon="trash-outline"
          tone="danger"
          label="Delete account"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Card>
    </Screen>
  );
}
