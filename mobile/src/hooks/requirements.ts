export function useActiveRequirementCount(): number | undefined {
  return undefined;
}
