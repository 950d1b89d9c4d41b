import type { Subscription } from '../../../mobile/src/api/reads';
import type { DeviceStatus } from '../../../mobile/src/services/deviceStatus';

function watchWindow(eventNames: string[], getValue: () => boolean): Subscription<boolean> {
  return (onValue) => {
    const controller = new AbortController();
    for (const eventName of eventNames) {
      window.addEventListener(eventName, () => onValue(getValue()), { signal: controller.signal });
    }
    onValue(getValue());
    return () => controller.abort();
  };
}

export function createPreviewDeviceStatus(): DeviceStatus {
  return {
    watchIsOffline: watchWindow(['online', 'offline'], () => !navigator.onLine),
    watchIsForeground: watchWindow(['visibilitychange'], () => !document.hidden),
  };
}
