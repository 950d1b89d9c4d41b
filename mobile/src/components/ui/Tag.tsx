import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './tones';

interface TagProps {
  label: string;
  /** `surface` and `scrim` are for tags on a photo. */
  tone?: Tone;
  icon?: IconName;
  className?: string;
}

export const Tag = memo(function Tag({
  label,
  tone = 'neutral',
  icon,
  className = '',
}: TagProps): ReactElement {
  const { backgroundClass, color } = TONES[tone];
  return (
    <View
      className={`min-h-[26px] max-w-full flex-row items-center gap-1 rounded-full px-2.5 py-1 ${backgroundClass} ${className}`}
    >
      {icon && <Icon name={icon} color={color} size={14} />}
      <Text variant="tag" color={color} className="shrink">
        {label}
      </Text>
    </View>
  );
});
