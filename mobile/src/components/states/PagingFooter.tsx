import type { ReactElement } from 'react';

import { useIsOffline } from '../../hooks/device';
import type { Paging } from '../../hooks/paging';
import { Button } from '../ui';

export function PagingFooter({
  paging,
  label,
}: {
  paging: Paging;
  label: string;
}): ReactElement | null {
  const isOffline = useIsOffline();
  if (!paging.hasNextPage) return null;
  return (
    <Button
      label={label}
      variant="secondary"
      isBusy={paging.isFetchingNextPage}
      isDisabled={isOffline}
      onPress={paging.fetchNextPage}
    />
  );
}
