import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

interface DetailRowProps {
  label: string;
  value: string;
  /** Adds a divider above the row and emphasises its label. */
  isTotal?: boolean;
}

export function DetailRow({ label, value, isTotal = false }: DetailRowProps): ReactElement {
  const dividerClass = isTotal ? 'border-t pt-2' : '';
  return (
    <View accessible className={`flex-row gap-x-4 border-border ${dividerClass}`}>
      <Text
        variant={isTotal ? 'label' : 'body'}
        color={isTotal ? 'foreground' : 'muted'}
        className="flex-1"
      >
        {label}
      </Text>
      <Text variant="label" className="max-w-[62%] text-right">
        {value}
      </Text>
    </View>
  );
}
