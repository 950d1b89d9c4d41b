export function waitForState(store, isExpectedState) {
  return new Promise<void>((resolve) => {
    const unsubscribe = store.subscribe(checkState);
    function checkState() {
      if (!isExpectedState(store.getState())) return;
      unsubscribe();
      resolve();
    }
    checkState();
  });
}
