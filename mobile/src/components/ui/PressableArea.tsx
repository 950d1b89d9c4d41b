import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type Role } from 'react-native';

interface PressableAreaProps extends Omit<PressableProps, 'style' | 'disabled' | 'onPress'> {
  role: Role;
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

export function PressableArea({
  label,
  onPress,
  isDisabled = false,
  className = '',
  ...pressableProps
}: PressableAreaProps): ReactElement {
  return (
    <Pressable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`min-h-11 min-w-11 active:opacity-70 ${className}`}
      {...pressableProps}
    />
  );
}
