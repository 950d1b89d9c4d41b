import Ionicons from '@expo/vector-icons/Ionicons';
import type { InitialState } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { UiProvider } from './components/ui';
import { OwnProfileProvider } from './context/OwnProfileContext';
import { ServicesContext } from './context/ServicesContext';
import { RootNavigator } from './navigation/RootNavigator';
import type { Services } from './services/services';
import type { AppStore } from './store/store';
import { fonts } from './theme';

interface AppProps {
  services: Services;
  store: AppStore;
  /** The stack to open on. Routes that the session's first stage lacks are dropped. */
  initialNavigationState?: InitialState;
}

export function App({ services, store, initialNavigationState }: AppProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts({ ...fonts, ...Ionicons.font });
  if (!areFontsLoaded && fontError === null) return null;

  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ServicesContext value={services}>
        <StoreProvider store={store}>
          <OwnProfileProvider>
            <UiProvider>
              <StatusBar style="auto" />
              <RootNavigator initialState={initialNavigationState} />
            </UiProvider>
          </OwnProfileProvider>
        </StoreProvider>
      </ServicesContext>
    </SafeAreaProvider>
  );
}
