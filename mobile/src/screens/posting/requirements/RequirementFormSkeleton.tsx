import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton } from '../../../components/ui';

const LABEL_WIDTH_CLASSES = ['w-3/5', 'w-2/5', 'w-1/3', 'w-1/2'];

export function RequirementFormSkeleton(): ReactElement {
  return (
    <View className="gap-5">
      {LABEL_WIDTH_CLASSES.map((widthClass) => (
        <View key={widthClass} className="gap-3">
          <Skeleton className={`h-4 rounded-full ${widthClass}`} />
          <Skeleton className="h-13 rounded-input" />
        </View>
      ))}
    </View>
  );
}
