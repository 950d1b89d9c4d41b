function createObservableValue(initialValue: boolean) {
  let value = initialValue;
  const listeners = new Set<(value: boolean) => void>();
  return {
    set(newValue: boolean) {
      value = newValue;
      listeners.forEach((listener) => listener(value));
    },
    watch(onValue) {
      listeners.add(onValue);
      onValue(value);
      return () => listeners.delete(onValue);
    },
  };
}

export function createFakeDeviceStatus() {
  const isOffline = createObservableValue(false);
  const isForeground = createObservableValue(true);
  return {
    watchIsOffline: isOffline.watch,
    watchIsForeground: isForeground.watch,
    setIsOffline: isOffline.set,
    setIsForeground: isForeground.set,
  };
}
