import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Card, Skeleton } from '../../../components/ui';
import { CONTENT_OVERLAP, PHOTO_ASPECT_RATIO } from './ListingLayout';

export function ListingSkeleton(): ReactElement {
  const photoHeight = useWindowDimensions().width / PHOTO_ASPECT_RATIO + useSafeAreaInsets().top;
  return (
    <View className="-mx-4">
      <View style={{ height: photoHeight }}>
        <Skeleton className="flex-1" />
      </View>
      <View
        className="gap-3 rounded-t-sheet bg-background px-4 pb-4 pt-5"
        style={{ marginTop: -CONTENT_OVERLAP }}
      >
        <Skeleton className="h-6 w-4/5 rounded-full" />
        <Skeleton className="h-3.5 w-1/2 rounded-full" />
        <Card className="flex-row justify-around">
          <Skeleton className="h-10 w-12 rounded-xl" />
          <Skeleton className="h-10 w-12 rounded-xl" />
          <Skeleton className="h-10 w-12 rounded-xl" />
          <Skeleton className="h-10 w-12 rounded-xl" />
        </Card>
        <Card className="gap-4">
          <Skeleton className="h-5 w-2/5 rounded-full" />
          <Skeleton className="h-3.5 rounded-full" />
          <Skeleton className="h-3.5 rounded-full" />
          <Skeleton className="h-10 rounded-xl" />
        </Card>
        <Card className="flex-row items-center gap-3">
          <Skeleton className="h-12 w-12 rounded-full" />
          <Skeleton className="h-4 w-2/5 rounded-full" />
        </Card>
      </View>
    </View>
  );
}
