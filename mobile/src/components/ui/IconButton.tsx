import type { ReactElement } from 'react';

import type { ColorToken } from '../../theme';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { memoizeControl } from './memoizeControl';
import { PressableArea } from './PressableArea';

const VARIANTS = {
  outline: { variantClass: 'border border-border bg-surface', iconColor: 'foreground' },
  floating: { variantClass: 'bg-surface', iconColor: 'foreground' },
  primary: { variantClass: 'bg-primary', iconColor: 'on-primary' },
  scrim: { variantClass: 'bg-scrim', iconColor: 'on-photo' },
  plain: { variantClass: 'bg-transparent', iconColor: 'muted' },
} as const;

const DISABLED_VARIANT = { variantClass: 'bg-fill', iconColor: 'outline' } as const;
const SIZE_CLASSES = { regular: 'h-11 w-11', large: 'h-13 w-13' };
const SHAPE_CLASSES = { round: 'rounded-full', square: 'rounded-button' };

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: keyof typeof SIZE_CLASSES;
  shape?: keyof typeof SHAPE_CLASSES;
  /** Replaces the variant's icon colour. */
  color?: ColorToken;
  badge?: number;
  isDisabled?: boolean;
  className?: string;
}

export const IconButton = memoizeControl(function IconButton({
  icon,
  label,
  onPress,
  variant = 'outline',
  size = 'regular',
  shape = 'round',
  color,
  badge = 0,
  isDisabled,
  className = '',
}: IconButtonProps): ReactElement {
  const { variantClass, iconColor } = isDisabled ? DISABLED_VARIANT : VARIANTS[variant];
  // Independent of isDisabled: NativeWind remounts a view that gains a shadow class.
  const shadowClass = variant === 'floating' ? 'shadow-floating' : '';

  return (
    <PressableArea
      role="button"
      label={label}
      isDisabled={isDisabled}
      onPress={onPress}
      className={`items-center justify-center ${SIZE_CLASSES[size]} ${SHAPE_CLASSES[shape]} ${variantClass} ${shadowClass} ${className}`}
    >
      <Icon name={icon} color={color ?? iconColor} size={22} />
      <CountBadge
        count={badge}
        tone={variant === 'primary' ? 'inverse' : 'primary'}
        className="absolute -right-1 -top-1"
      />
    </PressableArea>
  );
});
