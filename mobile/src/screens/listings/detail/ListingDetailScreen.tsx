import type { ReactElement } from 'react';

import { StaleContentBanner } from '../../../components/states/StaleContentBanner';
import { useListingDetail } from '../../../hooks/listingDetail';
import { useOwnProfile } from '../../../hooks/session';
import type { ScreenProps } from '../../../navigation/routes';
import { OwnerActions, SeekerActions } from './ListingActions';
import { ListingFallback } from './ListingFallback';
import { ListingLayout } from './ListingLayout';
import { ListingSections } from './ListingSections';

export function ListingDetailScreen({ route }: ScreenProps<'ListingDetail'>): ReactElement {
  const detail = useListingDetail(route.params.listingId);
  const { listing } = detail;
  const userId = useOwnProfile().id;

  if (!listing) return <ListingFallback detail={detail} />;

  const isOwn = listing.ownerId === userId;
  const Actions = isOwn ? OwnerActions : SeekerActions;
  return (
    <ListingLayout
      key={listing.id}
      listing={listing}
      footer={listing.status !== 'hidden' && <Actions listing={listing} />}
    >
      <StaleContentBanner
        query={detail}
        offlineMessage={isOwn ? 'Connect to make changes.' : 'These details may have changed.'}
      />
      <ListingSections listing={listing} isOwn={isOwn} />
    </ListingLayout>
  );
}
