export function PostListingScreen(): null {
  return null;
}
