import type { Listing } from '@barsati/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { IconCaption } from '../../../components/IconCaption';
import { AvailabilityPrompt } from '../../../components/listings/AvailabilityPrompt';
import { ListingStatusButton } from '../../../components/listings/ListingStatusButton';
import { RentText } from '../../../components/listings/RentText';
import { PostStatusTag } from '../../../components/PostStatusTag';
import { HiddenPostNotice } from '../../../components/safety/HiddenPostNotice';
import { StoredPhoto } from '../../../components/StoredPhoto';
import { Button, Card, MenuRow, PressableArea, Text } from '../../../components/ui';
import { useIsOffline } from '../../../hooks/device';
import { describeListing } from '../../../text/listingText';
import { ListingMenu } from './ListingMenu';

function ListingSummary({ listing }: { listing: Listing }): ReactElement {
  const navigation = useNavigation();
  return (
    <PressableArea
      role="link"
      label={`${describeListing(listing)}, ${listing.status}`}
      onPress={() => navigation.navigate('ListingDetail', { listingId: listing.id })}
      className="flex-row gap-3"
    >
      <StoredPhoto
        photoKey={listing.photos[0]}
        size="card"
        className="h-[88px] w-[88px] rounded-photo"
      />
      <View className="flex-1 justify-center gap-1">
        <View className="flex-row items-center gap-2">
          <PostStatusTag status={listing.status} />
          <Text variant="caption" color="muted" numberOfLines={1} className="flex-1">
            {listing.locality}
          </Text>
        </View>
        <Text variant="label" numberOfLines={2}>
          {listing.title}
        </Text>
        <RentText listing={listing} variant="heading" />
      </View>
    </PressableArea>
  );
}

export const OwnListingCard = memo(function OwnListingCard({
  listing,
}: {
  listing: Listing;
}): ReactElement {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  const { id: listingId, status } = listing;

  return (
    // The key resets the buttons' request state when FlashList recycles the row.
    <Card key={listingId} className="mb-3 gap-3">
      <ListingSummary listing={listing} />
      <AvailabilityPrompt listing={listing} />
      {status === 'hidden' && <HiddenPostNotice reason={listing.hiddenReason} />}
      {status === 'expired' && (
        <IconCaption
          icon="time-outline"
          text="It left search because it wasn't confirmed. Reopen it if it is still available."
        />
      )}
      <View className="flex-row flex-wrap gap-2">
        {status !== 'hidden' && (
          <Button
            label="Edit"
            variant="secondary"
            size="small"
            isDisabled={isOffline}
            onPress={() => navigation.navigate('EditListing', { listingId })}
            className="grow"
          />
        )}
        <ListingStatusButton listing={listing} variant="secondary" size="small" className="grow" />
        <ListingMenu listing={listing} />
      </View>
      {status === 'active' && (
        <View className="-mb-1.5 border-t border-border pt-1.5">
          <MenuRow
            icon="people-outline"
            label="People looking nearby"
            tone="success"
            onPress={() => navigation.navigate('NearbySeekers', { listingId })}
          />
        </View>
      )}
    </Card>
  );
});
