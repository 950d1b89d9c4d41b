import { memo, useEffect, useState, type ReactElement } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useThemeColors } from '../../theme';

const PULSE_DURATION_MS = 1600;

/** `className` sets the size and radius, such as `h-4 w-32 rounded-full`. */
export const Skeleton = memo(function Skeleton({ className }: { className: string }): ReactElement {
  const colors = useThemeColors();
  const isMotionReduced = useReducedMotion();
  const [phase] = useState(() => new Animated.Value(0));
  const opacity = phase.interpolate({ inputRange: [0, 0.5, 1], outputRange: [0.8, 0.4, 0.8] });

  useEffect(() => {
    if (isMotionReduced) return;
    const animation = Animated.loop(
      Animated.timing(phase, { toValue: 1, duration: PULSE_DURATION_MS, useNativeDriver: true }),
    );
    animation.start();
    return () => animation.stop();
  }, [isMotionReduced, phase]);

  return (
    <View aria-hidden className={`overflow-hidden ${className}`}>
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.border, opacity }]}
      />
    </View>
  );
});
