import type { LifestyleTag } from '@barsati/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { LIFESTYLE_TAG_LABELS } from '../../text/labels';
import { Tag } from '../ui';

interface MatchTagListProps {
  tags: LifestyleTag[];
  /** The subset of `tags` that the viewer has too. These come first, and always show. */
  sharedTags: LifestyleTag[];
  /** Past this count, the tags that are not shared collapse into "+2". */
  maxTagCount?: number;
}

export function MatchTagList({
  tags,
  sharedTags,
  maxTagCount = tags.length,
}: MatchTagListProps): ReactElement | null {
  if (tags.length === 0) return null;
  const otherTags = tags
    .filter((tag) => !sharedTags.includes(tag))
    .slice(0, Math.max(0, maxTagCount - sharedTags.length));
  const collapsedCount = tags.length - sharedTags.length - otherTags.length;

  return (
    <View className="flex-row flex-wrap gap-1.5">
      {sharedTags.map((tag) => (
        <View
          key={tag}
          accessible
          aria-label={`${LIFESTYLE_TAG_LABELS[tag].label}, in common`}
          className="max-w-full"
        >
          <Tag tone="success" icon="checkmark" label={LIFESTYLE_TAG_LABELS[tag].label} />
        </View>
      ))}
      {otherTags.map((tag) => (
        <Tag key={tag} label={LIFESTYLE_TAG_LABELS[tag].label} />
      ))}
      {collapsedCount > 0 && <Tag label={`+${collapsedCount}`} />}
    </View>
  );
}
