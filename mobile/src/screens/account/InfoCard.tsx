import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SectionCard } from '../../components/SectionCard';
import { IconTile, Text, type IconName, type Tone } from '../../components/ui';

export interface InfoSection {
  title: string;
  tone?: Tone;
  items: { icon: IconName; label: string; description: string }[];
}

export function InfoCard({ title, tone, items }: InfoSection): ReactElement {
  return (
    <SectionCard title={title}>
      {items.map(({ icon, label, description }) => (
        <View key={label} accessible className="mt-2 flex-row gap-3">
          <IconTile icon={icon} tone={tone} />
          <View className="flex-1">
            <Text variant="label">{label}</Text>
            <Text variant="caption" color="muted">
              {description}
            </Text>
          </View>
        </View>
      ))}
    </SectionCard>
  );
}
