import type { ReactElement } from 'react';

import { MenuRow } from '../../components/ui';
import { useSupportEmail } from '../../hooks/externalLinks';

export function SupportRow({ subject }: { subject: string }): ReactElement {
  const { address, composeEmail } = useSupportEmail(subject);
  return (
    <MenuRow
      icon="mail-outline"
      label="Email support"
      description={address}
      onPress={composeEmail}
    />
  );
}
