import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { OfflineBanner } from '../../components/states/OfflineBanner';
import { Button, Logo, Screen, Text } from '../../components/ui';
import { useSignOut } from '../../hooks/session';
import { useThemeColors } from '../../theme';

/** Shown between a sign-in and the first profile snapshot. */
export function ProfileLoadingScreen(): ReactElement {
  const colors = useThemeColors();
  const { signOut } = useSignOut();
  return (
    <Screen className="items-center justify-center gap-4 px-4">
      <Logo size={72} />
      <Text variant="heading">Signing you in</Text>
      <ActivityIndicator aria-label="Loading" color={colors.primary} />
      <OfflineBanner message="This will continue when you reconnect." className="self-stretch" />
      <Button label="Cancel" variant="text" onPress={signOut} />
    </Screen>
  );
}
