import { computeListingCost, formatRupees, type Coordinates, type Listing } from '@barsati/domain';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { formatAge } from '../../text/formats';
import { formatExclusiveGender, FURNISHING_DESCRIPTIONS } from '../../text/labels';
import {
  describeListing,
  describeLocation,
  describeOccupancy,
  describePropertyType,
} from '../../text/listingText';
import { IconCaption } from '../IconCaption';
import { StoredPhoto } from '../StoredPhoto';
import { Card, PressableArea, Tag, Text } from '../ui';
import { PostStatusTag } from '../PostStatusTag';
import { RentText } from './RentText';
import { SaveButton } from './SaveButton';

function ExtrasText({ listing }: { listing: Listing }): ReactElement | null {
  if (listing.extraCharges?.length === 0)
    return (
      <Text variant="caption" color="success">
        No extra charges
      </Text>
    );
  const { monthlyExtras } = computeListingCost(listing);
  if (monthlyExtras === 0) return null;
  return (
    <Text variant="caption" color="muted">
      + {formatRupees(monthlyExtras)} extras
    </Text>
  );
}

interface ListingCardProps {
  listing: Listing;
  /** The point from which the distance is measured. */
  center?: Coordinates;
}

export const ListingCard = memo(function ListingCard({
  listing,
  center,
}: ListingCardProps): ReactElement {
  const navigation = useNavigation();
  const { id, title, photos, status, publishedAt, furnishing, preferredGender } = listing;

  return (
    <Card padding="photo" className="mb-3">
      <PressableArea
        role="link"
        label={describeListing(listing, center)}
        onPress={() => navigation.navigate('ListingDetail', { listingId: id })}
      >
        <StoredPhoto photoKey={photos[0]} size="card" className="aspect-[7/4] rounded-photo">
          <View className="absolute left-2.5 top-2.5">
            {status === 'active' ? (
              <Tag tone="surface" label={formatAge(publishedAt)} />
            ) : (
              <PostStatusTag status={status} />
            )}
          </View>
        </StoredPhoto>
        <View className="gap-0.5 p-2 pt-2.5">
          <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
            <RentText listing={listing} />
            <ExtrasText listing={listing} />
          </View>
          <Text variant="label" numberOfLines={2}>
            {title}
          </Text>
          <IconCaption icon="location-outline" text={describeLocation(listing, center)} />
          <View className="mt-2 flex-row flex-wrap gap-1.5">
            <Tag tone="primary" label={describePropertyType(listing)} />
            <Tag label={describeOccupancy(listing)} />
            <Tag label={FURNISHING_DESCRIPTIONS[furnishing]} />
            {preferredGender !== 'any' && (
              <Tag tone="warning" label={formatExclusiveGender(preferredGender)} />
            )}
          </View>
        </View>
      </PressableArea>
      <SaveButton listingId={id} className="absolute right-4 top-4" />
    </Card>
  );
});
