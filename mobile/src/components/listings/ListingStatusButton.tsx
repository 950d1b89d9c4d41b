import type { Listing } from '@barsati/domain';
import type { ComponentProps, ReactElement } from 'react';

import { useIsOffline } from '../../hooks/device';
import { Button } from '../ui';
import { useListingStatusChange } from './useListingStatusChange';

interface ListingStatusButtonProps extends Pick<
  ComponentProps<typeof Button>,
  'variant' | 'size' | 'className'
> {
  listing: Listing;
}

/** Mark filled or Reopen. Renders nothing for a hidden listing. */
export function ListingStatusButton({
  listing,
  ...buttonProps
}: ListingStatusButtonProps): ReactElement | null {
  const isOffline = useIsOffline();
  const { changeStatus, isChanging } = useListingStatusChange(listing.id);
  if (listing.status === 'hidden') return null;

  const isActive = listing.status === 'active';
  return (
    <Button
      label={isActive ? 'Mark filled' : 'Reopen'}
      isBusy={isChanging}
      isDisabled={isOffline}
      onPress={() => changeStatus(isActive ? 'filled' : 'active')}
      {...buttonProps}
    />
  );
}
