import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useMatchViewer } from '../../hooks/requirements';
import { Icon, PressableArea, Text } from '../ui';

/** Renders nothing once the viewer's profile has both tags and a budget. */
export function MatchInvitation({ className = '' }: { className?: string }): ReactElement | null {
  const navigation = useNavigation();
  const { tags, budget } = useMatchViewer();
  const missingFields = [tags.length === 0 && 'habits', budget === null && 'budget'].filter(
    Boolean,
  );
  if (missingFields.length === 0) return null;

  const title = `Add your ${missingFields.join(' and ')}`;
  return (
    <PressableArea
      role="button"
      label={`${title} for better matches`}
      onPress={() => navigation.navigate('EditProfile')}
      className={`flex-row items-center gap-2 rounded-input bg-primary-soft px-3.5 py-2.5 ${className}`}
    >
      <Icon name="sparkles-outline" color="primary" size={18} />
      <View className="flex-1">
        <Text variant="captionStrong" color="primary">
          {title}
        </Text>
        <Text variant="caption" color="muted">
          See who really suits you
        </Text>
      </View>
      <Icon name="chevron-forward" color="primary" size={16} />
    </PressableArea>
  );
}
