export function BlockSheet(_props: { isOpen: boolean; onClose: () => void; userId: string }): null {
  return null;
}
