import { computeListingCost, formatRupees, type Listing } from '@barsati/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListingStatusButton } from '../../../components/listings/ListingStatusButton';
import { RentText } from '../../../components/listings/RentText';
import { ChatButton } from '../../../components/people/ChatButton';
import { PostStatusTag } from '../../../components/PostStatusTag';
import { Button, Text } from '../../../components/ui';
import { useIsOffline } from '../../../hooks/device';

export function OwnerActions({ listing }: { listing: Listing }): ReactElement {
  const navigation = useNavigation();
  const isOffline = useIsOffline();
  return (
    <View className="flex-row flex-wrap gap-3">
      <Button
        label="Edit"
        icon="create-outline"
        variant="secondary"
        isDisabled={isOffline}
        onPress={() => navigation.navigate('EditListing', { listingId: listing.id })}
        className="grow"
      />
      <ListingStatusButton
        listing={listing}
        variant={listing.status === 'active' ? 'secondary' : 'primary'}
        className="grow"
      />
    </View>
  );
}

export function SeekerActions({ listing }: { listing: Listing }): ReactElement {
  const { monthlyExtras, monthlyTotal } = computeListingCost(listing);
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <RentText listing={listing} />
        {monthlyExtras > 0 && (
          <Text variant="caption" color="muted">
            {formatRupees(monthlyTotal)} with extras
          </Text>
        )}
      </View>
      {listing.status === 'active' ? (
        <ChatButton post={{ postType: 'listing', postId: listing.id }} className="min-w-[42%]" />
      ) : (
        <View>
          <PostStatusTag status={listing.status} />
        </View>
      )}
    </View>
  );
}
