export function ChatThreadScreen(): null {
  return null;
}
