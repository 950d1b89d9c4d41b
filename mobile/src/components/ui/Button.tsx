import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { useThemeColors } from '../../theme';
import { Icon, type IconName } from './Icon';
import { memoizeControl } from './memoizeControl';
import { PressableArea } from './PressableArea';
import { Text } from './Text';

const VARIANTS = {
  primary: { enabledClass: 'bg-primary', disabledClass: 'bg-fill', color: 'on-primary' },
  secondary: { enabledClass: 'bg-primary-soft', disabledClass: 'bg-fill', color: 'primary' },
  danger: { enabledClass: 'bg-danger', disabledClass: 'bg-fill', color: 'on-danger' },
  text: { enabledClass: 'bg-transparent', disabledClass: 'bg-transparent', color: 'primary' },
} as const;

const SIZES = {
  regular: { sizeClass: 'min-h-13 gap-2 px-5', textVariant: 'action', iconSize: 20 },
  small: { sizeClass: 'gap-1.5 px-3.5', textVariant: 'label', iconSize: 18 },
} as const;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZES;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
  className?: string;
}

export const Button = memoizeControl(function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isBusy = false,
  isDisabled = false,
  accessibilityLabel = label,
  className = '',
}: ButtonProps): ReactElement {
  const colors = useThemeColors();
  const { enabledClass, disabledClass, color } = VARIANTS[variant];
  const { sizeClass, textVariant, iconSize } = SIZES[size];
  const contentColor = isDisabled ? 'muted' : color;
  const backgroundClass = isDisabled ? disabledClass : enabledClass;

  return (
    <PressableArea
      role="button"
      label={accessibilityLabel}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      onPress={onPress}
      className={`flex-row items-center justify-center rounded-button py-2 ${sizeClass} ${backgroundClass} ${className}`}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {!isBusy && icon && <Icon name={icon} color={contentColor} size={iconSize} />}
      <Text variant={textVariant} color={contentColor} className="shrink text-center">
        {label}
      </Text>
    </PressableArea>
  );
});
