import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon, PressableArea, Text, type IconName } from '../ui';
import { TONES } from '../ui/tones';

interface SafetyNoteProps {
  tone: 'warning' | 'danger';
  icon: IconName;
  title: string;
  paragraphs: string[];
  actions: { label: string; onPress: () => void }[];
  className?: string;
}

/** A banner with room for several paragraphs and actions. */
export function SafetyNote({
  tone,
  icon,
  title,
  paragraphs,
  actions,
  className = '',
}: SafetyNoteProps): ReactElement {
  const { backgroundClass, color } = TONES[tone];
  return (
    <View className={`rounded-photo px-3.5 pt-3 ${backgroundClass} ${className}`}>
      <View accessible className="gap-1.5">
        <View className="flex-row items-center gap-1.5">
          <Icon name={icon} color={color} size={18} />
          <Text variant="label" color={color} className="shrink">
            {title}
          </Text>
        </View>
        {paragraphs.map((paragraph) => (
          <Text key={paragraph} variant="caption" color={color}>
            {paragraph}
          </Text>
        ))}
      </View>
      <View className="flex-row flex-wrap gap-x-5">
        {actions.map(({ label, onPress }) => (
          <PressableArea
            key={label}
            role="button"
            label={label}
            onPress={onPress}
            className="max-w-full justify-center"
          >
            <Text variant="captionStrong" color={color} className="underline">
              {label}
            </Text>
          </PressableArea>
        ))}
      </View>
    </View>
  );
}
