import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Text } from '../../components/ui';
import { useThemeColors } from '../../theme';

interface StatusPillProps {
  text: string;
  isBusy?: boolean;
}

export function StatusPill({ text, isBusy = false }: StatusPillProps): ReactElement {
  const colors = useThemeColors();
  return (
    <View
      accessible
      role="status"
      className="min-h-9 flex-row items-center gap-2 self-center rounded-photo border border-border bg-surface px-3.5 py-1.5 shadow-floating"
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors.primary} />}
      <Text variant="caption" className="shrink text-center">
        {text}
      </Text>
    </View>
  );
}
