export function EditRequirementScreen(): null {
  return null;
}
