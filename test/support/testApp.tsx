import { DEFAULT_SETTINGS } from '@barsati/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { getReactNativePersistence } from 'firebase/auth';

import { DEV_SUPPORT_EMAIL } from '../../dev/emulators';
import { seedListing, seedRequirement, seedUser } from '../../dev/factories/documents';
import { createFakePhonePushService } from '../../dev/fakes/fakePhonePushService';
import { App } from '../../mobile/src/App';
import { deviceViews } from '../../mobile/src/services/views/deviceViews';
import { baseApi } from '../../mobile/src/store/endpoints/baseApi';
import { selectSessionStage, selectSettings } from '../../mobile/src/store/slices/session';
import { startStore } from '../../mobile/src/store/store';
import { createFakeDeviceStatus } from '../fakes/fakeDeviceStatus';
import { createFakeGeocoder } from '../fakes/fakeGeocoder';
import { createFakeLocationService } from '../fakes/fakeLocationService';
import { createFakePhotoService } from '../fakes/fakePhotoService';
import { createFakeShareService } from '../fakes/fakeShareService';
import { admin } from './admin';
import { closeAllBackends, openBackend } from './clients';
import { setNetworkDown } from './network';
import { buildStackState, type Route } from './stackState';
import { allocateTestCity, type TestCity } from './testCity';

/** The navigator needs the profile for its routes, and a form reads the settings when it opens. */
function waitForAccount(store) {
  return waitFor(() => {
    expect(selectSessionStage(store.getState())).toBe('ready');
    expect(selectSettings(store.getState())).not.toBe(DEFAULT_SETTINGS);
  });
}

function createTestApp(city: TestCity) {
  /** These outlast a restart, as the phone does. */
  const device = {
    deviceStatus: createFakeDeviceStatus(),
    geocoder: createFakeGeocoder(city),
    locationService: createFakeLocationService(),
    photoService: createFakePhotoService(),
    pushService: createFakePhonePushService(),
    shareService: createFakeShareService(),
    views: deviceViews,
  };
  let stopProcess = async () => {};

  /**
   * Starts the app, after signing `user` in when one is given. Resolves to its backend. With
   * `routes`, it opens on that stack, which saves rendering the screens that lead there.
   */
  async function launch(user?: { id: string }, routes?: Route[]) {
    const { backend, closeBackend } = openBackend(getReactNativePersistence(AsyncStorage), 'phone');
    if (user) await backend.auth.signIn(await admin.auth.createCustomToken(user.id));
    const services = { ...device, backend, supportEmail: DEV_SUPPORT_EMAIL };
    const { store, rootTask } = startStore(services);
    let renderedApp;
    stopProcess = async () => {
      rootTask.cancel();
      renderedApp?.unmount();
      // Aborts the open requests, as the end of a process would.
      store.dispatch(baseApi.util.resetApiState());
      await closeBackend();
    };
    if (routes) await waitForAccount(store);
    renderedApp = render(
      <App
        services={services}
        store={store}
        initialNavigationState={routes && buildStackState(routes)}
      />,
    );
    return backend;
  }

  return {
    city,
    device,
    launch,
    kill: () => stopProcess(),
    async restart(routes?: Route[]) {
      await stopProcess();
      return launch(undefined, routes);
    },
    /** Continues as `user` on a new install. */
    async switchUser(user: { id: string }, routes?: Route[]) {
      await stopProcess();
      await AsyncStorage.clear();
      return launch(user, routes);
    },
    /** Seeds a user, starts the app as that user and waits for the Listings tab. */
    async launchAsNewUser(overrides = {}) {
      const user = await seedUser(admin, overrides);
      await launch(user);
      await screen.findByText(/^Hi, /);
      return user;
    },
    /** Seeds a user, and starts the app as that user on the stack `routes`. */
    async launchAsNewUserAt(routes: Route[], overrides = {}) {
      const user = await seedUser(admin, overrides);
      await launch(user, routes);
      return user;
    },
    setOffline(isOffline: boolean) {
      setNetworkDown(isOffline);
      act(() => device.deviceStatus.setIsOffline(isOffline));
    },
    setForeground(isForeground: boolean) {
      act(() => device.deviceStatus.setIsForeground(isForeground));
    },
    /** Caches are saved after a delay, so a test waits for this before it kills the app. */
    waitForStoredText: (user: { id: string }, key: string, text: string) =>
      waitFor(async () =>
        expect(await AsyncStorage.getItem(`v1/${user.id}/${key}`)).toContain(text),
      ),
    /** In Koramangala unless `overrides` has coordinates. */
    seedListing: (overrides = {}) =>
      seedListing(admin, { lat: city.koramangala.lat, lng: city.koramangala.lng, ...overrides }),
    seedRequirement(overrides = {}) {
      const { name, lat, lng } = city.koramangala;
      return seedRequirement(admin, { localities: [{ name, lat, lng }], ...overrides });
    },
  };
}

/** Gives each test a new install of the whole app, against the emulators, in a city of its own. */
export function setUpTestApp() {
  const app = {} as ReturnType<typeof createTestApp>;

  beforeEach(async () => {
    await AsyncStorage.clear();
    Object.assign(app, createTestApp(await allocateTestCity()));
  });

  afterEach(async () => {
    setNetworkDown(true);
    await app.kill();
    await closeAllBackends();
    setNetworkDown(false);
  });

  return app;
}
