import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedProps, useSharedValue, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { useThemeColors } from '../../theme';
import { Text } from './Text';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);
const STROKE_WIDTH = 5;
const SUCCESS_PERCENT = 75;
const FILL_DURATION_MS = 450;

interface ProgressRingProps {
  /** 0 to 100. */
  percent: number;
  size?: number;
}

export function ProgressRing({ percent, size = 56 }: ProgressRingProps): ReactElement {
  const colors = useThemeColors();
  const radius = (size - STROKE_WIDTH) / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = {
    cx: size / 2,
    cy: size / 2,
    r: radius,
    fill: 'none',
    strokeWidth: STROKE_WIDTH,
  };
  const animatedPercent = useSharedValue(0);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedPercent.get() / 100),
  }));

  useEffect(() => {
    animatedPercent.set(withTiming(percent, { duration: FILL_DURATION_MS }));
  }, [animatedPercent, percent]);

  return (
    <View
      accessible
      role="img"
      aria-label={`${percent}% match`}
      className="items-center justify-center"
      style={{ width: size, height: size }}
    >
      <View className="absolute inset-0 -rotate-90">
        <Svg width={size} height={size}>
          <Circle {...circleProps} stroke={colors.fill} />
          <AnimatedCircle
            {...circleProps}
            stroke={percent >= SUCCESS_PERCENT ? colors.success : colors.primary}
            strokeDasharray={[circumference, circumference]}
            animatedProps={animatedProps}
          />
        </Svg>
      </View>
      <Text
        variant={size > 60 ? 'heading' : 'captionStrong'}
        className={percent === 100 ? 'tracking-[-0.6px]' : ''}
        maxFontSizeMultiplier={1.15}
      >{`${percent}%`}</Text>
    </View>
  );
}
