import { useEffect, useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Circle, type MapPressEvent, type Region } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import { useThemeColors, useThemeName } from '../../theme';
import { DeviceMapMarker } from './DeviceMapMarker';
import type { MapRegion, MapViewProps } from './nativeViews';

const MOVE_DURATION_MS = 300;
const REGION_DEBOUNCE_MS = 150;

function toNativeRegion({ lat, lng, latSpan, lngSpan }: MapRegion): Region {
  return { latitude: lat, longitude: lng, latitudeDelta: latSpan, longitudeDelta: lngSpan };
}

function toMapRegion({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): MapRegion {
  return { lat: latitude, lng: longitude, latSpan: latitudeDelta, lngSpan: longitudeDelta };
}

export function DeviceMapView({
  label,
  initialRegion,
  onRegionChange,
  markers = [],
  area,
  onPress,
  isInteractive = true,
  bottomInset = 0,
  ref,
}: MapViewProps): ReactElement {
  const themeName = useThemeName();
  const colors = useThemeColors();
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef<MapView>(null);
  const pendingRegionRef = useRef<Region>(null);
  const debounceTimerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [lastRegion, setLastRegion] = useState(() => toNativeRegion(initialRegion));
  // Each theme has its own native map, which reports onMapReady again.
  const [readyThemeName, setReadyThemeName] = useState<string>();
  const isReady = readyThemeName === themeName;
  // Android throws a NullPointerException when mapPadding changes between layout and onMapReady.
  const mapPadding =
    isReady && bottomInset > 0 ? { top: 0, right: 0, bottom: bottomInset, left: 0 } : undefined;

  useEffect(() => () => clearTimeout(debounceTimerRef.current), []);

  useImperativeHandle(ref, () => ({
    moveTo: (region) => {
      // The native map ignores camera commands until onMapReady.
      if (!isReady) {
        pendingRegionRef.current = toNativeRegion(region);
        return;
      }
      // Google Maps rejects a duration of 0.
      mapRef.current?.animateToRegion(
        toNativeRegion(region),
        isMotionReduced ? 1 : MOVE_DURATION_MS,
      );
    },
  }));

  function handleMapReady(): void {
    setReadyThemeName(themeName);
    if (pendingRegionRef.current) mapRef.current?.animateToRegion(pendingRegionRef.current, 1);
    pendingRegionRef.current = null;
  }

  function handleRegionChangeComplete(region: Region): void {
    setLastRegion(region);
    clearTimeout(debounceTimerRef.current);
    debounceTimerRef.current = setTimeout(
      () => onRegionChange?.(toMapRegion(region)),
      REGION_DEBOUNCE_MS,
    );
  }

  function handlePress({ nativeEvent: { action, coordinate } }: MapPressEvent): void {
    if (action !== 'marker-press')
      onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <View className="flex-1" pointerEvents={isInteractive ? 'auto' : 'none'}>
      <MapView
        // Android reads userInterfaceStyle once, so a theme change remounts the map at lastRegion.
        key={themeName}
        ref={mapRef}
        role="group"
        accessibilityLabel={label}
        style={StyleSheet.absoluteFill}
        userInterfaceStyle={themeName}
        initialRegion={lastRegion}
        mapPadding={mapPadding}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={handleMapReady}
        onRegionChangeComplete={handleRegionChangeComplete}
        onPress={handlePress}
      >
        {area && (
          <Circle
            center={{ latitude: area.lat, longitude: area.lng }}
            radius={area.radiusKm * 1000}
            strokeWidth={2}
            strokeColor={colors.primary}
            fillColor={colors['map-area']}
          />
        )}
        {markers.map((marker) => (
          // The key remounts a marker whose content changed, which redraws its bitmap.
          <DeviceMapMarker
            key={`${marker.id}/${marker.label}/${marker.isSelected}`}
            marker={marker}
          />
        ))}
      </MapView>
    </View>
  );
}
