export function FlatmatesScreen(): null {
  return null;
}
