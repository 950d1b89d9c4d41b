export function SuspendedScreen(): null {
  return null;
}
