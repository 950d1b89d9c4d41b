import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface TabHeaderProps {
  title: string;
  subtitle?: string;
  right?: ReactNode;
}

export function TabHeader({ title, subtitle, right }: TabHeaderProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3 px-4 pb-2 pt-3">
      <View className="flex-1">
        <Text role="heading" variant="display" maxFontSizeMultiplier={1.5}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="muted">
            {subtitle}
          </Text>
        )}
      </View>
      {right}
    </View>
  );
}
