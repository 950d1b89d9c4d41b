import type { Visit } from '@barsati/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconTile, Text } from '../../../components/ui';
import { formatVisitTime } from '../../../text/chatText';

export function VisitSummary({ title, visit }: { title: string; visit: Visit }): ReactElement {
  return (
    <View accessible className="flex-row items-center gap-3">
      <IconTile icon="calendar-outline" />
      <View className="flex-1">
        <Text variant="caption" color="muted">
          {title}
        </Text>
        <Text variant="label">{formatVisitTime(visit.startsAt)}</Text>
      </View>
    </View>
  );
}
