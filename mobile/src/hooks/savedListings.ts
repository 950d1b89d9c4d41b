export function useSavedListingCount(): number {
  return 0;
}
