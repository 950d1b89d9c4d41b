import type { MatchPost } from '@barsati/domain';

export function MatchCard(_props: { post: MatchPost }): null {
  return null;
}
