export function MyRequirementsScreen(): null {
  return null;
}
