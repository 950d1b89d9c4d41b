export function useTotalUnreadCount(): number {
  return 0;
}
