import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { memoizeControl } from './memoizeControl';
import { PressableArea } from './PressableArea';
import { Text } from './Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  /** Shows a cross and sets the accessibility label to "Remove {label}". */
  isRemovable?: boolean;
}

export const Chip = memoizeControl(function Chip({
  label,
  onPress,
  icon,
  role = 'button',
  isRemovable = false,
  isSelected = isRemovable,
}: ChipProps): ReactElement {
  const color = isSelected ? 'primary' : 'foreground';
  const stateClass = isSelected ? 'border-primary bg-primary-soft' : 'border-border bg-surface';
  const stateProps =
    role === 'button' ? { 'aria-selected': isSelected } : { 'aria-checked': isSelected };

  return (
    <PressableArea
      role={role}
      label={isRemovable ? `Remove ${label}` : label}
      onPress={onPress}
      className="max-w-full py-[3px]"
      {...stateProps}
    >
      <View
        className={`min-h-[38px] flex-row items-center justify-center gap-1.5 rounded-full border px-3.5 py-1 ${stateClass}`}
      >
        {icon && <Icon name={icon} color={color} size={16} />}
        <Text variant="captionStrong" color={color} className="shrink">
          {label}
        </Text>
        {isRemovable && <Icon name="close" color={color} size={16} />}
      </View>
    </PressableArea>
  );
});
