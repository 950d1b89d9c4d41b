import type { PostReference } from '@barsati/domain';

export function ChatButton(_props: { post: PostReference; className?: string }): null {
  return null;
}
