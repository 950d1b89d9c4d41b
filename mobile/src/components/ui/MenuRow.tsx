import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { memoizeControl } from './memoizeControl';
import { PressableArea } from './PressableArea';
import { Text } from './Text';
import type { Tone } from './tones';

interface MenuRowProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  description?: string;
  /** Trailing text, such as "2 of 5". */
  value?: string;
  tone?: Tone;
  /** Pass false for a row that acts instead of opening a screen. */
  hasChevron?: boolean;
  isDisabled?: boolean;
}

export const MenuRow = memoizeControl(function MenuRow({
  icon,
  label,
  onPress,
  description,
  value,
  tone,
  hasChevron = true,
  isDisabled,
}: MenuRowProps): ReactElement {
  return (
    <PressableArea
      role="button"
      label={label}
      aria-valuetext={value}
      accessibilityHint={description}
      isDisabled={isDisabled}
      onPress={onPress}
      className="min-h-13 flex-row items-center gap-3 py-1.5"
    >
      <IconTile icon={icon} tone={isDisabled ? 'neutral' : tone} />
      <View className="flex-1">
        <Text variant="label" color={isDisabled ? 'muted' : 'foreground'}>
          {label}
        </Text>
        {description !== undefined && (
          <Text variant="caption" color="muted">
            {description}
          </Text>
        )}
      </View>
      {value !== undefined && (
        <Text variant="caption" color="muted">
          {value}
        </Text>
      )}
      {hasChevron && <Icon name="chevron-forward" color="muted" size={18} />}
    </PressableArea>
  );
});
