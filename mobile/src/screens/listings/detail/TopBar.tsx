import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LightStatusBar } from '../../../components/LightStatusBar';
import { ScreenHeader, Text } from '../../../components/ui';
import { useThemeColors } from '../../../theme';

/** Without the top safe-area inset. */
export const TOP_BAR_HEIGHT = 60;
const FADE_DURATION_MS = 150;

interface TopBarProps {
  title: string;
  /** Over the photo the bar is a dark gradient. Otherwise it is opaque and shows `title`. */
  isOverPhoto: boolean;
  actions: ReactNode;
}

export function TopBar({ title, isOverPhoto, actions }: TopBarProps): ReactElement {
  const insets = useSafeAreaInsets();
  const colors = useThemeColors();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isOverPhoto ? 0 : 1, { duration: FADE_DURATION_MS }),
  }));

  return (
    <View className="absolute inset-x-0 top-0 z-10" style={{ paddingTop: insets.top }}>
      {isOverPhoto && <LightStatusBar />}
      <LinearGradient colors={[colors.scrim, colors.transparent]} style={StyleSheet.absoluteFill} />
      <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
        <View className="flex-1 border-b border-border bg-surface" />
      </Animated.View>
      <ScreenHeader right={<View className="flex-row gap-2">{actions}</View>}>
        {!isOverPhoto && (
          <Text variant="label" numberOfLines={1}>
            {title}
          </Text>
        )}
      </ScreenHeader>
    </View>
  );
}
