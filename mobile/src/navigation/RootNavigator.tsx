import {
  NavigationContainer,
  useNavigationContainerRef,
  type InitialState,
} from '@react-navigation/native';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useState, type ReactElement } from 'react';

import { useAppSelector } from '../hooks/store';
import { selectProfile, selectSessionStage } from '../store/slices/session';
import { useNavigationTheme } from '../theme';
import { RootStack } from './RootStack';
import type { RootStackParamList } from './routes';
import { useExternalNavigation } from './useExternalNavigation';

export function RootNavigator({
  initialState,
}: {
  initialState?: InitialState;
}): ReactElement | null {
  const stage = useAppSelector(selectSessionStage);
  const profile = useAppSelector(selectProfile);
  const theme = useNavigationTheme();
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const [isNavigationReady, setIsNavigationReady] = useState(false);
  useExternalNavigation(navigationRef, isNavigationReady && stage === 'ready');

  function handleReady(): void {
    setIsNavigationReady(true);
    hideSplashScreen();
  }

  if (stage === 'starting') return null;
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      initialState={initialState}
      onReady={handleReady}
    >
      <RootStack stage={stage} isModerator={profile?.isModerator ?? false} />
    </NavigationContainer>
  );
}
