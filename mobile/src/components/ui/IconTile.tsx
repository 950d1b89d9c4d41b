import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { TONES, type Tone } from './tones';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
}

export const IconTile = memo(function IconTile({
  icon,
  tone = 'primary',
}: IconTileProps): ReactElement {
  const { backgroundClass, color } = TONES[tone];
  return (
    <View className={`h-10 w-10 items-center justify-center rounded-xl ${backgroundClass}`}>
      <Icon name={icon} color={color} size={21} />
    </View>
  );
});
