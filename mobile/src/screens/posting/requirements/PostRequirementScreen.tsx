export function PostRequirementScreen(): null {
  return null;
}
