import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { PressableArea } from './PressableArea';
import { Text } from './Text';
import { TONES, type Tone } from './tones';
import { useAnnouncement } from './useAnnouncement';

interface BannerProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  action?: { label: string; onPress: () => void };
  className?: string;
}

export function Banner({
  tone = 'warning',
  icon,
  title,
  message,
  action,
  className = '',
}: BannerProps): ReactElement {
  const { backgroundClass, color } = TONES[tone];
  const isError = tone === 'danger';
  useAnnouncement(isError ? (message ?? title) : undefined);

  return (
    <View
      className={`min-h-10 flex-row items-center gap-2 rounded-input px-3.5 ${backgroundClass} ${className}`}
    >
      {icon && <Icon name={icon} color={color} size={18} />}
      <View
        accessible
        role={isError ? 'alert' : 'status'}
        className="flex-1 flex-row flex-wrap gap-x-2 py-2.5"
      >
        {title !== undefined && (
          <Text variant="captionStrong" color={color} className="shrink">
            {title}
          </Text>
        )}
        {message !== undefined && (
          <Text variant="caption" color={color} className="shrink">
            {message}
          </Text>
        )}
      </View>
      {action && (
        <PressableArea
          role="button"
          label={action.label}
          onPress={action.onPress}
          className="max-w-[40%] items-end justify-center"
        >
          <Text variant="captionStrong" color={color} className="underline">
            {action.label}
          </Text>
        </PressableArea>
      )}
    </View>
  );
}
