export function BlockedUsersScreen(): null {
  return null;
}
