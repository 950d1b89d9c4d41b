export function SavedScreen(): null {
  return null;
}
