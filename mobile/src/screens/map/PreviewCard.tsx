import type { Coordinates, Listing } from '@barsati/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RentText } from '../../components/listings/RentText';
import { StoredPhoto } from '../../components/StoredPhoto';
import { PressableArea, Tag, Text } from '../../components/ui';
import { formatExclusiveGender } from '../../text/labels';
import {
  describeListing,
  describeLocation,
  describeOccupancy,
  describePropertyType,
} from '../../text/listingText';

interface PreviewCardProps {
  listing: Listing;
  /** The point from which the distance is measured. */
  center: Coordinates;
}

export function PreviewCard({ listing, center }: PreviewCardProps): ReactElement {
  const navigation = useNavigation();
  const { id, title, photos, preferredGender } = listing;

  return (
    <View className="grow rounded-card border border-border bg-surface shadow-floating">
      <PressableArea
        role="link"
        label={describeListing(listing, center)}
        onPress={() => navigation.navigate('ListingDetail', { listingId: id })}
        className="grow flex-row gap-3 p-2"
      >
        <StoredPhoto photoKey={photos[0]} size="card" className="w-[31%] rounded-photo" />
        <View className="flex-1 justify-center py-1 pr-1">
          <RentText listing={listing} variant="heading" />
          <Text variant="label" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="caption" color="muted" numberOfLines={1}>
            {describeLocation(listing, center)}
          </Text>
          <View className="mt-1.5 flex-row flex-wrap gap-1.5">
            <Tag tone="primary" label={describePropertyType(listing)} />
            {preferredGender === 'any' ? (
              <Tag label={describeOccupancy(listing)} />
            ) : (
              <Tag tone="warning" label={formatExclusiveGender(preferredGender)} />
            )}
          </View>
        </View>
      </PressableArea>
    </View>
  );
}
