import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import { playLightHaptic } from '../services/haptics';

/**
 * Confirms a save with a haptic and calls `onSuccess`, which usually leaves the screen. As an effect,
 * it runs after DiscardChangesSheet has released the screen. It waits for the focus, because it would
 * otherwise close a screen that a tapped push opened during the save.
 */
export function useSaveSuccess(isSuccess: boolean, onSuccess: () => void): void {
  const isFocused = useIsFocused();
  const handleSuccess = useEffectEvent(() => {
    playLightHaptic();
    onSuccess();
  });

  useEffect(() => {
    if (isSuccess && isFocused) handleSuccess();
  }, [isSuccess, isFocused]);
}
