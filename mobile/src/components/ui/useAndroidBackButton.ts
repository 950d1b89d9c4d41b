import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useIsScreenFocused } from './useIsScreenFocused';

/** While `isEnabled`, Android's back button calls `onPress` instead of leaving the screen. */
export function useAndroidBackButton(isEnabled: boolean, onPress: () => void): void {
  const isActive = useIsScreenFocused() && isEnabled && Platform.OS === 'android';
  const handlePress = useEffectEvent(onPress);

  useEffect(() => {
    if (!isActive) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, [isActive]);
}
