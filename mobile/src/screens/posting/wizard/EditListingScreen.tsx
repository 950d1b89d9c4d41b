export function EditListingScreen(): null {
  return null;
}
