import type { ReactElement } from 'react';

import { FailureBanner } from '../../../components/states/FailureBanner';
import { OfflineBanner } from '../../../components/states/OfflineBanner';
import { Screen, ScreenHeader } from '../../../components/ui';
import { useIsOffline } from '../../../hooks/device';
import { useListingDetail } from '../../../hooks/listingDetail';
import { useOwnProfile } from '../../../hooks/session';
import type { ScreenProps } from '../../../navigation/routes';
import { OwnerActions, SeekerActions } from './ListingActions';
import { ListingFallback } from './ListingFallback';
import { ListingLayout } from './ListingLayout';
import { ListingSections } from './ListingSections';

export function ListingDetailScreen({ route }: ScreenProps<'ListingDetail'>): ReactElement {
  const detail = useListingDetail(route.params.listingId);
  const { listing, error, refetch } = detail;
  const userId = useOwnProfile().id;
  const isOffline = useIsOffline();

  if (!listing) {
    return (
      <Screen isScrollable header={<ScreenHeader />}>
        <ListingFallback detail={detail} />
      </Screen>
    );
  }

  const isOwn = listing.ownerId === userId;
  const Actions = isOwn ? OwnerActions : SeekerActions;
  return (
    <ListingLayout
      key={listing.id}
      listing={listing}
      footer={listing.status !== 'hidden' && <Actions listing={listing} />}
    >
      <OfflineBanner message="These details may have changed" />
      {!isOffline && (
        <FailureBanner error={error} action={{ label: 'Try again', onPress: refetch }} />
      )}
      <ListingSections listing={listing} isOwn={isOwn} />
    </ListingLayout>
  );
}
