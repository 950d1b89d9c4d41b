export function NearbySeekersScreen(): null {
  return null;
}
