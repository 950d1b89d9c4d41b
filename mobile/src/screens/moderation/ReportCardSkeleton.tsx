import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Skeleton } from '../../components/ui';

export function ReportCardSkeleton(): ReactElement {
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <Skeleton className="h-10 w-10 rounded-xl" />
        <Skeleton className="h-5 w-40 rounded-full" />
      </View>
      <Skeleton className="h-28 rounded-photo" />
      <Skeleton className="h-11 rounded-button" />
    </Card>
  );
}
