import type { ListingSearch } from '@barsati/domain';

export function SaveSearchButton(_props: { search: ListingSearch; isCompact?: boolean }): null {
  return null;
}
