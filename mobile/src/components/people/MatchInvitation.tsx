import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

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

  const label = `Add your ${missingFields.join(' and ')} for better matches`;
  return (
    <PressableArea
      role="button"
      label={label}
      onPress={() => navigation.navigate('EditProfile')}
      className={`flex-row items-center gap-2 rounded-input bg-primary-soft px-3.5 py-2.5 ${className}`}
    >
      <Icon name="sparkles-outline" color="primary" size={18} />
      <Text variant="captionStrong" color="primary" className="flex-1">
        {label}
      </Text>
      <Icon name="chevron-forward" color="primary" size={16} />
    </PressableArea>
  );
}
