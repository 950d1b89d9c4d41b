export function MyListingsScreen(): null {
  return null;
}
