import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card, Skeleton } from '../ui';

export function ListingCardSkeleton(): ReactElement {
  return (
    <Card padding="photo">
      <Skeleton className="aspect-[7/4] rounded-photo" />
      <View className="gap-3 p-2 pt-3.5">
        <Skeleton className="h-5 w-2/5 rounded-full" />
        <Skeleton className="h-3.5 w-4/5 rounded-full" />
        <Skeleton className="h-3.5 w-1/2 rounded-full" />
        <Skeleton className="h-6 w-2/3 rounded-full" />
      </View>
    </Card>
  );
}
