import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Marker } from 'react-native-maps';

import type { MapMarker } from './nativeViews';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const TRACKING_DURATION_MS = 300;

/** Stops tracking view changes after layout: a tracked marker is rasterised on every frame. */
export function DeviceMapMarker({ marker }: { marker: MapMarker }): ReactElement {
  const [hasLayout, setHasLayout] = useState(false);
  const [isTracking, setIsTracking] = useState(true);

  useEffect(() => {
    if (!hasLayout) return;
    const timer = setTimeout(() => setIsTracking(false), TRACKING_DURATION_MS);
    return () => clearTimeout(timer);
  }, [hasLayout]);

  return (
    <Marker
      identifier={marker.id}
      coordinate={{ latitude: marker.lat, longitude: marker.lng }}
      anchor={CENTER_ANCHOR}
      zIndex={marker.isSelected ? 1 : 0}
      tracksViewChanges={isTracking}
      stopPropagation
      onPress={() => marker.onPress?.()}
      accessible
      role={marker.onPress ? 'button' : 'img'}
      accessibilityLabel={marker.label}
      accessibilityState={{ selected: marker.isSelected }}
    >
      <View
        collapsable={false}
        className="min-h-11 min-w-11 items-center justify-center"
        onLayout={() => setHasLayout(true)}
      >
        {marker.content}
      </View>
    </Marker>
  );
}
