import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Text } from './ui';

interface SectionCardProps {
  title: string;
  badge?: ReactNode;
  children: ReactNode;
}

export function SectionCard({ title, badge, children }: SectionCardProps): ReactElement {
  return (
    <Card className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {badge}
      </View>
      {children}
    </Card>
  );
}
