export function ListingDetailScreen(): null {
  return null;
}
