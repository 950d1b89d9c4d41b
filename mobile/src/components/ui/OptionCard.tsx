import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { memoizeControl } from './memoizeControl';
import { PressableArea } from './PressableArea';
import { Text } from './Text';

interface OptionCardProps {
  icon: IconName;
  label: string;
  description: string;
  isSelected: boolean;
  onPress: () => void;
}

export const OptionCard = memoizeControl(function OptionCard({
  icon,
  label,
  description,
  isSelected,
  onPress,
}: OptionCardProps): ReactElement {
  const stateClass = isSelected ? 'border-2 border-primary p-[13px]' : 'border border-border p-3.5';
  return (
    <PressableArea
      role="radio"
      label={label}
      accessibilityHint={description}
      aria-checked={isSelected}
      onPress={onPress}
      className={`flex-row items-center gap-3 rounded-photo bg-surface ${stateClass}`}
    >
      <IconTile icon={icon} />
      <View className="flex-1">
        <Text variant="label">{label}</Text>
        <Text variant="caption" color="muted">
          {description}
        </Text>
      </View>
      <Icon
        name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
        color={isSelected ? 'primary' : 'outline'}
        size={24}
      />
    </PressableArea>
  );
});
