export function SaveButton(_props: { listingId: string; className?: string }): null {
  return null;
}
