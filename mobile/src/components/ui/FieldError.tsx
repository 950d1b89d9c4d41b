import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from './Icon';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

export function FieldError({ message }: { message?: string }): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View className="flex-row gap-1">
      <Icon name="alert-circle" color="danger" size={17} />
      <Text role="alert" variant="caption" color="danger" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
