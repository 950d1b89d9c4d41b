import type { Amenity } from '@barsati/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SectionCard } from '../../../components/SectionCard';
import { IconTile, Text } from '../../../components/ui';
import { AMENITY_LABELS } from '../../../text/labels';

export function AmenitiesSection({ amenities }: { amenities: Amenity[] }): ReactElement | null {
  if (amenities.length === 0) return null;
  return (
    <SectionCard title="Amenities">
      <View className="mt-1 flex-row flex-wrap gap-y-2.5">
        {amenities.map((amenity) => (
          <View key={amenity} className="w-1/2 flex-row items-center gap-2 pr-3">
            <IconTile icon={AMENITY_LABELS[amenity].icon} />
            <Text variant="captionStrong" className="shrink">
              {AMENITY_LABELS[amenity].label}
            </Text>
          </View>
        ))}
      </View>
    </SectionCard>
  );
}
