import { useEffect, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clampTranslation, IDENTITY_ZOOM, scaleAroundPoint, type ViewportSize } from './zoom';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_TAP_DISTANCE = 24;

interface ZoomableViewProps {
  viewport: ViewportSize;
  /** A change to false resets the zoom. */
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  children: ReactNode;
}

/** Zooms by pinch or double tap. It pans only while zoomed, so that a pager gets other swipes. */
export function ZoomableView({
  viewport,
  isZoomed,
  onZoomChange,
  children,
}: ZoomableViewProps): ReactElement {
  const zoom = useSharedValue({ ...IDENTITY_ZOOM });

  useEffect(() => {
    if (!isZoomed) zoom.set(withTiming({ ...IDENTITY_ZOOM }));
  }, [isZoomed, zoom]);

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      zoom.set(scaleAroundPoint(zoom.get(), scaleChange, { x: focalX, y: focalY }, viewport));
    })
    .onEnd(() => scheduleOnRN(onZoomChange, zoom.get().scale > 1));

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { scale, x, y } = zoom.get();
      zoom.set(clampTranslation({ scale, x: x + changeX, y: y + changeY }, viewport));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart((tapPoint) => {
      const targetZoom = scaleAroundPoint(IDENTITY_ZOOM, DOUBLE_TAP_SCALE, tapPoint, viewport);
      if (!isZoomed) zoom.set(withTiming({ ...targetZoom }));
      scheduleOnRN(onZoomChange, !isZoomed);
    });

  const zoomStyle = useAnimatedStyle(() => {
    const { scale, x, y } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Race(doubleTap, Gesture.Simultaneous(pinch, pan))}>
      <View collapsable={false} className="flex-1 overflow-hidden">
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}
