import '../global.css';

import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';

import { App } from './App';
import type { Services } from './services/services';
import { startStore } from './store/store';

export function registerApp(services: Services): void {
  void preventAutoHideAsync();
  const { store } = startStore(services);
  registerRootComponent(() => <App services={services} store={store} />);
}
