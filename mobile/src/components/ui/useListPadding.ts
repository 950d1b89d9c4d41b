import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import type { ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTabBarInset } from './useTabBarInset';

const SCREEN_MARGIN = 16;

/** A list's `contentContainerStyle`. Its last row scrolls clear of the tab bar or the home bar. */
export function useListPadding(): ViewStyle {
  const tabBarInset = useTabBarInset();
  const { bottom } = useSafeAreaInsets();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  return {
    paddingHorizontal: SCREEN_MARGIN,
    paddingBottom: isTab ? tabBarInset : bottom + SCREEN_MARGIN,
  };
}
