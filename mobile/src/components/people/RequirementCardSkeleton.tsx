import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Skeleton } from '../ui';

export function RequirementCardSkeleton(): ReactElement {
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <Skeleton className="h-11 w-11 rounded-full" />
        <View className="flex-1 gap-2">
          <Skeleton className="h-4 w-1/2 rounded-full" />
          <Skeleton className="h-3 w-3/4 rounded-full" />
        </View>
      </View>
      <Skeleton className="h-[60px] rounded-input" />
      <Skeleton className="h-3.5 w-3/5 rounded-full" />
      <Skeleton className="h-6 w-4/5 rounded-full" />
    </Card>
  );
}
