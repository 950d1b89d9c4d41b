import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { Subscription } from '../api/reads';

export interface DeviceStatus {
  watchIsOffline: Subscription<boolean>;
  watchIsForeground: Subscription<boolean>;
}

export function createDeviceStatus(): DeviceStatus {
  // The reachability probe would call a Google URL.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // A null `isConnected` means unknown.
    watchIsOffline: (onValue) =>
      NetInfo.addEventListener(({ isConnected }) => onValue(isConnected === false)),
    watchIsForeground(onValue) {
      // iOS reports "inactive" under a system prompt, while the app is still visible.
      const subscription = AppState.addEventListener('change', (state) =>
        onValue(state !== 'background'),
      );
      return () => subscription.remove();
    },
  };
}
