import type { ReactElement } from 'react';
import { Pressable, Switch, View } from 'react-native';

import { useThemeColors } from '../../theme';
import type { IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';

interface SwitchRowProps {
  label: string;
  description?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({
  label,
  description,
  icon,
  value,
  onChange,
  isDisabled,
}: SwitchRowProps): ReactElement {
  const colors = useThemeColors();
  return (
    <View className="flex-row items-center">
      {/* Extends the touch target to the label. Assistive technology operates the Switch. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={isDisabled}
        onPress={() => onChange(!value)}
        className="min-h-13 flex-1 flex-row items-center gap-3 py-2 pr-3 active:opacity-70"
      >
        {icon && <IconTile icon={icon} />}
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
      </Pressable>
      <Switch
        accessible
        accessibilityLabel={label}
        accessibilityState={{ checked: value, disabled: isDisabled }}
        value={value}
        onValueChange={onChange}
        disabled={isDisabled}
        hitSlop={8}
        thumbColor={colors.thumb}
        trackColor={{
          false: colors.outline,
          true: colors[isDisabled ? 'outline' : 'gradient-start'],
        }}
        ios_backgroundColor={colors.outline}
      />
    </View>
  );
}
