import type { PushData, PushToken } from '@barsati/domain';
import { randomUUID } from 'expo-crypto';

import type { PushPermission, PushService } from '../../mobile/src/services/push/pushService';

interface FakePushState {
  permission: PushPermission;
  /** The permission after the next system prompt. */
  promptResult: PushPermission;
  promptCount: number;
  token: PushToken;
  /** The pushes in the notification centre. */
  displayedPushes: PushData[];
}

interface FakePhonePushService extends PushService {
  /** A test reads and sets these fields. */
  state: FakePushState;
  rotateToken: () => void;
  /** Delivers a push while the app is in the foreground. */
  deliverPush: (data: PushData) => void;
  /** Before the app starts, this is the tap that launches it. */
  tapPush: (data: PushData) => void;
}

const generateToken = (): PushToken => ({ platform: 'android', value: `fake-${randomUUID()}` });

function addListener<Listener>(listeners: Set<Listener>, listener: Listener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function createFakePhonePushService(): FakePhonePushService {
  const state: FakePushState = {
    permission: 'requestable',
    promptResult: 'granted',
    promptCount: 0,
    token: generateToken(),
    displayedPushes: [],
  };
  const tokenListeners = new Set<(token: PushToken) => void>();
  const tapListeners = new Set<(data: PushData) => void>();
  const foregroundFilters = new Set<(data: PushData) => boolean>();
  let launchTap: PushData | null = null;

  return {
    state,
    getPermission: () => Promise.resolve(state.permission),
    requestPermission() {
      if (state.permission === 'requestable') {
        state.promptCount += 1;
        state.permission = state.promptResult;
      }
      return Promise.resolve(state.permission);
    },
    register: () => Promise.resolve(state.token),
    watchToken: (onChange) => addListener(tokenListeners, onChange),
    watchTaps(onTap) {
      if (launchTap !== null) onTap(launchTap);
      launchTap = null;
      return addListener(tapListeners, onTap);
    },
    setForegroundFilter: (shouldShowBanner) => addListener(foregroundFilters, shouldShowBanner),
    dismissNotifications() {
      state.displayedPushes = [];
      return Promise.resolve();
    },
    rotateToken() {
      state.token = generateToken();
      tokenListeners.forEach((onChange) => onChange(state.token));
    },
    deliverPush(data) {
      const isShown = [...foregroundFilters].some((shouldShowBanner) => shouldShowBanner(data));
      if (isShown) state.displayedPushes.push(data);
    },
    tapPush(data) {
      if (tapListeners.size === 0) launchTap = data;
      tapListeners.forEach((onTap) => onTap(data));
    },
  };
}
