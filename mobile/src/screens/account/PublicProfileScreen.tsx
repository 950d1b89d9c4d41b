export function PublicProfileScreen(): null {
  return null;
}
