export function RequirementDetailScreen(): null {
  return null;
}
