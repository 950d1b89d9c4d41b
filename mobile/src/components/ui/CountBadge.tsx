import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from './Text';

const MAX_COUNT = 99;
const TONE_CLASSES = { primary: 'bg-primary', inverse: 'bg-foreground' };

interface CountBadgeProps {
  /** 0 renders nothing. */
  count: number | string;
  tone?: keyof typeof TONE_CLASSES;
  className?: string;
}

export function CountBadge({
  count,
  tone = 'primary',
  className = '',
}: CountBadgeProps): ReactElement | null {
  if (!count) return null;
  return (
    <View
      className={`min-h-5 min-w-5 items-center justify-center rounded-full px-1.5 ${TONE_CLASSES[tone]} ${className}`}
    >
      <Text variant="micro" color="on-primary" maxFontSizeMultiplier={1.3}>
        {Number(count) > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}
