import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from './IconButton';
import { Text } from './Text';

const BACK_BUTTONS = {
  back: { icon: 'chevron-back', label: 'Go back' },
  close: { icon: 'close', label: 'Close' },
} as const;

interface ScreenHeaderProps {
  title?: string;
  /** Custom content in the title's position. */
  children?: ReactNode;
  right?: ReactNode;
  backVariant?: keyof typeof BACK_BUTTONS;
  /** Defaults to `navigation.goBack`. */
  onBack?: () => void;
}

export function ScreenHeader({
  title,
  children,
  right,
  backVariant = 'back',
  onBack,
}: ScreenHeaderProps): ReactElement {
  const navigation = useNavigation();
  return (
    <View className="flex-row items-center gap-3 px-4 py-2">
      <IconButton {...BACK_BUTTONS[backVariant]} onPress={onBack ?? (() => navigation.goBack())} />
      <View className="flex-1">
        {title !== undefined && (
          <Text role="heading" variant="heading" numberOfLines={2}>
            {title}
          </Text>
        )}
        {children}
      </View>
      {right}
    </View>
  );
}
