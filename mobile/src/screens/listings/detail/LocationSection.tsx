import { APPROXIMATE_AREA_RADIUS_KM, type Listing } from '@barsati/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconCaption } from '../../../components/IconCaption';
import { SectionCard } from '../../../components/SectionCard';
import { useServices } from '../../../context/ServicesContext';

const MAP_SPAN_DEGREES = 0.012;

export function LocationSection({ listing }: { listing: Listing }): ReactElement {
  const { MapView } = useServices().views;
  const { lat, lng, locality } = listing;
  return (
    <SectionCard title="Where it is">
      <View className="my-1 aspect-[7/4] overflow-hidden rounded-photo bg-fill">
        <MapView
          // The map reads initialRegion once, so an edited location remounts it.
          key={`${lat},${lng}`}
          label={`Map of the area in ${locality}`}
          initialRegion={{ lat, lng, latSpan: MAP_SPAN_DEGREES, lngSpan: MAP_SPAN_DEGREES }}
          area={{ lat, lng, radiusKm: APPROXIMATE_AREA_RADIUS_KM }}
          isInteractive={false}
        />
      </View>
      <IconCaption
        icon="lock-closed-outline"
        text="The place is inside this circle. The poster can send the exact address in chat."
      />
    </SectionCard>
  );
}
