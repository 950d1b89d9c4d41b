import type { PushData, PushToken } from '@barsati/domain';

/** `requestable` can show the system prompt; only the system settings can change `denied`. */
export type PushPermission = 'granted' | 'requestable' | 'denied';

type Unsubscribe = () => void;

export interface PushService {
  getPermission: () => Promise<PushPermission>;
  requestPermission: () => Promise<PushPermission>;
  /** Obtains the device's token. It shows no prompt. */
  register: () => Promise<PushToken>;
  /** Emits when the system issues a different token. */
  watchToken: (onChange: (token: PushToken) => void) => Unsubscribe;
  /** Emits each tapped push once, beginning with the one that started the app. */
  watchTaps: (onTap: (data: PushData) => void) => Unsubscribe;
  /** Decides which pushes show a banner in the foreground. Without a filter, none does. */
  setForegroundFilter: (shouldShowBanner: (data: PushData) => boolean) => Unsubscribe;
  /** Removes the app's pushes from the notification centre. */
  dismissNotifications: () => Promise<void>;
}
