import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, Text, type IconName } from './ui';

export function IconCaption({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View className="flex-row gap-1">
      <View className="pt-0.5">
        <Icon name={icon} color="muted" size={14} />
      </View>
      <Text variant="caption" color="muted" className="shrink">
        {text}
      </Text>
    </View>
  );
}
