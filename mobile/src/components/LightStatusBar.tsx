import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

/** Light status bar icons, for as long as a screen with a dark top edge is focused. */
export function LightStatusBar(): ReactElement | null {
  return useIsFocused() ? <StatusBar style="light" /> : null;
}
