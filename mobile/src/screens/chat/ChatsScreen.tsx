export function ChatsScreen(): null {
  return null;
}
