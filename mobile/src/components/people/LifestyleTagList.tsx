import type { LifestyleTag } from '@barsati/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LIFESTYLE_TAG_LABELS } from '../../text/labels';
import { Tag } from '../ui';

export function LifestyleTagList({ tags }: { tags: LifestyleTag[] }): ReactElement | null {
  if (tags.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {tags.map((tag) => (
        <Tag key={tag} tone="primary" {...LIFESTYLE_TAG_LABELS[tag]} />
      ))}
    </View>
  );
}
