/** Returns a function to call after the user's first message, post or saved search. */
export function usePushPermissionRequest(): () => void {
  return () => undefined;
}
