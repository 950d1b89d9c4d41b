import { APPROXIMATE_AREA_RADIUS_KM, snapToGrid, type Coordinates } from '@barsati/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { IconCaption } from '../../../../components/IconCaption';
import { useServices } from '../../../../context/ServicesContext';

const PREVIEW_SPAN_DEGREES = 0.01;

/** The approximate area that the published listing shows in place of `pin`. */
export function PublicAreaPreview({ pin }: { pin: Coordinates }): ReactElement {
  const { views } = useServices();
  const center = snapToGrid(pin);
  return (
    <View className="gap-2">
      <View className="h-36 overflow-hidden rounded-photo">
        <views.MapView
          label="Map of the area that others see"
          initialRegion={{
            ...center,
            latSpan: PREVIEW_SPAN_DEGREES,
            lngSpan: PREVIEW_SPAN_DEGREES,
          }}
          area={{ ...center, radiusKm: APPROXIMATE_AREA_RADIUS_KM }}
          isInteractive={false}
        />
      </View>
      <IconCaption icon="eye-outline" text="Others see this area and the locality, not your pin." />
    </View>
  );
}
