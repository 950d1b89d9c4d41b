import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `isEnabled`, Android's back button calls `onPress` instead of leaving the screen. */
export function useAndroidBackButton(isEnabled: boolean, onPress: () => void): void {
  const isActive = useIsFocused() && isEnabled && Platform.OS === 'android';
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
